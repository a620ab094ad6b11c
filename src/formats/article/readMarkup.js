import { runSteps } from '../../text/steps.js';
import { withoutBackMatter, withoutMailFooter } from './backMatter.js';
import { isBlock, textOf } from './blocks.js';
import { readOutline } from './outline.js';
import { outlineOfParagraphs } from './outlineBuilder.js';
import { toParts } from './parts.js';
import { shownBlocks } from './shownBlocks.js';
import { toContent } from './toContent.js';

const MORE_MARKER =
  /^(?:\W{0,3}(?:read more|continue reading|keep reading|read the (?:rest|full|whole|entire))\b.{0,120}|[[(](?:more)?(?:…|\.\.\.)[\])])$/i;
const MARKER_REACH = 10;

/**
 * The HTML of a feed entry or a chapter as content. The options are:
 * - `isWhole`: all of it is the writer's, so nothing is dropped as clutter.
 * - `resolvePicture(src)` gives what to store as a picture's address, or null to drop the picture.
 * - `onAnchor(id, blockIndex)` is told the block at or after each id. After the last block, the
 *   index is the number of blocks.
 */
export const readMarkup = (html, baseUrl, options) =>
  runSteps(readMarkupSteps(html, baseUrl, options));

export function* readMarkupSteps(html, baseUrl, options = {}) {
  const { isWhole = false, onAnchor } = options;
  const outline =
    outlineOfParagraphs(html, isWhole) ??
    (yield* readOutline(html, { isWhole, keepsAnchors: Boolean(onAnchor) }));
  const { root, blocks } = outline;
  let shown = yield* shownBlocks(outline, { box: root, first: 0, end: blocks.length });
  if (!isWhole) {
    shown = withoutBackMatter(withoutMailFooter(shown));
    keepMoreMarker(shown, blocks);
  }
  const parts = yield* toParts(shown, outline.anchors, baseUrl, options);
  return yield* toContent(parts);
}

// A closing "Read more" is how a summary is told from a whole post, so it stays, unspoken.
function keepMoreMarker(shown, blocks) {
  const last = shown.findLast(isBlock);
  const from = last?.index ?? 0;
  const marker = blocks
    .slice(from, from + MARKER_REACH)
    .find((block) => MORE_MARKER.test(textOf(block)));
  if (!marker) return;
  marker.use = 'unspoken';
  if (marker !== last) shown.push(marker);
}
