import { engine, speakAll, speechModule } from './support/speechEngine.js';
import { isIos, settle } from './support/phone.js';
import { createTimedSpeech } from '../../dev/standIns/timedSpeech.js';
import { MINUTE } from '../../src/config/time.js';
import { createSpeech } from '../../src/device/speech.js';
import { createManualClock } from '../support/manualClock.js';

let clock, heard;

beforeEach(() => {
  clock = createManualClock();
  heard = [];
  engine.queue = [];
});

async function open(create) {
  const speech = create({ clock });
  const voices = await speech.listVoices();
  const say = (text, options) =>
    speech.speak(text, {
      voiceId: voices[0].id,
      rate: 1,
      onStart: () => heard.push('start'),
      onWord: (index) => heard.push(index),
      onDone: () => heard.push('done'),
      onError: () => heard.push('error'),
      ...options,
    });
  return { speech, voices, say };
}

describe.each([
  ['adapter', createSpeech, speakAll],
  ['stand-in', createTimedSpeech, () => clock.advance(MINUTE)],
])('the Speech contract: %s', (_, create, letItSpeak) => {
  test('voices are English, with a name and a quality', async () => {
    const { voices } = await open(create);
    const voice = {
      id: expect.any(String),
      name: expect.any(String),
      language: expect.stringMatching(/^en-/),
      quality: expect.any(Number),
    };
    expect(voices).toEqual(voices.map(() => voice));
  });

  test('utterances are spoken in order, and never call back at once', async () => {
    const { say } = await open(create);
    say('One two.');
    say('Three.');
    expect(heard).toEqual([]);
    letItSpeak();
    expect(heard).toEqual(['start', 0, 4, 'done', 'start', 0, 'done']);
  });

  test('stop drops the queue, and speech can start again', async () => {
    const { speech, say } = await open(create);
    say('One two.');
    say('Three four.');
    speech.stop();
    say('Five.');
    await settle();
    letItSpeak();
    expect(heard.filter((event) => event !== 'error')).toEqual(['start', 0, 'done']);
  });
});

test('missing, network, novelty and foreign voices are left out, and the better ones marked', async () => {
  const { voices } = await open(createSpeech);
  expect(Object.fromEntries(voices.map(({ name, quality }) => [name, quality]))).toEqual(
    isIos ? { Samantha: 0, Daniel: 1, Zoe: 2 } : { 'Voice 1': 0, 'Voice 2': 1 },
  );
});

test('an engine that never answers has no voices', async () => {
  jest.spyOn(speechModule, 'getVoices').mockReturnValueOnce(new Promise(() => {}));
  const listing = createSpeech({ clock }).listVoices();
  clock.advance(MINUTE);
  expect(await listing).toEqual([]);
});

test.each([
  [0.75, 0.73],
  [1, 1],
  [1.25, 1.085],
  [2, 1.36],
  [3 + 1e-9, 1.75],
])('a rate of %d is passed to iOS as %d, and to Android as it is', async (rate, onIos) => {
  const { say } = await open(createSpeech);
  say('Hello.', { rate });
  expect(engine.queue[0].rate).toBeCloseTo(isIos ? onIos : rate);
});

test('the engine makes a pause itself, with no timer and no callback of its own', async () => {
  const { say } = await open(createSpeech);
  say('One.', { pauseBefore: 0 });
  say('Two.', { pauseBefore: 600 });
  expect(engine.queue.map(({ pauseBefore }) => pauseBefore)).toEqual([undefined, 600]);
  speakAll();
  expect(heard).toEqual(['start', 0, 'done', 'start', 0, 'done']);
});

test('a voice that has been removed is an error, not silence or another voice', async () => {
  const { say } = await open(createSpeech);
  say('Hello.', { voiceId: 'removed' });
  await settle();
  speakAll();
  expect(heard).toEqual(['error']);
});

test('text too long for Android is an error there, not silence', async () => {
  const { say } = await open(createSpeech);
  say('a'.repeat(4001));
  await settle();
  speakAll();
  expect(heard.at(-1)).toBe(isIos ? 'done' : 'error');
});

test('an utterance that the system stops is not reported as spoken', async () => {
  const { say } = await open(createSpeech);
  say('Hello.');
  await speechModule.stop();
  expect(heard).toEqual(['error']);
});
