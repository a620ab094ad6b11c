import { originOf, resolveAddress } from '../../text/addresses.js';
import { decode, decodeValue, isBlock, joinPieces, textOf, writtenIn } from './blocks.js';
import { isCodeBlock } from './codeAndTables.js';
import { eachInSteps } from './eachInSteps.js';
import { toPicturePart } from './pictures.js';
import { rangesOf } from './styles.js';

// Longer code and tables go on in a new part, so that no one block is slow to lay out.
const LONGEST_PART = 20_000;
// A block can't start with a tab, so this invisible character fills an empty first cell.
const EMPTY_CELL = '\u2060';

/** Makes a function that gives an address found at `baseUrl` in full, or null if it is not http(s). */
function createResolver(baseUrl) {
  return (link) => {
    // Joining the commonest kind of link by hand keeps it on resolveAddress's fast path.
    const isFromRoot = link[0] === '/' && link[1] !== '/' && !link.includes('/.');
    return resolveAddress(isFromRoot ? (originOf(baseUrl) ?? '') + link : link, baseUrl);
  };
}

/** Steps that turn `shown`, which is blocks and pictures in order, into parts for buildContent. */
export function* toParts(shown, anchors, baseUrl, { isWhole, resolvePicture, onAnchor } = {}) {
  const resolve = createResolver(baseUrl);
  const resolveLink = (href) => resolve(decodeValue(href));
  const parts = [];
  // What the last part was made from: a picture, a <pre> or a table's cell.
  let source = null;
  let anchorCount = 0;

  function add(part, from = null) {
    trimCode(parts);
    parts.push(part);
    source = from;
  }

  function addPicture(picture) {
    const part = toPicturePart(picture, { isWhole, resolvePicture: resolvePicture ?? resolve });
    if (!part) return;
    if (!isWhole && part.src === parts.at(-1)?.src) source = picture;
    else add(part, picture);
  }

  function addCode(block) {
    const { pre } = block.box.setting;
    const text = decode(writtenIn(block.pieces)).replace(/[\0-\x08\x0b-\x1f]/g, '');
    const last = parts.at(-1);
    if (source === pre && last.text.length < LONGEST_PART) last.text += text;
    else if (text.trim()) add({ type: 'code', text }, pre);
  }

  function addCell(cell, text, ranges) {
    const isSameTable = source?.table === cell.table;
    const isSameRow = isSameTable && source.row === cell.row;
    const tabs = '\t'.repeat(Math.max(0, cell.column - (isSameRow ? source.column : 0)));
    let gap = isSameRow ? tabs || ' ' : `\n${tabs}`;
    if (!isSameRow && !(isSameTable && parts.at(-1).text.length < LONGEST_PART)) {
      add({ type: 'table', text: '', hasHeader: !isSameTable });
      cell.table.firstRow ??= cell.row;
      gap = tabs && EMPTY_CELL + tabs;
    }
    const isBold = ranges?.some(
      ({ type, start, end }) => type === 'strong' && end - start === text.length,
    );
    if (cell.row === cell.table.firstRow && !cell.isHeader && !isBold)
      parts.at(-1).hasHeader = false;
    append(parts.at(-1), gap, text.replaceAll('\n', ' '), ranges);
    source = cell;
  }

  function addBlock(block) {
    const { pre, cell } = block.box.setting;
    if (pre && isCodeBlock(block)) return addCode(block);
    const text = textOf(block);
    if (text === '') return;
    const ranges = rangesOf(block.pieces, resolveLink);
    if (cell?.table.isData) addCell(cell, text, ranges);
    else if (block.use !== 'caption') add(toTextPart(block, text, ranges));
    else if (source && source === block.picture) {
      append(parts.at(-1), parts.at(-1).text && ' ', text, ranges);
    } else if (isWhole) add({ type: 'note', text, ranges });
    block.notes?.forEach((pieces) => {
      const note = joinPieces(pieces);
      if (note) add({ type: 'note', text: note, ranges: rangesOf(pieces, resolveLink) });
    });
  }

  function reportAnchors(count, index) {
    for (; anchorCount < count; anchorCount += 1) onAnchor(anchors[anchorCount], index);
  }

  yield* eachInSteps(shown, (each) => {
    const count = parts.length;
    if (isBlock(each)) addBlock(each);
    else addPicture(each);
    if (!onAnchor) return;
    if (parts.length > count) reportAnchors(each.anchorCount, count);
    else if (isBlock(each) && source) reportAnchors(each.anchorCount, count - 1);
  });
  trimCode(parts);
  if (onAnchor) reportAnchors(anchors.length, parts.length);
  return parts;
}

function trimCode(parts) {
  const last = parts.length > 0 ? parts[parts.length - 1] : null;
  if (last?.type !== 'code') return;
  last.text = last.text
    .trimEnd()
    .replace(/^\s*\n/, '')
    .replaceAll('\u00A0', ' ');
}

function append(part, gap, text, ranges) {
  const offset = part.text.length + gap.length;
  part.text += gap + text;
  for (const range of ranges ?? []) {
    (part.ranges ??= []).push({ ...range, start: range.start + offset, end: range.end + offset });
  }
}

function toTextPart({ box, use }, text, ranges) {
  const { heading, item, isQuote } = box.setting;
  const part = { type: 'paragraph', text, ranges };
  if (heading > 0) {
    Object.assign(part, { type: 'heading', level: heading, text: text.replaceAll('\n', ' ') });
  } else if (use === 'note') part.type = 'note';
  else if (item && !item.isStarted) {
    Object.assign(part, { type: 'item', level: item.level });
    if (item.number !== null) part.number = item.number;
  } else if (isQuote) part.type = 'quote';
  // An item's later paragraphs get no bullet or number of their own.
  if (item) item.isStarted = true;
  if (use !== 'text') part.isSpoken = false;
  return part;
}
