import Papa from 'papaparse';
import { t } from '../../../src/i18n/index.js';
import { expectResultOrRefusal } from '../../support/damage.js';
import { article, bytesOf, read } from './importing.js';

const SAVED = '2023-11-14T22:13:20Z';
const LINK = 'https://example.com/owls';
const titlesOf = ({ articles }) => articles.map(({ title }) => title);

test.each([
  [
    'Pocket',
    `title,url,time_added,tags,status\nOwls,${LINK},1700000000,a|b,archive`,
    { isArchived: true, tags: ['a', 'b'] },
  ],
  [
    'Instapaper',
    `URL,Title,Selection,Folder,Timestamp\n${LINK},Owls,,Birds,1700000000,[]`,
    { folder: 'Birds' },
  ],
  [
    'Instapaper’s Archive',
    `URL,Title,Folder,Timestamp\n${LINK},Owls,Archive,1700000000`,
    { isArchived: true },
  ],
  [
    'Readwise Reader',
    `Title,URL,ID,Saved date,Location,Seen\nOwls,${LINK},01h,2023-11-14 22:13:20+00:00,later,True`,
    {},
  ],
  [
    'Matter',
    `Title,URL,Saved,Read,Last Interaction Date\nOwls,${LINK},TRUE,TRUE,2023-11-14 22:13:20`,
    { isArchived: true },
  ],
  [
    'Matter’s queue',
    `Title,URL,In Queue,Read,Last Interaction Date\nOwls,${LINK},False,False,2023-11-14 22:13:20`,
    { isArchived: true },
  ],
  [
    'Raindrop',
    `id,title,excerpt,url,folder,created,cover\n900000001,Owls,"Two\nlines",${LINK},Unsorted,${SAVED},https://example.com/c.jpg`,
    {},
  ],
  [
    'wallabag',
    `Title;URL;Content;"MIME Type";"Creation date"\nOwls;${LINK};"<html><a href=""https://example.org/"">a; b</a>";text/html;14/11/2023 22:13:20`,
    { content: expect.objectContaining({ text: expect.any(String) }) },
  ],
  ['a table with no header', `Owls,${LINK},1700000000`, {}],
  ['a table in another language', `Titel;Adresse;Datum\nOwls;${LINK};14.11.2023 22:13:20`, {}],
])('reads %s', async (_, csv, rest) => {
  expect(await read(csv)).toEqual({
    feeds: [],
    articles: [article('owls', 'Owls', SAVED, rest)],
    duplicates: 0,
    failed: [],
  });
});

describe('a table as people save it', () => {
  const rows = [
    ['title', 'url', 'time_added', 'tags', 'status'],
    ['Owls, "barn"; café', 'https://example.com/1,2', '1700000000', '', 'unread'],
    ['Wrens', 'https://example.com/wrens', '', 'a, b', 'archive'],
  ];
  const write = (table, options) => Papa.unparse(table, { newline: '\n', ...options });
  const clean = write(rows);

  test.each(
    Object.entries({
      'no changes': clean,
      semicolons: write(rows, { delimiter: ';' }),
      tabs: write(rows, { delimiter: '\t' }),
      'spaces and quotes': write(rows, { delimiter: ', ', quotes: true }),
      'some spaces': clean.replace(/,(?=[a-z])/g, ', '),
      'a byte-order mark and CRLF': `\ufeff${write(rows, { newline: '\r\n' })}`,
      'mixed line ends': clean.replace('\n', '\r'),
      'UTF-16': Buffer.from(`\ufeff${clean}`, 'utf16le'),
      'accents stored apart': clean.normalize('NFD'),
      'columns reversed': write(rows.map((cells) => [...cells].reverse())),
      'names as words': clean.replace('url,time_added', 'URL ,Time Added (UTC)'),
      'rows above the header': `sep=,\nLinks\n\nSource,https://example.org/\n${clean}`,
      'empty rows': `${clean.replaceAll('\n', '\n \n,,,,\n')}\n\n`,
      'a repeated header': write([rows[0], rows[1], rows[0], rows[2]]),
    }),
  )('with %s', async (_, file) => {
    expect(await read(file)).toMatchObject({
      articles: [
        article('1,2', 'Owls, "barn"; café', SAVED),
        article('wrens', 'Wrens', null, { isArchived: true, tags: ['a', 'b'] }),
      ],
      failed: [],
    });
  });

  test('gives a result or a refusal however it is damaged', () =>
    expectResultOrRefusal(bytesOf(clean), read));
});

