import { strToU8, zipSync } from 'fflate';

/** A ZIP of `files`, which maps each name to text or bytes. */
export function zip(files, options) {
  const entries = Object.entries(files).map(([name, file]) => [
    name,
    typeof file === 'string' ? strToU8(file) : file,
  ]);
  return zipSync(Object.fromEntries(entries), { mtime: '2025-03-04T12:00', ...options });
}

/** A copy of a ZIP of one file, whose headers give that file another size. */
export function claimingSize(bytes, size) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(size, 22);
  copy.writeUInt32LE(size, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}
