import { MAX_IMPORT_BYTES, MAX_IMPORT_FEEDS, MAX_IMPORT_ROWS } from '../../src/config/limits.js';
import { read, refusalOf } from './readLater/importing.js';

test.each([
  [' \n', 'emptyImport'],
  ['title,url,time_added\n', 'noSavedLinks'],
  ['<!DOCTYPE NETSCAPE-Bookmark-file-1><DL></DL>', 'noSavedLinks'],
  ['<opml><body><outline text="Shopping"/></body></opml>', 'noFeedsListed'],
  ['bird,seen\nowl,2\n', 'noLinkColumn'],
  ['Dear Sam,\nhave a look at\nhttps://example.com/\nsome time.', 'noLinkColumn'],
  ['name,address\nSam,1 Mill Lane\n', 'noUsableRows'],
  [
    '<!doctype html><title>My Pocket export</title><ul><li><a href="https://example.com/">Home</a></ul>',
    'importIsPage',
  ],
  ['<?xml version="1.0"?><rss version="2.0"><channel></channel></rss>', 'importIsFeed'],
  ['{"version": "https://jsonfeed.org/version/1.1", "items": []}', 'importIsFeed'],
  ['{"name": "earleaf", "scripts": {}}', 'noLinksInJson'],
  ['[{"url": "https://example.com/"}, {"url": "ht', 'damagedJson'],
  ['%PDF-1.7\n', 'importIsDocument'],
  ['<svg></svg>', 'unknownFileKind'],
  ['GIF89a\0\0', 'unknownFileKind'],
])('refuses %j as %s', async (file, code) => {
  expect((await refusalOf(file)).code).toBe(code);
});

test('refuses a file past the size limit', async () => {
  expect((await refusalOf(Buffer.alloc(MAX_IMPORT_BYTES + 1, 'url\n'))).code).toBe('tooLarge');
});

test('takes rows up to the limit and no more', async () => {
  const table = (rows) => `url\n${'https://example.com/\n'.repeat(rows)}`;
  expect((await read(table(MAX_IMPORT_ROWS))).duplicates).toBe(MAX_IMPORT_ROWS - 1);
  expect((await refusalOf(table(MAX_IMPORT_ROWS + 1))).code).toBe('tooManyRows');
});

test('takes sites up to the limit and no more', async () => {
  const list = (sites) =>
    `<opml>${'<outline xmlUrl="https://example.com/"/>'.repeat(sites)}</opml>`;
  expect((await read(list(MAX_IMPORT_FEEDS))).duplicates).toBe(MAX_IMPORT_FEEDS - 1);
  expect((await refusalOf(list(MAX_IMPORT_FEEDS + 1))).code).toBe('tooManyFeeds');
});

test.each(['Favorites', 'Reading List', 'Inbox', 'Bookmarks'])(
  'a user’s own folder named %s is kept',
  async (name) => {
    const link = 'https://a.example/';
    const files = [
      `URL,Title,Selection,Folder\n${link},A,,${name}`,
      `<title>Instapaper: Export</title><h1>${name}</h1><ol><li><a href="${link}">A</a></ol>`,
      `<dl><dt><h3>Work</h3><dl><dt><h3>${name}</h3><dl><dt><a href="${link}">A</a></dl></dl></dl>`,
    ];
    for (const file of files) expect((await read(file)).articles[0].folder).toBe(name);
  },
);

test('in a Windows-1252 file, a link that has lost a letter fails its row', async () => {
  const { articles, failed } = await read(
    Buffer.from('url\nhttps://a.example/tea\nhttps://a.example/café', 'latin1'),
  );
  expect([articles.length, failed]).toMatchObject([
    1,
    [{ row: 3, reason: expect.stringContaining('UTF-8') }],
  ]);
});
