import { stream, utf16Hex } from '../../support/pdfFile.js';
import { inText, readDrawn, textOf } from './reading.js';

const show = (string, font, ...extras) => textOf(inText(`${string} Tj`), { font, extras });
const simple = (entries) => `<< /Subtype /Type1 /BaseFont /Times-Roman ${entries} >>`;
const composite = (entries, glyphEntries = '') =>
  `<< /Subtype /Type0 /Encoding /Identity-H ${entries} /DescendantFonts [<< ${glyphEntries} >>] >>`;
const shorts = (...numbers) =>
  numbers.map((number) => String.fromCharCode((number >> 8) & 255, number & 255)).join('');

test.each([
  ['', "(It's \\256ne \\320 \\252\\372uvre\\272)", 'It’s fine — “œuvre”'],
  ['/Encoding /WinAnsiEncoding', '(\\223caf\\351\\224)', '“café”'],
  ['/Encoding /MacRomanEncoding', '(\\322caf\\216\\323 \\336n)', '“café” fin'],
  ['/BaseFont /Symbol', '(abg)', 'αβγ'],
  ['/Encoding << /Differences [1 /O.alt /f_f_i 7 /uni0063 /eacute] >>', '<01020708>', 'Officé'],
])('a simple font with %j', async (entries, string, text) => {
  expect(await show(string, simple(entries))).toBe(text);
});

test('ToUnicode outranks the encoding, except where it says nothing useful', async () => {
  const map = stream('2 beginbfchar <41> <fb02> <61> <0000> endbfchar');
  expect(await show('(Aag)', simple('/ToUnicode 4 0 R'), map)).toBe('flag');
});

test('a Type 1 font with no encoding uses the one in its program', async () => {
  const program = stream('/Encoding 256 array dup 12 /fi put dup 1/n put currentfile eexec');
  expect(await show('<0c01>', simple('/FontDescriptor << /FontFile 4 0 R >>'), program)).toBe(
    'fin',
  );
});

test.each([
  ['one by one', [0, 0, 109, 0, 110, 1, 135], [0, 3, 2, 3, 9]],
  ['in ranges', [1, 0, 109, 1, 1, 135, 0], [1, 2, 2, 1, 9, 0]],
  ['with a supplement', [2, 0, 109, 0, 1], [0x80, 2, 2, 3, 1, 9, 1, 135]],
])('a compact font uses its own encoding, listed %s', async (_, charset, encoding) => {
  const list = (item) => [0, 1, 1, 1, item.length + 1, ...item];
  const settings = [139 + 40, 15, 139 + 40 + charset.length, 16];
  const header = [1, 0, 4, 1, ...list([65]), ...list(settings), ...list(Buffer.from('f_t'))];
  const bytes = Uint8Array.of(
    ...header,
    ...Array(40 - header.length).fill(0),
    ...charset,
    ...encoding,
  );
  const font = simple('/FontDescriptor << /FontFile3 4 0 R >>');
  expect(await show('<020309>', font, stream(bytes, '/Subtype /Type1C'))).toBe('fiflft');
});

test('a bitmap font from TeX, at a scale of its own, keeps its ligatures and words', async () => {
  const font = `<< /Subtype /Type3 /FontMatrix [1 0 0 -1 0 0] /Widths [${'40 '.repeat(128)}]
    /Encoding << /Differences [12 /a12 65 /a65 101 /a101 110 /a110] >> >>`;
  const content = inText('/F1 0.12 Tf [(A) -25000 (\\014) -2000 (ne)] TJ');
  expect(await textOf(content, { font })).toBe('A fine');
});

describe('a composite font', () => {
  const map = stream(`1 beginbfchar <0100> <0054> endbfchar
    2 beginbfrange <0001> <001a> <0061> <0200> <0201> [<00660074> <d835dc00>] endbfrange`);

  test('is read through every form of ToUnicode entry', async () => {
    expect(await show('<0100 0015 0200 0201>', composite('/ToUnicode 4 0 R'), map)).toBe('TuftA');
  });

  test('has its widths tell a gap from a wide letter', async () => {
    const font = composite('/ToUnicode 4 0 R', '/DW 300 /W [1 [900] 2 3 600]');
    const content = inText('<0001> Tj 9 0 Td <0002> Tj 6 0 Td <0004> Tj 6 0 Td <00010014> Tj');
    expect(await textOf(content, { font, extras: [map] })).toBe('abd at');
  });

  test('may mix codes of one and two bytes', async () => {
    const encoding = stream('2 begincodespacerange <03> <7f> <0100> <02ff> endcodespacerange');
    const font = composite('/ToUnicode 4 0 R /Encoding 5 0 R');
    expect(await show('<0100 15 0200>', font, map, encoding)).toBe('Tuft');
  });

  test.each([
    ['UniJIS-UTF16-H', utf16Hex('Tea 茶')],
    ['90ms-RKSJ-H', '546561209283'],
  ])('in %s needs no map', async (encoding, codes) => {
    expect(await show(`<${codes}>`, composite(`/Encoding /${encoding}`))).toBe('Tea 茶');
  });

  test('with no map falls back on its TrueType program', async () => {
    const directory = `${shorts(1, 0, 1, 0, 0, 0)}cmap${shorts(0, 0, 0, 28, 0, 36)}`;
    const lettersFromGlyphOne = shorts(4, 24, 0, 2, 0, 0, 0, 122, 0, 97, -96, 0);
    const program = stream(directory + shorts(0, 1, 3, 1, 0, 12) + lettersFromGlyphOne);
    const font = composite('', '/FontDescriptor << /FontFile2 4 0 R >>');
    expect(await show('<0003 0001 0002>', font, program)).toBe('cab');
  });

  test('that nothing explains makes the file damaged', async () => {
    const result = await readDrawn(inText('<0037 004b 0048> Tj'), { font: composite('') });
    expect(result).toMatchObject({ state: 'pdfDamaged', text: '' });
  });
});
