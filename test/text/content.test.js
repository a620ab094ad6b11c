import { positionAfterSkip } from '../../src/rules/pace.js';
import {
  buildContent,
  countSpokenWords,
  sectionsOf,
  spokenText,
  textIn,
} from '../../src/text/content.js';
import { plainContent } from '../../src/text/plainContent.js';
import { positionAt, progressAt } from '../../src/text/progress.js';
import { movePlace } from '../../src/text/samePlace.js';
import { prose } from '../support/content.js';

const content = buildContent([
  { type: 'image', text: '', src: 'https://a.example/1.png' },
  { type: 'paragraph', text: 'Call it so:', ranges: [{ type: 'emphasis', start: 8, end: 10 }] },
  { type: 'code', text: 'ferry.sail(now)' },
  { type: 'heading', level: 3, text: 'Then wait' },
  { type: 'item', level: 1, text: 'Go', ranges: [{ type: 'link', start: 0, end: 2 }] },
  { type: 'note', text: 'A long note that is never read aloud.' },
]);

test('blocks and ranges are offsets into one text, of which only the prose is spoken', () => {
  expect(
    [...content.blocks.slice(0, 3), ...content.ranges].map((range) => textIn(content, range)),
  ).toEqual(['', 'Call it so:', 'ferry.sail(now)', 'so', 'Go']);
  expect([spokenText(content), countSpokenWords(content)]).toEqual([
    'Call it so:\n\n\nThen wait\n\nGo',
    6,
  ]);
  expect(sectionsOf(content)).toEqual([
    { title: 'Then wait', level: 3, start: content.text.indexOf('Then') },
  ]);
});

test('progress and skips count only what is spoken', () => {
  const at = (word) => content.text.indexOf(word);
  expect(['Call', 'sail', 'Then', 'never'].map((word) => progressAt(content, at(word)))).toEqual([
    0, 0.5, 0.5, 1,
  ]);
  expect([0, 0.5].map((progress) => positionAt(content, progress))).toEqual([0, at('Then')]);
  expect([1.2, 15].map((seconds) => positionAfterSkip(content, 0, seconds, 1))).toEqual([
    at('Then'),
    at('Go'),
  ]);
});

test('plain text keeps its offsets and its headings', () => {
  const plain = plainContent('One.\n\n\nA heading\n\nTwo\nlines.');
  expect(plain.blocks.map((block) => [block.type, textIn(plain, block)])).toEqual([
    ['paragraph', 'One.'],
    ['heading', 'A heading'],
    ['paragraph', 'Two\nlines.'],
  ]);
});

describe('a place follows its words', () => {
  const text = prose(400);
  const moved = (newText) =>
    newText.substr(movePlace(text, text.indexOf('quay number 22'), newText), 14);

  test.each([
    ['text is added above', `${prose(80)}\n\n${text}`],
    ['text is removed above', text.slice(500)],
    ['the punctuation changes', text.replaceAll('. ', ' — ')],
    [
      'code comes between',
      text.replace('down to quay number 22', 'down to\n\nx = 1\n\nquay number 22'),
    ],
  ])('when %s', (_, newText) => expect(moved(newText)).toBe('quay number 22'));

  test('and goes a little way back when they are gone, or to the start of another text', () => {
    const cut = text.slice(0, text.indexOf('The old ferry number 21')).replaceAll('quay', 'pier');
    expect(movePlace(text, text.indexOf('quay number 22'), cut) / cut.length).toBeGreaterThan(0.8);
    expect(movePlace(text, 900, 'Something else altogether.')).toBe(0);
  });
});
