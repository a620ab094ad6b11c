// Distances are in ems.
export const WORD_GAP = 0.12;
const COLUMN_GAP = 0.9;
const SAME_LINE = 0.6;
const RAISED = 0.2;
const OVERPRINT = 0.08;

/** Stands in a fragment's text for a space that was not written but shows as a gap. */
export const GAP = '\t';
/** These two bracket small raised text. */
export const RAISED_START = '\x02';
export const RAISED_END = '\x03';

const ACCENTS = '`´ˆ˜¯˘˙¨˚˝ˇ¸˛';
const COMBINING = '\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030a\u030b\u030c\u0327\u0328';
const MOST_CHARACTERS = 500_000;
const MOST_FRAGMENTS = 30_000;

/**
 * Gathers a page's strings, in the order drawn, into unbroken stretches of a line:
 * `{ text, gaps, left, right, y, size, turns, font, isBold }`. `gaps` holds the width of each GAP.
 */
export class Fragments {
  constructor() {
    this.all = [];
    this.open = null;
    this.characters = 0;
    // The last string is held back, since the next may show that its end is not what it seemed.
    this.held = '';
    this.heldLeft = 0;
    this.heldY = 0;
    this.isRaised = false;
    this.votes = 0;
    this.setStyle(null, 0, 0);
  }

  setStyle(font, size, turns) {
    if (turns !== this.turns) this.close();
    this.font = font;
    this.size = size;
    this.turns = turns;
  }

  /** `right` is where the ink ends, before any closing spaces. */
  add(text, left, right, y) {
    if ((this.characters += text.length) > MOST_CHARACTERS) throw new Error('A page overflows');
    const { open, size } = this;
    if (open === null) return this.start(text, left, right, y);
    if (open.text === '' && this.followsDropCap(left, y)) Object.assign(open, { size, y });
    else if (y !== this.heldY && !this.isOnLine(y)) return this.start(text, left, right, y);

    const em = size > open.size ? size : open.size;
    const gap = (left - open.right) / em;
    if (gap < -WORD_GAP && text === this.held && Math.abs(left - this.heldLeft) < OVERPRINT * em)
      return undefined;
    if (!(gap < COLUMN_GAP && gap > -COLUMN_GAP)) return this.start(text, left, right, y);

    const next = this.release(text, gap);
    if (text !== ' ') {
      if (size !== open.size || this.isRaised) this.changeSize(text, y);
      else this.votes += text.length;
      if (right > open.right) open.right = right;
      if (!this.font.isBold) open.isBold = false;
    }
    return this.hold(next, left, y);
  }

  /** Every fragment of the page. */
  finish() {
    this.close();
    return this.all;
  }

  start(text, left, right, y) {
    if (text.trim() === '') return;
    if (this.all.length > MOST_FRAGMENTS) throw new Error('A page overflows');
    this.close();
    const { font, size, turns } = this;
    this.open = { text: '', gaps: [], left, right, y, size, turns, font, isBold: font.isBold };
    this.votes = text.length;
    this.hold(text, left, y);
  }

  hold(text, left, y) {
    this.held = text;
    this.heldLeft = left;
    this.heldY = y;
  }

  // Writes out the held string, and gives the text to hold in its place.
  release(text, gap) {
    const { open, held } = this;
    const last = held[held.length - 1];
    const accent = gap < -WORD_GAP && text !== '' ? ACCENTS.indexOf(last) : -1;
    const isSpaceUndone = last === ' ' && text !== ' ' && Math.abs(gap) < WORD_GAP / 4;
    open.text += accent >= 0 || isSpaceUndone ? held.slice(0, -1) : held;
    if (gap > WORD_GAP && last !== ' ' && text[0] !== ' ') {
      open.text += GAP;
      open.gaps.push(gap);
    }
    if (accent < 0) return text;
    return (text[0].replace('ı', 'i') + COMBINING[accent]).normalize('NFC') + text.slice(1);
  }

  // A fragment takes the size and baseline of most of its text.
  changeSize(text, y) {
    const { open, size } = this;
    const isRaised = size < open.size * 0.9 && open.y - y > RAISED * open.size;
    if (isRaised !== this.isRaised) open.text += isRaised ? RAISED_START : RAISED_END;
    this.isRaised = isRaised;
    if (isRaised || size === open.size) return;
    this.votes -= text.length;
    if (this.votes >= 0) return;
    // The number that opens a footnote is often set hard against its first word.
    if (y - open.y > RAISED * size && /^\d+$/.test(open.text)) open.text += ' ';
    Object.assign(open, { size, y });
    this.votes = text.length;
  }

  isOnLine(y) {
    const reach = SAME_LINE * Math.max(this.size, this.open.size);
    return Math.abs(y - this.heldY) < reach || Math.abs(y - this.open.y) < reach;
  }

  followsDropCap(left, y) {
    const { open, size } = this;
    if (open.size < size * 1.8 || !/^\W?[A-Z]$/.test(this.held)) return false;
    const isBeside = open.y - y > size / 2 && open.y - y < open.size;
    if (!isBeside || Math.abs(left - open.right) > size) return false;
    open.right = left;
    return true;
  }

  close() {
    if (this.open === null) return;
    this.open.text += this.isRaised ? this.held + RAISED_END : this.held;
    this.all.push(this.open);
    this.open = null;
    this.isRaised = false;
  }
}
