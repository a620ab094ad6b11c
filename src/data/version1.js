import { ItemKind } from '../config/itemKinds.js';
import { Outcome } from '../config/outcomes.js';
import { addressKey } from '../text/addresses.js';
import { isBotCheck } from '../text/botCheck.js';
import { isEnglish } from '../text/language.js';
import { tidyName } from '../text/words.js';

const KINDS = {
  web: ItemKind.LINK,
  savedPost: ItemKind.POST,
  pdf: ItemKind.FILE,
  sample: ItemKind.SAMPLE,
};

/**
 * An article of database 1 or backup 1 as today's item, less its content. That version kept no time
 * of change, so whatever the listener had done to it counts as done at `time`.
 */
export function upgradeArticle(article, time) {
  const { id, kind, url, title, siteName, savedAt, listenState, snoozedUntil, folder } = article;
  const [isHeard, isDropped] = [listenState === 'heard', listenState === 'dropped'];
  const isUnread = kind === 'web' && !article.text;
  const isTitleProvisional =
    isUnread && (title === tidyName(addressKey(url.split('#')[0])) || isBotCheck(title));
  const outcome = outcomeOf(article, isTitleProvisional);
  return {
    ...{ id, url, title, isTitleProvisional, siteName, outcome },
    ...{ savedAt, isHeard, isDropped, snoozedUntil },
    kind: KINDS[kind],
    fileName: kind === 'pdf' ? `${id}.pdf` : null,
    isIncomplete: article.text !== '' && ![Outcome.OK, Outcome.NON_ENGLISH].includes(outcome),
    changedAt: isHeard || isDropped || snoozedUntil || folder ? time : 0,
  };
}

function outcomeOf({ fetchState, readState, text }, isTitleProvisional) {
  // Version 1 judged a post's language only once it was opened.
  if (fetchState === 'full') {
    return readState === 'ok' || isEnglish(text) ? Outcome.OK : Outcome.NON_ENGLISH;
  }
  if (fetchState === 'pending' || readState === 'noConnection') return Outcome.PENDING;
  // It also took a bot check or an empty answer for a short page.
  return readState === 'tooShort' && isTitleProvisional ? Outcome.LOAD_FAILED : readState;
}
