import { describeList, keywordOf, remembering } from './labels.js';

const YES = /^(?:true|yes|y|x|10*|read|archived|wahr|vrai|verdadero)$/;
const SIGNS_OF_ARCHIVING = Object.entries({
  status: /^(?:archived?|read|done|finished)$/,
  read: YES,
  archived: YES,
  finishedAt: /[1-9]/,
  queued: /^(?:false|no|n|0+|falsch|faux|falso)$/,
});

export function cellAt(cells, index) {
  return index === undefined ? '' : (cells[index] ?? '');
}

/**
 * Makes a function from a row's cells to an article for `collector`, which is given the article's
 * text at once. See describeFields.
 */
export function createArticleReader({ columns, app = 'unknown' }, collector) {
  const listOf = remembering((name) => describeList(name, app));
  const saysArchived = createArchiveTest(columns);

  return (cells) => {
    const link = cellAt(cells, columns.link).trim();
    const list = listOf(cellAt(cells, columns.folder));
    const tags = cellAt(cells, columns.tags);
    const text = cellAt(cells, columns.text);
    const copyName = cellAt(cells, columns.copyName).trim();
    if (text || copyName) collector.addText({ link, text, copyName });
    return {
      link,
      title: cellAt(cells, columns.title) || (link ? '' : cells.join(' ')),
      date: cellAt(cells, columns.date),
      usualDateOrder: app === 'wallabag' ? 'dayFirst' : undefined,
      isArchived: list.isArchived || saysArchived(cells),
      folder: list.folder,
      tags: app === 'pinboard' ? tags.replaceAll(' ', ',') : tags,
      author: cellAt(cells, columns.author),
    };
  };
}

function createArchiveTest(columns) {
  const signs = SIGNS_OF_ARCHIVING.filter(([meaning]) => meaning in columns).map(
    ([meaning, pattern]) => ({
      index: columns[meaning],
      fits: remembering((cell) => pattern.test(keywordOf(cell))),
    }),
  );
  return (cells) => signs.some((sign) => sign.fits(cellAt(cells, sign.index)));
}
