import { plainContent } from '../../src/text/plainContent.js';
import { sentenceAt, splitSentences } from '../../src/text/sentences.js';
import { shortBlocks } from '../../src/text/shortBlocks.js';
import { prose } from '../support/content.js';

// A bar marks each place where a sentence should end.
test.each([
  "Dr. Alder met Mrs. Birch near St. Olave's.|Mr. Elm stayed home.",
  'J. R. R. Tolkien met Ursula K. Le Guin.|So did I.|But A. A. Milne did not.',
  'The U.S. Navy sails at 7 a.m. on Monday.|It stays in the U.S.|The crew are glad.',
  'We met at 5 p.m.|Then we ate fruit, e.g. Cox apples, pears, etc.|It was late.',
  'Fares rose 2.5% to $4.75 in 2024.|See Fig. 4 on p. 12, or No. 7.|Sales fell on Jan. 3.',
  'The captain said no.|So there we sat.|We watched the sun.|Then it rained.',
  '“Is it late?” she asked.|He said, “It left. You missed it.”|Nobody moved.',
  'She said, "Stop. Look." and he did.|"Why?"|He never knew.',
  'It sank (in 1912).|(Nobody knows why.)|Really?!|Yes.',
  'Well... maybe not.|I thought… I was wrong.',
  'It was built in 1823.[4][5]|It still stands.',
  'Acme Inc. makes them.|They cost more at example.com.|iPhones cost more still.',
  '1. Raise the sail.|The café 🚢 opened.|Éclairs sold out.',
  'i never use capitals.|it saves approx. two seconds.|so there.',
  '1.) Raise the sail.|2.) Cast off.',
  'A line that is\nwrapped by hand.|Another.',
])('%j', (marked) => {
  expect(splitSentences(marked.replaceAll('|', ' '))).toEqual(marked.split('|'));
});

test('a sentence ends where its writer forgot the space, but not inside a name', () => {
  expect(splitSentences('We ran.The boat was gone?But java.util.All of os.Path stayed.')).toEqual([
    'We ran.',
    'The boat was gone?',
    'But java.util.All of os.Path stayed.',
  ]);
});

test.each(['\n\n', '\r\n\r\n', '\n \n\n'])(
  'the blank line %j ends a sentence with no stop',
  (gap) => {
    expect(splitSentences(`The timetable${gap}boats leave hourly.`)).toEqual([
      'The timetable',
      'boats leave hourly.',
    ]);
  },
);

test.each([
  ['words', 'word '.repeat(2000)],
  ['one word', 'x'.repeat(5000)],
])('a sentence of endless %s is cut, and loses nothing', (_, text) => {
  const sentences = splitSentences(text);
  expect(Math.max(...sentences.map(({ length }) => length))).toBeLessThanOrEqual(1001);
  expect(sentences.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
});

test('the sentence at any offset is one of those found from the start', () => {
  const text = `A heading\n\n\n${prose(120)}`;
  const ranges = Array.from(text, (_, offset) => sentenceAt(text, offset));
  expect([...new Set(ranges.map(({ start, end }) => text.slice(start, end)))]).toEqual(
    splitSentences(text),
  );
});

test('a huge paragraph is shown in pieces that end with sentences', () => {
  const text = prose(3000).replaceAll('\n\n', ' ');
  const pieces = shortBlocks(plainContent(text)).map(({ start, end }) => text.slice(start, end));
  expect(pieces.join(' ')).toBe(text);
  expect(pieces.filter((piece) => piece.length > 1500 || !piece.endsWith('.'))).toEqual([]);
});
