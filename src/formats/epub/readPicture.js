import { MAX_EPUB_PICTURE_BYTES } from '../../config/formatLimits.js';
import { AppError } from '../../i18n/AppError.js';
import { listZipFile, unpackFileEntry } from '../zip/readZip.js';

/**
 * The bytes of the picture at `src` in a book, or null. Only the ZIP's directory and the picture are
 * read from `file`. A large picture takes a while to unpack, and awaits `onProgress` meanwhile.
 */
export async function readEpubPicture(file, src, { onProgress } = {}) {
  try {
    const entry = (await listZipFile(file)).find(({ name }) => name === src);
    if (!entry || entry.size > MAX_EPUB_PICTURE_BYTES) return null;
    return await unpackFileEntry(file, entry, onProgress);
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}
