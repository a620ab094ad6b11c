import { buildContent } from '../../text/content.js';
import { textOf, toPart } from './blocks.js';
import { readOutline } from './outline.js';
import { spokenBlocks } from './spokenBlocks.js';

const MORE_MARKER =
  /^\W{0,3}(?:read more|continue reading|keep reading|read the (?:rest|full|whole|entire))\b|^[[(](?:more)?(?:…|\.\.\.)[\])]$/i;

/** A feed entry's HTML as content. */
export function readMarkup(html) {
  // A feed has no menus, so its links are the writer's own.
  const { blocks, root } = readOutline(html, () => false);
  const spoken = spokenBlocks(blocks, unwrap(root));
  // A closing "Read more" is how a summary is told from a whole post, so it stays.
  const rest = blocks.slice((spoken.at(-1)?.index ?? -1) + 1);
  const marker = rest.find((block) => MORE_MARKER.test(textOf(block)));
  return buildContent((marker ? [...spoken, marker] : spoken).map(toPart));
}

// A box around the whole entry is the entry, even if its class is "newsletter".
function unwrap(root) {
  let box = root;
  while (box.children[0]?.length === box.length && box.children[0].role !== 'data')
    [box] = box.children;
  return box;
}
