import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';
import { listEncoding } from './standardFonts.js';

const fromCode = (first, texts) => [...texts].map((text, index) => [first + index, text]);

function fromCharset(charset, last = 255) {
  const bytes = new Uint8Array(last - 31).map((_, index) => index + 32);
  return fromCode(32, createSinglebyteDecoder(charset, true)(bytes));
}

const fromLibrary = (name) => listEncoding(name).map(({ code, text }) => [code, text]);

const BUILDERS = {
  WinAnsiEncoding: () => [...fromCharset('windows-1252'), [127, '•']],
  MacRomanEncoding: () => fromCharset('macintosh'),
  StandardEncoding: () => [
    ...fromCharset('windows-1252', 126),
    [39, '’'],
    [96, '‘'],
    ...fromCode(161, "¡¢£⁄¥ƒ§¤'“«‹›ﬁﬂ –†‡· ¶•‚„”»…‰ ¿ `´ˆ˜¯˘˙¨ ˚¸ ˝˛ˇ—"),
    ...fromCode(225, 'Æ ª    ŁØŒº     æ   ı  łøœß'),
  ],
  // Of the expert set, prose uses only the figures, the ligatures and the small capitals.
  MacExpertEncoding: () => [...fromCharset('macintosh', 122), ...fromCode(86, 'ﬀﬁﬂﬃﬄ')],
  Symbol: () => fromLibrary('Symbol'),
  ZapfDingbats: () => fromLibrary('ZapfDingbats'),
  // TeX's bitmap fonts name no characters. Its two text layouts hardly clash, so this is both.
  TeX: () => [
    ...fromCharset('windows-1252'),
    ...fromCode(11, 'ﬀﬁﬂﬃﬄ“”`´ˇ–—'),
    ...fromCode(25, 'ßæﬀﬁﬂﬃﬄ'),
    ...fromCode(123, '–—˝˜¨'),
    [34, '”'],
    [39, '’'],
    [92, '“'],
    [96, '‘'],
  ],
};

const built = new Map();

/** An encoding as a map from codes to text, or undefined for a name that is not one. */
export function namedEncoding(name) {
  if (!built.has(name) && Object.hasOwn(BUILDERS, name)) built.set(name, new Map(BUILDERS[name]()));
  return built.get(name);
}
