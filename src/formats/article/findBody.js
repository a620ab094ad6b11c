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
const TRUST_IN_CLUTTER = 0.3;
const TRUST_IN_NAMED_BODY = 1.25;
const MOST_OF_ARTICLE = 0.7;
const HEADLINE_REACH = 5;
const LONGEST_FOOTER = 8000;
const LEAST_STORY_PROSE = 250;

/**
 * Steps that give the article's `box`, and the blocks of it from `first` up to `end` that are the
 * article. `headline` is a block, if one is known.
 */
export function* findBody({ blocks, boxes, root }, headline) {
  const story = storyOf(headline);
  const wordyTables = [];
  yield* eachInSteps(blocks, scoreBlock);
  yield* eachInSteps(boxes, (box) => {
    if (box.name === 'table' && box.setting.table.isWordy) wordyTables.push(box);
    if (box.name === 'article' && isNextStory(box, story, blocks)) box.role = 'hidden';
    if (box.role === 'apart' && isMisnamedFooter(box, root)) box.role = 'body';
    if (box.parent) box.parent.score += scorePassedUp(box, blocks);
  });

  let best = root;
  let bestMerit = 0;
  yield* eachInSteps([...boxes].reverse(), (box) => {
    box.trust = Math.min(box.parent?.trust ?? 1, trustIn(box, headline));
    const merit = box.score * box.trust * (box.role === 'body' ? TRUST_IN_NAMED_BODY : 1);
    if (merit > 0 && merit >= bestMerit && !isPartOfText(box)) [best, bestMerit] = [box, merit];
  });
  const body = widenBody(best, blocks, headline);
  // Tables are not spoken, so one of paragraphs that is most of the article is read as prose.
  for (const { length, setting } of wordyTables) {
    if (length > MOST_OF_ARTICLE * body.box.prose) setting.table.isData = false;
  }
  return body;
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

function trustIn(box, headline) {
  if (holds(box, headline)) return 1;
  if (!isLeftOut(box)) return 1;
  if (box.role === 'hidden') return 0;
  return box.role !== 'apart' || box.holdsMain || opensArticle(box, headline)
    ? TRUST_IN_CLUTTER
    : 0;
}

// Bare paragraphs straight under the headline are not comments, whatever their box is called.
function opensArticle({ first, children }, headline) {
  const isNext = first > headline?.index && first <= headline.index + 1;
  return isNext && children.slice(0, 10).filter(({ name }) => name === 'p').length > 2;
}
