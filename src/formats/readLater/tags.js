import { PIECE_LENGTH } from '../../text/textStream.js';

/**
 * Calls `visit(tag, source)` for each opening or closing tag in a text stream that `names` matches.
 * `tag` is like 'a' or '/a', and `source` runs from there to the next such tag, less comments.
 *
 * Exporters often escape nothing. In a tokenizer, one stray quote or a title that mentions
 * <script> swallows the entries after it. Cutting the file up first confines the harm to one entry.
 */
export function forEachTag(stream, names, visit) {
  const tags = new RegExp(String.raw`<(?:(\/?(?:${names}))(?=[\s>])|!--)`, 'gi');
  let mayHaveComments = true;

  return stream.forEachPiece((markup, { isLast, isLongest }) => {
    let tag = null;
    let tagStart = 0;
    let source = '';
    let start = (tags.lastIndex = 0);
    for (let found = tags.exec(markup); found; found = tags.exec(markup)) {
      if (!found[1]) {
        const commentEnd = mayHaveComments ? markup.indexOf('-->', found.index) : -1;
        if (commentEnd < 0 && mayHaveComments && !isLongest) return tagStart;
        if (!(mayHaveComments = commentEnd >= 0)) continue;
        tags.lastIndex = commentEnd + '-->'.length;
      }
      source += markup.slice(start, found.index);
      start = tags.lastIndex;
      if (!found[1]) continue;
      if (tag) visit(tag, source);
      if ((tagStart = found.index) > PIECE_LENGTH) return tagStart;
      tag = found[1].toLowerCase();
      source = '';
    }
    // The last entry may go on in the next piece.
    if (!isLast && (tagStart > 0 || !isLongest)) return tagStart;
    if (tag) visit(tag, source + markup.slice(start));
    return markup.length;
  });
}
