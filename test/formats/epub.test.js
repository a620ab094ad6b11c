import { randomBytes } from 'node:crypto';
import { fileOf } from '../../dev/standIns/files.js';
import { formatOfFile } from '../../src/formats/documents.js';
import { prose } from '../support/content.js';
import { expectResultOrRefusal } from '../support/damage.js';
import { epubFile, epubFiles } from '../support/epubFile.js';
import { readFile } from '../support/readFile.js';
import { zip } from '../support/zipFile.js';

const PROSE = prose(80).replaceAll('\n\n', ' ');
const PAGES = {
  first:
    '<h1>Ebb</h1><p>The tide went <i>out</i>.</p><h2 id="mud">Mud</h2><p>The boats sat down.</p>',
  'the second': '<h1>Flood</h1><p>The tide came <b>in</b>.</p>',
};
const CONTENTS = [
  ['Ebb', 'first.xhtml', [['Mud &amp;&nbsp;sand', 'first.xhtml#mud']]],
  ['Flood', 'The%20Second.xhtml'],
  ['Nowhere', 'missing.xhtml'],
];

const read = (book) => readFile('epub', epubFile({ pages: PAGES, ...book }));
const encrypting = (path) => ({
  'META-INF/encryption.xml': `<encryption><enc:CipherReference URI="${path}"/></encryption>`,
});

test.each([2, 3])('reads EPUB %i with its own contents', async (version) => {
  const { content, ...book } = await read({ version, contents: CONTENTS });
  const wordAt = ({ start }) => /\w+/y.exec(content.text.slice(start))[0];
  expect(book).toMatchObject({ state: 'ok', title: 'Harbour Tales', author: 'Ann Alder' });
  expect(book.blocks.every(({ isSpoken }) => isSpoken)).toBe(true);
  expect(
    content.sections.map((section) => [section.title, section.level, wordAt(section)]),
  ).toEqual([
    ['Ebb', 1, 'Ebb'],
    ['Mud & sand', 2, 'Mud'],
    ['Flood', 1, 'Flood'],
  ]);
  expect(content.ranges.map(wordAt)).toEqual(['out', 'in']);
});

test('takes the main title, the writer and the date of publication', async () => {
  const metadata = `<dc:title>Sea Library</dc:title><dc:title id="t">Tides</dc:title>
    <meta refines="#t" property="title-type">main</meta>
    <dc:creator opf:role="ill">Ivy Ink</dc:creator><dc:creator opf:role="aut">Ann Alder</dc:creator>
    <dc:date opf:event="modification">2024-01-01</dc:date><dc:date>2020-05-06T00:00:00Z</dc:date>`;
  expect(await read({ metadata })).toMatchObject({
    title: 'Tides',
    author: 'Ann Alder',
    publishedAt: '2020-05-06T00:00:00.000Z',
  });
});

