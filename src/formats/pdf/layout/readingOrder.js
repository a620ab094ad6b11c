// Every pair of blocks is compared. A page with more than this is a map or a chart.
const MOST_BLOCKS = 250;

/**
 * Blocks in the order a person reads them. Most files draw text in that order, so it is kept,
 * except that a block waits for those straight above it and straight to its left.
 */
export function inReadingOrder(blocks) {
  if (blocks.length > MOST_BLOCKS) return blocks;
  const waiting = blocks.map((block) => ({ block, followers: [], waitsFor: 0 }));
  for (const first of waiting) {
    first.followers = waiting.filter(({ block }) => comesBefore(first.block, block));
    for (const follower of first.followers) follower.waitsFor += 1;
  }

  const ordered = [];
  const isReady = (entry) => entry?.waitsFor === 0;
  for (let next = 0; waiting.length > 0;) {
    // Carrying on from the last block finishes a column that was drawn out of turn.
    if (!isReady(waiting[next])) next = Math.max(waiting.findIndex(isReady), 0);
    const [{ block, followers }] = waiting.splice(next, 1);
    for (const follower of followers) follower.waitsFor -= 1;
    ordered.push(block);
  }
  return ordered;
}

function comesBefore(a, b) {
  if (a.bottom <= b.top) return a.left < b.right && b.left < a.right;
  return a.top < b.bottom && a.right < b.left;
}
