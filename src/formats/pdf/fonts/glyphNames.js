import { listEncoding } from './standardFonts.js';
import { glyphList } from './tables.cjs';

// Adobe's list for new fonts leaves out these names, which older fonts use.
const OLDER_NAMES = {
  ...Object.fromEntries(['ff', 'fi', 'fl', 'ffi', 'ffl'].map((name) => [name, name])),
  dotlessj: 'j',
  nbspace: ' ',
  nonbreakingspace: ' ',
  visiblespace: ' ',
  sfthyphen: '-',
  softhyphen: '-',
};

let textByName = null;

/** The text that a glyph's name stands for, by Adobe's naming rules, or undefined. */
export function textOfGlyphName(name) {
  const parts = name.split('.')[0].split('_').map(textOfPart);
  return parts.includes(undefined) ? undefined : parts.join('');
}

/** The first call is slow, so a reader makes it in a step of its own. */
export function loadGlyphNames() {
  textByName ??= new Map([
    ...listEncoding('WinAnsi').map((glyph) => [glyph.name, glyph.text]),
    ...glyphList().map((glyph) => [glyph.glyphName, fromHex(glyph.unicodeValue)]),
    ...Object.entries(OLDER_NAMES),
  ]);
}

function textOfPart(name) {
  loadGlyphNames();
  if (textByName.has(name)) return textByName.get(name);
  if (/^uni(?:[\dA-Fa-f]{4})+$/.test(name)) return name.slice(3).replace(/.{4}/g, fromHex);
  if (/^u[\dA-F]{4,5}$/.test(name)) return fromHex(name.slice(1));
  if (name.endsWith('small')) return textByName.get(name.slice(0, -5))?.toLowerCase();
  return textByName.get(name.replace(/(?:oldstyle|superior|inferior|[bB]igg?)$/, ''));
}

function fromHex(digits) {
  return String.fromCodePoint(parseInt(digits, 16));
}
