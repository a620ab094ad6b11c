const SIGNS = [
  /^---\r?\n[\w-]+:/,
  /^#{1,6} +[^\s#]/m,
  /^(?:```|~~~)\w*\r?$/m,
  /[^\s[]\]\((?:https?:|[./#])[^\s()]*[ )]/,
  /(?<![*\w])\*\*[^\s*][^*\n]*\*\*(?![*\w])/,
  /^\|? ?:?-{3,}:? ?\| ?:?-{3}/m,
];

export const isNamedMarkdown = ({ name, contentType }) =>
  /\.(?:md|markdown|mdown|mkd)$/i.test(name) || /markdown/i.test(contentType);

/** Servers call Markdown text/plain, so only a name says that a text is meant to be plain. */
export function isMarkdown(opening) {
  const signsNeeded = /\.txt$/i.test(opening.name) ? 2 : 1;
  const signs = SIGNS.filter((sign) => sign.test(opening.text));
  return isNamedMarkdown(opening) || signs.length >= signsNeeded;
}
