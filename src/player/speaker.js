import { END_OF_SECTION } from '../config/limits.js';
import { introOf, outroOf, shouldRewind } from '../rules/narration.js';
import { createNarrator } from './narrator.js';
import { readScript } from './script.js';

/** Says items and single lines in the listener's chosen way. `onFail` is called if the engine won't. */
export function createSpeaker({ app, playback, getPrefs }, onFail) {
  const narrator = createNarrator(app);

  function narrate(passage, voiceId, listener) {
    const prefs = getPrefs();
    narrator.start(
      readScript(passage, prefs),
      { voiceId, rate: prefs.rate },
      {
        ...listener,
        onFail() {
          app.log.error('speaking', new Error(`The voice ${voiceId} stopped answering.`));
          onFail();
        },
      },
    );
  }

  /**
   * Reads on from a tracker's `place`. `entrance` is `{ isNext, firstPause }` when the item should
   * be introduced as needed, and is left out after a seek.
   */
  function readOn(place, { voiceId, entrance, onEnd, onSleep }) {
    const { item, sentence, progress, isStarted } = playback.state;
    const now = app.clock.now();
    if (entrance && sentence && shouldRewind(item, now)) place.show(sentence.start);
    let stoppedAt = null;

    function shouldStopAt({ start }) {
      const { sleep, section } = playback.state;
      if (sleep?.choice === END_OF_SECTION && start >= section?.end) stoppedAt = start;
      return stoppedAt !== null;
    }

    const passage = {
      intro: entrance ? introOf(item, { ...entrance, isStarted, isMidway: progress > 0, now }) : [],
      firstPause: entrance?.firstPause,
      title: item.title,
      content: place.item.content,
      from: playback.state.position,
      shouldStopAt,
      outro: outroOf(item),
    };
    narrate(passage, voiceId, {
      onSentence: place.onSentence,
      onWord: place.onWord,
      onEnd() {
        if (stoppedAt === null) place.finish();
        else place.show(stoppedAt);
        (stoppedAt === null ? onEnd : onSleep)();
      },
    });
  }

  return {
    readOn,
    sayLine: (line, { voiceId, firstPause, onEnd }) =>
      narrate({ intro: [line], firstPause }, voiceId, { onEnd }),
    stop: narrator.stop,
  };
}
