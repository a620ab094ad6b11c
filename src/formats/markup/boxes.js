import { HEADINGS } from './tags.js';

const MOST_COLUMNS = 100;

// What a box takes from those around it: the heading, list item, cell and <pre> that it lies in.
const TOP_SETTING = {
  heading: 0,
  isQuote: false,
  list: null,
  item: null,
  table: null,
  cell: null,
  pre: null,
};

/**
 * A block element, which holds the blocks from `first` up to `end`. `length` counts all their text,
 * and `prose` the part that is neither linked nor in a box that is left out.
 */
export function createBox({ name, attributes }, role, parent, first) {
  const box = {
    name,
    attributes,
    role,
    parent,
    setting: parent ? parent.setting : TOP_SETTING,
    children: [],
    first,
    end: first,
    length: 0,
    prose: 0,
    score: 0,
    weight: 1,
    hasImage: false,
    hasCodeOrTable: false,
    holdsMain: name === 'main' || role === 'body',
  };
  if (name !== 'div' && name !== 'p') {
    const change = changeOfSetting(box);
    if (change) box.setting = { ...box.setting, ...change };
  }
  return box;
}

// An element's role says what the page uses it for:
//   hidden    not shown, or not text at all
//   apart     seldom holds the article: comments, menus, dialogs, footers
//   clutter   left out of an article, though a wrapper with such a name may hold all of it
//   caption   a picture's caption or credit, or a box around a picture and those
//   note      a footnote, or a list of them
//   body      named as the article's text
export const isLeftOut = ({ role }) => role !== '' && role !== 'body';

/** Whether `block`, which may be missing, lies inside `box`. */
export function holds(box, block) {
  return box.first <= block?.index && block.index < box.end;
}

export function isWithin({ box: innermost }, test) {
  for (let box = innermost; box; box = box.parent) if (test(box)) return true;
  return false;
}

function changeOfSetting({ name, attributes, setting }) {
  switch (name) {
    case 'li':
      return { item: nextItem(setting, attributes) };
    case 'ul':
    case 'ol': {
      const next = name === 'ol' ? wholeNumber(attributes.start, 1) : null;
      return { list: { level: (setting.list?.level ?? 0) + 1, next } };
    }
    case 'blockquote':
      return { isQuote: true };
    case 'pre':
      return { pre: setting.pre ?? { isCode: false } };
    case 'table':
      return {
        table: { isData: false, isWordy: false, firstRow: null, row: 0, column: 0, takenUntil: [] },
        cell: null,
      };
    case 'tr':
      if (setting.table) Object.assign(setting.table, { row: setting.table.row + 1, column: 0 });
      return null;
    case 'td':
    case 'th':
      return setting.table && { cell: nextCell(setting.table, name, attributes) };
    default:
      return HEADINGS.has(name) && { heading: Number(name[1]) };
  }
}

const wholeNumber = (written, otherwise) =>
  written !== undefined && /^\d{1,9}$/.test(written) ? Number(written) : otherwise;

function nextItem({ list }, { value }) {
  const number = list && list.next !== null ? wholeNumber(value, list.next) : null;
  if (number !== null) list.next = number + 1;
  return { level: list?.level ?? 1, number, isStarted: false };
}

function nextCell(table, name, { colspan, rowspan }) {
  const { row, takenUntil } = table;
  let { column } = table;
  while (takenUntil[column] > row) column += 1;
  table.column = column + Math.min(wholeNumber(colspan, 1) || 1, MOST_COLUMNS);
  for (let at = column; rowspan && at < Math.min(table.column, MOST_COLUMNS); at += 1) {
    takenUntil[at] = row + wholeNumber(rowspan, 1);
  }
  return { table, row, column, isHeader: name === 'th' };
}
