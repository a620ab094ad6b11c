import murmurHash from 'imurmurhash';

const half = (text, seed) => murmurHash(text, seed).result().toString(36).padStart(7, '0');

/** A short, stable 64-bit name for a text. Stored ids are made of it, so it must never change. */
export function fingerprint(text) {
  return half(text, 1) + half(text, 0x9e3779b9);
}
