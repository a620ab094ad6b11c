import { Inflate } from 'fflate';
import { AppError } from '../../i18n/AppError.js';
import { runSteps, runStepsYielding } from '../../text/steps.js';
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
export async function listZipFile(file) {
  const ending = await readPart(file, Math.max(0, file.size - ENDING_BYTES), ENDING_BYTES);
  const { offset, size } = locateDirectory(ending);
  return runSteps(readDirectory(await readPart(file, offset, size)));
}

/** As unpackEntry, reading no more of `file` than the entry. */
export async function unpackFileEntry(file, entry, onProgress) {
  const start = entry.offset + headerLength(await readPart(file, entry.offset, HEADER_BYTES));
  return runStepsYielding(unpack(await readPart(file, start, entry.packedSize), entry), onProgress);
}

function readPart(file, offset, length) {
  if (offset > file.size) throw new AppError('damagedZip');
  return file.read(offset, Math.min(length, file.size - offset));
}

const headerLength = (header) => HEADER_BYTES + uint16(header, 26) + uint16(header, 28);

function* unpack(packed, { isPacked, size }) {
  const bytes = isPacked ? yield* inflate(packed, size) : packed;
  if (bytes.length !== size) throw new AppError('damagedZip');
  return bytes;
}

function* inflate(packed, size) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((chunk) => {
    // This throws as soon as there is more than the directory claims.
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += PACKED_BYTES_PER_STEP) {
      const end = at + PACKED_BYTES_PER_STEP;
      stream.push(packed.subarray(at, end), end >= packed.length);
      yield at / packed.length;
    }
  } catch (cause) {
    throw new AppError('damagedZip', {}, { cause });
  }
  return bytes.subarray(0, filled);
}
