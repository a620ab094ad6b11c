import { Inflate } from 'fflate';
import { AppError } from '../../i18n/AppError.js';
import { createChunkReader, joinBytes } from '../../text/bytes.js';
import { runStepsYielding } from '../../text/steps.js';
import { ENDING_BYTES, locateDirectory, readDirectory, uint16 } from './directory.js';

const SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const HEADER_BYTES = 30;
// Deflate expands up to a thousandfold, so this bounds what one step can unpack.
const PACKED_BYTES_PER_STEP = 2048;

export const isZip = (opening) =>
  SIGNATURES.includes(String.fromCharCode(...opening.subarray(0, 4)));

/** Steps that give the entries of a ZIP, each with its `name` and its `size` when unpacked. */
export function listZip(bytes) {
  const { offset, size } = locateDirectory(bytes.subarray(-ENDING_BYTES));
  return readDirectory(bytes.subarray(offset, offset + size));
}

/** Steps that give the bytes of one entry. The caller checks its `size` first. */
export function unpackEntry(bytes, entry) {
  const start = entry.offset + headerLength(bytes.subarray(entry.offset));
  return unpack(bytes.subarray(start, start + entry.packedSize), entry);
}

/** As listZip, for a `file` that is read in parts: `{ size, read(offset, length) }`. */
export async function listZipFile(file, onProgress) {
  const ending = await readPart(file, Math.max(0, file.size - ENDING_BYTES), ENDING_BYTES);
  const { offset, size } = locateDirectory(ending);
  return runStepsYielding(readDirectory(await readPart(file, offset, size)), onProgress);
}

/** As unpackEntry, reading no more of `file` than the entry. */
export async function unpackFileEntry(file, entry, onProgress) {
  const packed = await readPart(file, await findData(file, entry), entry.packedSize);
  return runStepsYielding(unpack(packed, entry), onProgress);
}

/** As createChunkReader, for an entry that is never held whole. */
export async function createEntryReader(file, entry) {
  const data = { start: await findData(file, entry), size: entry.packedSize };
  if (data.start + data.size > file.size) throw new AppError('damagedZip');
  const readPacked = createChunkReader(file, PACKED_BYTES_PER_STEP, data);
  const unpackNext = createUnpacker(entry);
  return async () => {
    const { bytes, done } = await readPacked();
    return { bytes: unpackNext(bytes, done === 1), done };
  };
}

async function findData(file, { offset }) {
  return offset + headerLength(await readPart(file, offset, HEADER_BYTES));
}

function readPart(file, offset, length) {
  if (offset > file.size) throw new AppError('damagedZip');
  return file.read(offset, Math.min(length, file.size - offset));
}

const headerLength = (header) => HEADER_BYTES + uint16(header, 26) + uint16(header, 28);

function* unpack(packed, entry) {
  const unpackNext = createUnpacker(entry);
  if (!entry.isPacked || packed.length === 0) return unpackNext(packed, true);
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  for (let at = 0; at < packed.length; at += PACKED_BYTES_PER_STEP) {
    const end = at + PACKED_BYTES_PER_STEP;
    const part = unpackNext(packed.subarray(at, end), end >= packed.length);
    bytes.set(part, filled);
    filled += part.length;
    yield at / packed.length;
  }
  return bytes;
}

// Makes a function from each slice of an entry to what it unpacks to. That throws as soon as there
// is more than the directory claims.
function createUnpacker({ isPacked, size }) {
  const parts = [];
  const inflater = isPacked && new Inflate((part) => parts.push(part));
  let left = size;
  return (packed, isLast) => {
    try {
      if (inflater && packed.length > 0) inflater.push(packed, isLast);
      else parts.push(packed);
    } catch (cause) {
      throw new AppError('damagedZip', {}, { cause });
    }
    const bytes = joinBytes(parts.splice(0));
    left -= bytes.length;
    if (left < 0 || (isLast && left > 0)) throw new AppError('damagedZip');
    return bytes;
  };
}
