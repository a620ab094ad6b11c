import { forEachInSteps } from '../../../text/steps.js';
import { Role } from './roles.js';

const CONTENTS = /^(?:(?:table of )?contents|list of (?:figures|tables))$/i;
const PAGE_NUMBER = / (?:\d{1,4}|[ivx]+)$/;
const FEWEST_ENTRIES = 3;
// How many lines may come without a page number, as when an entry wraps.
const LONGEST_BREAK = 2;

/** Marks a printed table of contents, whose entries would otherwise pass for headings. */
export function markPrintedContents(paragraphs) {
  return forEachInSteps(paragraphs, (heading, index) => {
    if (!CONTENTS.test(heading.text)) return;
    let last = index;
    for (let at = index + 1; at < paragraphs.length && at <= last + 1 + LONGEST_BREAK; at += 1) {
      const { text, size, page } = paragraphs[at];
      const opensNextPart =
        page > paragraphs[at - 1].page && size > paragraphs[index + 1].size * 1.15;
      if (opensNextPart || CONTENTS.test(text)) break;
      if (PAGE_NUMBER.test(text.slice(-8))) last = at;
    }
    if (last - index < FEWEST_ENTRIES) return;
    heading.role = Role.SILENT_HEADING;
    for (const entry of paragraphs.slice(index + 1, last + 1)) entry.role = Role.TABLE_ROW;
  });
}