test.each([
  'barn owls|night',
  'barn owls, night, night',
  '["barn owls","night"]',
  "['barn owls', 'night']",
])('reads the tags in %s', async (tags) => {
  expect((await read(Papa.unparse([{ url: LINK, tags }]))).articles[0].tags).toEqual([
    'barn owls',
    'night',
  ]);
});

test.each(['\n', '\r\n', '\r'])(
  'cells of many lines survive in a long file with %j',
  async (newline) => {
    const rows = Array.from({ length: 300 }, (_, index) => ({
      url: `${LINK}/${index}`,
      note: `a, "b"${newline}`.repeat(index === 7 ? 20_000 : 50),
      title: `Owl ${index}`,
    }));
    expect(titlesOf(await read(Papa.unparse(rows, { newline })))).toEqual(
      rows.map(({ title }) => title),
    );
  },
);

test('reads a plain list of links, commas and all', async () => {
  const { articles } = await read('https://example.com/a,b\nhttps://example.com/c\nexample.com/d');
  expect(articles).toEqual([article('a,b', ''), article('c', ''), article('d', '')]);
});

test('merges repeats into the first, with the earliest date', async () => {
  const result = await read(`url,title,folder,timestamp
${LINK},${LINK},Unread,1800000000
http://www.example.com/owls/?utm_source=x,Owls,Birds,1700000000
${LINK}#top,Other,Archive,`);
  expect(result.articles).toEqual([
    article('owls', 'Owls', SAVED, { folder: 'Birds', isArchived: true }),
  ]);
  expect(result.duplicates).toBe(2);
});

test('lists each failed row by its place in the file', async () => {
  const result = await read(`title,url,time_added

Note,,1700000000
Tool,javascript:open('https://example.com/'),1700000000
Map,https://example.com/map/51,2,1700000000
Owls,${LINK},1700000000`);
  expect(titlesOf(result)).toEqual(['Owls']);
  expect(result.failed).toEqual([
    { row: 3, value: 'Note', reason: t('import.noAddress') },
    { row: 4, value: expect.stringContaining('Tool'), reason: t('import.notAnAddress') },
    { row: 5, value: expect.stringContaining('Map'), reason: t('import.extraCells') },
  ]);
});

describe('a quote that is never closed', () => {
  const table = (titles) =>
    ['title,url', ...titles.map((title, index) => `${title},https://example.com/${index}`)].join(
      '\n',
    );

  test.each([
    [
      ['"A', 'B', 'C'],
      ['"A', 'B', 'C'],
    ],
    [
      ['"A', 'B', '"C,\nD"', 'E'],
      ['"A', 'B', 'C, D', 'E'],
    ],
    [
      ['"A', 'B', 'Vinyl 12"'],
      ['"A', 'B', 'Vinyl 12"'],
    ],
    [
      ['"A" list', '"B', '"C', '"D', 'E'],
      ['"A" list', '"B', '"C', '"D', 'E'],
    ],
  ])('swallows none of %j', async (written, titles) => {
    const result = await read(table(written));
    expect(titlesOf(result)).toEqual(titles);
    expect(result.failed).toEqual([]);
  });

  test('fails its own row when the cells can’t be told apart', async () => {
    const result = await read(`${table(['"A, B', 'C'])}\nCut,"https://example.com/cu`);
    expect(titlesOf(result)).toEqual(['C']);
    expect(result.failed).toMatchObject(
      [2, 4].map((row) => ({ row, reason: t('import.unclosedQuote') })),
    );
  });
});
