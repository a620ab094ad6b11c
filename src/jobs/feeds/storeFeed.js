import { writeIcon } from '../../database/pictures.js';
import { readSeenKeys, writeSeenKeys } from '../../database/seenEntries.js';
import { findSite, updateSite } from '../../database/sites.js';
import { runStepsYielding } from '../../text/steps.js';
import { atomic } from '../atomic.js';
import { learnRepeatedLines } from '../repeatedLines.js';
import { withYielding } from '../yielding.js';
import { addPosts } from './addPosts.js';
import { findNews } from './findNews.js';

/** Adds a feed's new entries as posts, together with the fields of the site's `check` or not at all. */
export async function storeFeed(app, site, answer, letOthersIn = withYielding(app.clock)) {
  const seenKeys = (await readSeenKeys(app.db, [site.id]))(site.id);
  const news = await runStepsYielding(findNews(app, site, { ...answer, seenKeys }), letOthersIn);
  const write = atomic(writeNews, { isLong: news.laterBatches.length > 0 });
  const changedSite = await write(app, site, { ...news, icon: answer.feed.icon }, letOthersIn);
  // What an earlier address answered says nothing of the site now.
  if (changedSite?.feedUrl === site.feedUrl) await storeFeed(app, changedSite, answer, letOthersIn);
}

// If the site changed while its feed was being read, writes nothing and resolves to it as it is now.
async function writeNews(app, asRead, news, letOthersIn) {
  const { db } = app;
  const { id } = asRead;
  const { posts, laterBatches, samples, fields, icon } = news;
  const stored = await findSite(db, id);
  if (JSON.stringify(stored) !== JSON.stringify(asRead)) return stored;

  const site = { ...stored, ...fields };
  const skipRepeated = await learnRepeatedLines(app, site.homeUrl, [...posts, ...samples]);
  async function add(batch) {
    for (const post of batch) post.content = skipRepeated(post.content);
    if (batch.length > 0) await addPosts(app, site, batch.reverse());
  }
  // Of rows that tie the later leads, so a feed's first entry goes in last.
  for (const steps of laterBatches.reverse()) await add(await runStepsYielding(steps, letOthersIn));
  await add(posts);
  if (icon) await writeIcon(db, site.homeUrl, icon, { isFallback: true });
  await writeSeenKeys(db, { [id]: news.newKeys });
  await updateSite(db, id, fields);
  return null;
}
