import { holds, isLeftOut } from '../markup/boxes.js';
import { eachInSteps } from '../markup/eachInSteps.js';
import { isTeaser } from './shapes.js';
import { widenBody } from './widenBody.js';

// A block earns a point a letter, less these, so that labels and links count against their box.
const BLOCK_COST = 25;
const LISTED_BLOCK_COST = 8;
const LINK_COST = 1.5;
// Each step outwards loses some of the score, so a wider box must add real prose to win.
const PASSED_UP = 0.75;
const CLUTTER_WEIGHT = 0.3;
const NAMED_BODY_WEIGHT = 1.25;
const MOST_OF_ARTICLE = 0.7;
const HEADLINE_REACH = 5;
const LONGEST_FOOTER = 8000;
const LEAST_STORY_PROSE = 250;

/**
 * Steps that give the article's `box`, and the blocks of it from `first` up to `end` that are the
 * article. `headline` is a block, if one is known. On the way, they correct roles in the outline.
 */
export function* findBody(outline, headline) {
  const { blocks, boxes } = outline;
  yield* scoreBoxes(outline, headline);
  const body = widenBody(yield* findBestBox(outline, headline), blocks, headline);
  readWordyTablesAsProse(boxes, body);
  return body;
}

// Boxes are listed children first, so each score is whole before it is passed up.
function* scoreBoxes({ blocks, boxes, root }, headline) {
  const story = storyOf(headline);
  yield* eachInSteps(blocks, scoreBlock);
  yield* eachInSteps(boxes, (box) => {
    if (box.name === 'article' && isNextStory(box, story, blocks)) box.role = 'hidden';
    if (box.role === 'apart' && isMisnamedFooter(box, root)) box.role = 'body';
    if (box.parent) box.parent.score += scorePassedUp(box, blocks);
  });
}

// Parents first, so that each box takes on the lowest weight around it.
function* findBestBox({ boxes, root }, headline) {
  let best = root;
  let bestScore = 0;
  yield* eachInSteps([...boxes].reverse(), (box) => {
    box.weight = Math.min(box.parent?.weight ?? 1, weightOf(box, headline));
    const score = box.score * box.weight * (box.role === 'body' ? NAMED_BODY_WEIGHT : 1);
    if (score > 0 && score >= bestScore && !isPartOfText(box)) [best, bestScore] = [box, score];
  });
  return best;
}

// Tables are not spoken, so one of paragraphs that is most of the article is read as prose.
function readWordyTablesAsProse(boxes, body) {
  for (const { length, setting } of boxes.filter(({ name }) => name === 'table')) {
    if (setting.table.isWordy && length > MOST_OF_ARTICLE * body.box.prose)
      setting.table.isData = false;
  }
}

// However long a list, a table or a quotation is, the lines around it belong with it.
const isPartOfText = ({ name, setting }) =>
  /^(?:p|pre|h\d|[uod]l|li|blockquote)$/.test(name) || setting.table?.isData;

function scoreBlock({ box, length, linkLength, clutterLength, isHeading }) {
  const { item, pre, table } = box.setting;
  const isListed = linkLength === 0 && (isHeading || item || pre || table?.isData);
  const prose = Math.max(0, length - LINK_COST * Math.max(linkLength, clutterLength));
  box.score += prose - (isListed ? LISTED_BLOCK_COST : BLOCK_COST);
}

function scorePassedUp(box, blocks) {
  if (isLeftOut(box) || isTeaser(box, blocks)) return -BLOCK_COST;
  const isWrapper = box.end - box.first === 1 || box.length === box.parent.length;
  return isWrapper ? box.score : box.score * PASSED_UP;
}

// The <article> that has both the headline and a story under it.
function storyOf(headline) {
  let box = headline?.box;
  while (box && box.name !== 'article') box = box.parent;
  return box?.prose >= LEAST_STORY_PROSE ? box : null;
}

function isNextStory({ first, parent, attributes }, story, blocks) {
  if (!story || first < story.end) return false;
  if (parent === story.parent && attributes.class === story.attributes.class) return true;
  return blocks.slice(first, first + HEADLINE_REACH).some(({ box }) => box.setting.heading === 1);
}

// Comments and consent forms may be most of a page, but a footer never is.
function isMisnamedFooter({ prose, attributes }, root) {
  const names = `${attributes.class} ${attributes.id}`;
  return prose > Math.max(LONGEST_FOOTER, root.length / 2) && /footer/i.test(names);
}

function weightOf(box, headline) {
  if (holds(box, headline)) return 1;
  if (!isLeftOut(box)) return 1;
  if (box.role === 'hidden') return 0;
  return box.role !== 'apart' || box.holdsMain || opensArticle(box, headline) ? CLUTTER_WEIGHT : 0;
}

// Bare paragraphs straight under the headline are not comments, whatever their box is called.
function opensArticle({ first, children }, headline) {
  const isNext = first > headline?.index && first <= headline.index + 1;
  return isNext && children.slice(0, 10).filter(({ name }) => name === 'p').length > 2;
}
