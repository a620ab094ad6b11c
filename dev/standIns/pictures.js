/** Keeps pictures in the browser's cache storage. */
export function createBrowserPictures() {
  const openCache = () => caches.open('pictures');
  const addressOf = (key) => `https://pictures.invalid/${key}`;
  const uris = new Map();
  return {
    put: async (key, bytes) => (await openCache()).put(addressOf(key), new Response(bytes)),
    async uriOf(key) {
      const kept = !uris.has(key) && (await (await openCache()).match(addressOf(key)));
      if (kept) uris.set(key, URL.createObjectURL(await kept.blob()));
      return uris.get(key) ?? null;
    },
    async discard(key) {
      uris.delete(key);
      await (await openCache()).delete(addressOf(key));
    },
  };
}
