import { MAX_IMPORT_ROWS, MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { createArticleReader } from './articleRow.js';
import { describeFields } from './fieldNames.js';
import { parseInPieces } from './jsonPieces.js';
import { describeList, remembering } from './labels.js';
import { tooManyRows } from './rowLimit.js';

const VALUES_PER_STEP = 200;
const SAMPLED_VALUES = 20;
const MOST_KEYS = 100;
// No save is written in fewer than twenty characters.
const LONGEST_UNCOUNTED = 20 * MAX_IMPORT_ROWS;

const isObject = (value) => typeof value === 'object' && value !== null;

/**
 * Steps that add each save in a JSON export to `collector`. A save is any object with a link, at
 * any depth, and its keys are read as a table's headings are.
 */
export function* readJsonExport(json, collector) {
  if (json.length > LONGEST_UNCOUNTED) yield* refuseLongList(json);
  const layoutOfKeys = remembering((keys) => describeLayout(keys.split('\n')));
  const layoutOf = (object) => layoutOfKeys(Object.keys(object).slice(0, MOST_KEYS).join('\n'));
  const hasLink = (value) => isObject(value) && typeof value[layoutOf(value).linkKey] === 'string';
  let row = 0;
  let visited = 0;
  let done = 0;

  function addIfSave(object, folder, place) {
    const { linkKey, textKey, read } = layoutOf(object);
    if (!linkKey) {
      const url = innerLinkOf(object);
      return typeof url === 'string' && addIfSave({ url, ...object }, folder);
    }
    if (isObject(object[linkKey])) return false;
    const article = read(object);
    article.folder ??= folder;
    if (article.text && place) article.readTextAgain = createFieldReader(place, textKey);
    collector.addArticle((row += 1), article);
    return true;
  }

  function* search(parent, folder, depth, parseAgain) {
    if (depth > MAX_NESTING) throw new AppError('tooDeep');
    const isListOfSaves = Array.isArray(parent) && parent.slice(0, SAMPLED_VALUES).some(hasLink);
    const values = Object.values(parent);
    for (let index = 0; index < values.length; index += 1) {
      const value = values[index];
      if ((visited += 1) % VALUES_PER_STEP === 0) yield done;
      if (Array.isArray(value)) yield* search(value, folder, depth + 1);
      else if (isObject(value) && !addIfSave(value, folder, parseAgain && { parseAgain, index })) {
        const name = textOf(value[layoutOf(value).titleKey]);
        // Among saves, what has a title but no link and is not a folder is listed as failed.
        if (isListOfSaves && name && !value.children) addIfSave({ title: name, url: '' });
        else yield* search(value, describeList(name, 'browser').folder ?? folder, depth + 1);
      }
    }
  }

  // Beside its lists, the object around the saves may have links to the account or the app.
  function* searchOutermost(object) {
    const lists = Object.values(object).filter(Array.isArray);
    yield* search(lists, null, 0);
    if (row === 0 && !addIfSave(object, null)) yield* search(object, null, 0);
  }

  for (const piece of parseInPieces(json)) {
    yield (done = piece.done);
    if (Array.isArray(piece.value)) yield* search(piece.value, null, 0, piece.parseAgain);
    else yield* searchOutermost(piece.value);
  }
  if (row === 0) throw new AppError('noLinksInJson');
}

// Parsing a list takes a fraction of the time that reading its saves does.
function* refuseLongList(json) {
  if (!/^\s*\[/.test(json)) return;
  let length = 0;
  for (const { value } of parseInPieces(json)) {
    if ((length += value.length) > MAX_IMPORT_ROWS) throw tooManyRows();
    yield 0;
  }
}

// A text is parsed again when it is wanted, so that all of them are never held at once.
function createFieldReader({ parseAgain, index }, key) {
  return () => textOf(parseAgain()[index][key]);
}

// Karakeep, and readers that follow Google Reader's layout, keep the link one level down.
function innerLinkOf(object) {
  const inner = object.canonical?.[0] ?? object.alternate?.[0] ?? object.content;
  return inner?.href ?? inner?.url;
}

function describeLayout(keys) {
  const fields = describeFields(keys);
  const { link, title, text } = fields.columns;
  const readArticle = createArticleReader(fields);
  const usedColumns = Object.values(fields.columns);

  function read(save) {
    const cells = [];
    usedColumns.forEach((column) => (cells[column] = textOf(save[keys[column]])));
    return readArticle(cells);
  }

  return { linkKey: keys[link], titleKey: keys[title], textKey: keys[text], read };
}

/** A value as a table's cell would have it. Tags, authors and folders may be named objects. */
function textOf(value) {
  return Array.isArray(value) ? value.map(nameOf).filter(Boolean).join(', ') : nameOf(value);
}

function nameOf(value) {
  const name = isObject(value) ? (value.name ?? value.label ?? value.title) : value;
  return isObject(name) ? '' : String(name ?? '');
}
