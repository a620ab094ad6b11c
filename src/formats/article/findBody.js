import { holds } from './boxes.js';
import { isLeftOut } from './roles.js';
import { isTeaser } from './shapes.js';

// A block earns a point a letter, less these, so that labels and links count against their box.
const BLOCK_COST = 25;
const LINK_COST = 1.5;
// Each step outwards loses some of the score, so a wider box must add real prose to win.
const PASSED_UP = 0.75;
const TRUST_IN_CLUTTER = 0.3;
const TRUST_IN_NAMED_BODY = 1.25;
const LEAST_PART_SCORE = 100;
const PART_SEARCH_LEVELS = 3;

/** The box that holds the most prose with the least else. `headline` is a block, if one is known. */
export function findBody({ blocks, root }, headline) {
  const scores = scoreBoxes(root, blocks);
  let best = root;
  let bestMerit = 0;

  function consider(box, outerTrust) {
    const trust = Math.min(outerTrust, trustIn(box, headline));
    if (trust === 0) return;
    const merit = scores.get(box) * trust * (box.role === 'body' ? TRUST_IN_NAMED_BODY : 1);
    if (merit > 0 && merit >= bestMerit && !isPartOfText(box)) [best, bestMerit] = [box, merit];
    for (const child of box.children) consider(child, trust);
  }

  consider(root, 1);
  return withOtherParts(best, scores);
}

// However long a list or a quotation is, the lines around it belong with it.
const isPartOfText = ({ name }) => /^(?:p|[uod]l|li|blockquote)$/.test(name);

function scoreBoxes(root, blocks) {
  const scores = new Map();
  for (const { box, length, linkLength, clutterLength } of blocks) {
    const prose = Math.max(0, length - LINK_COST * Math.max(linkLength, clutterLength));
    scores.set(box, (scores.get(box) ?? 0) + prose - BLOCK_COST);
  }

  function addUp(box) {
    let score = scores.get(box) ?? 0;
    for (const child of box.children) score += addUp(child);
    scores.set(box, score);
    if (box.role === 'data') return 0;
    if (isLeftOut(box) || isTeaser(box, blocks)) return -BLOCK_COST;
    const isWrapper = box.end - box.first === 1 || box.length === box.parent?.length;
    return isWrapper ? score : score * PASSED_UP;
  }

  addUp(root);
  return scores;
}

function trustIn(box, headline) {
  if (!isLeftOut(box) || holds(box, headline)) return 1;
  return box.role === 'clutter' || (box.role === 'apart' && box.holdsMain) ? TRUST_IN_CLUTTER : 0;
}

// Adverts and folds cut an article into parts, and the first or last may be a single paragraph.
function withOtherParts(best, scores) {
  const paragraph = best.children.findLast(({ name }) => name === 'p');
  const path = [];
  let body = best;
  for (let box = best; mayContinueOutside(box); box = box.parent) {
    if (path.length === PART_SEARCH_LEVELS) break;
    path.unshift(kindOf(box));
    const siblings = box.parent.children.filter((child) => child !== box);
    const hasProse = (kinds) =>
      follow(siblings, kinds).some((part) => scores.get(part) >= LEAST_PART_SCORE);
    const isDistinctive = box.parent.name === 'article' || !path.every(isFeatureless);
    const isWrapper = paragraph && box.length === best.length;
    if ((isDistinctive && hasProse(path)) || (isWrapper && hasProse([kindOf(paragraph)]))) {
      body = box.parent;
    }
  }
  return body;
}

const mayContinueOutside = (box) =>
  box.parent && box.name !== 'article' && box.name !== 'main' && !isLeftOut(box);
const kindOf = ({ name, attributes }) => `${name}.${attributes.class?.replace(/\d/g, '') ?? ''}`;
const isFeatureless = (kind) => /^(?:div|table|tbody|tr|td)\.$/.test(kind);

// The boxes reached from `boxes` by stepping down through these kinds.
function follow(boxes, [kind, ...deeper]) {
  const alike = boxes.filter((box) => !isLeftOut(box) && kindOf(box) === kind);
  if (deeper.length === 0) return alike;
  const children = alike.flatMap((box) => box.children);
  return follow(children, deeper);
}
