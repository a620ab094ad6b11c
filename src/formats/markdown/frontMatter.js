import { parseDate } from '../../text/parseDate.js';
import { tidyName } from '../../text/words.js';

const LONGEST_FRONT_MATTER = 20_000;
// YAML between lines of dashes, or TOML between lines of plus signs.
const FRONT_MATTER =
  /^\s*(---|\+\+\+) *\r?\n((?:#.*\s+)*[\w-]+ *[:=][^]*?\n)(?:\1|\.\.\.) *(?:\r?\n|$)/;

/** Markdown as `{ body, title, author, publishedAt }`. Only simple values are read. */
export function readFrontMatter(markdown) {
  const [whole = '', , fields = ''] =
    FRONT_MATTER.exec(markdown.slice(0, LONGEST_FRONT_MATTER)) ?? [];

  // Of a list, or of a value on the lines below its name, this gives the first.
  function read(names) {
    const field = new RegExp(
      String.raw`^(?:${names}) *[:=] *(?:(?:[>|]-?)?\r?\n[ -]+(?:name: )?)?(.*)`,
      'im',
    );
    const value = field.exec(fields)?.[1].trim() ?? '';
    const quoted = /^\[? *(?:"((?:[^"\\]|\\.)*)"|'((?:[^']|'')*)')|^\[([^,\]]*)/.exec(value);
    const [, double, single, listed] = quoted ?? [];
    return tidyName(
      double?.replace(/\\(.)/g, '$1') ?? single?.replaceAll("''", "'") ?? listed ?? value,
    );
  }

  return {
    body: markdown.slice(whole.length),
    title: read('title'),
    author: read('authors?').replace(/^\[\[|\]\]$/g, '') || null,
    publishedAt: parseDate(read('date|pubDate')) ?? parseDate(read('published')),
  };
}
