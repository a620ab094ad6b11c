import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { isPdf } from '../../../src/formats/pdf/readPdf.js';
import { readPdf } from '../../support/documents.js';
import { drawLines, pdfFile, stream } from '../../support/pdfFile.js';
import { inText, readDrawn } from './reading.js';

const PROSE =
  'The harbour wall was built by people who knew that they would not live to see it finished. ' +
  'They cut the stone in winter, and carried it out in summer when the sea allowed them to.';

test('reads the title and the paragraphs of every page', async () => {
  const pages = [`${PROSE}\n\nIt’s a café now (at last).`, 'Nobody minded.'];
  expect(await readPdf(pdfFile({ title: 'Tides — a note', pages }))).toMatchObject({
    state: 'ok',
    title: 'Tides — a note',
    text: pages.join('\n\n'),
  });
});

test.each([
  ['%PDF-1.7\n', true],
  ['\xef\xbb\xbf\r\n%PDF-1.7\n', true],
  ['Content-Type: application/pdf\n\n%PDF-1.4\n1 0 obj', true],
  ['<p>Every such file starts with %PDF-1.4 or so.</p>', false],
  ['', false],
])('isPdf(%j) is %s', (opening, expected) => {
  expect(isPdf(latin1fromString(opening))).toBe(expected);
});

describe('progress', () => {
  const bytes = pdfFile({ pages: ['One.', 'Two.'] });

  test('rises with each page, and is waited for', async () => {
    const events = [];
    async function onProgress(fraction) {
      events.push(fraction);
      await new Promise(setImmediate);
      events.push('drawn');
    }
    await readPdf(bytes, { onProgress });
    const fractions = events.filter((event) => event !== 'drawn');
    expect(events).toEqual([...fractions].sort().flatMap((fraction) => [fraction, 'drawn']));
    expect([...new Set(fractions)]).toEqual([0, 0.5, 1]);
  });

  test('stops the reading if it throws', async () => {
    const onProgress = () => Promise.reject(new Error('Cancelled'));
    await expect(readPdf(bytes, { onProgress })).rejects.toThrow('Cancelled');
  });
});

describe('the title', () => {
  const body = drawLines(['The wall took forty years to build, and it is standing still.']);
  const heading = drawLines(['A Harbour Wall'], { y: 640, size: 20 });

  test.each(['', 'Untitled', 'Microsoft Word - draft', 'wall final.indd', 'JRN_0291', 'Slide 1'])(
    '%j gives way to the largest heading',
    async (title) => {
      expect((await readDrawn(heading + body, { title })).title).toBe('A Harbour Wall');
    },
  );

  test('is empty when nothing stands out', async () => {
    expect((await readDrawn(body)).title).toBe('');
  });
});

describe('a page that is a picture', () => {
  const picture = 'q 612 0 0 792 0 0 cm /Scan Do Q ';
  const scan = { resources: '/XObject << /Scan 4 0 R >>', extras: [stream('', '/Subtype /Image')] };

  test.each(['', inText('(Scanned with a phone) Tj')])('is a scan, with %j', async (stamp) => {
    expect(await readDrawn(picture + stamp, scan)).toMatchObject({ state: 'pdfScanned', text: '' });
  });

  test.each([
    [16, true],
    [2, false],
  ])('in %i of 20 leaves the text incomplete: %s', async (count, isIncomplete) => {
    const pages = Array.from({ length: 20 }, (_, index) =>
      index < count ? picture : inText('(They built the wall and the steps.) Tj'),
    );
    expect(await readDrawn(pages, scan)).toMatchObject({ state: 'ok', isIncomplete });
  });

  test('is read from its invisible OCR layer', async () => {
    const text = PROSE.slice(0, PROSE.indexOf('.') + 1);
    const content = picture + inText(`3 Tr (${text}) Tj`);
    expect(await readDrawn(content, scan)).toMatchObject({ state: 'ok', text });
  });
});

test('another language is named, and keeps its text', async () => {
  const text =
    'Die Hafenmauer wurde von Menschen gebaut, die wussten, dass sie ihre Vollendung nicht mehr ' +
    'erleben würden. Sie schlugen den Stein im Winter und trugen ihn im Sommer hinaus.';
  expect(await readPdf(pdfFile({ pages: [text] }))).toMatchObject({ state: 'nonEnglish', text });
});

test.each([
  ['glyph ids', (letter) => letter.charCodeAt(0) - 29],
  ['other letters', (letter) => letter.charCodeAt(0) + 1],
  ['codes in order of first use', (letter) => 33 + [...new Set(PROSE)].indexOf(letter)],
])('text that is really %s is never given', async (_, toCode) => {
  const garbled = PROSE.replace(/[a-z]/gi, (letter) => String.fromCharCode(toCode(letter)));
  const result = await readPdf(pdfFile({ pages: [garbled] }));
  expect(result).toMatchObject({ state: 'pdfDamaged', title: '', text: '' });

  const sound = Array(8).fill(PROSE).join('\n\n');
  const partly = await readPdf(pdfFile({ pages: [sound, `${garbled} ${garbled}`] }));
  expect(partly).toMatchObject({ state: 'ok', text: sound });
});

test.each([
  'Q1 2024 $1,204.50 (3.2%) Q2 2024 $998.10 (1.7%) FY2024 GBP 12,000 n/a 10:30am',
  'Call it with the size: if (buf[i]>max_sz) { ptr->cnt+=f(x[0],y[1]); } and then strcpy(dst,src);',
])('%j is not taken for garbled text', async (text) => {
  expect(await readPdf(pdfFile({ pages: [text] }))).toMatchObject({ state: 'ok', text });
});
