import { MAX_NESTING, MAX_PDF_PAGES } from '../../../config/limits.js';
import { AppError } from '../../../i18n/AppError.js';
import { asDictionary, EMPTY } from './Dictionary.js';

const DEFAULTS = { resources: EMPTY, box: [0, 0, 612, 842] };

/** The pages in order, as `{ node, resources, box }`. One that the file has lost is null. */
export function listPages(file) {
  const pages = walk([file.trailer.dictionary('Root').dictionary('Pages')]);
  if (pages.some(Boolean)) return pages;

  const nodes = [...file.repair().keys()].map((number) => asDictionary(file.object(number)?.value));
  const ofType = (type) => nodes.filter((node) => node.entries.get('Type') === type);
  const root = ofType('Pages').findLast((node) => !node.has('Parent'));
  const rooted = root ? walk([root]) : [];
  return rooted.some(Boolean) ? rooted : walk(ofType('Page'));
}

function walk(roots) {
  const pages = [];
  const seen = new Set();

  function visit(node, inherited, depth) {
    if (depth > MAX_NESTING) throw new AppError('tooDeep');
    const kids = node.get('Kids');
    if (seen.has(kids)) return;
    const page = {
      node,
      resources: node.has('Resources') ? node.dictionary('Resources') : inherited.resources,
      box: readBox(node, 'CropBox') ?? readBox(node, 'MediaBox') ?? inherited.box,
    };
    if (kids) {
      seen.add(kids);
      for (const kid of node.list('Kids')) visit(asDictionary(kid), page, depth + 1);
    } else pages.push(node.has('Contents') || node.string('Type') === 'Page' ? page : null);
    if (pages.length > MAX_PDF_PAGES) throw new AppError('tooManyPages', { pages: MAX_PDF_PAGES });
  }

  for (const root of roots) visit(root, DEFAULTS, 0);
  return pages;
}

function readBox(node, key) {
  const box = node.list(key).filter(Number.isFinite);
  return box.length === 4 && box[0] !== box[2] && box[1] !== box[3] ? box : null;
}
