import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { zlibSync } from 'fflate';
import { applyFilters } from '../../../src/formats/pdf/file/filters.js';
import { Scanner } from '../../../src/formats/pdf/file/Scanner.js';
import { runSteps } from '../../../src/text/steps.js';
import { readPdf } from '../../support/documents.js';
import { drawLines, pdfFile, stream } from '../../support/pdfFile.js';
import { fixture, FIXTURE } from './reading.js';

const SOURCE = latin1toString(pdfFile({ title: FIXTURE.title, pages: [FIXTURE.text] }));
const read = (source) => readPdf(latin1fromString(source));
const parse = (source) => new Scanner(latin1fromString(source)).next();
const deflate = (source) => latin1toString(zlibSync(latin1fromString(source)));

test.each([
  ['(a (nested) \\(string\\n\\101\\\r\n)', 'a (nested) (string\nA'],
  ['<48 69 2>', 'Hi '],
  ['/Two#20words', 'Two words'],
  ['% a comment\n[1 -2.5 +.5 4. true null]', [1, -2.5, 0.5, 4, true, null]],
])('the syntax %j', (source, value) => {
  expect(parse(source)).toEqual(value);
});

test.each([
  ['/FlateDecode', deflate('A tide'), 'A tide'],
  ['/FlateDecode % with no checksum\n', deflate('A tide').slice(0, -4), 'A tide'],
  ['/ASCIIHexDecode', '41 20 74\n696465>', 'A tide'],
  ['/ASCII85Decode', '9jqo^\nz9jn~>', 'Man \0\0\0\0Ma'],
  ['/RunLengthDecode', '\x01Ah\xfeh\x80', 'Ahhhh'],
  ['/LZWDecode', '\x80\x0b\x60\x50\x22\x0c\x0c\x85\x01', '-----A---B'],
  ['[/AHx /RL]', 'fe7a80', 'zzz'],
  [
    '/Fl /DecodeParms << /Predictor 15 /Columns 2 >>',
    deflate('\x01a\x01\x02\x02\x02\x03\x34\x02\x04\x02\x01'),
    'abcdefgh',
  ],
])('the filter %j', (filter, packed, expected) => {
  const steps = applyFilters(latin1fromString(packed), parse(`<< /Filter ${filter} >>`), () => {});
  expect(latin1toString(runSteps(steps))).toBe(expected);
});

test.each(['packed', 'rc4-40', 'rc4-128', 'aes-128', 'aes-256-r5', 'aes-256'])(
  'opens a file that is %s',
  async (name) => {
    expect(await readPdf(fixture(name))).toMatchObject(FIXTURE);
  },
);

test.each(['locked-rc4', 'locked-aes'])('%s needs a password', async (name) => {
  expect(await readPdf(fixture(name))).toMatchObject({ state: 'pdfLocked', title: '', text: '' });
});

test('an update replaces what the file said before, if the index points to it', async () => {
  const version = (text) => `5 0 obj ${stream(drawLines([text]))} endobj\n`;
  const body = SOURCE + version('It has moved.') + version('This was never saved.');
  const row = `${String(SOURCE.length).padStart(10, '0')} 00000 n \n`;
  const trailer = `trailer << /Root 1 0 R /Prev ${SOURCE.indexOf('xref')} >>`;
  const updated = `${body}xref\n5 1\n${row}${trailer}\nstartxref\n${body.length}\n%%EOF`;
  expect((await read(updated)).text).toBe('It has moved.');
});

test.each([
  ['offsets that are all wrong', SOURCE.replace('1 0 obj', `${' '.repeat(40)}1 0 obj`)],
  ['no index or trailer', SOURCE.slice(0, SOURCE.indexOf('xref'))],
  ['short rows in its index', SOURCE.replaceAll(' n \n', ' n\n')],
  ['a wrong stream length', SOURCE.replace(/\/Length \d/, '/Length 1')],
  ['no page tree', SOURCE.replace('2 0 obj', '2 0 xxx')],
  ['junk before packed, encrypted objects', `junk junk\n${latin1toString(fixture('aes-128'))}`],
])('recovers a file with %s', async (_, source) => {
  expect(await read(source)).toMatchObject({ state: 'ok', text: FIXTURE.text });
});

describe('damage', () => {
  const pages = ['Spring.', 'Summer.', 'Autumn.', 'Winter.'];
  const whole = latin1toString(pdfFile({ pages }));

  test.each([1, 3])('that leaves %i pages gives those, as incomplete', async (count) => {
    const result = await read(whole.slice(0, whole.indexOf(pages[count])));
    expect(result).toMatchObject({
      state: 'ok',
      isIncomplete: true,
      text: pages.slice(0, count).join('\n\n'),
    });
  });

  test.each([
    ['only a header', '%PDF-1.7\n'],
    ['content that will not unpack', SOURCE.replace('/Length', '/Filter /FlateDecode /Length')],
  ])('is reported for %s', async (_, source) => {
    expect(await read(source)).toMatchObject({ state: 'pdfDamaged', text: '' });
  });
});
