import { readCharacterMap } from './characterMap.js';
import { describeCompositeFont } from './compositeFont.js';
import { describeSimpleFont } from './simpleFont.js';
import { describeTypeface } from './typeface.js';

/** Stands for a glyph whose character the file does not give. */
export const UNKNOWN = '\ufffd';

const MEANINGLESS = /[\0-\x08\x0e-\x1f\x7f-\x9f\ud800-\uf8ff\ufffd-\uffff]/u;
const NEEDS_NO_TIDYING = /^[ -~]$/;
const LONGEST_GLYPH_TEXT = 32;

/**
 * A font as `{ codeSizes, glyphs, addGlyph, em, face, isGuessed }`. `codeSizes` gives a code's
 * length by its first byte. `addGlyph(code)` works out a glyph's `{ text, width }` and keeps it in
 * `glyphs`. `isGuessed` turns true once a glyph's text has had to be guessed.
 */
export function readFont(file, dictionary) {
  const isComposite = dictionary.string('Subtype') === 'Type0';
  const describe = isComposite ? describeCompositeFont : describeSimpleFont;
  const { descriptor, codeSizes, em, textOf, guessTextOf, widthOf } = describe(file, dictionary);
  const toUnicode = readCharacterMap(file, dictionary.dictionary('ToUnicode'));
  const face = describeTypeface(dictionary, descriptor);
  const font = { codeSizes, glyphs: new Map(), addGlyph, em, face, isGuessed: false };

  function findText(code) {
    const mapped = toUnicode.lookUp(code);
    const stated = tidyGlyphText(mapped) === UNKNOWN ? textOf(code) : mapped;
    if (stated !== undefined) return stated;
    const guess = guessTextOf?.(code);
    font.isGuessed ||= guess !== undefined;
    return guess;
  }

  function addGlyph(code) {
    const text = findText(code);
    const glyph = { text: tidyGlyphText(text), width: widthOf(code, text) || 0 };
    font.glyphs.set(code, glyph);
    return glyph;
  }
  return font;
}

/** A glyph's text as a voice needs it: ligatures spelled out, and one kind of hyphen and space. */
export function tidyGlyphText(text) {
  if (typeof text !== 'string' || text.length > LONGEST_GLYPH_TEXT) return UNKNOWN;
  if (NEEDS_NO_TIDYING.test(text)) return text;
  const tidy = text
    .replace(/[\ufb00-\ufb06]|\ud835[\udc00-\udfff]/g, (styled) => styled.normalize('NFKC'))
    // Adobe keeps small capitals and old-style figures in a private copy of ASCII.
    .replace(/[\uf721-\uf77a]/g, (small) => String.fromCharCode(small.charCodeAt(0) & 0xff))
    .replace(/[-\xad\u2010\u2011]+/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ');
  return MEANINGLESS.test(tidy) ? UNKNOWN : tidy;
}
