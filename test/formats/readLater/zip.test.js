import { Zip, ZipDeflate } from 'fflate';
import { MAX_IMPORT_BYTES } from '../../../src/config/limits.js';
import { t } from '../../../src/i18n/index.js';
import { expectResultOrRefusal } from '../../support/damage.js';
import { claimingSize, zip } from '../../support/zipFile.js';
import { bytesOf, read, refusalOf, savedTextOf } from './importing.js';

const part = (...titles) =>
  ['title,url', ...titles.map((title) => `${title},https://example.com/${title}`)].join('\n');

const POCKET = zip({
  'part_000001.csv': `${part('B', 'C')}\nNote,`,
  'part_000000.csv': part('A', 'B'),
  'annotations/part_000000.json': '[]',
  '__MACOSX/._part_000000.csv': '\0\x05',
  'content_1.html': '<html><p>A saved article</p></html>',
});

test('reads every part in order, and names the part of a failed row', async () => {
  expect(await read(POCKET)).toMatchObject({
    articles: [{ title: 'A' }, { title: 'B' }, { title: 'C' }],
    duplicates: 1,
    failed: [{ row: 4, value: 'part_000001.csv: Note' }],
  });
});

test('reads a ZIP that was written as a stream', async () => {
  const chunks = [];
  const stream = new Zip((_, chunk) => chunks.push(chunk));
  const file = new ZipDeflate('part_000000.csv');
  stream.add(file);
  file.push(bytesOf(part('A')), true);
  stream.end();
  expect((await read(Buffer.concat(chunks))).articles).toMatchObject([{ title: 'A' }]);
});

test('reads Omnivore’s lists in order, with the text of each article', async () => {
  const list = (slug, state) =>
    JSON.stringify([
      { slug, title: slug, description: 'About', url: `https://example.com/${slug}`, state },
    ]);
  const { articles, failed } = await read(
    zip({
      'metadata_100_to_120.json': list('wrens', 'Active'),
      'metadata_20_to_40.json': list('owls', 'Archived'),
      'content/owls.html': '<div id="readability-page-1"><p>Owls hunt at night.</p></div>',
      'highlights/owls.md': '> at night',
    }),
  );
  expect(articles).toMatchObject([
    { title: 'owls', isArchived: true },
    { title: 'wrens', isArchived: false },
  ]);
  expect(articles.map(savedTextOf)).toEqual(['Owls hunt at night.', undefined]);
  expect(failed).toEqual([]);
});

test('a browser’s history is not imported with its bookmarks', async () => {
  const file = zip({
    'Bookmarks.html': '<dl><dt><a href="https://example.com/a">A</a></dl>',
    'History.json': '{"history": [{"url": "https://example.com/b"}]}',
  });
  expect((await read(file)).articles).toMatchObject([{ title: 'A' }]);
});

test('lists a part that can’t be read, and keeps the others', async () => {
  expect(await read(zip({ 'a.csv': 'tag,uses\nbirds,3', 'b.csv': part('B') }))).toMatchObject({
    articles: [{ title: 'B' }],
    failed: [{ value: 'a.csv', reason: t('error.noLinkColumn') }],
  });
});

test.each([
  ['a workbook', zip({ 'xl/workbook.xml': '<workbook/>' }), 'importIsWorkbook'],
  ['a Word file', zip({ '[Content_Types].xml': '<Types/>' }), 'importIsOfficeFile'],
  ['one with no export', zip({ 'owl.jpg': 'x', 'page.html': '<html><p>Hello' }), 'noExportInZip'],
  ['an empty one', zip({}), 'noExportInZip'],
  ['one cut short', POCKET.subarray(0, 200), 'damagedZip'],
  [
    'one that holds more than it claims',
    claimingSize(zip({ 'a.csv': part('A', 'B') }), 34),
    'damagedZip',
  ],
  [
    'one that holds less than it claims',
    claimingSize(zip({ 'a.csv': part('A') }), 500),
    'damagedZip',
  ],
  [
    'one too large to unpack',
    claimingSize(zip({ 'a.csv': part('A') }, { level: 0 }), MAX_IMPORT_BYTES + 1),
    'tooLarge',
  ],
])('refuses %s', async (_, file, code) => {
  expect((await refusalOf(file)).code).toBe(code);
});

test('gives a result or a refusal however it is damaged', () =>
  expectResultOrRefusal(POCKET, read));
