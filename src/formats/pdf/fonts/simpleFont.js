import { unlessBroken } from '../file/damage.js';
import { readCompactEncoding } from './compactFont.js';
import { namedEncoding } from './encodings.js';
import { readType1Encoding } from './fontPrograms.js';
import { textOfGlyphName } from './glyphNames.js';
import { listStandardGlyphs } from './standardFonts.js';

const ONE_BYTE_CODES = new Uint8Array(256).fill(1);
const USUAL_WIDTH = 0.5;

/** What `readFont` needs to know of a Type 1, TrueType or Type 3 font, whose codes are bytes. */
export function describeSimpleFont(file, font) {
  const descriptor = font.dictionary('FontDescriptor');
  const isType3 = font.string('Subtype') === 'Type3';
  const unit = (isType3 && Math.abs(font.list('FontMatrix')[0])) || 0.001;
  const widths = font.list('Widths').map((width) => width * unit);
  const differences = readDifferences(font.dictionary('Encoding'));
  let encoding = null;
  let standardWidths = null;

  function textOf(code) {
    if (differences.has(code)) return textOfGlyphName(differences.get(code));
    encoding ??= findBaseEncoding(file, font, descriptor);
    return encoding.get(code);
  }

  function widthOf(code, text) {
    if (widths.length > 0)
      return widths[code - font.number('FirstChar')] ?? descriptor.number('MissingWidth') * unit;
    standardWidths ??= measureStandardFont(font.string('BaseFont'));
    return standardWidths.get(text) ?? USUAL_WIDTH;
  }

  return {
    descriptor,
    codeSizes: ONE_BYTE_CODES,
    em: isType3 ? estimateEm(widths) : 1,
    textOf,
    widthOf,
    guessTextOf: (code) => guessText(code, differences.get(code) ?? '', isType3),
  };
}

function readDifferences(encoding) {
  const names = new Map();
  let code = 0;
  for (const entry of encoding.list('Differences')) {
    if (typeof entry === 'string') names.set(code, entry);
    code = typeof entry === 'number' ? entry : code + 1;
  }
  return names;
}

function findBaseEncoding(file, font, descriptor) {
  const name = font.string('BaseFont');
  if (/dingbats|wingdings|webdings/i.test(name)) return namedEncoding('ZapfDingbats');
  const stated = font.string('Encoding') || font.dictionary('Encoding').string('BaseEncoding');
  if (namedEncoding(stated)) return namedEncoding(stated);
  if (/(?:^|\+)Symbol/.test(name)) return namedEncoding('Symbol');
  const own = unlessBroken(() => readOwnEncoding(file, descriptor));
  if (own?.size) return own;
  const isTrueType = font.string('Subtype') === 'TrueType';
  return isTrueType ? new Map() : namedEncoding('StandardEncoding');
}

function readOwnEncoding(file, descriptor) {
  const [type1, compact] = [descriptor.get('FontFile'), descriptor.get('FontFile3')];
  if (type1) return readType1Encoding(file.readStream(type1));
  return compact?.string('Subtype') === 'Type1C'
    ? readCompactEncoding(file.readStream(compact))
    : null;
}

// Made-up names such as a65, C65 and G41 usually hold the character's number.
function guessText(code, name, isType3) {
  const [, hex, decimal] = /^(?:G([\dA-Fa-f]{2})|[aCc]?(\d{1,3}))$/.exec(name) ?? [];
  const number = hex ? parseInt(hex, 16) : Number(decimal ?? code);
  if (name && !hex && !decimal && !isType3) return undefined;
  return namedEncoding(isType3 ? 'TeX' : 'WinAnsiEncoding').get(number);
}

function measureStandardFont(fontName) {
  const glyphs = listStandardGlyphs(fontName);
  return new Map(glyphs.map(({ name, width }) => [textOfGlyphName(name), width / 1000]));
}

// A Type 3 font may be drawn at any scale, and then only its widths say how large it looks.
function estimateEm(widths) {
  const drawn = widths.filter((width) => width > 0);
  const em = drawn.reduce((sum, width) => sum + width, 0) / drawn.length / USUAL_WIDTH;
  return em < 0.4 || em > 3 ? em : 1;
}
