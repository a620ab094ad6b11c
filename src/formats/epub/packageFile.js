import { parseDate } from '../../text/parseDate.js';
import { forEachInSteps } from '../../text/steps.js';
import { resolveTarget } from './archive.js';
import { findAll, labelOf, lists } from './xml.js';

const CONTAINER = /(?:^|\/)META-INF\/container\.xml$/i;
// What calibre and word processors write when they were told nothing.
const PLACEHOLDER = /^(?:unknown|untitled|unknown author|\[.* here\])$/i;

/**
 * Steps that give what a book says of itself, or null if that can't be read:
 * - `title`, `author`, `publishedAt`, and the paths `cover`, `nav` and `ncx`;
 * - `spine`, its files in reading order, as `{ path, isPicture }`;
 * - `guide`, EPUB 2's landmarks, as `{ type, path, id }`.
 */
export function* readPackageFile(archive) {
  const packagePath = yield* findPackagePath(archive);
  const root = yield* archive.readXml(packagePath);
  if (!root) return null;

  const items = new Map();
  yield* forEachInSteps(findAll(root, 'item'), ({ attributes }) => {
    const { path } = resolveTarget(attributes.href, packagePath);
    const type = attributes['media-type'] ?? '';
    const isPicture = type.startsWith('image/');
    items.set(attributes.id, {
      ...attributes,
      type,
      isPicture,
      path: archive.find(path)?.name ?? path,
    });
  });
  const findItem = (fits) => [...items.values()].find(fits);
  const [spine] = findAll(root, 'spine');
  const [metadata] = findAll(root, 'metadata');
  const coverId = findAll(metadata, 'meta').find(({ attributes }) => attributes.name === 'cover')
    ?.attributes.content;
  const cover =
    findItem(({ properties }) => lists(properties, 'cover-image')) ??
    findItem(({ isPicture, id }) => isPicture && id === coverId) ??
    findItem(({ isPicture, id, href }) => isPicture && /(?<![a-z])cover/i.test(`${id} ${href}`));
  // Some books list a file again for each place in it.
  const inOrder = new Map();
  for (const { attributes } of findAll(spine, 'itemref')) {
    const item = items.get(attributes.idref);
    if (item) inOrder.set(item.path, item);
  }

  return {
    ...readMetadata(metadata),
    cover: archive.find(cover?.path)?.name ?? null,
    nav: findItem(({ properties }) => lists(properties, 'nav'))?.path,
    ncx: (items.get(spine?.attributes.toc) ?? findItem(({ type }) => type.includes('dtbncx')))
      ?.path,
    spine: [...inOrder.values()],
    guide: findAll(root, 'reference').map(({ attributes: { type = '', href } }) => ({
      type,
      ...resolveTarget(href, packagePath),
    })),
  };
}

function* findPackagePath({ paths, find, readXml }) {
  const containerPath = paths.find((path) => CONTAINER.test(path));
  const [rootFile] = findAll(yield* readXml(containerPath), 'rootfile');
  // A book that was zipped by hand may be inside a folder.
  const { path } = resolveTarget(`../${rootFile?.attributes['full-path']}`, containerPath);
  return find(path)?.name ?? paths.find((name) => /(?:^|\/)[^./][^/]*\.opf$/i.test(name));
}

function readMetadata(metadata) {
  const refinements = new Map();
  for (const meta of findAll(metadata, 'meta')) {
    const key = `${meta.attributes.refines} ${meta.attributes.property}`;
    refinements.set(key, `${refinements.get(key) ?? ''} ${labelOf(meta)}`);
  }
  // EPUB 2 says it in an attribute, and EPUB 3 in another element.
  const detail = ({ attributes }, name) =>
    attributes[name] ?? refinements.get(`#${attributes.id} ${name}`);
  const labels = (elements) =>
    elements.map(labelOf).filter((label) => label && !PLACEHOLDER.test(label));

  const titles = findAll(metadata, 'title');
  const mainTitles = titles.filter((title) => lists(detail(title, 'title-type'), 'main'));
  const creators = findAll(metadata, 'creator');
  const writers = creators.filter((creator) => lists(detail(creator, 'role') ?? 'aut', 'aut'));
  const date = findAll(metadata, 'date').find(
    ({ attributes }) => !/modif|conver/.test(attributes.event),
  );
  return {
    title: labels([...mainTitles, ...titles])[0] ?? '',
    author: labels([...writers, ...creators])[0] ?? null,
    publishedAt: parseDate(labelOf(date)),
  };
}
