import { styledPhrases, styledWords } from '../../src/text/styledWords.js';

const TEXT = 'The tide turned. We cast off at once. It rained.';
const START = 100;

const rangeOf = (words) => {
  const start = START + TEXT.indexOf(words);
  return { start, end: start + words.length };
};
const LINK = { ...rangeOf('off at'), type: 'link', href: 'https://a.example/' };
const drawn = (pieces) =>
  pieces.map(({ runs, gap }) =>
    [...runs, gap].map(({ text, types }) => (types.length > 0 ? `[${text}]` : text)).join(''),
  );

test('each word has its own style and link, and so has the gap after it', () => {
  const words = styledWords(TEXT, START, [LINK]);
  expect(drawn(words).slice(4, 8)).toEqual(['cast ', '[off][ ]', '[at] ', 'once. ']);
  expect(words.filter(({ href }) => href)).toMatchObject([rangeOf('off'), rangeOf('at')]);
});

test.each([
  [[], ['The tide turned. We cast [off at] once. It rained.']],
  [
    [rangeOf('We cast off at once.'), rangeOf('cast')],
    ['The tide turned. ', 'We ', 'cast ', '[off at] once. ', 'It rained.'],
  ],
  [[{ start: 0, end: 1000 }], ['The tide turned. We cast [off at] once. It rained.']],
])('phrases are cut only around the highlights %j', (highlights, phrases) => {
  expect(drawn(styledPhrases(TEXT, START, [LINK], highlights))).toEqual(phrases);
});
