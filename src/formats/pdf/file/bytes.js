import { GrowingBytes } from '../../../text/bytes.js';

export function hasWordAt(bytes, word, at) {
  for (let index = 0; index < word.length; index += 1) {
    if (bytes[at + index] !== word.charCodeAt(index)) return false;
  }
  return true;
}

/** Where an ASCII word next starts, or -1. The engine's own search does the long strides. */
export function findWord(bytes, word, from = 0) {
  const last = word.length - 1;
  const lastByte = word.charCodeAt(last);
  let at = bytes.indexOf(lastByte, from + last);
  while (at >= 0 && !hasWordAt(bytes, word, at - last)) at = bytes.indexOf(lastByte, at + 1);
  return at < 0 ? -1 : at - last;
}

export function readBigEndian(bytes, at, size) {
  let value = 0;
  for (let index = 0; index < size; index += 1) value = value * 256 + bytes[at + index];
  return value;
}

/** `count` hears of each part before it is kept, and may throw. */
export class Output extends GrowingBytes {
  constructor(count) {
    super();
    this.count = count;
  }

  write(part) {
    this.count(part.length);
    super.write(part);
  }
}
