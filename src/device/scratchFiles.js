import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { AppError } from '../i18n/AppError.js';

let filesMade = 0;

/** `name` as a single step of a path. iOS hands names back with their accents decomposed. */
export const diskName = (name) => name.normalize().replace(/[/\\]|^\.+$/g, '_');

/** A place for a new file, which lasts until the app is next launched. */
export function scratchFile(name) {
  const root = new Directory(Paths.cache, 'scratch');
  if (filesMade === 0 && root.exists) root.delete();
  filesMade += 1;
  const folder = new Directory(root, String(filesMade));
  folder.create({ intermediates: true });
  return new File(folder, diskName(name));
}

/**
 * Takes over the copy that the picker or share sheet made at `uri`, as a file (see files.js).
 * If that fails then so does reading it, which is where the listener can be told.
 */
export function adoptFile(uri, name) {
  const unreadable = (cause) => new AppError('fileUnreadable', {}, { cause });
  let copy;
  try {
    copy = scratchFile('incoming');
    new File(uri).moveSync(copy);
  } catch (cause) {
    return { name, size: 0, read: () => Promise.reject(unreadable(cause)) };
  }

  const { size } = copy;
  async function read(offset = 0, length = size) {
    let handle;
    try {
      handle = copy.open(FileMode.ReadOnly);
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
