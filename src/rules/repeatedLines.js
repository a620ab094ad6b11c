import { textIn } from '../text/content.js';
import { fingerprint } from '../text/fingerprint.js';

const OPENING_BLOCKS = 2;
const CLOSING_BLOCKS = 5;
const FEWEST_POSTS = 3;
const POSTS_REMEMBERED = 12;
const KEY_LENGTH = 40;

// A post is remembered as `{ id, body, lines }`, where all three are fingerprints.

function keyOf(content, block) {
  const text = textIn(content, block);
  return fingerprint(
    `${text.length}${text.slice(0, KEY_LENGTH)}${text.slice(KEY_LENGTH).slice(-KEY_LENGTH)}`,
  );
}

function edgesOf({ blocks }) {
  const spoken = blocks.filter(({ isSpoken }) => isSpoken);
  return spoken.length < 2
    ? []
    : spoken.filter(
        (_, index) => index < OPENING_BLOCKS || index >= spoken.length - CLOSING_BLOCKS,
      );
}

/** The `remembered` posts of a site, with those of `items` added. Copies of one text count once. */
export function rememberLines(remembered, items) {
  const added = items.slice(0, POSTS_REMEMBERED).map(({ id, content }) => {
    const lines = edgesOf(content).map((block) => keyOf(content, block));
    return { id, body: fingerprint(`${content.text.length}${lines}`), lines };
  });
  const posts = [...added, ...remembered].filter(({ lines }) => lines.length > 0);
  const isFirstOfKind = (post, index) =>
    posts.findIndex(({ id, body }) => id === post.id || body === post.body) === index;
  return posts.filter(isFirstOfKind).slice(0, POSTS_REMEMBERED);
}

export function findRepeatedLines(remembered) {
  const lines = remembered.flatMap((post) => [...new Set(post.lines)]);
  return new Set(
    lines.filter((line) => lines.filter((other) => other === line).length >= FEWEST_POSTS),
  );
}

/** `content` with its opening and closing paragraphs unspoken if they are among the `repeated`. */
export function withoutRepeatedLines(content, repeated) {
  if (repeated.size === 0) return content;
  const edges = edgesOf(content);
  const isRepeated = (block) => Boolean(block) && repeated.has(keyOf(content, block));
  // Many posts have a "Conclusion". A heading goes only with what is under it.
  const skipped = edges.filter(
    (block, index) =>
      isRepeated(block) &&
      (block.type !== 'heading' || index === edges.length - 1 || isRepeated(edges[index + 1])),
  );
  if (skipped.length === 0 || skipped.length === edges.length) return content;
  return {
    ...content,
    blocks: content.blocks.map((block) =>
      skipped.includes(block) ? { ...block, isSpoken: false } : block,
    ),
  };
}
