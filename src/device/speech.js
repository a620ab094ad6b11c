import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { SECOND } from '../config/time.js';
import { describeVoices } from './speechVoices.js';

// iOS maps rates onto a curve of its own: pairs of [speed wanted, rate to pass].
// prettier-ignore
const IOS_RATES = [[0.75, 0.73], [1, 1], [1.5, 1.17], [2, 1.36], [2.5, 1.51], [3, 1.75]];
const VOICE_LIST_TIMEOUT = 10 * SECOND;

/**
 * Speech
 * - `listVoices()` resolves to the on-device English voices, as `{ id, name, language, quality }`,
 *   where quality is 0 (standard), 1 (enhanced) or 2 (premium).
 * - `speak(text, { voiceId, rate, pauseBefore, onStart, onWord, onDone, onError })` queues an
 *   utterance, and calls back later, never at once. A phone's engine is silent for `pauseBefore`
 *   milliseconds before it starts. `onWord` gets an index into the text, if the voice reports any.
 * - `stop()` empties the queue. Callbacks for what it dropped may still arrive.
 */
export function createSpeech({ clock }) {
  let listedIds = new Set();

  async function listVoices() {
    const voices = await new Promise((resolve, reject) => {
      // A broken engine never answers.
      const cancel = clock.after(VOICE_LIST_TIMEOUT, () => resolve([]));
      Speech.getAvailableVoicesAsync().finally(cancel).then(resolve, reject);
    });
    const described = describeVoices(voices);
    listedIds = new Set(described.map(({ id }) => id));
    return described;
  }

  function speak(text, { voiceId, rate, pauseBefore, onStart, onWord, onDone, onError }) {
    // iOS would never answer for the first, nor Android for the second.
    if (!listedIds.has(voiceId) || text.length > Speech.maxSpeechInputLength) {
      Promise.resolve().then(onError);
      return;
    }
    Speech.speak(text, {
      voice: voiceId,
      rate: Platform.OS === 'ios' ? iosRate(rate) : rate,
      ...(pauseBefore > 0 && { pauseBefore }),
      useApplicationAudioSession: true,
      onStart,
      onBoundary: ({ charIndex, name }) => name !== 'sentence' && onWord(charIndex),
      onDone,
      onStopped: onError,
      onError,
    });
  }

  return { listVoices, speak, stop: () => void Speech.stop() };
}

function iosRate(wanted) {
  const stretch = IOS_RATES.slice(1, -1).filter(([speed]) => speed < wanted).length;
  const [[slow, low], [fast, high]] = IOS_RATES.slice(stretch);
  return low + ((wanted - slow) / (fast - slow)) * (high - low);
}
