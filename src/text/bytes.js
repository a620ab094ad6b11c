import { MEGABYTE } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';

export const CHUNK_BYTES = MEGABYTE / 4;

export function refuseIfLarger(size, maxBytes) {
  if (size > maxBytes) throw new AppError('tooLarge', { megabytes: maxBytes / MEGABYTE });
}

export function joinBytes(parts) {
  if (parts.length === 1) return parts[0];
  const joined = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

/** Makes a function that resolves to the next `bytes` of a file, and the fraction that is `done`. */
export function createChunkReader(file) {
  let offset = 0;
  return async () => {
    const bytes = await file.read(offset, CHUNK_BYTES);
    offset += CHUNK_BYTES;
    return { bytes, done: Math.min(1, offset / file.size) };
  };
}
