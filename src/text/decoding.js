import { TextDecoder as AnyDecoder, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

const LATE_CHARSET_BYTES = 64 * 1024;

/** Bytes as text, going by the byte-order mark, the HTTP charset or the document's own. */
export function decodeText(bytes, contentType = '') {
  const transportLayerEncodingLabel = /charset=["']?([\w:.-]+)/i.exec(contentType)?.[1];
  const options = { transportLayerEncodingLabel, defaultEncoding: 'utf-8' };
  const encoding = getEncoding(bytes, options);
  const text = legacyHookDecode(bytes, encoding);
  if (!text.includes('\uFFFD')) return text;
  // A page may name its charset after the first kilobyte. Looking further is slow, so it comes second.
  const named = getEncoding(bytes, { ...options, maxBytes: LATE_CHARSET_BYTES });
  return named === encoding ? text : legacyHookDecode(bytes, named);
}

/** A TextDecoder for a file that starts with these bytes. */
export const createDecoder = (opening) =>
  new AnyDecoder(getEncoding(opening, { defaultEncoding: 'utf-8' }));

// The control characters that no text has, by the MIME Sniffing standard.
const BINARY_CHARACTERS = /[\0-\x08\x0b\x0e-\x1a\x1c-\x1f]/g;
const CHARACTERS_PER_STRAY = 100;

/** Whether a file that starts with these bytes is text. A stray control character doesn't decide. */
export function isText(opening) {
  const text = decodeText(opening);
  return (text.match(BINARY_CHARACTERS)?.length ?? 0) * CHARACTERS_PER_STRAY <= text.length;
}
