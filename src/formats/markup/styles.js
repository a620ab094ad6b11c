import { withLast } from './withLast.js';

/** How a piece of text is set. `href` is as written, and `isSiteLink` says it stays on the site. */
export const PLAIN = {
  href: null,
  isSiteLink: false,
  isClutter: false,
  emphasis: false,
  strong: false,
  code: false,
};

const RANGE_OF_TAG = new Map([
  ...['em', 'i', 'cite', 'dfn'].map((name) => [name, 'emphasis']),
  ...['strong', 'b'].map((name) => [name, 'strong']),
  ...['code', 'kbd', 'samp', 'tt'].map((name) => [name, 'code']),
]);

/** The style inside an inline element that is not a link. */
export function styleInside(name, outer) {
  const type = RANGE_OF_TAG.get(name);
  return type === undefined || outer[type] ? outer : { ...outer, [type]: true };
}

/** The ranges of pieces that have been joined. `resolveLink` gives an address, or null. */
export function rangesOf(pieces, resolveLink) {
  let ranges;
  let latest;
  let previousEnd = 0;

  function extend(type, { start, end }, href) {
    latest ??= { link: null, emphasis: null, strong: null, code: null };
    const range = latest[type];
    if (range?.end === previousEnd && range.href === href) {
      range.end = end;
      return;
    }
    latest[type] = href ? { type, start, end, href } : { type, start, end };
    ranges = withLast(ranges ?? [], latest[type]);
  }

  for (let index = 0; index < pieces.length; index += 1) {
    const piece = pieces[index];
    const { style, end } = piece;
    if (end === 0) continue;
    if (style !== PLAIN) {
      const href = style.href && resolveLink(style.href);
      if (href) extend('link', piece, href);
      if (style.emphasis) extend('emphasis', piece);
      if (style.strong) extend('strong', piece);
      if (style.code) extend('code', piece);
    }
    previousEnd = end;
  }
  return ranges;
}
