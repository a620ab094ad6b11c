import { zip } from './zipFile.js';

const METADATA = '<dc:title>Harbour Tales</dc:title><dc:creator>Ann Alder</dc:creator>';

const page = (body) =>
  `<?xml version="1.0"?><html><head><title/></head><body>${body}</body></html>`;

const navList = (entries = []) =>
  `<ol>${entries.map(([title, href, inner]) => `<li><a href="text/${href}">${title}</a>${navList(inner)}</li>`).join('')}</ol>`;

const navPoints = (entries = []) =>
  entries
    .map(
      ([title, href, inner]) => `<navPoint><navLabel><text>${title}</text></navLabel>
        <content src="text/${href}"/>${navPoints(inner)}</navPoint>`,
    )
    .join('');

/**
 * The files of a book. `pages` maps a name to its body, in reading order, and each of `contents` is
 * `[title, href, innerEntries]`. `metadata`, `items` and `guide` are XML for the package file.
 */
export function epubFiles({
  pages,
  contents,
  version = 3,
  metadata = METADATA,
  items = '',
  guide = '',
  files,
}) {
  const forEachPage = (write) => Object.keys(pages).map(write).join('');
  const contentsItem = version === 3 ? 'properties="nav"' : 'media-type="application/x-dtbncx+xml"';
  return {
    mimetype: [new TextEncoder().encode('application/epub+zip'), { level: 0 }],
    'META-INF/container.xml': '<container><rootfile full-path="book/package.opf"/></container>',
    'book/package.opf': `<package><metadata>${metadata}</metadata>
      <manifest>${items}<item id="list" href="list.xml" ${contentsItem}/>
      ${forEachPage((name) => `<item id="${name}" href="text/${encodeURI(name)}.xhtml"/>`)}</manifest>
      <spine>${forEachPage((name) => `<itemref idref="${name}"/>`)}</spine><guide>${guide}</guide></package>`,
    'book/list.xml':
      version === 3
        ? page(`<nav epub:type="toc">${navList(contents)}</nav>`)
        : `<ncx>${navPoints(contents)}</ncx>`,
    ...Object.fromEntries(
      Object.entries(pages).map(([name, body]) => [`book/text/${name}.xhtml`, page(body)]),
    ),
    ...files,
  };
}

export const epubFile = (book, zipOptions) => zip(epubFiles(book), zipOptions);
