// A quoted value is left to indexOf, which is many times faster than a regex without a JIT.
const ATTRIBUTE = /[\s/]*(?:>|([^\s/>][^\s/>=]*)(?:\s*=\s*(?:(["'])|([^\s>]*)))?)/y;
const MOST_ATTRIBUTES = 200;

/**
 * The attributes of the tag whose name ends at `start`, as `{ attributes, end }`. Names are in lower
 * case, and values are as written, entities included. `end` is just after the tag's ">", or -1 if
 * the markup stops first.
 */
export function readAttributes(markup, start = 0) {
  const attributes = {};
  let at = start;
  for (let count = 0; count < MOST_ATTRIBUTES; count += 1) {
    if (markup[at] === '>') return { attributes, end: at + 1 };
    ATTRIBUTE.lastIndex = at;
    const match = ATTRIBUTE.exec(markup);
    if (!match) return { attributes, end: -1 };
    at = ATTRIBUTE.lastIndex;
    if (match[1] === undefined) return { attributes, end: at };
    let value = match[3] ?? '';
    if (match[2]) {
      const closing = markup.indexOf(match[2], at);
      if (closing < 0) return { attributes, end: -1 };
      value = markup.slice(at, closing);
      at = closing + 1;
    }
    attributes[match[1].toLowerCase()] ??= value;
  }
  return { attributes, end: markup.indexOf('>', at) + 1 || -1 };
}
