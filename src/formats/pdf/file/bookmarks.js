import { asDictionary, Dictionary, EMPTY } from './Dictionary.js';

const MOST_BOOKMARKS = 5000;
const DEEPEST_LEVEL = 5;
// Where each kind of destination gives the top of its view.
const TOP_AT = new Map(Object.entries({ XYZ: 3, FitH: 2, FitBH: 2, FitR: 5 }));

/**
 * The file's bookmarks in order, as `[{ title, level, page, y }]`, read in steps. Levels and pages
 * count from 1, and `y` grows downwards as a fragment's does. `page` may be undefined.
 */
export function* readBookmarks(file, pages) {
  const root = file.trailer.dictionary('Root');
  if (!root.dictionary('Outlines').has('First')) return [];
  const named = yield* readNamedDestinations(root);
  const pageNumbers = new Map(pages.map((page, index) => [page?.node ?? EMPTY, index + 1]));
  const bookmarks = [];
  const seen = new Set([EMPTY]);

  function placeOf(node) {
    let target = node.get('Dest') ?? node.dictionary('A').get('D');
    if (typeof target === 'string') target = file.resolve(named.get(target));
    if (target instanceof Dictionary) target = target.get('D');
    const top = target?.[TOP_AT.get(target[1])];
    const y = typeof top === 'number' ? -top : -Infinity;
    return { page: pageNumbers.get(file.resolve(target?.[0])), y };
  }

  function* visitChildren(parent, level) {
    let reference = parent.entries.get('First');
    while (seen.size <= MOST_BOOKMARKS) {
      const node = asDictionary(file.resolve(reference));
      if (seen.has(node)) return;
      seen.add(node);
      bookmarks.push({ title: file.readText(reference, 'Title'), level, ...placeOf(node) });
      yield;
      if (level < DEEPEST_LEVEL) yield* visitChildren(node, level + 1);
      reference = node.entries.get('Next');
    }
  }

  yield* visitChildren(root.dictionary('Outlines'), 1);
  return bookmarks;
}

// Older files keep these in one dictionary, and newer ones in a tree.
function* readNamedDestinations(root) {
  const named = new Map(root.dictionary('Dests').entries);
  const nodes = new Set([root.dictionary('Names').dictionary('Dests')]);
  for (const node of nodes) {
    const pairs = listOf(node.get('Names'));
    for (let at = 0; at < pairs.length; at += 2) named.set(node.resolve(pairs[at]), pairs[at + 1]);
    yield;
    for (const kid of listOf(node.get('Kids'))) {
      nodes.add(asDictionary(node.resolve(kid)));
      yield;
    }
  }
  return named;
}

// Unlike `Dictionary.list`, this reads none of the objects that the list names.
const listOf = (value) => (Array.isArray(value) ? value : []);
