import { obstacleOf } from './fullText.js';

/**
 * How a backup's copy of an article adds to the one on this phone, as `{ fields, takesPlace,
 * takesText }`. What the listener has done on this phone always wins.
 */
export function mergeArticle(here, backedUp) {
  const isUntouched = here.listenState === 'unheard' && here.position === 0;
  const takesPlace = isUntouched && backedUp.position > 0;
  const hasBetterText =
    here.fetchState === 'pending' || (obstacleOf(here) && !obstacleOf(backedUp));
  return {
    fields: {
      savedAt: Math.min(here.date, backedUp.date),
      folderId: here.folderId ?? backedUp.folderId,
      snoozedUntil: here.snoozedUntil ?? backedUp.snoozedUntil,
      listenState: isUntouched ? backedUp.listenState : here.listenState,
    },
    takesPlace,
    // A position is true only of the text that it was reached in.
    takesText: takesPlace || Boolean(hasBetterText && backedUp.text),
  };
}
