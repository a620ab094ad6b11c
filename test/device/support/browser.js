import { Blob } from 'node:buffer';

/** As much of a browser as dev/standIns/files.js touches. */
export function installBrowser() {
  const browser = { chosen: [], downloads: [], tabs: [] };
  const cache = new Map();
  const elements = {
    input: () => {
      const handlers = {};
      return {
        files: browser.chosen,
        addEventListener: (event, handler) => (handlers[event] = handler),
        click: () => handlers[browser.chosen.length > 0 ? 'change' : 'cancel'](),
      };
    },
    a: () => ({
      click() {
        browser.downloads.push({ name: this.download, blob: this.href });
      },
    }),
  };
  const cacheMethods = {
    put: async (url, response) => cache.set(url, response),
    match: async (url) => cache.get(url)?.clone(),
    keys: async () => [...cache.keys()].map((url) => ({ url })),
    delete: async (url) => cache.delete(url),
  };

  URL.createObjectURL = (blob) => blob;
  Object.assign(globalThis, {
    Blob,
    caches: { open: async () => cacheMethods },
    document: { createElement: (tag) => elements[tag]() },
    open: (blob) => browser.tabs.push(blob),
  });
  return browser;
}
