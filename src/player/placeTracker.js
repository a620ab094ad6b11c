import { spendFreeItem } from '../database/entitlement.js';
import { recordProgress } from '../jobs/progress.js';
import { countsAsHeard } from '../rules/heard.js';
import { sentenceAt } from '../text/sentences.js';
import { wordAt } from '../text/words.js';

/** Keeps the place in one loaded item: on screen at every word, in the database every sentence. */
export function createPlaceTracker({ app, playback, getPrefs, onError }, item) {
  let storedPosition = item.position;

  function store(position = playback.state.position) {
    storedPosition = position;
    const isHeard = position > 0 && countsAsHeard(item, position, getPrefs().rate);
    recordProgress(app, item.id, { position, isHeard }).catch(onError);
  }

  /** Shows the word at `offset` as the place, without counting it as listened to. */
  function show(offset) {
    const word = wordAt(item.text, Math.max(0, Math.min(offset, item.text.length - 1)));
    playback.update({ position: word.start, word, sentence: sentenceAt(item.text, word.start) });
  }

  function storeIfMoved() {
    if (playback.state.position !== storedPosition) store();
  }

  return {
    item,
    show,
    storeIfMoved,

    onSentence({ sentence, start }) {
      if (!playback.state.isStarted && !item.isSample)
        spendFreeItem(app.db, item.id).catch(onError);
      playback.update({
        position: start,
        sentence,
        word: wordAt(item.text, start),
        isStarted: true,
      });
      storeIfMoved();
    },

    onWord({ start, toWritten }, index, isExact) {
      const word = wordAt(item.text, start + toWritten(index));
      // A guess may run ahead of the voice, so resuming from it could skip words.
      playback.update(isExact ? { word, position: word.start } : { word });
    },

    finish() {
      storedPosition = 0;
      playback.update({ position: 0 });
      recordProgress(app, item.id, { position: 0, isHeard: true }).catch(onError);
    },
  };
}
