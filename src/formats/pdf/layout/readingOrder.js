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
  while (waiting.length > 0) {
    const ready = waiting.findIndex(({ waitsFor }) => waitsFor === 0);
    const [{ block, followers }] = waiting.splice(Math.max(ready, 0), 1);
    for (const follower of followers) follower.waitsFor -= 1;
    ordered.push(block);
  }
  return ordered;
}

function comesBefore(a, b) {
  if (a.bottom <= b.top) return a.left < b.right && b.left < a.right;
  return a.top < b.bottom && a.right < b.left;
}
