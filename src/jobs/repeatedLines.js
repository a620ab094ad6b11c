import { readSiteLines, writeSiteLines } from '../database/siteLines.js';
import { findRepeatedLines, rememberLines, withoutRepeatedLines } from '../rules/repeatedLines.js';
import { loadItem, replaceContent } from './content.js';

/**
 * Learns how the site at `url` opens and closes its posts from new `items` of its own, and returns a
 * function that takes those lines out of what is spoken of a content.
 */
export async function learnRepeatedLines(app, url, items) {
  if (items.length === 0) return (content) => content;
  const remembered = await readSiteLines(app.db, url);
  const posts = rememberLines(remembered, items);
  await writeSiteLines(app.db, url, posts);
  const [known, repeated] = [remembered, posts].map(findRepeatedLines);

  // The posts that a line was first met in were stored before it was known to repeat.
  const isNews = (line) => repeated.has(line) && !known.has(line);
  for (const { id } of remembered.filter(({ lines }) => lines.some(isNews))) {
    const item = await loadItem(app, id);
    if (item) await replaceContent(app, item, withoutRepeatedLines(item.content, repeated));
  }
  return (content) => withoutRepeatedLines(content, repeated);
}
