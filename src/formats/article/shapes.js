import { textOf } from '../markup/blocks.js';

const LONGEST_CAPTION = 200;
const LEAST_CHART_LABELS = 10;
const MOST_CHART_LABELS = 500;
const LONGEST_CHART_LABEL = 16;
const LEAST_MISNAMED_PROSE = 500;
const LEAST_MEAN_PARAGRAPH = 100;
const LEAST_ASIDE_PROSE = 300;
const LONGEST_FIGURE = 400;
const SHORTEST_COPY = 200;
const SURELY_CLUTTER =
  /author|bio|related|discl|sidebar|promo|sponsor|advert|modal|popup|newsletter|subscri|carousel|slide|copyright|quote|cta|sign-?up|donat/i;
const CARD_LINE = /^.{0,30}\b(?:read|20\d\d|ago)\b.{0,20}$/i;
const LONGEST_TEASER = 400;
const MOST_TEASER_BLOCKS = 12;

/**
 * A box's role, where what it holds says more than its names did. This runs as the box closes, so
 * `blocks` ends with its last one, and its parent doesn't list it yet.
 */
export function roleByShape(box, blocks) {
  const { name, role } = box;
  if (name === 'pre' || (name === 'header' && isSectionHeading(box))) return '';
  if (role === 'clutter' || role === 'caption') {
    if (/ingredients/i.test(box.attributes.class)) return '';
    if (name === 'aside') return isMisnamed(box, LEAST_ASIDE_PROSE) ? 'note' : role;
    if (name === 'figcaption' || (role === 'caption' && box.hasImage)) return role;
    return isMisnamed(box, LEAST_MISNAMED_PROSE) ? '' : role;
  }
  if (isSecondCopy(box, blocks) || isChart(box, blocks)) return 'apart';
  if (role !== '') return role;
  if (name === 'figure') return isPictureFigure(box) ? 'caption' : '';
  if (!box.hasImage) return '';
  if (name === 'div' && isCaptionedImage(box, blocks[box.first])) return 'caption';
  return isCard(box, blocks) ? 'clutter' : '';
}

// The entries of a list article look like teasers too, but have whole sentences and no "Read more".
function isCard(box, blocks) {
  if (!isTeaser(box, blocks)) return false;
  const own = blocks.slice(box.first);
  if (!own.some((block) => block.isHeading && block.clutterLength > 0)) return false;
  const lines = own.filter(({ isHeading }) => !isHeading).map(textOf);
  return !lines.some((line) => /\w[.!]$/.test(line)) || lines.some((line) => CARD_LINE.test(line));
}

const isPictureFigure = (box) =>
  !box.hasCodeOrTable && !isQuotation(box) && box.prose < LONGEST_FIGURE;

// Some pages send their text once for each size of screen, and leave a style sheet to choose.
function isSecondCopy(box, blocks) {
  if (box.length < SHORTEST_COPY || box.setting.table) return false;
  const previous = box.parent.children.at(-1);
  if (previous?.length !== box.length || previous.attributes.class === box.attributes.class)
    return false;
  const isSame = (one, other) => textOf(blocks[one]) === textOf(blocks[other]);
  return (
    previous.role !== 'clutter' &&
    isSame(previous.first, box.first) &&
    isSame(previous.end - 1, box.end - 1)
  );
}

// A drawing with many short labels laid over it.
function isChart({ hasImage, hasCodeOrTable, first, end, length, prose }, blocks) {
  const count = end - first;
  if (!hasImage || hasCodeOrTable || count < LEAST_CHART_LABELS || count > MOST_CHART_LABELS)
    return false;
  if (length > count * LONGEST_CHART_LABEL || prose < length) return false;
  return blocks
    .slice(first)
    .every(({ box }) => box.setting.item === null && box.setting.heading === 0);
}

// Names such as "nav" and "toc" are also given to the sections that a menu leads to.
function isMisnamed({ attributes, first, end, length, prose }, leastProse) {
  if (prose < leastProse || prose < 0.85 * length || length < (end - first) * LEAST_MEAN_PARAGRAPH)
    return false;
  return !SURELY_CLUTTER.test(`${attributes.class} ${attributes.id}`);
}

/** A linked heading with a line or two about the page that it leads to. */
export function isTeaser({ first, end, length }, blocks) {
  if (end - first < 2 || end - first > MOST_TEASER_BLOCKS || length > LONGEST_TEASER) return false;
  return blocks
    .slice(first, end)
    .some((block) => block.isHeading && block.linkLength === block.length);
}

function isQuotation({ children }) {
  let [child] = children;
  while (child?.name === 'div') [child] = child.children;
  return child?.name === 'blockquote';
}

function isSectionHeading({ children, parent, length }) {
  const heading = children.find(({ name }) => name === 'h2' || name === 'h3');
  if (!heading || children.some(({ name }) => name === 'h1')) return false;
  return heading.length === length || parent.name === 'section';
}

function isCaptionedImage(box, block) {
  if (box.end - box.first > 1 || box.length > LONGEST_CAPTION) return false;
  return block.picture !== null && !block.isHeading && !block.box.setting.item;
}
