import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';

const BYTE_ORDER_MARK = /^(?:\xfe\xff|\xff\xfe|\xef\xbb\xbf)/;
// PDFDocEncoding is Latin-1 but for these, from 0x80 on.
const UNLIKE_LATIN_1 = '•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž €';

/** A string that is meant as text, such as a title, rather than as the codes of a font. */
export function decodeTextString(stored) {
  if (BYTE_ORDER_MARK.test(stored)) return legacyHookDecode(latin1fromString(stored));
  return stored.replace(/[\x80-\xa0]/g, (byte) => UNLIKE_LATIN_1[byte.charCodeAt(0) - 0x80]);
}
