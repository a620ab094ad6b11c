import { Outcome } from '../config/outcomes.js';
import { obstacleOf } from './fullText.js';

/** The status of one item that has two: the later change wins. */
export function mergeStatus(here, other) {
  const later = other.changedAt > here.changedAt ? other : here;
  const { isPassed, isHeard, isDropped, snoozedUntil, folderId, changedAt } = later;
  const dates = [here.savedAt, other.savedAt].filter((date) => date !== null);
  const isDeleted = later.isDeleted && dates.every((date) => date <= changedAt);
  // Saving outlasts any change but Delete. Nor is an import's Heard or folder a change to anything.
  const isTie = other.changedAt === here.changedAt;
  const anyFolderId = here.folderId ?? other.folderId;
  return {
    ...{ isPassed, isDropped, isDeleted, snoozedUntil, changedAt },
    savedAt: isDeleted || dates.length === 0 ? null : Math.min(...dates),
    isHeard: isTie ? here.isHeard || other.isHeard : isHeard,
    folderId: !isDeleted && (isTie || later.savedAt === null) ? anyFolderId : folderId,
  };
}

/** Whether `one` copy of an item has better text than the `other`, or knows more of why it has none. */
export const hasBetterText = (one, other) => rankText(one) > rankText(other);

function rankText(item) {
  if (obstacleOf(item)) return item.outcome === Outcome.PENDING ? 0 : 1;
  return item.outcome === Outcome.OK && !item.isIncomplete ? 3 : 2;
}
