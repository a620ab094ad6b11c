import { MAX_QUEUE_LENGTH, NEW_POSTS_SHOWN } from '../config/limits.js';
import { findItems } from '../database/items.js';
import { listWaitingPosts } from '../database/posts.js';
import { withoutRepeats } from '../rules/identity.js';
import { playOrder } from '../rules/playOrder.js';
import { listPicks } from './picks.js';

/** The ids that Play Latest reads. */
export async function latestQueue(app) {
  return playOrder(await listWaitingPosts(app.db, app.clock.now())).slice(0, MAX_QUEUE_LENGTH);
}

export async function unheardPickIds(app) {
  const picks = await listPicks(app);
  return picks.filter(({ listenState }) => listenState !== 'heard').map(({ id }) => id);
}

/** The first posts that Play reaches after the picks. */
export async function listNewPosts(app) {
  const pickIds = await unheardPickIds(app);
  const ids = (await latestQueue(app)).filter((id) => !pickIds.includes(id));
  return withoutRepeats(await findItems(app.db, ids.slice(0, NEW_POSTS_SHOWN)));
}
