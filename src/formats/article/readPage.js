import { parse } from 'node-html-parser';
import { MAX_PAGE_BYTES, MIN_ARTICLE_WORDS } from '../../config/limits.js';
import { isEnglish } from '../../text/language.js';
import { joinParagraphs } from '../../text/paragraphs.js';
import { collapseSpaces, countWords } from '../../text/words.js';
import { refuseIfLarger } from '../sizeLimit.js';
import { findBlocks } from './blocks.js';
import { findFeedLinks } from './feedLinks.js';

/**
 * A web page as `{ state, title, siteName, text, feeds }`. `state` is ok, paywall, tooShort or
 * nonEnglish, and `text` is given whatever the state.
 */
export function readPage(html, url) {
  refuseIfLarger(html.length, MAX_PAGE_BYTES);
  const root = parse(html);
  const meta = (name) => root.querySelector(`meta[property="${name}"]`)?.getAttribute('content');
  const text = joinParagraphs(findBlocks(findBody(root)).filter(isProse));
  return {
    state: judge(text, root),
    title: collapseSpaces(meta('og:title') ?? root.querySelector('title')?.text ?? ''),
    siteName: meta('og:site_name') ?? '',
    text,
    feeds: findFeedLinks(root, url),
  };
}

const isProse = ({ text, linkLength }) => linkLength < text.length / 2;

// Each paragraph votes for the elements around it, the nearest most.
function findBody(root) {
  const scores = new Map([[root, 0]]);
  for (const { text, element } of findBlocks(root).filter(isProse)) {
    let vote = text.length;
    for (let parent = element.parentNode; parent; parent = parent.parentNode) {
      scores.set(parent, (scores.get(parent) ?? 0) + vote);
      vote *= 0.85;
    }
  }
  return [...scores].reduce((best, next) => (next[1] > best[1] ? next : best))[0];
}

function judge(text, root) {
  if (countWords(text) >= MIN_ARTICLE_WORDS) return isEnglish(text) ? 'ok' : 'nonEnglish';
  return root.querySelector('.paywall') ? 'paywall' : 'tooShort';
}
