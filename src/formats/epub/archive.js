import { MAX_EPUB_INDEX_BYTES } from '../../config/formatLimits.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { decodeText, isText } from '../../text/decoding.js';
import { forEachInSteps } from '../../text/steps.js';
import { listZip, unpackEntry } from '../zip/readZip.js';
import { parseXml } from './xml.js';

const HEADER_BYTES = 1024;

// Books made on Windows or a Mac may spell a file's name differently where they refer to it.
const keyOf = (path) => path.normalize().toLowerCase();

/**
 * Steps that give a book's files, as `{ paths, find, readText, readXml }`. `find(path)` gives a ZIP
 * entry. The other two are steps, and give null for a file that is missing or can't be read.
 */
export function* openArchive(bytes) {
  const entries = new Map();
  const listed = (yield* unlessDamaged(() => listZip(bytes))) ?? [];
  yield* forEachInSteps(listed, (entry) => entries.set(keyOf(entry.name), entry));
  const find = (path) => (path ? entries.get(keyOf(path)) : undefined);

  function* readText(path) {
    const entry = find(path);
    const file = entry && (yield* unlessDamaged(() => unpackEntry(bytes, entry)));
    return file && isText(file.subarray(0, HEADER_BYTES)) ? decodeText(file) : null;
  }

  function* readXml(path) {
    refuseIfLarger(find(path)?.size ?? 0, MAX_EPUB_INDEX_BYTES);
    const xml = yield* readText(path);
    return xml === null ? null : yield* parseXml(xml);
  }

  return { paths: listed.map(({ name }) => name), find, readText, readXml };
}

function* unlessDamaged(start) {
  try {
    return yield* start();
  } catch (error) {
    if (error.code === 'damagedZip') return null;
    throw error;
  }
}

/** Where a link in the file at `from` leads, as `{ path, id }`. */
export function resolveTarget(link = '', from = '') {
  const [file, id = ''] = link.trim().split('#').map(decodePercents);
  if (!file) return { path: from, id };
  const names = file.startsWith('/') ? [] : from.split('/').slice(0, -1);
  for (const name of file.split(/[/\\]/)) {
    if (name === '..') names.pop();
    else if (name && name !== '.') names.push(name);
  }
  return { path: names.join('/'), id };
}

function decodePercents(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
