// A large file is read in pieces, and where they are cut must make no difference.
import { fileOf } from '../../../dev/standIns/files.js';
import { MAX_PAGE_BYTES, MEGABYTE } from '../../../src/config/limits.js';
import { readImport } from '../../../src/formats/readImport.js';
import { PIECE_LENGTH } from '../../../src/text/textStream.js';
import { pocketExport } from '../../support/transfer.js';
import { zip } from '../../support/zipFile.js';
import { bytesOf, read, savedTextOf } from './importing.js';

const SAVES = Array.from({ length: 1500 }, (_, index) => ({
  title: `“Owl” 🦉 ${index}, "}," \\ ]`,
  // Some are longer than a piece.
  note: 'a "b"\n'.repeat(index % 500 === 7 ? PIECE_LENGTH : index % 9),
  url: `https://example.com/${index}`,
}));

const quoted = (cell) => `"${cell.replaceAll('"', '""')}"`;
const table = (gap, lineEnd) =>
  [['title', 'note', 'url'], ...SAVES.map(Object.values)]
    .map((cells) => cells.map(quoted).join(gap))
    .join(lineEnd);
const toBookmark = ({ title, note, url }) =>
  `<dt><a href="${url}">${title}</a><!-- ${note}<dt><a href="${url}/hidden"> -->`;

const FILES = {
  'a table': table(',', '\n'),
  'a table with Windows’ line ends and spaces': table('; ', '\r\n'),
  bookmarks: `<dl>${SAVES.map(toBookmark).join('')}</dl>`,
  'a JSON list': JSON.stringify(SAVES),
  'a list inside an object': JSON.stringify({ me: { url: 'https://me.example/' }, SAVES }, null, 2),
  'saves by their ids': JSON.stringify({ list: { ...SAVES } }),
  'an object on each line': SAVES.map((save) => JSON.stringify(save)).join('\n'),
};

describe.each([
  ['in UTF-8', bytesOf],
  ['in UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['in a ZIP', (text) => zip({ 'saves.csv': text })],
])('%s', (_, save) => {
  test.each(Object.keys(FILES))('%s is read whole', async (name) => {
    const { articles, failed } = await read(save(FILES[name]));
    const describe = ({ title, url }) => `${title} ${url}`;
    expect([articles.map(describe), failed]).toEqual([SAVES.map(describe), []]);
  });
});

test('a stray quote costs its own row, which keeps its number', async () => {
  const rows = SAVES.map(({ url }, index) => (index === 900 ? `A,"${url}` : `A,${url}`));
  const { articles, failed } = await read(['title,url', ...rows].join('\r\n'));
  expect([articles.length, failed]).toMatchObject([1499, [{ row: 902 }]]);
});

test('a link that is repeated much later joins the first', async () => {
  const repeat = { url: SAVES[300].url, tags: 'late', time: 1_500_000_000 };
  const { articles, duplicates } = await read(JSON.stringify([...SAVES, repeat]));
  expect([duplicates, articles[300]]).toMatchObject([1, { tags: ['late'], savedAt: 1.5e12 }]);
});

test('a long folder takes the name that follows it, and a long list in a save is no list of saves', async () => {
  const withPictures = { pictures: SAVES.slice(1000), url: 'https://example.com/album' };
  const folder = { children: [...SAVES.slice(0, 1000), withPictures], name: 'Birds' };
  const { articles } = await read(JSON.stringify({ roots: { other: folder } }));
  expect(articles.map((article) => article.folder)).toEqual(Array(1001).fill('Birds'));
});

test('a text too long for an article costs only itself', async () => {
  const texts = ['\\"'.repeat(MAX_PAGE_BYTES / 3), 'Owls hunt.'];
  const saves = texts.map((content, index) => ({ content, url: SAVES[index].url }));
  expect((await read(JSON.stringify(saves))).articles.map(savedTextOf)).toEqual([
    undefined,
    'Owls hunt.',
  ]);
});

test('no more than a part of the file is read at once', async () => {
  const file = fileOf('saves.csv', bytesOf(pocketExport(30_000)));
  const spy = jest.spyOn(file, 'read');
  expect((await readImport(file)).articles).toHaveLength(30_000);
  expect(Math.max(...spy.mock.calls.map(([, length]) => length))).toBeLessThan(MEGABYTE);
});
