import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MINUTE } from '../config/time.js';
import { AppError } from '../i18n/AppError.js';
import {
  adoptFile,
  discard,
  diskName,
  emptyOldScratch,
  readableFile,
  scratchFile,
} from './scratchFiles.js';

const SHARED_FILE_LIFETIME = 30 * MINUTE;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

const keptFolder = () => new Directory(Paths.document, 'originals');
const keptFile = (name) => new File(keptFolder(), diskName(name));

/**
 * Files. A file is `{ name, size, read(offset, length), close() }`. `read` resolves to a Uint8Array,
 * of the whole file by default, or rejects with the AppError `fileUnreadable`. `close` deletes our
 * copy of a file that was picked or shared.
 * - `pick()` resolves to the file that the listener chooses, or null.
 * - `share(name, mimeType, fill)` awaits `fill(write)`, which awaits `write(text)` for each piece
 *   of a new file, and then offers that file on the share sheet.
 * - `keep(name, bytes)` stores a file, `find(name)` resolves to it or null, and `discard(name)`
 *   deletes it. `open(name, mimeType)` shows it, or rejects with the AppError `fileMissing`.
 * - `keepInParts(name)` gives `add(bytes, isLast)`. The file is kept only once it is whole.
 * - `keepOnly(names)` deletes every other kept file, and what earlier launches picked or shared.
 */
export function createFiles({ clock, log }) {
  let lastShared = null;
  return {
    async pick() {
      // OPML has no type that either system knows, so any file may be chosen.
      const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
      return canceled ? null : adoptFile(assets[0].uri, assets[0].name);
    },
    async share(name, mimeType, fill) {
      discard(lastShared);
      const file = (lastShared = writing(() => scratchFile(name)));
      writing(() => file.create());
      await fill(async (text) => writing(() => file.write(text, { append: true })));
      await shareAsync(file.uri, { mimeType });
      // Android answers before the other app has read the file, so there it stays a while.
      if (Platform.OS === 'ios') discard(file);
      else clock.after(SHARED_FILE_LIFETIME, () => discard(file));
    },
    async keep(name, bytes) {
      writing(() => {
        keptFolder().create({ idempotent: true });
        keptFile(name).write(bytes);
      });
    },
    keepInParts(name) {
      const unfinished = writing(() => scratchFile(name));
      writing(() => unfinished.create());
      return async (bytes, isLast) =>
        writing(() => {
          unfinished.write(bytes, { append: true });
          if (!isLast) return;
          keptFolder().create({ idempotent: true });
          unfinished.moveSync(keptFile(name), { overwrite: true });
        });
    },
    find: async (name) => (keptFile(name).exists ? readableFile(keptFile(name), name) : null),
    discard: async (name) => discard(keptFile(name)),
    async keepOnly(names) {
      emptyOldScratch();
      if (!keptFolder().exists) return;
      const wanted = new Set(names.map(diskName));
      for (const file of keptFolder().list()) if (!wanted.has(diskName(file.name))) file.delete();
    },
    async open(name, mimeType) {
      const file = keptFile(name);
      if (!file.exists) throw new AppError('fileMissing');
      // The share sheet is where iOS offers its viewers, and Android's last resort without one.
      const offer = () => shareAsync(file.uri, { mimeType });
      if (Platform.OS === 'ios') return offer();
      const intent = {
        data: file.contentUri,
        type: mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      };
      await startActivityAsync('android.intent.action.VIEW', intent).catch((error) => {
        log.error('opening a file', error);
        return offer();
      });
    },
  };
}

function writing(change) {
  try {
    return change();
  } catch (cause) {
    throw new AppError('writeFailed', {}, { cause });
  }
}
