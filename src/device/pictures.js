import { Directory, File, Paths } from 'expo-file-system';
import { discard } from './scratchFiles.js';

/**
 * Pictures: where fetched pictures are kept, by key.
 * - `put(key, bytes)` stores one, and `discard(key)` deletes it.
 * - `uriOf(key)` resolves to an address that an Image can show, or null.
 */
export function createPictures() {
  // Not the cache folder, which the system may empty just before a flight.
  const folder = new Directory(Paths.document, 'pictures');
  const fileOf = (key) => new File(folder, `${key}.img`);
  return {
    async put(key, bytes) {
      folder.create({ idempotent: true });
      fileOf(key).write(bytes);
    },
    uriOf: async (key) => (fileOf(key).exists ? fileOf(key).uri : null),
    discard: async (key) => discard(fileOf(key)),
  };
}
