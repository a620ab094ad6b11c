import { listPassages } from '../../src/database/passages.js';
import { loadItem } from '../../src/jobs/content.js';
import { fetchTextAgain, renameItem } from '../../src/store/commands/items.js';
import { playItem } from '../../src/store/commands/listening.js';
import * as reading from '../../src/store/commands/reading.js';
import { undoLast } from '../../src/store/commands/undo.js';
import { textIn } from '../../src/text/content.js';
import { plainContent } from '../../src/text/plainContent.js';
import { prose } from '../support/content.js';
import { followFeed, latest, library, saveArticles, titled } from '../support/seed.js';
import { openTestStore } from '../support/testStore.js';

const URL = 'https://saves.example/A';
const SECOND_SENTENCE = { start: 49, end: 95 };
const SENTENCE = 'Half of the town walked down to quay number 2.';
const NEW_OPENING = 'The harbour master has since written to us about all of this.';

let app;
beforeEach(async () => {
  app = await openTestStore();
});

const keptTexts = async () => (await listPassages(app.db)).map(({ text }) => text);

describe('a kept passage', () => {
  test('is the sentence just heard, also when the next has barely begun, and is kept once', async () => {
    await saveArticles(app, ['A']);
    await app.run(reading.seekTo('A', SECOND_SENTENCE.start), playItem('A'));
    app.speech.reach('quay');
    await app.run(reading.keepLastSentence());
    app.speech.finish();
    app.speech.reach('Nobody');
    await app.run(reading.keepLastSentence());
    expect(await keptTexts()).toEqual([SENTENCE]);
  });

  test('saves the post that it is from', async () => {
    await followFeed(app, 'Harbour', titled('Tides'));
    const [{ id }] = await latest(app);
    await app.run(reading.keepPassage(id, SECOND_SENTENCE));
    expect((await library(app))[0]).toMatchObject({ id });
  });

  test('stays on its words when the text is edited', async () => {
    await saveArticles(app, ['A']);
    app.web.servePage(URL, { text: `${NEW_OPENING}\n\n${prose(200)}` });
    await app.run(reading.keepPassage('A', SECOND_SENTENCE), fetchTextAgain('A'));
    const [passage] = await listPassages(app.db);
    expect(passage.start).toBeGreaterThan(SECOND_SENTENCE.start);
    expect(textIn((await loadItem(app, 'A')).content, passage)).toBe(SENTENCE);
  });

  test('exports as Markdown, and its removal can be undone', async () => {
    await saveArticles(app, ['A'], { title: 'Tides *and* nets' });
    await app.run(reading.keepPassage('A', SECOND_SENTENCE));
    await app.run(reading.removePassage((await listPassages(app.db))[0]));
    expect(await keptTexts()).toEqual([]);
    await app.run(undoLast(), reading.exportPassages());
    expect(app.files.shared).toBe(
      `# Kept passages\n\n## Tides \\*and\\* nets\n\nSaves · <${URL}>\n\n> ${SENTENCE}\n`,
    );
  });
});

describe('an item stored as plain text', () => {
  beforeEach(async () => {
    await saveArticles(app, ['A'], { content: plainContent(prose(200)) });
    await app.run(reading.seekTo('A', SECOND_SENTENCE.start));
  });

  test('gains its structure, with its place on the same words', async () => {
    const paragraphs = prose(200).replace(/.+/g, '<p>$&</p>');
    app.web.servePage(URL, { markup: `<blockquote>${NEW_OPENING}</blockquote>${paragraphs}` });
    await app.run(reading.restoreStructure('A'));
    const { content, position } = await loadItem(app, 'A');
    expect(content.blocks[0].type).toBe('quote');
    expect(content.text.startsWith(SENTENCE, position)).toBe(true);
  });

  test('keeps its text if the page has gone', async () => {
    app.web.serve(URL, { body: '', status: 404 });
    await app.run(reading.restoreStructure('A'));
    expect(await loadItem(app, 'A')).toMatchObject({
      outcome: 'ok',
      position: SECOND_SENTENCE.start,
      content: { text: prose(200) },
    });
  });
});

test('the way back from two jumps is to before the first, and leaves the item unheard', async () => {
  await saveArticles(app, ['A']);
  const jump = (start) => reading.jumpTo('A', { start, end: start }, { movesPlace: true });
  await app.run(reading.seekTo('A', 49), jump(300), jump(prose(200).length - 4));
  await app.run(reading.jumpBack('A'));
  expect(await app.stored('A')).toMatchObject({ position: 49, isHeard: false });
});

test('a save keeps the name that it was given when it is fetched again', async () => {
  await saveArticles(app, ['A'], { isTitleProvisional: true });
  app.web.servePage(URL, { title: 'The page’s own' });
  await app.run(renameItem('A', ' Mine '), fetchTextAgain('A'));
  expect(await library(app, { search: 'mine' })).toMatchObject([{ title: 'Mine', wordCount: 400 }]);
});
