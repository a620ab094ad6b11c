import { MEGABYTE } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';

const BYTES_PER_READ = MEGABYTE / 4;
const LARGEST_COPIED = MEGABYTE;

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

/**
 * Makes a function that resolves to the next `bytes` of a file, or of the `size` bytes from `start`,
 * and the fraction that is `done`. `chunkBytes` is a power of two.
 */
export function createChunkReader(file, chunkBytes, { start = 0, size = file.size } = {}) {
  let held;
  let at = 0;
  return async () => {
    const from = at % BYTES_PER_READ;
    if (from === 0) held = await file.read(start + at, Math.min(BYTES_PER_READ, size - at));
    at += chunkBytes;
    return { bytes: held.subarray(from, from + chunkBytes), done: Math.min(1, at / size) };
  };
}

/**
 * Bytes that grow. Once they are large they take room for the `most` that there may be, if that is
 * known. It costs nothing until it is filled, and they are then never copied again.
 */
export class GrowingBytes {
  constructor(most = 0) {
    this.most = most;
    this.bytes = new Uint8Array(0);
    this.length = 0;
  }

  write(part) {
    const length = this.length + part.length;
    if (length > this.bytes.length) {
      const room = this.length > 0 ? Math.ceil(length * 1.5) : length;
      const grown = new Uint8Array(
        length > LARGEST_COPIED && length <= this.most ? this.most : room,
      );
      grown.set(this.bytes);
      this.bytes = grown;
    }
    this.bytes.set(part, this.length);
    this.length = length;
  }

  written() {
    return this.bytes.subarray(0, this.length);
  }
}
