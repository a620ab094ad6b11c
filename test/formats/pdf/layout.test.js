import { drawLines } from '../../support/pdfFile.js';
import { paragraphsOf, readDrawn, textOf } from './reading.js';

const LEFT = [
  'The wall was built by people who',
  'knew that they would not live to see',
  'it finished, and who cut the stone in',
  'winter when the boats could not go',
];
const RIGHT = [
  'out, and carried it along the shore in',
  'summer when the sea allowed them',
  'to work between one tide and the',
  'next, for forty years in all.',
];
const WHOLE = [...LEFT, ...RIGHT].join(' ');
const left = drawLines(LEFT);
const right = drawLines(RIGHT, { x: 270 });

describe('columns', () => {
  const across = LEFT.map((line, row) => {
    const y = 600 - row * 14;
    return drawLines([line], { y }) + drawLines([RIGHT[row]], { x: 270, y });
  });

  test.each([
    ['in turn', left + right],
    ['last first', right + left],
    ['straight across', across.join('')],
  ])('drawn %s are read in order, under a title drawn after them', async (_, columns) => {
    const title = drawLines(['The Building of a Harbour Wall'], { y: 640, size: 20 });
    expect(await paragraphsOf(columns + title)).toEqual(['The Building of a Harbour Wall', WHOLE]);
  });

  test('whose paragraphs line up are still read one after the other', async () => {
    const column = (x, top, bottom) => drawLines([top], { x }) + drawLines([bottom], { x, y: 500 });
    const content = column(300, 'Third.', 'Fourth.') + column(72, 'First.', 'Second.');
    expect(await paragraphsOf(content)).toEqual(['First.', 'Second.', 'Third.', 'Fourth.']);
  });

  test('of a table are read row by row', async () => {
    const row = (y, name, time) => drawLines([name], { y }) + drawLines([time], { x: 300, y });
    const content = row(600, 'High water', 'noon') + row(586, 'Low water', 'dusk');
    expect(await paragraphsOf(content)).toEqual(['High water noon', 'Low water dusk']);
  });
});

describe('paragraphs', () => {
  const full = ['The stone came from the quarry on the', 'hill, which is now a lake full of pike.'];

  test.each([
    ['an indent', { x: 90, y: 572 }],
    ['a gap', { y: 564 }],
  ])('start at %s', async (_, place) => {
    const content = drawLines(full) + drawLines(['No one swims there.'], place);
    expect(await paragraphsOf(content)).toEqual([full.join(' '), 'No one swims there.']);
  });

  test('start after a short line', async () => {
    const content = drawLines(['It was slow.', ...full]);
    expect(await paragraphsOf(content)).toEqual(['It was slow.', full.join(' ')]);
  });

  test('start at each item of a list, whose bullets are not read', async () => {
    expect(await paragraphsOf(drawLines(['• rope', '• tar']))).toEqual(['rope', 'tar']);
  });

  test('may be double-spaced', async () => {
    const lines = [...LEFT, 'North.'];
    expect(await textOf(drawLines(lines, { leading: 26 }))).toBe(lines.join(' '));
  });

  test('carry on over the page, past a footnote', async () => {
    const footnote = drawLines(['1 Or so it is said.'], { y: 200, size: 8 });
    expect(await paragraphsOf([left + footnote, right])).toEqual([WHOLE]);
  });

  test.each([{ size: 16 }, { font: 'Bold' }])('set in %j are headings', async (style) => {
    const content = left + right + drawLines(['The Quarry'], { y: 500, ...style });
    expect(await textOf(content)).toBe(`${WHOLE}\n\n\nThe Quarry`);
  });
});

test.each([
  [['By the har-', 'bour wall.'], 'By the harbour wall.'],
  [['By the har\xad', 'bour wall.'], 'By the harbour wall.'],
  [['An old Anglo-', 'Saxon wall.'], 'An old Anglo-Saxon wall.'],
  [['It is a 40-', 'year wall.'], 'It is a 40-year wall.'],
  [['Sea-going, as sea-', 'going boats are.'], 'Sea-going, as sea-going boats are.'],
  [['Both the pre-', 'and post-war walls.'], 'Both the pre- and post-war walls.'],
  [['A pre-war sail-', 'or and a thous-', 'and boats.'], 'A pre-war sailor and a thousand boats.'],
])('the lines %j read %j', async (lines, text) => {
  expect(await textOf(drawLines(lines))).toBe(text);
});

describe('a drop cap drawn before everything else', () => {
  const heading = drawLines(['The Wall'], { y: 660, size: 20 });

  test.each([
    ['T', 'he wall was built by people who', 'The wall'],
    ['A', ' wall was once built by people who', 'A wall'],
    ['A', 'll of it was built by people who', 'All of'],
  ])('joins %s to %j', async (letter, line, opening) => {
    const cap = drawLines([letter], { y: 572, size: 48 });
    const text = await textOf(cap + heading + drawLines([line, ...LEFT.slice(1, 3)], { x: 106 }));
    expect(text).toMatch(new RegExp(`^The Wall\\n+${opening} .* stone in$`));
  });
});

describe('numbers beside the text', () => {
  const lines = [...LEFT, ...RIGHT];
  const numbers = lines.map((_, index) => String(index + 7));

  test.each([
    ['on the left', { x: 45 }],
    ['on the right', { x: 300 }],
    ['in a ruler of their own', { x: 20, size: 7, leading: 12 }],
  ])('are dropped if they count its lines %s', async (_, place) => {
    expect((await readDrawn(drawLines(numbers, place) + drawLines(lines))).content.text).toBe(
      WHOLE,
    );
  });

  test('stay in a list', async () => {
    const item = (name, index) => {
      const y = 600 - index * 14;
      return drawLines([String(index + 1)], { y }) + drawLines([name], { x: 92, y });
    };
    expect(await textOf(['Rope', 'Tar', 'Nails'].map(item).join(''))).toMatch(
      /1 Rope\s+2 Tar\s+3 Nails/,
    );
  });
});

describe('headers and footers', () => {
  const bodies = ['Spring came.', 'Summer passed.', 'Autumn blew in.', 'Winter stayed.'];
  const pagesWith = (label, options) =>
    bodies.map((body, index) => drawLines([label(index + 1)], options) + drawLines([body]));

  test.each([
    ['a running header', () => 'Harbour Review, vol. 12', 750],
    ['headers that alternate', (page) => (page % 2 ? 'A. Mason' : 'Sea Walls'), 750],
    ['a footer that counts', (page) => `Report 7, sheet ${page} of 4`, 40],
    ['a page number', (page) => `- ${page} -`, 40],
    ['a Roman page number', (page) => ['i', 'ii', 'iii', 'iv'][page - 1], 40],
  ])('%s is dropped', async (_, label, y) => {
    expect(await paragraphsOf(pagesWith(label, { y }))).toEqual(bodies);
  });

  test('a header does not break a sentence that runs over the page', async () => {
    const header = drawLines(['Harbour Review'], { y: 750 });
    expect(await textOf([header + left, header + drawLines(RIGHT, { y: 724 })])).toBe(WHOLE);
  });

  test('a heading at the top of each page stays', async () => {
    const pages = pagesWith((page) => `Day ${page}`, { y: 720, size: 18 });
    expect(await textOf(pages)).toMatch(/Day 1[^]+Day 2[^]+Day 3[^]+Day 4/);
  });

  test('pages that say the same keep their text', async () => {
    const lines = ['This is page 1.', 'This is page 2.'];
    expect(await paragraphsOf(lines.map((line) => drawLines([line], { y: 720 })))).toEqual(lines);
  });
});
