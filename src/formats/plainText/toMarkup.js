import { escapeUTF8 } from 'entities/escape';
import { withoutTrailingPunctuation } from '../../text/addresses.js';
import { stepsBetween } from '../../text/steps.js';
import { splitIntoRuns } from '../shared/lines.js';
import { findBlocks } from './blocks.js';

const LINK_OR_EMPHASIS = /(https?:\/\/[^\s<>"“”]{1,2000})|\b_([^_\n]{1,300})_\b|[<&]/g;
// An item has none here, because it stays open for any list inside it.
const TAGS = { paragraph: 'p', lines: 'p', quote: 'blockquote' };
const DEEPEST_LIST = 6;

/** Steps that give plain text as HTML. */
export function* plainTextToMarkup(text) {
  const blocks = yield* stepsBetween(0, 0, findBlocks(text));
  return yield* stepsBetween(0, 0, blocksToMarkup(blocks));
}

/** Steps that give the blocks from findBlocks as HTML. */
export function* blocksToMarkup(blocks) {
  const pieces = [];
  const lists = [];

  function closeListsWhile(shouldClose) {
    while (lists.length > 0 && shouldClose(lists.at(-1))) pieces.push(`</${lists.pop().tag}>`);
  }

  function openItem({ indent, number }) {
    const tag = number === null ? 'ul' : 'ol';
    closeListsWhile((list) => list.indent > indent || (list.indent === indent && list.tag !== tag));
    if (lists.length === 0 || (indent > lists.at(-1).indent + 1 && lists.length < DEEPEST_LIST)) {
      lists.push({ tag, indent });
      pieces.push(`<${tag}>`);
    }
    pieces.push(number === null ? '<li>' : `<li value="${number}">`);
  }

  for (let index = 0; index < blocks.length; index += 1) {
    const block = blocks[index];
    const tag = block.type === 'heading' ? `h${block.level}` : TAGS[block.type];
    if (tag) {
      closeListsWhile(() => true);
      pieces.push(`<${tag}>`);
    } else openItem(block);
    for (const run of splitIntoRuns(block.text)) {
      pieces.push(toInline(run).replaceAll('\n', '<br>'));
      yield index / blocks.length;
    }
    if (tag) pieces.push(`</${tag}>`);
  }
  return pieces.join('');
}

function toInline(text) {
  // Without a JIT, these searches are many times faster than the pattern.
  if (!['://', '_', '<', '&'].some((mark) => text.includes(mark))) return text;
  return text.replace(LINK_OR_EMPHASIS, (found, link, emphasis) => {
    if (emphasis) return `<em>${escapeUTF8(emphasis)}</em>`;
    if (!link) return escapeUTF8(found);
    const address = withoutTrailingPunctuation(link);
    const escaped = escapeUTF8(address);
    return `<a href="${escaped}">${escaped}</a>${link.slice(address.length)}`;
  });
}
