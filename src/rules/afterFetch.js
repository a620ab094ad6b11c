import { ItemKind } from '../config/itemKinds.js';
import { Outcome } from '../config/outcomes.js';
import { t } from '../i18n/index.js';
import { hostOf } from '../text/addresses.js';
import { buildContent, countSpokenWords, partsOf } from '../text/content.js';
import { isEnglish } from '../text/language.js';
import { obstacleOf, READ_OUTCOMES } from './fullText.js';
import { isSamePiece, opensAlike } from './samePiece.js';
import { promisesMore } from './summaries.js';

// A page that is fetched again may have been edited, or may be read with less clutter.
const LEAST_KEPT = 0.8;

/**
 * What changes about an item once `document` was found at its address, as `{ outcome, content,
 * isIncomplete }`, any of which may be missing. Nothing is ever replaced by something worse.
 * `isAsked` means that the listener wanted it fetched again.
 */
export function changesAfterFetch(item, document, isAsked) {
  const { outcome, content } = document;
  const wasRead = READ_OUTCOMES.includes(outcome);
  if (outcome === Outcome.NO_CONNECTION) return {};
  if (isComment(item, document)) return withLinkedArticle(item, document);
  if (wasRead && (obstacleOf(item) || improves(item, document, isAsked)))
    return { outcome, content };
  if (READ_OUTCOMES.includes(item.outcome)) return {};
  return item.wordCount === 0 ? { outcome } : judgeFeedText(item, document);
}

function improves(item, document, isAsked) {
  const growth = countSpokenWords(document.content) / item.wordCount;
  if (document.content.isIncomplete && item.outcome === Outcome.OK && !item.isIncomplete)
    return false;
  if (!READ_OUTCOMES.includes(item.outcome)) return growth > 1 && isSamePiece(item, document);
  if (isSamePiece(item, document))
    return growth > (document.outcome === Outcome.OK ? LEAST_KEPT : 1);
  return isAsked && document.outcome === Outcome.OK && growth > 1;
}

// The page gave nothing better than the feed did, but it can show whether there is more.
function judgeFeedText(item, document) {
  const { outcome, content } = document;
  const { text } = item.content;
  if (!isEnglish(text)) return { outcome: Outcome.NON_ENGLISH };
  if (outcome === Outcome.PAYWALL) return { outcome, isIncomplete: true };

  const isShortPost = outcome === Outcome.TOO_SHORT && opensAlike(item.content, content);
  if (isShortPost && countSpokenWords(content) > item.wordCount)
    return { outcome: Outcome.OK, content };
  const isConfirmed = isShortPost || (outcome === Outcome.OK && isSamePiece(item, document));
  if (isConfirmed && !promisesMore(text)) return { outcome: Outcome.OK, isIncomplete: false };
  return { outcome: READ_OUTCOMES.includes(outcome) ? Outcome.LOAD_FAILED : outcome };
}

/** Whether an item has words of its own about `document`, and is not that document from a feed. */
export function isComment({ kind, content }, document) {
  return (
    kind === ItemKind.NOTE &&
    !(document.content && !content.linkedFrom && opensAlike(content, document.content))
  );
}

function withLinkedArticle(item, { outcome, url, title, siteName, content }) {
  const ownEnd = item.content.linkedFrom ?? item.content.text.length;
  const isOneOfMany = item.outcome === Outcome.OK && !item.content.linkedFrom;
  if (outcome !== Outcome.OK || isOneOfMany) {
    if (READ_OUTCOMES.includes(item.outcome)) return {};
    if (outcome === Outcome.CUT_SHORT) return { outcome: Outcome.LOAD_FAILED };
    // An English comment on an article in another language is still heard.
    return {
      outcome:
        outcome === Outcome.NON_ENGLISH && isEnglish(item.content.text) ? Outcome.OK : outcome,
    };
  }
  const own = partsOf(item.content).filter((_, index) => item.content.blocks[index].end <= ownEnd);
  const text = t('reader.linkedArticle', { siteName: siteName || hostOf(url), title }).replace(
    /: $/,
    '',
  );
  const parts = [...own, { type: 'heading', level: 1, text }, ...partsOf(content)];
  return {
    outcome,
    content: buildContent(parts, {
      ...item.content,
      isIncomplete: content.isIncomplete,
      linkedFrom: ownEnd,
    }),
  };
}
