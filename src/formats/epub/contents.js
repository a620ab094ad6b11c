import { resolveTarget } from './archive.js';
import { findAll, findChild, labelOf, lists } from './xml.js';

const ENTRIES_PER_STEP = 100;

// How an entry is written in EPUB 3's navigation document, and in EPUB 2's NCX.
const NAV = {
  entryName: 'li',
  read(entry) {
    const own = { children: entry.children.filter(({ name }) => name !== 'ol' && name !== 'ul') };
    const [link] = findAll(own, 'a');
    return { title: labelOf(link), href: link?.attributes.href };
  },
};
const NCX = {
  entryName: 'navpoint',
  read: (entry) => ({
    title: labelOf(findChild(entry, 'navlabel')),
    href: findChild(entry, 'content')?.attributes.src,
  }),
};

/**
 * Steps that give a book's own contents as `entries` of `{ title, level, path, id }`, and the
 * places that it names, such as its copyright page, as `landmarks` of `{ type, path, id }`.
 */
export function* readContents(archive, { nav, ncx, guide }) {
  const navs = findAll(yield* archive.readXml(nav), 'nav');
  const navOf = (type) => navs.find(({ attributes }) => lists(attributes.type ?? 'toc', type));
  const landmarks = findAll(navOf('landmarks'), 'a').map(({ attributes: { type = '', href } }) => ({
    type,
    ...resolveTarget(href, nav),
  }));
  let entries = yield* listEntries(navOf('toc'), NAV, nav);
  if (entries.length === 0) entries = yield* listEntries(yield* archive.readXml(ncx), NCX, ncx);
  return { entries, landmarks: [...landmarks, ...guide] };
}

function* listEntries(root, { entryName, read }, path) {
  const entries = [];
  function* addEntries(parent, level) {
    for (const element of findAll(parent, entryName)) {
      const { title, href } = read(element);
      // A label that only groups others leads nowhere, so they take its place.
      const isEntry = Boolean(title && href);
      if (isEntry) entries.push({ title, level, ...resolveTarget(href, path) });
      if (entries.length % ENTRIES_PER_STEP === 0) yield 0;
      yield* addEntries(element, isEntry ? level + 1 : level);
    }
  }
  yield* addEntries(root, 1);
  return entries;
}
