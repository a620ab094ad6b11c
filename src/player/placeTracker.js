import { spendFreeItem } from '../database/entitlement.js';
import { recordPlace } from '../jobs/progress.js';
import { isAlwaysFree } from '../rules/freeGate.js';
import { sectionAt } from '../rules/longItems.js';
import { positionAt, progressAt } from '../text/progress.js';
import { sentenceAt } from '../text/sentences.js';
import { wordAt } from '../text/words.js';

/** Keeps the place in one loaded item: on screen at every word, in the database every sentence. */
export function createPlaceTracker({ app, playback, getPrefs, onError }, item) {
  const { content } = item;
  const { text } = content;
  // A book's first spoken words come after its front matter, and are stored as no place at all.
  const opening = positionAt(content, 0);
  const placeToStore = () => (playback.state.position === opening ? 0 : playback.state.position);
  let storedPosition = item.position;

  const at = (position) => ({
    position,
    progress: progressAt(content, position),
    section: sectionAt(item, content, position),
  });

  function store(options) {
    storedPosition = placeToStore();
    recordPlace(app, item, storedPosition, { rate: getPrefs().rate, ...options }).catch(onError);
  }

  function storeIfMoved() {
    if (placeToStore() !== storedPosition) store();
  }

  return {
    item,
    storeIfMoved,
    storedPosition: () => storedPosition,

    /** Shows the word at `offset` as the place, without counting it as listened to. */
    show(offset) {
      const word = wordAt(text, offset > 0 ? Math.min(offset, text.length - 1) : opening);
      playback.update({ ...at(word.start), word, sentence: sentenceAt(text, word.start) });
    },

    onSentence({ sentence, start }) {
      if (!playback.state.isStarted && !isAlwaysFree(item))
        spendFreeItem(app.db, item.id).catch(onError);
      playback.update({ ...at(start), sentence, word: wordAt(text, start), isStarted: true });
      storeIfMoved();
    },

    onWord({ start, toWritten }, index, isExact) {
      const word = wordAt(text, start + toWritten(index));
      // A guess may run ahead of the voice, so resuming from it could skip words.
      playback.update(isExact ? { word, ...at(word.start) } : { word });
    },

    finish() {
      playback.update(at(0));
      store({ isFinished: true });
    },
  };
}
