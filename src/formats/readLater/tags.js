const TAGS_PER_STEP = 200;

/**
 * Steps that call `visit(tag, source)` for each opening or closing tag that `names` matches.
 * `tag` is like 'a' or '/a', and `source` runs from there to the next such tag, less comments.
 *
 * Exporters often escape nothing. In a tokenizer, one stray quote or a title that mentions
 * <script> swallows the entries after it. Cutting the file up first confines the harm to one entry.
 */
export function* forEachTag(markup, names, visit) {
  const tags = new RegExp(String.raw`<(?:(\/?(?:${names}))(?=[\s>])|!--)`, 'gi');
  const lastCommentEnd = markup.includes('<!--') ? markup.lastIndexOf('-->') : -1;
  let tag = null;
  let source = '';
  let start = 0;
  let count = 0;
  for (let found = tags.exec(markup); found; found = tags.exec(markup)) {
    if ((count += 1) % TAGS_PER_STEP === 0) yield found.index / markup.length;
    if (!found[1] && found.index > lastCommentEnd) continue;
    source += markup.slice(start, found.index);
    if (found[1]) {
      if (tag) visit(tag, source);
      tag = found[1].toLowerCase();
      source = '';
    } else {
      tags.lastIndex = markup.indexOf('-->', found.index) + '-->'.length;
    }
    start = tags.lastIndex;
  }
  if (tag) visit(tag, source + markup.slice(start));
}
