import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { AppError } from '../i18n/AppError.js';

let filesMade = 0;

/** `name` as a single step of a path. iOS hands names back with their accents decomposed. */
export const diskName = (name) => name.normalize().replace(/[/\\]|^\.+$/g, '_');

const unreadable = (cause) => new AppError('fileUnreadable', {}, { cause });
const scratchFolder = () => new Directory(Paths.cache, 'scratch');

export function discard(fileOrFolder) {
  if (fileOrFolder?.exists) fileOrFolder.delete();
}

/** Deletes what earlier launches left in the scratch folder. */
export function emptyOldScratch() {
  if (filesMade === 0) discard(scratchFolder());
}

/** A place for a new file, which lasts until the app is next launched at the latest. */
export function scratchFile(name) {
  emptyOldScratch();
  filesMade += 1;
  const folder = new Directory(scratchFolder(), String(filesMade));
  folder.create({ intermediates: true });
  return new File(folder, diskName(name));
}

/**
 * Takes over the copy that the picker or share sheet made at `uri`, as a file (see files.js).
 * If that fails then so does reading it, which is where the listener can be told.
 */
export function adoptFile(uri, name) {
  let copy;
  try {
    copy = scratchFile('incoming');
    new File(uri).moveSync(copy);
  } catch (cause) {
    return { name, size: 0, read: () => Promise.reject(unreadable(cause)), close() {} };
  }
  return { ...readableFile(copy, name), close: () => discard(copy) };
}

export function readableFile(file, name) {
  const { size } = file;
  async function read(offset = 0, length = size) {
    let handle;
    try {
      handle = file.open(FileMode.ReadOnly);
      handle.offset = offset;
      return handle.readBytes(Math.max(0, Math.min(length, size - offset)));
    } catch (cause) {
      throw unreadable(cause);
    } finally {
      handle?.close();
    }
  }
  return { name, size, read };
}
