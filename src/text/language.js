import { francAll } from 'franc-min';
import { Outcome } from '../config/outcomes.js';

const EXCERPTS = 5;
const EXCERPT_LENGTH = 200;
// Below this the detector guesses, and refusing to read English is the worse mistake.
const SHORTEST_TO_JUDGE = 120;
// How far English may trail the best guess, as a fraction of the spread, which repetition narrows.
// A summary of a sentence or two gets more benefit of the doubt.
const marginFor = ({ length }) => (length < 400 ? 0.25 : 0.08);

// Words that English leans on and its neighbours lack, so not "in", "is", "of" or "was".
const TELLTALE_WORD =
  / (?:the|and|that|with|this|from|have|are|were|they|you|which|would|been|but|not|his|she|their)(?= )/g;
const LETTERS_PER_TELLTALE = 70;

export function isEnglish(text) {
  if (text.length < SHORTEST_TO_JUDGE) return true;
  const sample = sampleOf(text);
  if (isPlainlyEnglish(sample)) return true;
  const scores = francAll(sample);
  const closeEnough = 1 - marginFor(text) * (1 - scores.at(-1)[1]);
  return scores.some(([language, score]) => language === 'eng' && score >= closeEnough);
}

/** A quick test that most English prose passes, and that code and other languages fail. */
export function isPlainlyEnglish(text) {
  return (text.match(TELLTALE_WORD)?.length ?? 0) * LETTERS_PER_TELLTALE >= text.length;
}

// Drawn from all through the text, so that a quotation in another language does not decide.
function sampleOf(text) {
  const step = Math.floor(text.length / EXCERPTS);
  if (step <= EXCERPT_LENGTH) return text;
  const inset = Math.floor((step - EXCERPT_LENGTH) / 2);
  const starts = Array.from({ length: EXCERPTS }, (_, index) => index * step + inset);
  return starts.map((start) => text.slice(start, start + EXCERPT_LENGTH)).join(' ');
}

export const judgeLanguage = (text) => (isEnglish(text) ? Outcome.OK : Outcome.NON_ENGLISH);
