import { MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { createArticleReader } from './articleRow.js';
import { describeFields } from './fieldNames.js';
import { parseInPieces } from './jsonPieces.js';
import { describeList, remembering } from './labels.js';

const VALUES_PER_STEP = 500;

const isObject = (value) => typeof value === 'object' && value !== null;

/**
 * Steps that add each save in a JSON export to `collector`. A save is any object with a link, at
 * any depth, and its keys are read as a table's headings are.
 */
export function* readJsonExport(json, collector) {
  const layoutOfKeys = remembering((keys) => describeLayout(keys.split('\n')));
  const layoutOf = (object) => layoutOfKeys(Object.keys(object).join('\n'));
  let row = 0;
  let visited = 0;
  let done = 0;

  function addIfSave(object, list) {
    const save = layoutOf(object).linkKey ? object : withInnerLink(object);
    const layout = layoutOf(save);
    if (!layout.linkKey || isObject(save[layout.linkKey])) return false;
    collector.addArticle((row += 1), layout.read, { save, list });
    return true;
  }

  function* search(parent, list, depth) {
    if (depth > MAX_NESTING) throw new AppError('tooDeep');
    const isListOfSaves = Array.isArray(parent) && parent.slice(0, VALUES_PER_STEP).some(hasLink);
    for (const value of Object.values(parent)) {
      if ((visited += 1) % VALUES_PER_STEP === 0) yield done;
      if (Array.isArray(value)) yield* search(value, list, depth + 1);
      else if (isObject(value) && !addIfSave(value, list)) {
        const name = textOf(value[layoutOf(value).titleKey]);
        // Among saves, what has a title but no link and is not a folder is listed as failed.
        if (isListOfSaves && name && !value.children) addIfSave({ ...value, url: '' }, list);
        else yield* search(value, name ? describeList(name, 'browser') : list, depth + 1);
      }
    }
  }

  const hasLink = (value) => isObject(value) && typeof value[layoutOf(value).linkKey] === 'string';

  for (const piece of parseInPieces(json)) {
    yield (done = piece.done);
    yield* search(piece.value, null, 0);
    if (row === 0 && !Array.isArray(piece.value)) addIfSave(piece.value, null);
  }
  if (row === 0) throw new AppError('noLinksInJson');
}

// Karakeep, and readers that follow Google Reader's layout, keep the link one level down.
function withInnerLink(object) {
  const inner = object.canonical?.[0] ?? object.alternate?.[0] ?? object.content;
  const url = inner?.href ?? inner?.url;
  return url ? { ...object, url } : object;
}

function describeLayout(keys) {
  const fields = describeFields(keys);
  const readArticle = createArticleReader(fields);
  const usedColumns = Object.values(fields.columns);

  function read({ save, list }) {
    const cells = [];
    for (const column of usedColumns) cells[column] = textOf(save[keys[column]]);
    const article = readArticle(cells);
    article.folder ??= list?.folder ?? null;
    return article;
  }

  return { linkKey: keys[fields.columns.link], titleKey: keys[fields.columns.title], read };
}

/** A value as a table's cell would have it. Tags, authors and folders may be named objects. */
function textOf(value) {
  return Array.isArray(value) ? value.map(nameOf).filter(Boolean).join(', ') : nameOf(value);
}

function nameOf(value) {
  const name = isObject(value) ? (value.name ?? value.label ?? value.title) : value;
  return isObject(name) ? '' : String(name ?? '');
}
