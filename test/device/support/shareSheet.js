// The native half of expo-sharing, on the in-memory file system that expo-file-system ships.
import { installNativeModule, isIos } from './phone.js';
import { Directory, File, Paths } from 'expo-file-system';

export const sheet = { waiting: [], offered: [], requestedLinks: [] };

const libraryFolder = () => new Directory(Paths.cache, 'expo-sharing');

/** Writes a copy of a file where a library would, and returns its address. */
export function libraryCopy(name, text) {
  libraryFolder().create({ idempotent: true });
  const file = new File(libraryFolder(), name);
  if (text !== null) file.write(text);
  return file.uri;
}

export function textPayload(value) {
  const isLink = /^https?:\S+$/.test(value);
  return { value, shareType: isLink ? 'url' : 'text' };
}

/** A null `text` is a file that the other app then fails to hand over. */
export function filePayload(name, text) {
  if (isIos) return { value: libraryCopy(name, text), shareType: 'file' };
  const shareType = name.endsWith('.opml') ? 'text' : 'file';
  return { value: `content://downloads/${name.length}`, shareType, source: { name, text } };
}

function resolve({ source, ...payload }) {
  if (payload.shareType === 'url') sheet.requestedLinks.push(payload.value);
  if (!source) return payload;
  return {
    ...payload,
    contentUri: libraryCopy(source.name, source.text),
    originalName: source.name,
  };
}

export const sharingModule = installNativeModule('ExpoSharing', {
  getSharedPayloads: () => sheet.waiting.map(({ value, shareType }) => ({ value, shareType })),
  getResolvedSharedPayloadsAsync: async () => sheet.waiting.map(resolve),
  clearSharedPayloads() {
    sheet.waiting = [];
    if (libraryFolder().exists) libraryFolder().delete();
  },
  async shareAsync(uri, { mimeType }) {
    const file = new File(uri);
    sheet.offered.push({ name: file.name, mimeType, text: await file.text() });
  },
});
