import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

/** Bytes as text, going by the byte-order mark, the HTTP charset or the document's own. */
export function decodeText(bytes, contentType = '') {
  const transportLayerEncodingLabel = /charset=["']?([\w:.-]+)/i.exec(contentType)?.[1];
  const encoding = getEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' });
  return legacyHookDecode(bytes, encoding);
}
