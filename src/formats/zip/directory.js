// fflate reads a ZIP's directory only from the whole file, and anew for each file that it unpacks.
import { strFromU8 } from 'fflate';
import { MAX_ZIP_FILES } from '../../config/formatLimits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfMore } from '../shared/refuseIfMore.js';

const END_SIGNATURE = 0x06054b50;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ENTRY_SIGNATURE = 0x02014b50;
const END_BYTES = 22;
const ZIP64_END_BYTES = 76;
const ENTRY_BYTES = 46;
const LONGEST_COMMENT = 65_535;
const ZIP64_FIELD = 1;
const SEE_ZIP64 = 0xffffffff;
const ENTRIES_PER_STEP = 500;

/** How much of a ZIP's end `locateDirectory` needs. */
export const ENDING_BYTES = ZIP64_END_BYTES + END_BYTES + LONGEST_COMMENT;

export const uint16 = (bytes, at) => bytes[at] | (bytes[at + 1] << 8);
const uint32 = (bytes, at) => uint16(bytes, at) + uint16(bytes, at + 2) * 0x10000;

/** Where the directory is in a ZIP that ends with these bytes, as `{ offset, size }`. */
export function locateDirectory(ending) {
  let at = ending.length - END_BYTES;
  while (at >= 0 && uint32(ending, at) !== END_SIGNATURE) at -= 1;
  if (at < 0) throw new AppError('damagedZip');
  const zip64 = at - ZIP64_END_BYTES;
  return uint32(ending, zip64) === ZIP64_END_SIGNATURE
    ? { size: uint32(ending, zip64 + 40), offset: uint32(ending, zip64 + 48) }
    : { size: uint32(ending, at + 12), offset: uint32(ending, at + 16) };
}

/** Steps that give a directory's entries: `{ name, isPacked, size, packedSize, offset }`. */
export function* readDirectory(directory) {
  const entries = [];
  for (let at = 0; uint32(directory, at) === ENTRY_SIGNATURE;) {
    refuseIfMore(entries.length + 1, MAX_ZIP_FILES, 'tooManyFiles');
    const nameEnd = at + ENTRY_BYTES + uint16(directory, at + 28);
    const extrasEnd = nameEnd + uint16(directory, at + 30);
    const entry = {
      name: strFromU8(directory.subarray(at + ENTRY_BYTES, nameEnd)).replaceAll('\\', '/'),
      isPacked: uint16(directory, at + 10) !== 0,
      size: uint32(directory, at + 24),
      packedSize: uint32(directory, at + 20),
      offset: uint32(directory, at + 42),
    };
    if (extrasEnd > nameEnd) readZip64Field(directory.subarray(nameEnd, extrasEnd), entry);
    at = extrasEnd + uint16(directory, at + 32);
    if (entries.push(entry) % ENTRIES_PER_STEP === 0) yield at / directory.length;
  }
  return entries;
}

// Some programs write ZIP64 however small the file is.
function readZip64Field(extras, entry) {
  let at = 0;
  while (at < extras.length && uint16(extras, at) !== ZIP64_FIELD) at += 4 + uint16(extras, at + 2);
  if (at >= extras.length) return;
  for (const key of ['size', 'packedSize', 'offset']) {
    if (entry[key] !== SEE_ZIP64) continue;
    entry[key] = uint32(extras, at + 4) + uint32(extras, at + 8) * 2 ** 32;
    at += 8;
  }
}
