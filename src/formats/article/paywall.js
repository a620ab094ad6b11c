import { MIN_ARTICLE_WORDS } from '../../config/limits.js';
import { textOf } from '../markup/blocks.js';
import { isWithin } from '../markup/boxes.js';
import { LONGEST_BOILERPLATE, anyOf } from './boilerplate.js';

const HELD_BACK = anyOf(
  // "Subscribe now to read the full story"
  /(?:subscribe|(?:sign|log) ?(?:in|up)|register|upgrade|join|become a|create an?|start your)\b[^.!?]{0,70} to (?:(?:continue|keep|finish) reading|continue\W*$|(?:read|unlock|access|view) (?:the (?:rest|full|whole|entire)|this (?:article|story|post)))/,
  // "Keep reading with a free trial"
  /(?:to )?(?:(?:continue|keep) reading|(?:read|unlock) (?:the (?:rest|full)|this (?:article|story|post)))\b[^.!?]{0,50}(?:subscri|(?:sign|log) ?(?:in|up)\b|register|member|free trial|account)/,
  // "This post is for paid subscribers"
  /(?:the rest|(?:the rest of th\w+|the full|this)(?: premium)? (?:article|story|post|content)) is (?:\w+ ){0,2}(?:for|to) (?:\S+ ){0,3}(?:subscribers|members|patrons)/,
  /subscription required\W*$/,
);
// A notice opens a sentence, as a story's quotation of one would not.
const NOTICE = new RegExp(`(?:^|[.!?] )(?:please )?(?:${HELD_BACK.source})`, 'im');
// Sites show these beside whole articles too.
const HINT =
  /^already an? (?:paid )?(?:subscriber|member)\?|^(?:members?|subscribers?).only\b|\b(?:reached|used|read) (?:all |the |your ).{0,30}(?:article limit|free (?:articles|stories))/i;
const FLAG = /"isAccessibleForFree"\s*:\s*"?false/i;
const GATE_NAME = /paywall|regwall|subscribers?-only|premium-content/i;
const CUT_OFF = /(?:…|\.\.\.)\]?$/;

// In blocks, either side of the text's end. Further off, a notice is about the site as a whole.
const NOTICE_REACH = 5;
const LONGEST_SALES_LINE = 200;
const MOST_BLOCKS_SEARCHED = 1500;
const NEARLY_ALL = 0.8;

/** Whether a notice or a flag stands in for the rest of the text. `spoken` is the text we have. */
export function isPaywalled({ blocks, declarations }, spoken, wordCount) {
  const data = declarations
    .filter(({ attributes }) => attributes.type === 'application/ld+json')
    .map(({ text }) => text)
    .join('');
  const fullCount = Number(/"wordCount"\s*:\s*"?(\d+)/i.exec(data)?.[1]);
  const isShort = wordCount < MIN_ARTICLE_WORDS;
  if (!isShort && fullCount > 0 && wordCount >= NEARLY_ALL * fullCount) return false;

  const last = spoken.at(-1);
  const end = last?.index ?? 0;
  const ending = blocks.slice(Math.max(0, end - NOTICE_REACH), end + NOTICE_REACH);
  if (isShort || wordCount < fullCount / 2 || CUT_OFF.test(textOf(last).slice(-4))) {
    if (FLAG.test(data) || declarations.some(isLockedTier)) return true;
    if (ending.some((block) => says(block, HINT) || isWithin(block, isGate))) return true;
  }
  if (isShort) return blocks.slice(0, MOST_BLOCKS_SEARCHED).some((block) => says(block, NOTICE));

  const notice = ending.findLast((block) => says(block, NOTICE) && !isWithin(block, isApart));
  if (!notice) return false;
  // Some sites send the locked paragraphs too, and leave a script to cover them.
  const paragraph = spoken.findLast(
    (block) => block.length > LONGEST_SALES_LINE && !says(block, NOTICE),
  );
  return !paragraph || (paragraph.index < notice.index && !isWithin(paragraph, isGate));
}

const says = (block, pattern) => block.length <= LONGEST_BOILERPLATE && pattern.test(textOf(block));
const isApart = ({ role }) => role === 'apart';
const isGate = ({ attributes }) =>
  GATE_NAME.test(attributes.class) || GATE_NAME.test(attributes.id);

function isLockedTier({ attributes: { property, name, content } }) {
  return (property ?? name) === 'article:content_tier' && content === 'locked';
}
