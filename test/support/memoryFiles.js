import { fileOf, gatheringParts } from '../../dev/standIns/files.js';

/** The Files service in memory. `kept` maps names to bytes, and `shared` is the last text shared. */
export function createMemoryFiles() {
  const kept = new Map();
  const keep = async (name, bytes) => void kept.set(name, bytes);
  const files = {
    kept,
    shared: null,
    async share(name, type, fill) {
      const pieces = [];
      await fill(async (piece) => pieces.push(piece));
      files.shared = pieces.join('');
    },
    keep,
    keepInParts: gatheringParts(keep),
    find: async (name) => (kept.has(name) ? fileOf(name, kept.get(name)) : null),
    discard: async (name) => void kept.delete(name),
    async keepOnly(names) {
      for (const name of kept.keys()) if (!names.includes(name)) kept.delete(name);
    },
  };
  return files;
}

export function createMemoryPictures() {
  const { kept, keep, discard } = createMemoryFiles();
  return {
    kept,
    put: keep,
    discard,
    uriOf: async (key) => (kept.has(key) ? `memory:${key}` : null),
  };
}
