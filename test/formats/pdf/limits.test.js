import { deflateSync } from 'node:zlib';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import {
  MAX_NESTING,
  MAX_PDF_BYTES,
  MAX_PDF_PAGE_BYTES,
  MAX_PDF_PAGES,
  MAX_UNPACKED_BYTES,
} from '../../../src/config/limits.js';
import { expectResultOrRefusal } from '../../support/damage.js';
import { readPdf } from '../../support/documents.js';
import { drawLines, drawnPdf, pdfObjects, pdfSource, stream } from '../../support/pdfFile.js';
import { fixture, form, inText, readDrawn, textOf } from './reading.js';

const LINE = drawLines(['Still here.']);

const refusal = (reading) => reading.then(String, (error) => `${error.name} ${error.code}`);

// Each form draws the next `times` times, and the last has this content.
function nestedForms(depth, times, content) {
  const naming = (number) => `/XObject << /Next ${number} 0 R >>`;
  const outer = Array.from({ length: depth }, (_, index) =>
    form('/Next Do '.repeat(times), `/Resources << ${naming(index + 5)} >>`),
  );
  return { resources: naming(4), extras: [...outer, form(content)] };
}

describe('refuses', () => {
  test('a file that is too large', async () => {
    expect(await refusal(readPdf(new Uint8Array(MAX_PDF_BYTES + 1)))).toBe('AppError tooLarge');
  });

  test('one page too many', async () => {
    const pages = [LINE, ...Array(MAX_PDF_PAGES - 1).fill('')];
    expect(await textOf(pages)).toBe('Still here.');
    expect(await refusal(readDrawn([...pages, '']))).toBe('AppError tooManyPages');
  });

  test.each([
    ['a lone page that unpacks', 1, MAX_PDF_PAGE_BYTES + 1],
    ['pages that together unpack', 11, MAX_UNPACKED_BYTES / 10],
  ])('%s past the limit', async (_, pages, size) => {
    const bomb = stream(deflateSync(new Uint8Array(size)), '/Filter /FlateDecode');
    const reading = readDrawn(Array(pages).fill(''), { pack: () => bomb });
    expect(await refusal(reading)).toBe('AppError tooLarge');
  });

  test.each([
    ['lists nested too deeply', inText('['.repeat(MAX_NESTING + 1)), {}],
    ['forms nested too deeply', '/Next Do', nestedForms(MAX_NESTING, 1, LINE)],
    ['forms that multiply', '/Next Do', nestedForms(60, 2, inText('(a) Tj'))],
  ])('%s', async (_, content, options) => {
    expect(await refusal(readDrawn(content, options))).toBe('AppError tooDeep');
  });
});

describe('a drawing past the limit for a page', () => {
  const drawing = ' '.repeat(MAX_PDF_PAGE_BYTES + 1);
  const packed = (content, entries = '') =>
    stream(deflateSync(content), `/Filter /FlateDecode ${entries}`);

  test.each([
    ['in the page costs that page', [drawing, LINE], () => ({ pack: packed })],
    [
      'in a form costs only the form',
      [`/Chart Do ${LINE}`],
      () => ({
        resources: '/XObject << /Chart 4 0 R >>',
        extras: [packed(drawing, '/Subtype /Form')],
      }),
    ],
  ])('%s', async (_, pages, makeOptions) => {
    expect(await readDrawn(pages, makeOptions())).toMatchObject({
      state: 'ok',
      text: 'Still here.',
      isIncomplete: true,
    });
  });
});

test('a file that unpacks past the limit keeps the pages before that', async () => {
  const large = stream(
    deflateSync(new Uint8Array(MAX_UNPACKED_BYTES / 10)),
    '/Filter /FlateDecode',
  );
  const pack = (content) => (content ? stream(content) : large);
  const pages = [LINE, ...Array(11).fill(''), drawLines(['Too far.'])];
  expect(await readDrawn(pages, { pack })).toMatchObject({
    state: 'ok',
    text: 'Still here.',
    isIncomplete: true,
  });
});

test('a long drawing is read in many steps', async () => {
  const onProgress = jest.fn();
  await readPdf(drawnPdf({ contents: [LINE + '0 0 m 9 9 l S '.repeat(80_000)] }), { onProgress });
  expect(onProgress.mock.calls.length).toBeGreaterThan(60);
});

test('a file with too many objects to salvage is damaged', async () => {
  const source = pdfSource(pdfObjects({ contents: [LINE] })) + '9 0 obj\n'.repeat(200_001);
  expect((await readPdf(latin1fromString(source))).state).toBe('pdfDamaged');
});

describe('reads past', () => {
  test.each([
    ['a form that draws itself', nestedForms(0, 0, '/Next Do')],
    ['drawings that multiply', nestedForms(60, 2, '0 0 9 9 re f')],
    ['references that go round', { font: '4 0 R', extras: ['5 0 R', '4 0 R'] }],
    ['a stream whose length is itself', { pack: (content) => stream(content, '/Length 5 0 R') }],
    [
      'a character map of every code',
      {
        font: '<< /ToUnicode 4 0 R >>',
        extras: [stream('1 beginbfrange <00000000> <ffffffff> <0000> endbfrange')],
      },
    ],
  ])('%s', async (_, options) => {
    expect(await textOf(`/Next Do ${LINE}`, options)).toBe('Still here.');
  });

  test('a page tree and an index that hold themselves', async () => {
    const objects = pdfObjects({ contents: [LINE] }).map((object) =>
      object.replace('/Kids [', '/Kids [2 0 R '),
    );
    const source = pdfSource(objects, `/Prev ${pdfSource(objects).indexOf('xref')}`);
    expect((await readPdf(latin1fromString(source))).text).toBe('Still here.');
  });
});

test.each([
  ['packed', fixture('packed')],
  ['encrypted', fixture('aes-128')],
  [
    'plain',
    drawnPdf({
      title: 'Tides',
      contents: [inText('[<00010002> -300 <0003>] TJ'), '2 0 0 1 0 0 cm /Note Do'],
      font: '<< /Subtype /Type0 /ToUnicode 4 0 R /DescendantFonts [<< /W [1 [500] 2 3 600] >>] >>',
      resources: '/XObject << /Note 5 0 R >>',
      extras: [
        stream('1 beginbfrange <0001> <001a> <0061> endbfrange'),
        form(drawLines(['By the har-', 'bour wall.'], { font: 'Plain' })),
      ],
    }),
  ],
])('a %s file, however damaged, gives a result or a refusal', (_, bytes) =>
  expectResultOrRefusal(bytes, readPdf),
);
