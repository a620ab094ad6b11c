import { expectResultOrRefusal } from '../support/damage.js';
import { bytesOf, outlineOf, readFile } from '../support/readFile.js';

const read = (text) => readFile('txt', text);
const LONG =
  'The old ferry came back to the harbour, and half of the town walked down to the quay.';

const WRAPPED = `The Old Ferry

By Ann Alder

The old ferry came back to the harbour on a grey morning in
March, and half of the town walked down to see her tie up.
Nobody had thought that the repairs to her worn and weather-
beaten hull would take so _very_ long.

What to bring
-------------

1. A coat, because the wind on the upper deck is colder than
   anyone expects.
   - Gloves too
2. A ticket from https://example.com/?a=1&b=2.

CHAPTER II.
The Crossing

The tide goes out, the tide comes in,
The gulls go round and round,
And all the boats <small & thin>
Are homeward bound.
`;

test.each(['\n', '\r\n', '\r'])(
  'joins lines wrapped with %j, and keeps structure',
  async (lineEnd) => {
    const document = await read(WRAPPED.replaceAll('\n', lineEnd));
    expect(document).toMatchObject({ state: 'ok', title: 'The Old Ferry', author: 'Ann Alder' });
    expect(outlineOf(document)).toEqual([
      'paragraph: By Ann Alder',
      expect.stringMatching(
        /^paragraph: The old .* in March, .* up. Nobody .* weather-beaten .* so very long.$/,
      ),
      'heading: What to bring',
      'item: A coat, because the wind on the upper deck is colder than anyone expects.',
      'item: Gloves too',
      'item: A ticket from https://example.com/?a=1&b=2.',
      'heading: CHAPTER II. The Crossing',
      expect.stringMatching(/^paragraph: The tide .*\n.*\n.*<small & thin>\nAre homeward bound.$/),
    ]);
    expect(document.blocks.slice(3, 6)).toMatchObject([
      { number: 1 },
      { level: 2 },
      { number: 2, level: 1 },
    ]);
    expect(document.content.ranges).toMatchObject([
      { type: 'emphasis' },
      { href: 'https://example.com/?a=1&b=2' },
    ]);
  },
);

test('each line of pasted text is a paragraph', async () => {
  const lines = [
    'Ferry News',
    'By Ann Alder',
    'March 4',
    LONG,
    '“Is it late?”',
    '“It is.”',
    'Next week',
    LONG,
    'Ann',
  ];
  const document = await read(lines.join('\n'));
  expect(document).toMatchObject({ title: 'Ferry News', author: 'Ann Alder' });
  expect(outlineOf(document)).toEqual([
    'paragraph: By Ann Alder\nMarch 4',
    `paragraph: ${LONG}`,
    'paragraph: “Is it late?”',
    'paragraph: “It is.”',
    'heading: Next week',
    `paragraph: ${LONG}`,
    'paragraph: Ann',
  ]);
});

test('verse in small letters is not joined', async () => {
  const verse =
    'so little is left\nof the long grey morning on the water\nthat we\nwalk home without a word';
  expect((await read(verse)).text).toBe(verse);
});

test.each(['Buy milk', `Hi Sam\n\n${LONG}`, `It was late.\n\n${LONG}`, `Chapter 1\n\n${LONG}`])(
  '%j is read whole, with no title',
  async (text) => {
    expect(await read(text)).toMatchObject({ state: 'ok', title: '', text });
  },
);

test('Project Gutenberg’s header names the book, and is not spoken', async () => {
  const marker = (end) => `*** ${end} OF THE PROJECT GUTENBERG EBOOK TIDES ***`;
  const text = [
    'Title: Tides',
    'Author: Ann Alder',
    marker('START'),
    LONG,
    marker('END'),
    'The licence.',
  ];
  expect(await read(text.join('\n\n'))).toMatchObject({
    title: 'Tides',
    author: 'Ann Alder',
    text: LONG,
  });
});

test.each([
  [
    'nonEnglish',
    'Le vieux bac est revenu au port, et la moitié de la ville est descendue sur le quai. '.repeat(
      5,
    ),
  ],
  ['noText', '* * *'],
])('may be %s', async (state, text) => {
  expect((await read(text)).state).toBe(state);
});

test('gives a result or a refusal however it is damaged', () =>
  expectResultOrRefusal(bytesOf(WRAPPED), read));
