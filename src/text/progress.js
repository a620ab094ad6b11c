import { indexAt } from './content.js';
import { remembered } from './remembered.js';

// Progress is the fraction of the spoken text that lies before a position.

// How many spoken characters come before each block, and then in all.
const spokenBefore = remembered((blocks) => {
  let total = 0;
  return [0].concat(
    blocks.map(({ isSpoken, start, end }) => (total += isSpoken ? end - start : 0)),
  );
});

export function progressAt({ blocks }, position) {
  const totals = spokenBefore(blocks);
  const index = indexAt(blocks, position);
  const inside = blocks[index]?.isSpoken ? Math.max(0, position - blocks[index].start) : 0;
  return (totals[index] + inside) / (totals.at(-1) || 1);
}

export function positionAt({ blocks }, progress) {
  const totals = spokenBefore(blocks);
  const wanted = Math.max(0, Math.min(Math.round(progress * totals.at(-1)), totals.at(-1) - 1));
  const index = totals.findIndex((total) => total > wanted) - 1;
  return index < 0 ? 0 : blocks[index].start + wanted - totals[index];
}
