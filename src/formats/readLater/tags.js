/**
 * Calls `visit(tag, source)` for each opening or closing tag that the pattern `names` matches.
 * `tag` is like 'a' or '/a', and `source` runs from there to the next such tag.
 *
 * Exporters often escape nothing. In a tokenizer, one stray quote or a title that mentions
 * <script> swallows the entries after it. Cutting the file up first confines the harm to one entry.
 */
export function forEachTag(markup, names, visit) {
  const tags = new RegExp(String.raw`<(?:(\/?(?:${names}))(?=[\s>])|!--)`, 'gi');
  const lastCommentEnd = markup.includes('<!--') ? markup.lastIndexOf('-->') : -1;
  let tag = null;
  let start = 0;
  for (let found = tags.exec(markup); found; found = tags.exec(markup)) {
    if (found[1]) {
      if (tag) visit(tag, markup.slice(start, found.index));
      tag = found[1].toLowerCase();
      start = tags.lastIndex;
    } else if (found.index < lastCommentEnd) {
      tags.lastIndex = markup.indexOf('-->', found.index);
    }
  }
  if (tag) visit(tag, markup.slice(start));
}
