import { lengthOf } from '../markup/blocks.js';
import { holds, isLeftOut } from '../markup/boxes.js';
import { isTeaser } from './shapes.js';

const MOST_LEVELS = 6;
const MOST_NEIGHBOURS = 300;
// The score that the boxes on one side must add up to, to be taken in.
const LEAST_GAIN_UNDER_HEADLINE = 180;
const LEAST_GAIN = 400;
const LEAST_GAIN_OF_LIKE_PART = 60;
const NEIGHBOUR_COST = 25;
// Cards and sidebars may score well, but not for their length.
const LEAST_DENSITY = 0.45;
const DOUBTFUL_LENGTH = 900;
const DOUBTFUL_FRACTION = 0.4;

/**
 * The best box, with the parts of the article that lie beside it: an opening set apart, the text
 * after an advert, or a recipe. Gives `{ box, first, end }`.
 */
export function widenBody(best, blocks, headline) {
  const body = { box: best, first: best.first, end: best.end };
  const isUnderHeadline = headline?.index < best.first;
  const above = { gain: 0, isFinished: holds(best, headline) };
  const below = { gain: 0, isFinished: false };
  const isLikeBest = createLikenessTest(best);

  function takeIn(side, neighbours, least) {
    for (const box of neighbours) {
      // The headline ends the search upwards, and comments, a menu or a footer end it downwards.
      side.isFinished ||= side === above ? box.end <= headline?.index + 1 : box.role === 'apart';
      if (side.isFinished) return;
      const score = isLeftOut(box) || isTeaser(box, blocks) ? -NEIGHBOUR_COST : box.score;
      side.gain += score < LEAST_DENSITY * box.length ? Math.min(0, score) : score;
      if (score <= 0) continue;
      const isPart = (score >= LEAST_GAIN_OF_LIKE_PART && isLikeBest(box)) || isRecipe(box);
      if (!isPart && side.gain < least) continue;
      side.gain = 0;
      body.box = box.parent;
      body.first = Math.min(body.first, box.first);
      body.end = Math.max(body.end, box.end);
    }
  }

  let levels = 0;
  for (let box = best; levels < MOST_LEVELS && mayContinueOutside(box); box = box.parent) {
    const { children } = box.parent;
    if (children.length === 1) continue;
    levels += 1;
    const at = children.indexOf(box);
    const earlier = children.slice(Math.max(0, at - MOST_NEIGHBOURS), at).reverse();
    takeIn(above, earlier, isUnderHeadline ? LEAST_GAIN_UNDER_HEADLINE : LEAST_GAIN);
    takeIn(below, children.slice(at + 1, at + MOST_NEIGHBOURS), LEAST_GAIN);
  }
  const widest = isDoubtful(body, blocks) ? wholeRegion(body, headline) : body;
  // These boxes hold the article, so none may be left out for its role.
  for (let box = best; box !== widest.box; box = box.parent) box.role = '';
  return widest;
}

function isDoubtful({ box, first, end }, blocks) {
  return (
    box.role !== 'body' &&
    end - first < MOST_NEIGHBOURS &&
    lengthOf(blocks.slice(first, end)) < DOUBTFUL_LENGTH
  );
}

// A few lines in a far longer <article> or <main> are one step of a guide, or one card of many.
function wholeRegion(body, headline) {
  for (let { box } = body; box.parent && box.name !== 'body'; box = box.parent) {
    const isRegion =
      box.name === 'article' || box.name === 'main' || box.role === 'body' || holds(box, headline);
    if (isRegion && body.box.prose < DOUBTFUL_FRACTION * box.prose)
      return { box, first: box.first, end: box.end };
    if (holds(box, headline)) break;
  }
  return body;
}

const mayContinueOutside = ({ parent, name }) => parent && name !== 'article' && name !== 'main';

const kindOf = ({ name, attributes }) => `${name}.${attributes.class?.replace(/\d/g, '') ?? ''}`;

// The box with most of the text of `box`, then the one with most of that, and so on.
function mainLine(box) {
  const line = [];
  for (let each = box; each; each = each.children.find((child) => child.length > box.length / 2)) {
    line.push(each);
  }
  return line;
}

// A part of the same article is set in the same kind of box, or is a paragraph just outside it.
function createLikenessTest(best) {
  const paragraph = best.children.findLast(({ name }) => name === 'p');
  const kinds = [best, paragraph].filter((box) => box && isDistinctive(box)).map(kindOf);
  return (box) =>
    (box.name === 'p' &&
      box.parent === best.parent &&
      box.attributes.class === paragraph?.attributes.class) ||
    mainLine(box).some((each) => kinds.includes(kindOf(each)));
}

const isDistinctive = ({ name, attributes, parent }) =>
  attributes.class || name === 'section' || parent?.name === 'article';

// Ingredients and steps are too short to score, but sit under headings in the <article> itself.
function isRecipe(box) {
  const isHeadedList = ({ children: [first, second] }) =>
    first?.setting.heading > 0 && /^[uo]l$/.test(second?.name);
  return box.parent.name === 'article' && mainLine(box).some(isHeadedList);
}