test('a picture is named by its path, and read without the rest of the book', async () => {
  const bytes = epubFile({
    pages: { one: '<p>Look.</p><img src="../art/a%20map.png"/><img src="gone.png"/>' },
    items: '<item id="c" href="art/front.jpg" media-type="image/jpeg" properties="cover-image"/>',
    files: {
      'book/art/a map.png': 'the map',
      'book/art/front.jpg': new Uint8Array(randomBytes(500_000)),
    },
  });
  const { image, blocks } = await readFile('epub', bytes);
  expect([image, ...blocks.map(({ src }) => src)]).toEqual([
    'book/art/front.jpg',
    null,
    'book/art/a map.png',
  ]);

  const file = fileOf('book', bytes);
  const reads = jest.spyOn(file, 'read').mock.calls;
  const { readPicture } = formatOfFile('book.epub');
  expect(Buffer.from(await readPicture(file, blocks[1].src)).toString()).toBe('the map');
  expect(reads.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(bytes.length / 5);
  expect(await readPicture(file, 'gone.png')).toBeNull();
  expect(await readPicture(fileOf('cut', bytes.subarray(0, 900)), image)).toBeNull();
});

describe('the body', () => {
  const CHAPTER = `<h2>Ebb</h2><p>${PROSE}</p>`;

  test.each(
    Object.entries({
      'their types': {
        pages: {
          a: '<section epub:type="titlepage"><p>This is a tale of the sea.</p></section>',
          b: `<section epub:type="chapter">${CHAPTER}</section>`,
          c: `<section epub:type="colophon"><p>${PROSE}</p></section>`,
        },
      },
      'the guide': {
        pages: { a: `<p>${PROSE}</p>`, b: CHAPTER },
        guide: '<reference type="text" href="text/b.xhtml"/>',
      },
      'their words': {
        pages: {
          a: '<h1>Harbour Tales</h1><p>Ann Alder</p>',
          b: '<p>Copyright © 2020 Ann Alder. All rights reserved.</p>',
          c: '<p>Contents</p><h3>Chapter 1</h3><h3>Index</h3>',
          index_split_003: CHAPTER,
          e: '<h1>Index</h1><h2>A</h2><p>Anchors, 4. See also the ropes.</p>',
        },
      },
      'Project Gutenberg’s markers': {
        pages: {
          a: `<p>${PROSE}</p><p>*** START OF THE PROJECT GUTENBERG EBOOK TALES ***</p>${CHAPTER}
            <p>*** END OF THE PROJECT GUTENBERG EBOOK TALES ***</p><p>${PROSE}</p>`,
        },
      },
    }),
  )('is told from front and back matter by %s', async (_, book) => {
    const { text, blocks } = await read(book);
    expect(text).toBe(`Ebb\n\n${PROSE}`);
    expect(blocks[0].isSpoken).toBe(false);
  });

  test('takes in a preface, an afterword, and a chapter named like back matter', async () => {
    const titles = ['Preface', 'Ebb', 'Copyright', 'Index', 'Afterword'];
    const pages = titles.map((title) => `<h1>${title}</h1><p>${PROSE}</p>`);
    expect((await read({ pages })).blocks.every(({ isSpoken }) => isSpoken)).toBe(true);
  });

  test('may follow the contents with no heading', async () => {
    const pages = { a: `<h1>Harbour Tales</h1><h2>Contents</h2><p>Ebb</p><p>${PROSE}</p>` };
    expect((await read({ pages })).text).toBe(PROSE);
  });

  test('is spoken without its line and page numbers', async () => {
    const a =
      '<p>The tide <span class="pagenum">[12]</span>went out,<span class="lnum">10</span></p>';
    expect((await read({ pages: { a } })).text).toBe('The tide went out,');
  });
});

test.each([
  ['encrypted chapters', 'epubLocked', { files: encrypting('book/text/the%20second.xhtml') }],
  [
    'scrambled chapters',
    'epubLocked',
    { files: { 'rights.xml': '', 'book/text/first.xhtml': '\0\x01' } },
  ],
  ['obfuscated fonts', 'ok', { files: { ...encrypting('book/font.otf'), 'book/font.otf': '\0' } }],
  ['no package file', 'epubDamaged', { files: { 'book/package.opf': '' } }],
  ['half its text lost', 'epubDamaged', { files: { 'book/text/first.xhtml': '\0\x01' } }],
  ['only pictures', 'noText', { pages: { a: '<img src="/a.png"/>' }, files: { 'a.png': 'a' } }],
])('a book with %s is %s', async (_, state, book) => {
  expect((await read(book)).state).toBe(state);
});

test('a book that was cut short is damaged', async () => {
  expect((await readFile('epub', epubFile({ pages: PAGES }).subarray(0, 900))).state).toBe(
    'epubDamaged',
  );
});

test('a book that has lost one chapter of many is incomplete', async () => {
  const book = { pages: Array(5).fill(`<p>${PROSE}</p>`), files: { 'book/text/2.xhtml': '\0' } };
  expect(await read(book)).toMatchObject({ state: 'ok', isIncomplete: true });
});

test('opens a book that was zipped with its folder', async () => {
  const files = Object.entries(epubFiles({ pages: PAGES })).map(([name, file]) => [
    `Tales/${name}`,
    file,
  ]);
  expect((await readFile('epub', zip(Object.fromEntries(files.reverse())))).state).toBe('ok');
});

test('reports progress that never goes back', async () => {
  const fractions = [];
  await readFile('epub', epubFile({ pages: PAGES }), {
    onProgress: (done) => fractions.push(done),
  });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

describe('gives a result or a refusal however', () => {
  const files = epubFiles({ pages: PAGES, contents: CONTENTS });

  test('the ZIP is damaged', () =>
    expectResultOrRefusal(zip(files), async (bytes) => {
      await formatOfFile('.epub').readPicture(fileOf('book', bytes), 'book/list.xml');
      await readFile('epub', bytes);
    }));

  test.each(['book/package.opf', 'book/list.xml', 'book/text/first.xhtml'])(
    '%s is damaged',
    (name) =>
      expectResultOrRefusal(Buffer.from(files[name]), (bytes) =>
        readFile('epub', zip({ ...files, [name]: bytes }, { level: 0 })),
      ),
  );
});
