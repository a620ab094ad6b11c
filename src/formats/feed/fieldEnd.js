export const CDATA_START = '<![CDATA[';
export const CDATA_END = ']]>';

const CLOSING_TAG = /<\/([\w:]+)\s*>/y;
const CONTAINERS = new Set(['item', 'entry', 'channel', 'feed']);

/**
 * Makes a function that finds where the text field `name`, open at `from`, ends: `{ end, resumeAt }`.
 * A field that is never closed ends with its entry.
 */
export function createFieldEndFinder(xml) {
  // Remembered, so that many unclosed sections don't each search the rest of the file.
  let cdataEnd = 0;

  function skipCdata(start) {
    if (cdataEnd >= 0 && cdataEnd < start) cdataEnd = xml.indexOf(CDATA_END, start);
    if (cdataEnd < 0) return start;
    // An unclosed section would borrow the end of one in the next entry.
    const next = xml.indexOf(CDATA_START, start + 1);
    const isBorrowed =
      next >= 0 && next < cdataEnd && /<\/(?:item|entry)>/.test(xml.slice(start, next));
    return isBorrowed ? start : cdataEnd;
  }

  return (from, name) => {
    for (let at = xml.indexOf('<', from); at >= 0; at = xml.indexOf('<', at + 1)) {
      if (xml[at + 1] === '!' && xml.startsWith(CDATA_START, at)) at = skipCdata(at);
      if (xml[at + 1] !== '/') continue;
      CLOSING_TAG.lastIndex = at;
      const closed = CLOSING_TAG.exec(xml)?.[1].toLowerCase();
      if (closed === name) return { end: at, resumeAt: CLOSING_TAG.lastIndex };
      if (CONTAINERS.has(closed)) return { end: at, resumeAt: at };
    }
    return { end: xml.length, resumeAt: xml.length };
  };
}
