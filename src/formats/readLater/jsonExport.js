import { MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { createArticleReader } from './articleRow.js';
import { describeFields } from './fieldNames.js';
import { isObject, MOST_KEYS, parseJsonStream } from './jsonStream.js';
import { describeList, remembering } from './labels.js';

const SAMPLED_VALUES = 20;
// What is left of a long list, in place of its members.
const SAVES = Symbol('saves');

export function countJsonRows(stream, counter) {
  const layoutOf = createLayoutFinder();
  return parseJsonStream(stream, (members) => {
    if (isListOfSaves(members, layoutOf)) counter.count(members.length);
  });
}

/**
 * Adds each save in a JSON export to `collector`. A save is any object with a link, at any depth,
 * and its keys are read as a table's headings are.
 */
export async function readJsonExport(stream, collector) {
  const layoutOf = createLayoutFinder(collector);
  let row = 0;
  const add = (save) => collector.addArticle((row += 1), save);

  function readSave(object) {
    const { linkKey, read } = layoutOf(object);
    if (linkKey) return !isObject(object[linkKey]) && read(object);
    const url = innerLinkOf(object);
    return typeof url === 'string' && readSave({ url, ...object });
  }

  function* savesIn(parent, folder = null, depth = 0) {
    if (depth > MAX_NESTING) throw new AppError('tooDeep');
    const inFolder = (save) => Object.assign(save, { folder: save.folder ?? folder });
    yield* parent[SAVES]?.map(inFolder) ?? [];
    for (const value of Object.values(parent).filter(isObject)) {
      const save = !Array.isArray(value) && readSave(value);
      const name = save || Array.isArray(value) ? '' : textOf(value[layoutOf(value).titleKey]);
      if (save) yield inFolder(save);
      // Among saves, what has a title but no link and is not a folder is listed as failed.
      else if (name && !value.children && isListOfSaves(parent, layoutOf))
        yield readSave({ title: name, url: '' });
      else yield* savesIn(value, describeList(name, 'browser').folder ?? folder, depth + 1);
    }
  }

  async function addAll(saves) {
    for (const save of saves) {
      add(save);
      await stream.pause();
    }
  }

  // A deeper list has to wait: it may be part of a save, or its folder's name may follow it.
  const outermost = await parseJsonStream(stream, (members, depth) => {
    const saves = [...savesIn(members)];
    return depth > 1 ? { [SAVES]: saves } : saves.forEach(add);
  });
  // Beside its lists, the object around the saves may have links to the account or the app.
  const isList = Array.isArray(outermost);
  await addAll(savesIn(isList ? outermost : Object.values(outermost).filter(Array.isArray)));
  if (row === 0 && !isList) {
    const save = readSave(outermost);
    await addAll(save ? [save] : savesIn(outermost));
  }
  if (row === 0) throw new AppError('noLinksInJson');
}

function isListOfSaves(list, layoutOf) {
  const hasLink = (value) => isObject(value) && typeof value[layoutOf(value).linkKey] === 'string';
  return Array.isArray(list) && list.slice(0, SAMPLED_VALUES).some(hasLink);
}

// Karakeep, and readers that follow Google Reader's layout, keep the link one level down.
function innerLinkOf(object) {
  const inner = object.canonical?.[0] ?? object.alternate?.[0] ?? object.content;
  return inner?.href ?? inner?.url;
}

function createLayoutFinder(collector) {
  const layoutOfKeys = remembering((keys) => describeLayout(keys.split('\n'), collector));
  return (object) => layoutOfKeys(Object.keys(object).slice(0, MOST_KEYS).join('\n'));
}

function describeLayout(keys, collector) {
  const fields = describeFields(keys);
  const { link, title } = fields.columns;
  const readArticle = createArticleReader(fields, collector);
  const usedColumns = Object.values(fields.columns);

  function read(save) {
    const cells = [];
    usedColumns.forEach((column) => (cells[column] = textOf(save[keys[column]])));
    return readArticle(cells);
  }

  return { linkKey: keys[link], titleKey: keys[title], read };
}

/** A value as a table's cell would have it. Tags, authors and folders may be named objects. */
function textOf(value) {
  return Array.isArray(value) ? value.map(nameOf).filter(Boolean).join(', ') : nameOf(value);
}

function nameOf(value) {
  const name = isObject(value) ? (value.name ?? value.label ?? value.title) : value;
  return isObject(name) ? '' : String(name ?? '');
}
