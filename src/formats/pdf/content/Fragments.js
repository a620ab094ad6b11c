// Distances are in ems.
export const WORD_GAP = 0.12;
export const COLUMN_GAP = 0.9;
const SAME_LINE = 0.6;
const RAISED = 0.2;
const OVERPRINT = 0.08;
/** A drop cap is at least this many times the size of its text. */
export const DROP_CAP_SIZE = 1.8;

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
 * `{ text, gaps, left, right, y, size, turns, font, runs }`. `gaps` holds the width of each GAP, and
 * `runs` a `{ font, size, length }` for each stretch in one style.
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
    this.run = null;
    this.isOverfull = false;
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
    if ((this.characters += text.length) > MOST_CHARACTERS) this.overflow();
    const { open, size } = this;
    if (open === null) return this.start(text, left, right, y);
    if (y !== this.heldY && !this.isOnLine(y)) return this.start(text, left, right, y);

    const em = size > open.size ? size : open.size;
    const gap = (left - open.right) / em;
    if (gap < -WORD_GAP && text === this.held && Math.abs(left - this.heldLeft) < OVERPRINT * em)
      return undefined;
    if (!(gap < COLUMN_GAP && gap > -COLUMN_GAP)) return this.start(text, left, right, y);
    // A line's number is small, and may be closer to it than another column would be.
    if (size !== open.size && gap * em > COLUMN_GAP * Math.min(size, open.size))
      return this.start(text, left, right, y);

    const next = this.release(text, gap);
    if (text !== ' ') {
      if (size !== open.size || this.isRaised) this.changeSize(text, y);
      else {
        // A sum or a root that opens a fragment hangs from above the line.
        if (this.votes < text.length) open.y = y;
        this.votes += text.length;
      }
      if (right > open.right) open.right = right;
      if (this.font === this.run.font && size === this.run.size) this.run.length += text.length;
      else open.runs.push((this.run = { font: this.font, size, length: text.length }));
    }
    return this.hold(next, left, y);
  }

  /** Every fragment of the page. */
  finish() {
    this.close();
    return this.all;
  }

  overflow() {
    this.isOverfull = true;
    throw new Error('A page overflows');
  }

  start(text, left, right, y) {
    if (text.trim() === '') return;
    if (this.all.length > MOST_FRAGMENTS) this.overflow();
    this.close();
    const { font, size, turns } = this;
    this.run = { font, size, length: text.length };
    this.open = { text: '', gaps: [], left, right, y, size, turns, font, runs: [this.run] };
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
    const { open, size } = this;
    const isAfterDropCap = open.text === '' && open.size >= size * DROP_CAP_SIZE;
    const reach = SAME_LINE * (isAfterDropCap ? size : Math.max(size, open.size));
    return Math.abs(y - this.heldY) < reach || Math.abs(y - open.y) < reach;
  }

  close() {
    if (this.open === null) return;
    this.open.text += this.isRaised ? this.held + RAISED_END : this.held;
    this.all.push(this.open);
    this.open = null;
    this.isRaised = false;
  }
}
