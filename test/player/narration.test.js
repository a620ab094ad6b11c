import { END_OF_SECTION } from '../../src/config/limits.js';
import { HOUR, SECOND } from '../../src/config/time.js';
import { loadItem } from '../../src/jobs/content.js';
import { fetchText } from '../../src/jobs/fullText.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { buildContent, spokenText } from '../../src/text/content.js';
import { daysAgo, prose } from '../support/content.js';
import { followFeed, latest, numbered, saveArticles } from '../support/seed.js';
import { settle } from '../support/testApp.js';
import { openTestPlayer } from '../support/testPlayer.js';

const part = (type) => (text, more) => ({ type, text, ...more });
const [paragraph, quote, code, table] = ['paragraph', 'quote', 'code', 'table'].map(part);
const heading = (text, more) => ({ type: 'heading', level: 2, text, ...more });
const item = (text, number) => ({ type: 'item', level: 1, text, number });

async function playing(parts, { prefs, facts, ...fields } = {}) {
  const rig = await openTestPlayer();
  const content = buildContent(parts, facts);
  const sent = [];
  const { speak } = rig.speech;
  rig.speech.speak = (text, options) => (
    sent.push([text, options.pauseBefore]),
    speak(text, options)
  );
  Object.assign(rig.prefs, prefs);
  await saveArticles(rig.app, ['Tides'], { content, ...fields });
  await saveArticles(rig.app, ['Ropes'], { text: 'Coil them. Hang them.' });
  await rig.player.playItems(['Tides', 'Ropes']);
  const at = (words) => content.text.indexOf(words);
  const word = () =>
    content.text.slice(rig.player.getState().word.start, rig.player.getState().word.end);
  const heard = () => rig.listen().then(() => rig.speech.said.slice(1, -3));
  return { ...rig, sent, at, word, heard };
}

test.each([1, 2])(
  'at %i×, pauses grow from item to paragraph to heading to article',
  async (rate) => {
    const parts = [paragraph('One. Two.'), item('Nets'), paragraph('Three.'), heading('Later')];
    const { listen, sent } = await playing(parts, { prefs: { rate } });
    await listen();
    const pauses = {
      'Tides, from Saves.': 0,
      'One.': 450,
      'Two.': 0,
      Nets: 200,
      'Three.': 450,
      Later: 900,
      'Next: Ropes, from Saves.': 1500,
    };
    expect(sent.slice(0, -2)).toEqual(
      Object.entries(pauses).map(([text, pause]) => [text, pause / rate]),
    );
  },
);

test('an engine that never comes back from a pause is asked again without it', async () => {
  const { app, speech, sent } = await playing([paragraph('One.'), paragraph('Two.')]);
  speech.finish();
  app.clock.advance(8 * SECOND);
  expect(sent.slice(-2)).toEqual([
    ['One.', 0],
    ['Two.', 0],
  ]);
});

test('structure is told by ear', async () => {
  const { heard } = await playing(
    [
      heading('Tides!'),
      ...[item('Mend it.', 1), item('Tar it.', 2), item('Or not.')],
      ...[
        code('a = 1'),
        { type: 'image', text: 'A caption' },
        table('a\tb'),
        paragraph('She wrote:'),
        quote('It ebbs.'),
      ],
      ...[
        paragraph('It did.'),
        quote('It flows.'),
        quote('Twice.'),
        heading('WHAT IS NATO FOR, PART II'),
      ],
      ...[paragraph('So NATO asked.'), table('c\td')],
    ],
    { facts: { isIncomplete: true } },
  );
  expect(await heard()).toEqual([
    ...['1. Mend it.', '2. Tar it.', 'Or not.', 'Code skipped.', 'She wrote:', 'It ebbs.'],
    ...['It did.', 'Quote:', 'It flows.', 'Twice.', 'End quote.', 'What Is NATO For, Part II'],
    ...['So NATO asked.', 'Table skipped.', expect.stringContaining('incomplete')],
  ]);
});

test.each([
  [29 * SECOND, ['quay number 2.', expect.stringMatching(/^Nobody/)]],
  [31 * SECOND, [expect.stringMatching(/^Half of/), expect.stringMatching(/^Nobody/)]],
  [2 * HOUR, ['Continuing: Tides.', expect.stringMatching(/^Half of/)]],
])('resuming after %i ms', async (pause, expected) => {
  const { app, player, speech, queued } = await playing([paragraph(prose(40))]);
  speech.reach();
  speech.finish();
  speech.reach('quay');
  player.pause();
  await settle();
  app.clock.advance(pause);
  await player.resume();
  expect(queued()).toEqual(expected);
});

