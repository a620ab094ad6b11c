// Finds running headers, footers and page numbers.

const MARGIN = 0.18;
// A small page may be printed in the middle of a large sheet.
const WIDEST_MARGIN = 0.3;
const MOST_LINES = 5;
const LARGEST_TYPE = 1.3;
const PAGE_NUMBER =
  /^[-–—[(| ]*(?:page |p\. ?)?(?:\d{1,3}|(?=[ivx])x{0,3}(?:ix|iv|v?i{0,3}))(?: ?(?:of|\/) ?\d+)?[-–—\])| ]*$/i;
const NUMBERS = /\d+|\b[ivx]+$|^[ivx]+\b/g;
// Each is compared with those of nearby pages. More than this in the margins is body text.
const MOST_CANDIDATES = 40;

/** What `withoutHeadersAndFooters` compares between pages: the short blocks near the edges. */
export function surveyMargins(blocks, box) {
  const across = (box.right - box.left) * MARGIN;
  const down = (box.bottom - box.top) * MARGIN;
  const isInMargin = (block) =>
    block.bottom < box.top + down ||
    block.top > box.bottom - down ||
    block.right < box.left + across * 1.4 ||
    block.left > box.right - across * 1.4;
  const distanceToEdge = (block) => Math.min(block.top - box.top, box.bottom - block.bottom);
  const highest = blocks.reduce((y, { lines }) => Math.min(y, lines[0].y), Infinity);
  const lowest = blocks.reduce((y, { bottom }) => Math.max(y, bottom), -Infinity);
  const isOutermostLine = (block) =>
    block.lines.length === 1 &&
    (block.top < highest || block.bottom === lowest) &&
    distanceToEdge(block) < (box.bottom - box.top) * WIDEST_MARGIN &&
    lowest - highest > (box.bottom - box.top) * WIDEST_MARGIN;
  const candidates = blocks
    .filter(
      (block) => block.lines.length <= MOST_LINES && (isInMargin(block) || isOutermostLine(block)),
    )
    .sort((a, b) => distanceToEdge(a) - distanceToEdge(b))
    .slice(0, MOST_CANDIDATES)
    .map((block) => ({ block, marks: block.lines.map(toMark) }));
  const outline = blocks.map(({ lines }) => lines[0].text).join('\n');
  return {
    candidates,
    marks: candidates.flatMap(({ marks }) => marks),
    outline: outline.replace(/\d+/g, '#'),
  };
}

function toMark({ text, y, size, isRow }) {
  const numbers = (text.match(NUMBERS) ?? []).map(Number);
  return { y, size, isRow, numbers, wording: text.replace(NUMBERS, '#') };
}

/** A page's blocks, less those outside its body that number it or recur on the pages nearby. */
export function withoutHeadersAndFooters(page, nearby, bodySize) {
  // On copies of one page everything recurs, which says nothing.
  const others = nearby.filter((other) => other.margins.outline !== page.margins.outline);
  const recurs = (mark) =>
    mark.size < bodySize * LARGEST_TYPE &&
    others.some(({ margins, number }) =>
      margins.marks.some((other) => isSameMark(mark, other, number - page.number)),
    );
  const suspects = new Set();
  const dropped = new Set();
  for (const { block, marks } of page.margins.candidates) {
    const signs = [isPageNumber(block), marks.every(recurs)];
    if (signs.some(Boolean)) suspects.add(block);
    if (signs.every(Boolean)) dropped.add(block);
  }
  const body = page.blocks.filter((block) => !suspects.has(block));
  for (const block of suspects) if (isOutside(block, body)) dropped.add(block);
  return page.blocks.filter((block) => !dropped.has(block));
}

const isPageNumber = ({ lines }) => lines.length === 1 && PAGE_NUMBER.test(lines[0].text);

function isSameMark(a, b, pagesApart) {
  if (Math.abs(a.y - b.y) > a.size / 2 || Math.abs(a.size - b.size) > a.size / 5) return false;
  const countsPages = (from, to) => to - from === pagesApart;
  if (a.wording === b.wording) {
    const changed = a.numbers.filter((number, index) => number !== b.numbers[index]);
    if (changed.every(Number.isNaN)) return true;
    if (changed.length > 2) return false;
    return a.numbers.some((number, index) => countsPages(number, b.numbers[index]));
  }
  // A header that names the section changes its words, but the number set apart still counts.
  if (!a.isRow && !b.isRow) return false;
  return endNumbers(a).some((from) => endNumbers(b).some((to) => countsPages(from, to)));
}

function endNumbers({ wording, numbers }) {
  return [
    wording.startsWith('# ') ? numbers[0] : NaN,
    wording.endsWith(' #') ? numbers.at(-1) : NaN,
  ];
}

function isOutside(block, body) {
  return (
    body.every((other) => other.bottom > block.top) ||
    body.every((other) => other.top < block.bottom) ||
    body.every((other) => other.left > block.right) ||
    body.every((other) => other.right < block.left)
  );
}
