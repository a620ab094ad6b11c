import { collapseSpaces } from '../../text/words.js';

const UNSPOKEN =
  /^(?:head|script|style|noscript|template|svg|nav|aside|footer|figure|pre|table|button|select|h1)$/;
const BLOCK = /^(?:p|div|section|article|main|blockquote|li|dd|dt|br|h[2-6])$/;
const CLUTTER = /\b(?:advert\w*|comments?|share|related|newsletter|cookie|caption|paywall)\b/i;

/** The spoken blocks under `root`, as `[{ text, isHeading, linkLength, element }]`. */
export function findBlocks(root) {
  const blocks = [];
  let text = '';
  let linkLength = 0;

  function endBlock(element) {
    const tidy = collapseSpaces(text);
    const isHeading = /^h\d$/i.test(element.rawTagName);
    if (tidy) blocks.push({ text: tidy, isHeading, linkLength, element });
    text = '';
    linkLength = 0;
  }

  function visit(node, block) {
    const name = node.rawTagName?.toLowerCase();
    if (node.nodeType === 3) text += node.text;
    if (name && isUnspoken(node, name)) return;
    if (name === 'a') linkLength += node.text.length;
    const isBlock = BLOCK.test(name);
    if (isBlock) endBlock(block);
    for (const child of node.childNodes) visit(child, isBlock ? node : block);
    if (isBlock) endBlock(node);
  }

  visit(root, root);
  endBlock(root);
  return blocks;
}

function isUnspoken(element, name) {
  const { id, class: classes, style, hidden } = element.attributes;
  if (UNSPOKEN.test(name) || hidden !== undefined || /display:\s*none/.test(style)) return true;
  return !/^(?:html|body|article|main)$/.test(name) && CLUTTER.test(`${id} ${classes}`);
}
