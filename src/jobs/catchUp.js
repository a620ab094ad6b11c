import { checkAllFeeds } from './feeds/checkFeeds.js';
import { prepareItems } from './fullText.js';
import { preparePicks } from './picks.js';
import { listNewPosts } from './queues.js';

/** Checks the feeds and gets ready to play offline. Runs on opening and in the background. */
export async function catchUp(app) {
  await Promise.all([checkAllFeeds(app), preparePicks(app)]);
  await prepareForOffline(app);
}

/** Fetches the text of the picks and of the first posts that Play would reach, and no more. */
export async function prepareForOffline(app) {
  await preparePicks(app);
  const posts = await listNewPosts(app);
  await prepareItems(
    app,
    posts.filter(({ readState }) => readState !== 'ok').map(({ id }) => id),
  );
}
