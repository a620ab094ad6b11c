import { PAUSES } from '../config/limits.js';
import { HOUR, SECOND } from '../config/time.js';
import { t } from '../i18n/index.js';
import { isSummary } from './fullText.js';

const REWIND_AFTER = 30 * SECOND;
const REMIND_AFTER = HOUR;
const INTRODUCES =
  /[:,—–]\s*$|\b(?:said|says|wrote|writes|put it|puts it|quot\w+|explain\w*|told|as follows|the following)\b[^.!?]*[.!?]?$|[\p{L}\d]$/u;
const SAYS_WHO = /\b(?:said|says|wrote|writes|told)\b/;

/** Whether speech should go back to the start of the sentence, after a pause since `placedAt`. */
export const shouldRewind = ({ placedAt }, now) => now - placedAt > REWIND_AFTER;

/** An untitled post is listed under its opening words. */
export const isTitleBorrowed = ({ title, excerpt }) =>
  title === excerpt || (title.endsWith('…') && excerpt.startsWith(title.slice(0, -1)));

/** The lines that say what is about to be read. `isNext` means that it follows another item. */
export function introOf(item, { isNext, isStarted, isMidway, now }) {
  const isForgotten = isMidway && now - item.placedAt > REMIND_AFTER;
  if (isStarted && !isForgotten) return [];
  const named = { ...item, title: isTitleBorrowed(item) ? t('spoken.untitled') : item.title };
  const first = item.fileName ? 'spoken.firstFile' : 'spoken.first';
  const lines = isNext
    ? [t('spoken.next', named), isMidway && t('spoken.continuingNext')]
    : [t(isMidway ? 'spoken.continuing' : first, named)];
  return [...lines, isSummary(item) && t('spoken.summaryOnly')].filter(Boolean);
}

export function outroOf(item) {
  if (!item.isIncomplete) return [];
  return [t(isSummary(item) ? 'spoken.endOfSummary' : 'spoken.incomplete')];
}

/** The silence before `block`, at normal speed. */
export function pauseBetween(previous, block) {
  if (block.type === 'heading' && previous?.type !== 'heading') return PAUSES.heading;
  return block.type === 'item' && previous?.type !== 'heading' ? PAUSES.item : PAUSES.paragraph;
}

/** Whether a listener can tell that `quotation` is one, from itself or the paragraph before it. */
export function isIntroduced(quotation, paragraph) {
  return (
    (/^["“]/.test(quotation) && SAYS_WHO.test(quotation)) || INTRODUCES.test(paragraph.slice(-200))
  );
}
