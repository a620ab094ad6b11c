import { fileOf } from '../../dev/standIns/files.js';
import { MAX_FEED_BYTES } from '../../src/config/limits.js';
import { detectFormat } from '../../src/formats/documents.js';
import { t } from '../../src/i18n/index.js';
import { examineFile } from '../../src/jobs/transfer/examineFile.js';
import { prose } from '../support/content.js';
import { epubFile } from '../support/epubFile.js';
import { bytesOf } from '../support/readFile.js';
import { zip } from '../support/zipFile.js';

const LINK = 'https://example.com/owls';
const stored = (files) => zip(files, { level: 0 });

describe('detectFormat', () => {
  test.each([
    ['pdf', '%PDF-1.7\n', { name: 'a.txt' }],
    ['epub', epubFile({ pages: {} }), { name: 'a.zip' }],
    ['epub', zip({ 'a.css': '' }), { name: 'https://example.com/a.epub?download=1' }],
    ['epub', zip({ 'a.css': '' }), { contentType: 'application/epub+zip' }],
    ['html', '<!DOCTYPE html><p>Words.', { name: 'a.md', contentType: 'text/plain' }],
    ['html', '<!-- saved from url --><p>Words.', {}],
    ['html', 'Warning: oops<br>', { contentType: 'text/html' }],
    ['html', '', {}],
    ['md', '# Owls\n\nWords.', { contentType: 'text/plain' }],
    ['md', '<p align="center">Owls</p>\n\nWords.', { name: 'README.md' }],
    ['md', 'Words.', { contentType: 'text/markdown' }],
    ['txt', '# 1 is the best.', { name: 'a.txt' }],
    ['txt', 'Use the <b> tag.', {}],
    ['txt', 'Words.', { contentType: 'text/html' }],
  ])('finds %s in case %#', (extension, file, hints) => {
    expect(detectFormat(bytesOf(file), hints).extension).toBe(extension);
    expect(t(`item.${extension}Site`)).toBeTruthy();
  });

  test.each([
    ['a ZIP of text', stored({ 'a.txt': prose(2000) })],
    ['a ZIP of a PDF', stored({ 'a.pdf': '%PDF-1.7\n%\n1 0 obj' })],
    ['a ZIP of a book', stored({ 'a.epub': epubFile({ pages: {} }) })],
    ['a picture', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR'],
    ['RTF', '{\\rtf1 Words.}'],
  ])('finds none in %s', (_, file) => {
    expect(detectFormat(bytesOf(file))).toBeUndefined();
  });

  test.each(['<?xml version="1.0"?><rss>', '<rdf:RDF>', '{ "items": ['])(
    'leaves room for the feed %s',
    (feed) => {
      expect(detectFormat(bytesOf(feed), { name: 'feed.txt' })).toMatchObject({
        type: expect.stringMatching(/^text\//),
        maxBytes: MAX_FEED_BYTES,
      });
    },
  );
});

describe('examineFile', () => {
  const app = { clock: { now: () => 0 } };
  const examine = (file, name = 'download') => examineFile(app, fileOf(name, bytesOf(file)));

  test.each([
    ['document', `<html><h1>Owls</h1><p>${prose(200)}</p><dl><dt><a href="${LINK}">More</a></dl>`],
    ['document', `${prose(40)}\n\nLinks\n${LINK}\n${LINK}/2`],
    ['document', `# Owls\n\n| Name | Link |\n| --- | --- |\n| Barn | ${LINK} |\n\n${prose(80)}`],
    ['document', 'Dear Sam,\nSee you soon,'],
    ['document', 'Owls hunt, mostly.\nWrens sing, often.'],
    ['import', `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><A HREF="${LINK}">Owls</A></DL>`],
    ['import', `My links\n\n${LINK}\n${LINK}/2`],
    ['import', `title,url,note\nOwls,${LINK},"${prose(200)}"`],
    ['import', `[{"href": "${LINK}"}]`],
    ['import', `<opml><body><outline xmlUrl="${LINK}"/></body></opml>`],
    ['import', zip({ 'a.csv': `url\n${LINK}` })],
  ])('finds a(n) %s in case %#', async (kind, file) => {
    expect((await examine(file)).kind).toBe(kind);
  });

  test.each([
    ['noLinkColumn', 'item,quantity,price\napples,4,2.10\nflour,1,0.95\n'],
    ['emptyImport', ''],
    ['importIsFeed', '<?xml version="1.0"?><rss version="2.0"><channel/></rss>'],
    ['unknownFileKind', '<?xml version="1.0"?><svg></svg>'],
  ])('refuses with %s', (code, file) => expect(examine(file)).rejects.toMatchObject({ code }));

  test('says what can be added, however large a file of another kind is', async () => {
    const video = { ...fileOf('a.mp4', bytesOf('\0\0\0 ftypisom')), size: 2 ** 32 };
    await expect(examineFile(app, video)).rejects.toThrow(
      /PDF.*EPUB.*text.*Markdown.*HTML.*export.*backup/,
    );
  });
});
