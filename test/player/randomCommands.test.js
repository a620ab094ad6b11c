import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import { saveArticles } from '../support/seed.js';
import { settle } from '../support/testApp.js';
import { openTestPlayer } from '../support/testPlayer.js';

const IDS = ['A', 'B', 'C'];
const WORDS = 150;
const WORD_LENGTH = 6;

// Every word names its item and its place: "A000, A001, A002. A003, …"
const wordsOf = (id) =>
  Array.from({ length: WORDS }, (_, index) => id + String(index).padStart(3, '0'));
const textOf = (id) =>
  wordsOf(id)
    .map((word, index) => word + (index % 3 === 2 ? '.' : ','))
    .join(' ');

/** An engine that says a word at a time, and whose callbacks come late, twice or never. */
function createUnrulyEngine() {
  const late = [];
  const DELIVERIES = [
    (call) => call(),
    (call) => call(),
    (call) => late.push(call),
    (call) => (call(), late.push(call)),
    () => {},
  ];
  const engine = {
    queue: [],
    heard: new Set(),
    listVoices: async () => [{ id: 'voice', language: 'en-US', quality: 0 }],
    speak: (text, options) =>
      void engine.queue.push({ ...options, text, words: [...text.matchAll(/\S+/g)] }),
    stop() {
      for (const { onDone, onError } of engine.queue.splice(0)) late.push(onDone, onError);
    },
    sayWord(luck = 0) {
      const [utterance] = engine.queue;
      if (!utterance) return;
      const deliver = DELIVERIES[luck % DELIVERIES.length];
      const word = utterance.words.shift();
      if (!word) return deliver(engine.queue.shift().onDone);
      engine.heard.add(word[0].slice(0, 4));
      if (word.index === 0) deliver(utterance.onStart);
      deliver(() => utterance.onWord(word.index));
    },
    finish: () => engine.sayWord(),
    deliverLate: (luck) => late.splice(luck % late.length, 1)[0]?.(),
  };
  return engine;
}

const COMMANDS = {
  play: ({ player }) => player.resume(),
  pause: ({ player }) => player.pause(),
  rate: ({ player, prefs }, luck) => ((prefs.rate = 1 + (luck % 3)), player.applyPrefs()),
  call: ({ controls }) => controls.press('interrupted'),
  hangUp: ({ controls }) => controls.press('interruptionEnded'),
  word: ({ speech }, luck) => speech.sayWord(luck),
  late: ({ speech }, luck) => speech.deliverLate(luck),
  wait: ({ app }, luck) => app.clock.advance(luck * 20),
};
const MOVES = {
  seek: ({ player }, luck) => player.seek(luck),
  skip: ({ player }, luck) => player.skip(luck % 2 ? 15 : -15),
  next: ({ player }) => player.next(),
};

/** Runs a move, and notes the words that the listener thereby asked to pass over. */
async function move(rig, name, luck, passedOver) {
  await settle();
  const { item, position } = rig.player.getState();
  await MOVES[name](rig, luck);
  if (!item) return;
  const hasLeft = rig.player.getState().item.id !== item.id;
  const end = hasLeft ? WORDS : rig.player.getState().position / WORD_LENGTH;
  wordsOf(item.id)
    .slice(position / WORD_LENGTH, end)
    .forEach((word) => passedOver.add(word));
  if (hasLeft) expect(await rig.stored(item.id)).toMatchObject({ position });
}

function expectOneVoice({ player, speech }) {
  const { status, item } = player.getState();
  expect(speech.queue.length).toBeLessThanOrEqual(status === 'playing' ? 2 : 0);
  const queued = speech.queue.map(({ text }) => text).filter((text) => /\d{3}/.test(text));
  if (item) expect(textOf(item.id)).toContain(queued.join(' '));
}

const step = record({
  name: constantFrom(
    ...Object.keys({ ...COMMANDS, ...MOVES }),
    ...Array(16).fill('word'),
    'late',
    'play',
  ),
  luck: nat(WORDS * WORD_LENGTH),
  ticks: nat(40),
});

test('never two voices at once, no text skipped unasked, and no position lost', async () => {
  const property = asyncProperty(array(step, { minLength: 30, maxLength: 120 }), async (steps) => {
    const rig = await openTestPlayer({ speech: createUnrulyEngine() });
    const { app, player, speech } = rig;
    const passedOver = new Set();
    for (const id of IDS) await saveArticles(app, [id], { text: textOf(id) });
    await player.playItems(IDS);

    for (const { name, luck, ticks } of steps) {
      // Commands are not awaited, so that each can land in the middle of the one before.
      if (name in MOVES) await move(rig, name, luck, passedOver);
      else COMMANDS[name](rig, luck);
      for (let tick = 0; tick < ticks; tick += 1) await null;
      expectOneVoice(rig);
    }

    player.pause();
    await settle();
    const { item, position } = player.getState();
    if (item) expect(await rig.stored(item.id)).toMatchObject({ position });

    await player.resume();
    await rig.listen();
    const skipped = IDS.flatMap(wordsOf).filter(
      (word) => !speech.heard.has(word) && !passedOver.has(word),
    );
    expect(skipped).toEqual([]);
  });
  await assert(property, {
    seed: 12,
    numRuns: 150,
    endOnFailure: true,
    includeErrorInReport: true,
  });
});
