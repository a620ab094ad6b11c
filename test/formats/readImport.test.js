import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../../src/config/limits.js';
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
  ['[{"url": "https://example.com/"}]', 'importIsJson'],
  ['%PDF-1.7\n', 'importIsPdf'],
  ['<svg></svg>', 'notAnExport'],
  ['GIF89a\0\0', 'notAnExport'],
])('refuses %j as %s', (file, code) => {
  expect(refusalOf(file).code).toBe(code);
});

test('refuses a file past the size limit', () => {
  expect(refusalOf(new Uint8Array(MAX_IMPORT_BYTES + 1)).code).toBe('tooLarge');
});

test('takes rows up to the limit and no more', () => {
  const table = (rows) => `url\n${'https://example.com/\n'.repeat(rows)}`;
  expect(read(table(MAX_IMPORT_ROWS)).duplicates).toBe(MAX_IMPORT_ROWS - 1);
  expect(refusalOf(table(MAX_IMPORT_ROWS + 1)).code).toBe('tooManyRows');
});
