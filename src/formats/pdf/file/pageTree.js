import { MAX_NESTING, MAX_PDF_PAGES } from '../../../config/limits.js';
import { AppError } from '../../../i18n/AppError.js';
import { isStepEnd } from '../stepSize.js';
import { BrokenIndex } from './damage.js';
import { asDictionary, EMPTY } from './Dictionary.js';

const DEFAULTS = { resources: EMPTY, box: [0, 0, 612, 842] };

/** The pages in order, as `{ node, resources, box }`. One that the file has lost is null. */
export function* listPages(file) {
  const pages = yield* walk([file.trailer.dictionary('Root').dictionary('Pages')]);
  if (pages.some(Boolean)) return pages;
  if (!file.salvaged) throw new BrokenIndex();

  const nodes = yield* findLooseNodes(file);
  const root = nodes.get('Pages').findLast((node) => !node.has('Parent'));
  const rooted = root ? yield* walk([root]) : [];
  return rooted.some(Boolean) ? rooted : yield* walk(nodes.get('Page'));
}

function* findLooseNodes(file) {
  const nodesByType = new Map(Object.entries({ Pages: [], Page: [] }));
  let count = 0;
  for (const [number, { type, container }] of file.salvaged) {
    if (isStepEnd((count += 1))) yield;
    // The search could not see the type of a packed object.
    if (!nodesByType.has(type) && container === undefined) continue;
    const node = asDictionary(file.load(number)?.value);
    nodesByType.get(node.entries.get('Type'))?.push(node);
  }
  return nodesByType;
}

function* walk(roots) {
  const pages = [];
  const seen = new Set();

  function* visit(node, inherited, depth) {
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
      for (const kid of [kids].flat())
        yield* visit(asDictionary(node.resolve(kid)), page, depth + 1);
    } else pages.push(node.has('Contents') || node.string('Type') === 'Page' ? page : null);
    if (pages.length > MAX_PDF_PAGES) throw new AppError('tooManyPages', { pages: MAX_PDF_PAGES });
    yield;
  }

  for (const root of roots) yield* visit(root, DEFAULTS, 0);
  return pages;
}

function readBox(node, key) {
  const box = node.list(key).filter(Number.isFinite);
  return box.length === 4 && box[0] !== box[2] && box[1] !== box[3] ? box : null;
}
