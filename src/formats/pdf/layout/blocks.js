import { addTo, commonest } from './tally.js';
import { endsSentence, startsInLowerCase } from './wording.js';

// Distances between baselines, in ems.
const USUAL_LEADING = 1.3;
const WIDEST_LEADING = 2.8;
const SLACK = 1.18;

/** Stacks evenly spaced lines into blocks: `{ lines, left, right, top, bottom }`. */
export function findBlocks(lines) {
  const leading = measureLeading(lines);
  const blocks = [];
  let block = null;
  lines.forEach((line, index) => {
    const above = lines[index - 1];
    const step = above ? stepDown(above, line) : Infinity;
    if (step > leading * SLACK && !(step < WIDEST_LEADING && runsOn(above, line))) {
      block = { lines: [], left: line.left, right: line.right, top: line.y - line.size * 0.7 };
      blocks.push(block);
    }
    block.lines.push(line);
    block.left = Math.min(block.left, line.left);
    block.right = Math.max(block.right, line.right);
    block.bottom = line.y;
  });
  return blocks;
}

function stepDown(above, line) {
  const isBelow =
    line.y > above.y && line.left < above.right && line.right > above.left - line.size * 4;
  return isBelow ? (line.y - above.y) / Math.min(above.size, line.size) : Infinity;
}

const runsOn = (above, line) =>
  startsInLowerCase(line.text) && !endsSentence(above.text) && !above.isRow;

// Measured where a sentence runs on, so that the gaps between short paragraphs don't count.
function measureLeading(lines) {
  const steps = new Map();
  for (let index = 1; index < lines.length; index += 1) {
    const step = stepDown(lines[index - 1], lines[index]);
    if (step < WIDEST_LEADING && runsOn(lines[index - 1], lines[index]))
      addTo(steps, Math.round(step * 20) / 20);
  }
  return commonest(steps) ?? USUAL_LEADING;
}
