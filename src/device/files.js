import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { AppError } from '../i18n/AppError.js';
import { adoptFile, diskName, scratchFile } from './scratchFiles.js';

const PDF = 'application/pdf';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

const keptFolder = () => new Directory(Paths.document, 'originals');
const keptFile = (name) => new File(keptFolder(), diskName(name));

/**
 * Files. A file is `{ name, size, read(offset, length) }`. `read` resolves to a Uint8Array, of the
 * whole file by default, or rejects with the AppError `fileUnreadable`.
 * - `pick()` resolves to the file that the listener chooses, or null.
 * - `share(name, mimeType, fill)` awaits `fill(write)`, which awaits `write(text)` for each piece
 *   of a new file, and then offers that file on the share sheet.
 * - `keep(name, bytes)` stores a PDF, and `keepOnly(names)` deletes all but those.
 * - `open(name)` shows a kept PDF, or rejects with the AppError `fileMissing`.
 */
export function createFiles() {
  return {
    async pick() {
      // OPML has no type that either system knows, so any file may be chosen.
      const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
      return canceled ? null : adoptFile(assets[0].uri, assets[0].name);
    },
    async share(name, mimeType, fill) {
      const file = writing(() => scratchFile(name));
      writing(() => file.create());
      await fill(async (text) => writing(() => file.write(text, { append: true })));
      // The file is left, because Android answers before the other app has read it.
      await shareAsync(file.uri, { mimeType });
    },
    async keep(name, bytes) {
      writing(() => {
        keptFolder().create({ idempotent: true });
        keptFile(name).write(bytes);
      });
    },
    async keepOnly(names) {
      if (!keptFolder().exists) return;
      const wanted = new Set(names.map(diskName));
      for (const file of keptFolder().list()) if (!wanted.has(diskName(file.name))) file.delete();
    },
    async open(name) {
      const file = keptFile(name);
      if (!file.exists) throw new AppError('fileMissing');
      // The share sheet is where iOS offers its viewers, and Android's last resort without one.
      const offer = () => shareAsync(file.uri, { mimeType: PDF });
      if (Platform.OS === 'ios') return offer();
      const intent = { data: file.contentUri, type: PDF, flags: FLAG_GRANT_READ_URI_PERMISSION };
      await startActivityAsync('android.intent.action.VIEW', intent).catch(offer);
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