test('an item is Heard at its conclusion, and a tap plays the references after it', async () => {
  const references = numbered('Alder, volume ', 200).map((text) =>
    paragraph(text, { isSpoken: false }),
  );
  const { player, stored, queued, at } = await playing([
    paragraph(prose(400)),
    paragraph('That is all.'),
    ...references,
  ]);
  await player.seek(at('That is all'));
  expect([queued(), (await stored('Tides')).isHeard]).toEqual([['That is all.'], true]);
  await player.seek(at('Alder, volume 7'));
  expect(queued()).toEqual(['Alder, volume 7', 'Alder, volume 8']);
});

test('the highlight keeps to the written word through numbers, skips and rewrites', async () => {
  const { speech, word } = await playing([
    item('Take 2¾ 𝐜𝐮𝐩𝐬 (Lee et al., 2019) of 10⁶ grains [4] today.', 12),
  ]);
  const words = ['12', 'Take', 'quarters', 'cups', 'of 10', 'power', 'grains', 'today'].map(
    (spoken) => (speech.reach(spoken), word()),
  );
  expect(words).toEqual(['Take', 'Take', '2¾', '𝐜𝐮𝐩𝐬', 'of', '10⁶', 'grains', 'today.']);
});

test('a sentence that is never to be said is not, whatever its punctuation', async () => {
  const { heard } = await playing([paragraph('One. Thanks, for reading! Two.')], {
    prefs: { neverSaid: ['Thanks for reading.'] },
  });
  expect(await heard()).toEqual(['One.', 'Two.']);
});

test('steps go by paragraph and by section, and Previous restarts and then goes back', async () => {
  const long = prose(20);
  const { player, word } = await playing([
    paragraph(`First. ${long}`),
    code('x'),
    paragraph(`Second. ${long}`),
    heading('Later'),
    paragraph(prose(200)),
  ]);
  const words = [];
  for (const step of [
    ['paragraph', 1],
    ['section', 1],
    ['section', 1],
    ['paragraph', -1],
    ['section', -1],
  ]) {
    await player.step(...step);
    words.push(word());
  }
  expect(words).toEqual(['Second.', 'Later', 'Later', 'Second.', 'First.']);

  await player.step('section', 1);
  await player.next();
  await player.previous();
  expect([player.getState().item.id, word()]).toEqual(['Tides', 'Later']);
  await player.previous();
  expect([word(), player.getState().upNext]).toMatchObject(['First.', [{ id: 'Ropes' }]]);
});

test('a book starts at its body, and the sleep timer can stop at the end of a chapter', async () => {
  const chapters = numbered('Chapter ', 3).flatMap((title) => [
    heading(title),
    paragraph(prose(40)),
  ]);
  const { player, speech, listen, stored, at } = await playing(
    [paragraph('Copyright.', { isSpoken: false }), ...chapters],
    { kind: 'book' },
  );
  player.setSleep(END_OF_SECTION);
  await listen();
  expect([speech.said[1], speech.said.length]).toEqual(['Chapter 1', 6]);
  expect(player.getState()).toMatchObject({
    status: 'paused',
    sleep: null,
    section: { title: 'Chapter 2' },
  });
  expect(await stored('Tides')).toMatchObject({ position: at('Chapter 2') });
});

describe('a site’s repeated lines', () => {
  const story = (name) =>
    `${name} came in on the tide.\n\n${prose(320).replaceAll('number', name)}`;
  const post = (name) =>
    `Welcome to the Harbour letter.\n\n${story(name)}\n\nThe Harbour letter is written in a shed.`;

  test('are learnt from its feed, old entries included, and are still shown', async () => {
    const { app } = await openTestPlayer();
    await followFeed(
      app,
      'Harbour',
      ['Cod', 'Eel', 'Dab'].map((title, index) => ({
        title,
        text: post(title),
        publishedAt: daysAgo(index * 30),
      })),
    );
    const { content } = await loadItem(app, (await latest(app))[0].id);
    expect([spokenText(content), content.text]).toEqual([story('Cod'), post('Cod')]);
  });

  test('are learnt from its pages, for the earlier ones too', async () => {
    const { app } = await openTestPlayer();
    const ids = [];
    for (const name of ['Cod', 'Eel', 'Dab']) {
      ids.push(
        await saveLink(
          app,
          app.web.servePage(`https://harbour.example/${name}`, { text: post(name) }),
        ),
      );
      await fetchText(app, ids.at(-1));
    }
    expect(spokenText((await loadItem(app, ids[0])).content)).toBe(story('Cod'));
  });
});
