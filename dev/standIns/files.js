import { AppError } from '../../src/i18n/AppError.js';

/** A file that holds `bytes`. */
export function fileOf(name, bytes) {
  const size = bytes.length;
  return {
    name,
    size,
    read: async (offset = 0, length = size) => bytes.slice(offset, offset + length),
  };
}

/** Picks with a file input, shares as a download, and keeps files in the browser's cache storage. */
export function createBrowserFiles() {
  const openCache = () => caches.open('kept-files');
  const addressOf = (name) => `https://kept.invalid/${encodeURIComponent(name)}`;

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
      await fill(async (text) => void pieces.push(text));
      const href = URL.createObjectURL(new Blob(pieces, { type }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    async keep(name, bytes) {
      const cache = await openCache();
      const headers = { 'Content-Type': 'application/pdf' };
      await cache.put(addressOf(name), new Response(bytes, { headers }));
    },
    async open(name) {
      const cache = await openCache();
      const kept = await cache.match(addressOf(name));
      if (!kept) throw new AppError('fileMissing');
      window.open(URL.createObjectURL(await kept.blob()), '_blank');
    },
    async keepOnly(names) {
      const cache = await openCache();
      const wanted = new Set(names.map(addressOf));
      for (const { url } of await cache.keys()) if (!wanted.has(url)) await cache.delete(url);
    },
  };
}
