import { DROP_CAP_SIZE, WORD_GAP } from '../content/Fragments.js';

const INITIAL = /^[“‘"'«]?\p{Lu}[’']? ?$/u;
const CAPITALISED = /^[A-Z][a-z]/;
const WORD_OF_ONE_LETTER = /[AIO]$/;
// In ems of the text beside the letter.
const FURTHEST_TEXT = 1.5;
// Each is compared with every fragment. A page with more than this is a chart of letters.
const MOST_DROP_CAPS = 20;
const SMALLEST_POINTS = 14;

/** Moves each large initial to the first of the lines beside it, whenever either was drawn. */
export function joinDropCaps(fragments) {
  const initials = fragments.filter(
    ({ text, size }) => size > SMALLEST_POINTS && INITIAL.test(text),
  );
  const joined = new Set();
  for (const initial of initials.slice(0, MOST_DROP_CAPS)) {
    const [first, second] = fragments
      .filter((each) => isBeside(initial, each))
      .sort((a, b) => a.y - b.y);
    if (!first || first.y > initial.y - first.size / 2) continue;
    const letter = initial.text.trim();
    const rest = first.text.trimStart();
    const isSetOff = rest !== first.text || first.left - second?.left > WORD_GAP * first.size;
    const isWholeWord = CAPITALISED.test(rest) || (isSetOff && WORD_OF_ONE_LETTER.test(letter));
    first.text = isWholeWord ? `${letter} ${rest}` : letter + rest;
    joined.add(initial);
  }
  return joined.size > 0 ? fragments.filter((fragment) => !joined.has(fragment)) : fragments;
}

function isBeside(initial, { left, y, size, turns }) {
  if (initial.size < size * DROP_CAP_SIZE || turns !== initial.turns) return false;
  const isLevel = y < initial.y + size / 2 && y > initial.y - initial.size * 0.8;
  return isLevel && left > initial.left && Math.abs(left - initial.right) < FURTHEST_TEXT * size;
}
