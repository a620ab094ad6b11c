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

/** Bytes that grow. `count` hears of each part before it is kept, and may throw. */
export class Output {
  constructor(count) {
    this.count = count;
    this.bytes = new Uint8Array(0);
    this.length = 0;
  }

  write(part) {
    this.count(part.length);
    const length = this.length + part.length;
    if (length > this.bytes.length) {
      const grown = new Uint8Array(Math.max(length, Math.ceil(this.length * 1.5)));
      grown.set(this.bytes);
      this.bytes = grown;
    }
    this.bytes.set(part, this.length);
    this.length = length;
  }
}
