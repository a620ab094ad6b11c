import { standardFonts } from './tables.cjs';

/** `[{ code, name, text }]` for the encoding WinAnsi, Symbol or ZapfDingbats. */
export function listEncoding(name) {
  const encoding = standardFonts().Encodings[name];
  return encoding.supportedCodePoints.map((point) => ({
    ...encoding.encodeUnicodeCodePoint(point),
    text: String.fromCodePoint(point),
  }));
}

/** `[{ name, width }]` for the standard font most like the one named, in thousandths of an em. */
export function listStandardGlyphs(fontName) {
  const { CharMetrics } = standardFonts().Font.load(closestStandardFont(fontName));
  return CharMetrics.map(({ N, WX }) => ({ name: N, width: WX }));
}

function closestStandardFont(name) {
  const weight = /bold/i.test(name) ? 'Bold' : '';
  const slant = /italic|oblique/i.test(name) ? 'Italic' : '';
  if (/courier|mono/i.test(name)) return 'Courier';
  if (/symbol/i.test(name)) return 'Symbol';
  if (/times/i.test(name)) return `Times-${weight + slant || 'Roman'}`;
  return weight ? 'Helvetica-Bold' : 'Helvetica';
}
