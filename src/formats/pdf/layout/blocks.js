import { addTo, commonest } from './counts.js';
import { runsOn } from './wording.js';

// Distances are in ems.
const USUAL_LEADING = 1.3;
const WIDEST_LEADING = 2.8;
const DEEPEST_INDENT = 4;
const SLACK = 1.18;

/** Stacks evenly spaced lines into blocks: `{ lines, left, right, top, bottom }`. */
export function findBlocks(lines) {
  const steps = lines.map((line, index) => stepDown(lines[index - 1], line));
  // Leading is measured where a sentence runs on, so that gaps between paragraphs don't count.
  const leadings = new Map(lines.map(({ size }) => [Math.round(size), new Map()]));
  const isMidSentence = lines.map((line, index) => {
    const isSo = steps[index] < WIDEST_LEADING && runsOn(lines[index - 1], line);
    if (isSo) addTo(leadings.get(Math.round(line.size)), steps[index]);
    return isSo;
  });

  function staysInBlock({ size }, index) {
    const seen = leadings.get(Math.round(size));
    // A step seen only once may be from a running header to the rest of last page's sentence.
    if (isMidSentence[index] && seen.get(steps[index]) > 1) return true;
    const leading = commonest(seen);
    return steps[index] <= (seen.get(leading) > 1 ? leading : USUAL_LEADING) * SLACK;
  }

  const blocks = [];
  lines.forEach((line, index) => {
    const { left, right, y, size } = line;
    if (!staysInBlock(line, index)) blocks.push({ lines: [], left, right, top: y - size * 0.7 });
    const block = blocks.at(-1);
    block.lines.push(line);
    block.left = Math.min(block.left, left);
    block.right = Math.max(block.right, right);
    block.bottom = y;
  });
  return blocks;
}

function stepDown(above, line) {
  if (!above || line.y <= above.y || line.left > above.right) return Infinity;
  if (line.right < above.left - DEEPEST_INDENT * line.size) return Infinity;
  // A page number may be set as close as the next line would be, but not flush with the text.
  if (Math.abs(line.left - above.left) > 1 && /^\d+$/.test(line.text)) return Infinity;
  return Math.round((20 * (line.y - above.y)) / Math.min(above.size, line.size)) / 20;
}
