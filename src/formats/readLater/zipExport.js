import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { MAX_UNPACKED_BYTES } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';

const WORKBOOK_PART = /^(?:\[Content_Types\]\.xml$|xl\/|content\.xml$|Index\/Document\.iwa$)/;
const HIDDEN_FILE = /(?:^|\/)(?:__MACOSX\/|\.[^./])/;
// Deflate expands up to a thousandfold, so this bounds what one step can unpack.
const CHUNK_BYTES = 8192;

/** The files of a ZIP that may be exports, in order of name, as `[{ name, content }]`. */
export function unzipExports(bytes) {
  try {
    const files = chooseExports(listFiles(bytes));
    const unpackedSize = files.reduce((sum, file) => sum + file.originalSize, 0);
    refuseIfLarger(unpackedSize, MAX_UNPACKED_BYTES);
    return files.length > 0 ? unpack(bytes, files) : [];
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('damagedZip', {}, { cause: error });
  }
}

function listFiles(bytes) {
  const files = [];
  unzipSync(bytes, {
    filter(file) {
      if (!HIDDEN_FILE.test(file.name)) files.push(file);
      return false;
    },
  });
  return files.sort((a, b) => (a.name < b.name ? -1 : 1));
}

// Beside a table, HTML files are copies of the saved articles.
function chooseExports(files) {
  if (files.some(({ name }) => WORKBOOK_PART.test(name))) throw new AppError('importIsWorkbook');
  const hasTable = files.some(({ name }) => /\.[ct]sv$/i.test(name));
  const wanted = hasTable ? /\.(?:[ct]sv|opml)$/i : /\.(?:html?|opml|xml)$/i;
  return files.filter(({ name }) => wanted.test(name));
}

// unzipSync would cut a file to the size its header claims, and say nothing.
function unpack(bytes, files) {
  const parts = new Map(
    files.map(({ name, originalSize }) => [
      name,
      { name, content: new Uint8Array(originalSize), filled: 0 },
    ]),
  );
  const stream = new Unzip((file) => {
    const part = parts.get(file.name);
    if (!part) return;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      if (part.filled + chunk.length > part.content.length) throw new AppError('damagedZip');
      part.content.set(chunk, part.filled);
      part.filled += chunk.length;
    };
    file.start();
  });
  stream.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    stream.push(bytes.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= bytes.length);
  }

  const unpacked = [...parts.values()];
  if (unpacked.some((part) => part.filled < part.content.length)) throw new AppError('damagedZip');
  return unpacked;
}
