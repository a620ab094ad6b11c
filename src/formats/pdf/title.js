import { unlessBroken } from './file/damage.js';
import { decodeTextString } from './file/textString.js';
import { isGarbled } from './legibility.js';

const LONGEST_TITLE = 250;
// What programs fill in when the author gave no title.
const PLACEHOLDERS = [
  /^(?:untitled|unknown|no title|microsoft (?:word|powerpoint|excel) -)/i,
  /^\(?(?:title|anonymous|unspecified|(?:powerpoint )?presentation|document|slide|layout|book) ?\d*\)?$/i,
  /\.(?:pdf|docx?|rtf|odt|txt|md|pptx?|xlsx?|indd|qx[dp]|pages|tex|dvi|e?ps|html?|tiff?|jpe?g|png)$/i,
  /^(?:[a-z]+:\/\/|about:|[a-z]:\\|\/)/i,
  /[\0-\x1f\ufffd]/,
];

/** The title in the file's properties, else the first page's largest heading, else ''. */
export function findTitle(file, paragraphs) {
  const stored = unlessBroken(() => decodeTextString(file.readProperty('Title'))) ?? '';
  const stated = stored.replace(/[\s\0]+/g, ' ').trim();
  // One word with digits or underscores in it is a file's name or a job number.
  const isCode = !stated.includes(' ') && /[\d_]/.test(stated);
  if (isBelievable(stated) && !isCode) return stated;
  const headings = paragraphs.filter(
    ({ isHeading, page, text }) => isHeading && page === paragraphs[0].page && isBelievable(text),
  );
  return headings.sort((a, b) => Math.round(b.size) - Math.round(a.size))[0]?.text ?? '';
}

function isBelievable(title) {
  if (title.length > LONGEST_TITLE || !/\p{L}{2}/u.test(title)) return false;
  return !PLACEHOLDERS.some((placeholder) => placeholder.test(title)) && !isGarbled(title);
}
