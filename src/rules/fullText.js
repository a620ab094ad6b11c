import { MIN_FULL_POST_WORDS } from '../config/limits.js';
import { isEnglish } from '../text/language.js';
import { measure } from '../text/words.js';

// fetchState says what an item's text is: pending (not fetched yet), full, summaryOnly or failed.
// readState says why it is not the whole article: see the `reason.` strings.

const READ_MORE =
  /(?:^|[.…!?\]"”»→]\s*)[[(]?(?:read more|continue reading|keep reading|read the (?:rest|full|whole|entire))\b.{0,120}$|\[(?:…|\.\.\.)\]\s*$|\(more(?:…|\.\.\.)\)\s*$/im;
const ENDING_LENGTH = 300;
const NOT_ENGLISH = { fetchState: 'failed', readState: 'nonEnglish' };

/** Whether a feed's text is only the opening of the post. */
export function isSummary({ text, wordCount }) {
  return wordCount < MIN_FULL_POST_WORDS || promisesMore(text);
}

const promisesMore = (text) => READ_MORE.test(text.slice(-ENDING_LENGTH));

/** True until the page has been tried, and after a failure that may pass. */
export function needsFetch({ fetchState, readState }) {
  const mayPass = readState === 'noConnection' || readState === 'loadFailed';
  return fetchState === 'pending' || (fetchState === 'failed' && mayPass);
}

/** Why an item can't be read aloud as it stands, or null if it can. */
export function obstacleOf({ fetchState, readState }) {
  if (fetchState === 'pending') return 'noConnection';
  return fetchState === 'failed' ? readState : null;
}

/** The states, and the text if it changes, that an item has once its page has been tried. */
export function contentAfterFetch(item, document) {
  const { state } = document;
  const found = measure(document.text ?? '');
  const isFromFeed = item.kind === 'post' || item.kind === 'savedPost';
  const feedText = isFromFeed ? item.text : '';

  if (!feedText || found.wordCount > item.wordCount) {
    if (state === 'ok') return { fetchState: 'full', readState: 'ok', ...found };
    if (state === 'nonEnglish') return { ...NOT_ENGLISH, ...found };
  }
  if (state === 'noConnection' && item.fetchState === 'summaryOnly') {
    return { readState: item.readState };
  }
  if (state === 'noConnection') {
    // A feed that just answered is alive. An old save's site may be gone for good.
    return { fetchState: 'failed', readState: isFromFeed ? state : 'loadFailed' };
  }
  if (!feedText) return { fetchState: 'failed', readState: state };
  if (state === 'ok' && !promisesMore(feedText)) {
    return judgeLanguage(feedText, { fetchState: 'full', readState: 'ok' });
  }
  const readState = state === 'ok' ? 'loadFailed' : state;
  return judgeLanguage(feedText, { fetchState: 'summaryOnly', readState });
}

/** `states`, unless the text is not English. */
export function judgeLanguage(text, states) {
  return isEnglish(text) ? states : NOT_ENGLISH;
}
