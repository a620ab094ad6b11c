import { MAX_PAGE_BYTES } from '../../config/limits.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { runSteps } from '../../text/steps.js';
import { isBlock, textOf } from '../markup/blocks.js';
import { readOutline } from '../markup/outline.js';
import { toParts } from '../markup/parts.js';
import { toContent } from '../markup/toContent.js';
import { withoutBackMatter, withoutMailFooter } from './backMatter.js';
import { createPageRoles, DOCUMENT_ROLES } from './roles.js';
import { shownBlocks } from './shownBlocks.js';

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
  const roles = isWhole ? DOCUMENT_ROLES : createPageRoles();
  const outline = yield* readOutline(html, { roles, isWhole, keepsAnchors: Boolean(onAnchor) });
  refuseIfLarger(outline.size, MAX_PAGE_BYTES);
  const { root, blocks } = outline;
  let shown = yield* shownBlocks(outline, { box: root, first: 0, end: blocks.length }, { isWhole });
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
