import { wordSet } from '../../text/words.js';
import { decodeValue, endsSentence } from './blocks.js';
import { readMathMarkup, readTex } from './formulas.js';
import { endFragmentLink, endNote, endSubscript, endSuperscript } from './inline.js';
import {
  addFallbackPicture,
  addPicture,
  addText,
  breakLine,
  closeBox,
  createOutlineBuilder,
  isFull,
  openBox,
} from './outlineBuilder.js';
import { isFormulaPicture, pictureInside } from './pictures.js';
import { PLAIN, styleInside } from './styles.js';
import { walkMarkup } from './walkMarkup.js';

const DECLARING = wordSet('base link meta');
const MOST_DECLARATIONS = 3000;
const MOST_CLUES = 3000;
const TOP = {
  parent: null,
  style: PLAIN,
  isBox: false,
  isControl: false,
  ending: null,
  clue: null,
};

/**
 * Steps that give markup as an outline: the `blocks`, `boxes`, `root` and `pictures` that
 * outlineBuilder.js gathers, with
 * - `declarations`, the tags in which a page describes itself, as `{ name, attributes, text }`;
 * - `anchors`, the ids of its elements, if `keepsAnchors`;
 * - `clues`, the elements that `isClue(tag)` picks, with where their markup starts and ends.
 * `roles.ofTag(tag)` gives an element's role as it opens, and `roles.ofBox(box, blocks)` as it closes.
 * Once the outline `isFull`, the rest of the markup is left unread.
 */
export function* readOutline(html, { roles, isWhole, keepsAnchors, staysOnSite, isClue }) {
  const builder = createOutlineBuilder(roles);
  let element = TOP;
  let hiddenDepth = 0;
  let source = null;
  let followsFormula = false;
  let dropsBracket = false;

  function open(tag, offset) {
    const { name, attributes, kind } = tag;
    if (keepsAnchors) addAnchor(tag);
    if (kind.isVoid && DECLARING.has(name)) declare(tag, '');
    const role = hiddenDepth > 0 ? 'hidden' : roleHere(tag);
    if (role === 'hidden') {
      hiddenDepth += 1;
      return;
    }
    // Highlighters set each line of code in a block element of its own.
    const isBox = kind.isBlock && !builder.box.setting.pre;
    if (isBox && element.style.isClutter) turnIntoBox();
    const { style } = element;
    const isControl = element.isControl || name === 'button';
    element = { parent: element, style, isBox, isControl, ending: null, clue: null };
    if (isBox) openBox(builder, tag, role);
    else if (kind.isBlock) {
      if (builder.block.pieces.at(-1)?.written.endsWith('\n') === false) breakLine(builder);
    } else if (kind.isVoid) addVoid(tag, role);
    else openInline(tag, role);
    if (isClue?.(tag) && builder.clues.length < MOST_CLUES) {
      const { box, block } = builder;
      element.clue = { name, attributes, box, index: block.index, start: offset, end: offset };
      builder.clues.push(element.clue);
    }
  }

  // An inline element that is named as clutter and holds blocks is judged whole, as a box is.
  function turnIntoBox() {
    for (let each = element; each.style.isClutter; each = each.parent) {
      each.style = { ...each.style, isClutter: false };
      each.isBox = !each.parent.style.isClutter;
    }
    openBox(builder, { name: 'span', attributes: {} }, 'clutter');
  }

  function declare({ name, attributes }, written) {
    const { declarations } = builder;
    if (declarations.length < MOST_DECLARATIONS)
      declarations.push({ name, attributes, text: written });
  }

  function addAnchor({ name, attributes }) {
    const id = attributes.id ?? (name === 'a' ? attributes.name : undefined);
    if (id) builder.anchors.push(decodeValue(id));
  }

  function roleHere(tag) {
    if (tag.name === 'button' && isMidSentence(builder)) return '';
    if (element.isControl && tag.kind.isBlock) return 'hidden';
    // This is the drawn copy of the formula that was just read.
    if (followsFormula && tag.attributes['aria-hidden'] === 'true') return 'hidden';
    return roles.ofTag(tag);
  }

  function openInline({ name, attributes }, role) {
    const { box, block } = builder;
    let style = styleInside(name, element.style);
    let end = null;
    const href = name === 'a' ? attributes.href : undefined;
    if (href !== undefined) {
      if (href.includes('#')) end = endFragmentLink;
      // A heading that links to itself is only a heading.
      const isLink = !(box.setting.heading > 0 && href.startsWith('#'));
      if (isLink) style = { ...style, href, isSiteLink: staysOnSite?.(href) ?? false };
    } else if (name === 'sup') end = endSuperscript;
    else if (name === 'sub') end = endSubscript;
    else if (name === 'code' && box.setting.pre) box.setting.pre.isCode = true;
    if (box.setting.pre?.isCode) return;
    if (role === 'note') end ??= endNote;
    else if (role !== '' && role !== 'body') style = { ...style, isClutter: true };
    element.style = style;
    if (end) element.ending = { end, block, count: block.pieces.length };
  }

  function addVoid({ name, attributes }, role) {
    if (name === 'br') breakLine(builder);
    else if (name === 'source') source ??= attributes.srcset ?? attributes['data-srcset'];
    else if (name === 'img') {
      if (isFormulaPicture(attributes)) addFormula(readTex(decodeValue(attributes.alt)));
      else if (role !== 'apart') {
        addPicture(builder, source ? { ...attributes, source } : attributes, element.style);
      }
      source = null;
    }
  }

  function addFormula(formula) {
    addText(builder, formula.replaceAll('&', '&amp;'), element.style);
    followsFormula = true;
  }

  function close(offset) {
    if (hiddenDepth > 0) {
      hiddenDepth -= 1;
      return;
    }
    const { isBox, ending, clue, parent } = element;
    if (isBox) closeBox(builder);
    else if (ending?.block === builder.block) {
      dropsBracket = ending.end(ending.block, ending.count, html[offset + '</a>'.length]);
    }
    if (clue) clue.end = offset;
    element = parent;
  }

  function text(written) {
    if (hiddenDepth > 0) return;
    addText(builder, dropsBracket ? written.slice(1) : written, element.style);
    dropsBracket = false;
    followsFormula &&= written.trim() === '';
  }

  function raw(tag, written) {
    const { name, attributes } = tag;
    if (keepsAnchors) addAnchor(tag);
    if (name === 'script' || name === 'title' || name === 'noscript') {
      declare(tag, written);
    }
    if (hiddenDepth > 0) return;
    if (name === 'math') addFormula(readMathMarkup(written));
    else if (attributes.type?.startsWith('math/tex')) addFormula(readTex(written));
    else if (name === 'noscript' || (name === 'svg' && isWhole)) {
      const picture = pictureInside(written);
      if (picture)
        (name === 'svg' ? addPicture : addFallbackPicture)(builder, picture, element.style);
    }
  }

  yield* walkMarkup(html, { open, close, text, raw, shouldStop: () => isFull(builder) });
  closeBox(builder);
  return builder;
}

function isMidSentence({ box, block }) {
  if (block.length === 0 || (box.name !== 'p' && box.name !== 'li')) return false;
  const last = block.pieces.findLast(({ written }) => written.trim());
  return last.style.href === null && !endsSentence(last.written);
}
