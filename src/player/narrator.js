import { SECOND } from '../config/time.js';
import { createWordEstimator } from './wordEstimator.js';

// One being spoken and one waiting, so that there is no gap between sentences.
const IN_FLIGHT = 2;
const RETRIES = 2;
const SILENCE_ALLOWED = 8 * SECOND;
const SLOWEST_MS_PER_CHARACTER = 200;

/**
 * Feeds a script's utterances to the speech engine. It is driven by the engine's events alone, and
 * trusts none of them: they may come late, twice or never.
 */
export function createNarrator({ speech, clock }) {
  const estimator = createWordEstimator(clock);
  const voicesReportingWords = new Set();
  let reading = null;
  let cancelWatch;

  /** `listener` has onSentence(utterance), onWord(utterance, index, isExact), onEnd and onFail. */
  function start(script, { voiceId, rate }, listener) {
    stop();
    reading = { script, voiceId, rate, listener, sent: [], failures: 0 };
    fill();
  }

  function stop() {
    if (!reading) return;
    const { sent } = release();
    if (sent.length > 0) speech.stop();
  }

  function release() {
    const ended = reading;
    reading = null;
    cancelWatch?.();
    estimator.stop();
    return ended;
  }

  function fill() {
    while (reading.sent.length < IN_FLIGHT) {
      const { value: utterance, done } = reading.script.next();
      if (done) break;
      send(utterance);
    }
    if (reading.sent.length > 0) watchForSilence();
    else release().listener.onEnd();
  }

  function send(utterance) {
    const request = { utterance, hasStarted: false };
    reading.sent.push(request);
    const whileCurrent = (handle) => (event) => {
      if (reading?.sent.includes(request)) handle(event);
      clock.pulse();
    };
    speech.speak(utterance.text, {
      voiceId: reading.voiceId,
      rate: reading.rate,
      pauseBefore: Math.round(utterance.pause / reading.rate),
      onStart: whileCurrent(() => noteSpeaking(request)),
      onWord: whileCurrent((index) => noteWord(request, index)),
      // An engine that is stopped from outside also says "done", with nothing spoken.
      onDone: whileCurrent(() => (request.hasStarted ? finishFirst() : retry())),
      onError: whileCurrent(retry),
    });
  }

  function noteSpeaking(request) {
    if (request.hasStarted) return;
    const [first] = reading.sent;
    if (first !== request && !first.hasStarted) return retry();
    if (first !== request) finishFirst();

    request.hasStarted = true;
    watchForSilence();
    const { listener, voiceId, rate } = reading;
    const { utterance } = request;
    if (!utterance.sentence) return;
    listener.onSentence(utterance);
    if (reading?.sent[0] === request && !voicesReportingWords.has(voiceId)) {
      estimator.start(utterance.text, rate, (index) => listener.onWord(utterance, index, false));
    }
  }

  function noteWord(request, index) {
    voicesReportingWords.add(reading.voiceId);
    estimator.stop();
    noteSpeaking(request);
    if (reading?.sent[0] !== request) return;
    watchForSilence(index);
    if (request.utterance.sentence) reading.listener.onWord(request.utterance, index, true);
  }

  function finishFirst() {
    estimator.finish();
    reading.sent.shift();
    reading.failures = 0;
    fill();
  }

  function watchForSilence(spokenSoFar = 0) {
    const [{ utterance, hasStarted }] = reading.sent;
    const toSay = hasStarted ? utterance.text.length - spokenSoFar : 0;
    cancelWatch?.();
    cancelWatch = clock.after(
      SILENCE_ALLOWED + (toSay * SLOWEST_MS_PER_CHARACTER) / reading.rate,
      retry,
    );
  }

  function retry() {
    const unfinished = reading.sent.splice(0);
    estimator.stop();
    speech.stop();
    reading.failures += 1;
    if (reading.failures > RETRIES) return release().listener.onFail();
    // It may be the pause that the engine can't manage.
    unfinished.forEach(({ utterance }) => send({ ...utterance, pause: 0 }));
    watchForSilence();
  }

  return { start, stop };
}
