import { AppError } from '../../src/i18n/AppError.js';
import { joinBytes } from '../../src/text/bytes.js';

/** A file that holds `bytes`. */
export function fileOf(name, bytes) {
  const size = bytes.length;
  return {
    name,
    size,
    read: async (offset = 0, length = size) => bytes.slice(offset, offset + length),
    close() {},
  };
}

/** `keepInParts`, for a `keep` that takes only whole files. */
export const gatheringParts = (keep) => (name) => {
  const parts = [];
  return async (bytes, isLast) => {
    parts.push(bytes);
    if (isLast) await keep(name, joinBytes(parts));
  };
};

/** Picks with a file input, shares as a download, and keeps files in the browser's cache storage. */
export function createBrowserFiles() {
  const openCache = () => caches.open('kept-files');
  const addressOf = (name) => `https://kept.invalid/${encodeURIComponent(name)}`;
  const keep = async (name, bytes) => (await openCache()).put(addressOf(name), new Response(bytes));

  async function find(name) {
    const kept = await (await openCache()).match(addressOf(name));
    return kept ? fileOf(name, new Uint8Array(await kept.arrayBuffer())) : null;
  }

  return {
    async pick() {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      const [picked] = input.files;
      return picked ? fileOf(picked.name, new Uint8Array(await picked.arrayBuffer())) : null;
    },
    async share(name, type, fill) {
      const pieces = [];
      await fill(async (text) => void pieces.push(new Blob([text])));
      const href = URL.createObjectURL(new Blob(pieces, { type }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    keep,
    keepInParts: gatheringParts(keep),
    discard: async (name) => void (await (await openCache()).delete(addressOf(name))),
    find,
    async open(name, type) {
      const file = await find(name);
      if (!file) throw new AppError('fileMissing');
      window.open(URL.createObjectURL(new Blob([await file.read()], { type })), '_blank');
    },
    async keepOnly(names) {
      const cache = await openCache();
      const wanted = new Set(names.map(addressOf));
      for (const { url } of await cache.keys()) if (!wanted.has(url)) await cache.delete(url);
    },
  };
}
