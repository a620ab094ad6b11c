const READ_MORE =
  /(?:^|[.…!?\]"”»→]\s*)[[(]?(?:read more|continue reading|keep reading|read the (?:rest|full|whole|entire))\b.{0,120}$|\[(?:…|\.\.\.)\]\s*$|\(more(?:…|\.\.\.)\)\s*$/im;
const ENDING_LENGTH = 300;
const TRAILS_OFF = /(?:…|\.\.\.)$/;
const STOPS_MIDWAY = /[\p{L},;]$/u;
// Under a title, a single paragraph of this many words or fewer is a description of the post.
const LONGEST_DESCRIPTION = 60;

export const promisesMore = (text) => READ_MORE.test(text.slice(-ENDING_LENGTH));

/** Whether a feed's short text is only the opening of its post, as far as the entry itself shows. */
export function looksCutOff({ text, blocks }, { wordCount, title, hasOnlySummary }) {
  if (promisesMore(text) || TRAILS_OFF.test(text)) return true;
  const isOneParagraph = blocks.filter(({ isSpoken }) => isSpoken).length === 1;
  // Short notes have no title, and often no full stop.
  if (!title || !isOneParagraph) return false;
  return hasOnlySummary || wordCount <= LONGEST_DESCRIPTION || STOPS_MIDWAY.test(text);
}
