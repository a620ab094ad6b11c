import { readDrawn } from './reading.js';
import {
  bold,
  ENDING,
  OPENING,
  page,
  PROSE,
  SENTENCE,
  silentOf,
  small,
  spokenOf,
  styled,
} from './typesetting.js';

const ENTRIES = [
  'A. Mason. Walls of the north. Stone Review, 12:3-9, 1998.',
  'B. Carter and C. Dyer. On tides. Harbour Press, Leith, 2001.',
  'D. Smith. Lime and mortar. Building Notes, 4:10-22, 2005.',
  'E. Wright. Old quarries. Harbour Press, Leith, 2011.',
];

describe('the front of a paper', () => {
  const front = page(
    styled('Journal of Harbours', { size: 20 }),
    bold('How Sea Walls Stand', 18),
    'Ada Mason1,* and Ben Carter2',
    small(['Department of Stone, University of Leith', 'ada@leith.example']),
    small('Received 2 May 2019; published 4 March 2020'),
    bold('Abstract'),
    PROSE,
    'Keywords: walls, tides, mortar',
    bold('1 Introduction'),
    PROSE,
    small('© 2020 The Harbour Society. ISSN 1234-5678'),
  );

  test('is heard as title, authors, abstract and body', async () => {
    const paper = await readDrawn(front);
    expect(spokenOf(paper)).toEqual([
      'How Sea Walls Stand',
      'Ada Mason, and Ben Carter',
      'Abstract',
      SENTENCE,
      '1 Introduction',
      SENTENCE,
    ]);
    expect(paper.content.text).toMatch(/Journal of[^]+University of[^]+Keywords[^]+ISSN/);
    expect(paper.content).toMatchObject({
      author: 'Ada Mason, Ben Carter',
      publishedAt: new Date(2020, 2, 4).getTime(),
    });
  });

  test.each([
    '',
    'Journal of Harbours',
    'Proceedings of the Ninth Meeting',
    'Society Paper Template',
  ])('gives the title when the properties say %j', async (title) => {
    expect((await readDrawn(front, { title })).title).toBe('How Sea Walls Stand');
  });
});

test.each([
  ['a footnote', [small('1 Or so it is said.')], [['note', '1 Or so it is said.']]],
  [
    'a figure',
    [small('High water'), small('Low water'), 'Figure 1: The wall in section.'],
    [
      ['note', 'High water Low water'],
      ['note', 'Figure 1: The wall in section.'],
    ],
  ],
  [
    'a table',
    ['Table 2. Stone by year.', ['Year\tTons\tMen', '1801\t40\t12']],
    [
      ['note', 'Table 2. Stone by year.'],
      ['table', 'Year\tTons\tMen\n1801\t40\t12'],
    ],
  ],
])('%s is shown after the sentence it interrupts', async (_, aside, shown) => {
  const paper = await readDrawn([page(OPENING, ...aside), page(ENDING)]);
  expect(paper.blocks[0].text).toBe(SENTENCE);
  expect(silentOf(paper)).toEqual(shown);
});

test('a displayed formula is shown after its sentence', async () => {
  const [before, after] = [
    'The load on the wall is given by',
    'where h is the height of the tide.',
  ];
  const paper = await readDrawn(
    page(PROSE, before, styled('F = p g h / 2\t(1)', { x: 160 }), after),
  );
  expect(spokenOf(paper)).toEqual([SENTENCE, `${before} ${after}`]);
  expect(silentOf(paper)).toEqual([['note', 'F = p g h / 2 (1)']]);
});

describe('references', () => {
  test.each([
    ['numbered', [bold('References'), ...ENTRIES.map((entry, index) => `[${index + 1}] ${entry}`)]],
    ['by author', [bold('Bibliography'), ...ENTRIES]],
    ['with no heading', ENTRIES.map((entry, index) => `${index + 1}. ${entry}`)],
  ])('%s are not spoken, and the appendix is', async (_, list) => {
    const paper = await readDrawn([page(PROSE, PROSE), page(...list, bold('Appendix A'), PROSE)]);
    expect(spokenOf(paper)).toEqual([SENTENCE, SENTENCE, 'Appendix A', SENTENCE]);
    expect(silentOf(paper)).toHaveLength(list.length);
  });
});

test.each([
  ['prose under the heading References', [PROSE, bold('References'), PROSE]],
  ['a sentence about a figure', [PROSE, 'Figure 2 shows how the wall was built.']],
  [
    'a quotation in small type',
    [
      PROSE,
      small(['and so the wall went up, stone upon', 'stone, until it was higher than the sea.']),
    ],
  ],
  ['a letter', ['4 Quay Street', 'Ref:\t1207', 'Dear Ada,', PROSE, 'Yours,', 'Ben Carter']],
  [
    'a slide',
    [
      bold('Costs', 32),
      styled('Stone is the most of what we pay for', { size: 24 }),
      styled('40 tons a year', { size: 18 }),
    ],
  ],
  ['a file that is only a table', [['Year\tTons\tMen', '1801\t40\t12', '1802\t55\t14']]],
  ['a file that is only references', [bold('References'), ...ENTRIES]],
])('%s is spoken in full', async (_, blocks) => {
  expect(silentOf(await readDrawn(page(...blocks)))).toEqual([]);
});
