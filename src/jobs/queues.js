import { MAX_QUEUE_LENGTH, NEW_POSTS_SHOWN } from '../config/limits.js';
import { findItem, findItems } from '../database/items.js';
import { listWaitingPosts } from '../database/listings.js';
import { findPickable, listSaves } from '../database/saves.js';
import { dayAround } from '../rules/dailyPicks.js';
import { needsFetch, obstacleOf } from '../rules/fullText.js';
import { playOrder } from '../rules/playOrder.js';
import { searchTexts } from './library/searchTexts.js';
import { listPicks } from './picks.js';

/** The ids that Play Latest reads, of all its sites or only of `siteIds`. */
export async function latestQueue(app, siteIds) {
  return playOrder(await listWaitingPosts(app.db, app.clock.now(), siteIds)).slice(
    0,
    MAX_QUEUE_LENGTH,
  );
}

const listUnheardPicks = async (app) => (await listPicks(app)).filter(({ isHeard }) => !isHeard);

/** The ids that Play starts with: the picks, and a save with text for each pick that has none yet. */
export async function picksQueue(app) {
  const picks = await listUnheardPicks(app);
  const ids = picks.map(({ id }) => id);
  const day = dayAround(app.clock.now());
  for (let wanted = picks.filter(obstacleOf).length; wanted > 0; wanted -= 1) {
    const id = await findPickable(app.db, { day, samples: false, outcomes: [], except: ids });
    if (!id) break;
    ids.push(id);
  }
  return ids;
}

/** The first posts that Play reaches after the picks. */
export async function listNewPosts(app) {
  const pickIds = (await listUnheardPicks(app)).map(({ id }) => id);
  const ids = (await latestQueue(app)).filter((id) => !pickIds.includes(id));
  return findItems(app.db, ids.slice(0, NEW_POSTS_SHOWN));
}

/** The ids to play for a view of the Library (see listSaves). What was heard plays only if all was. */
export async function savesQueue(app, view) {
  const now = app.clock.now();
  async function gather(filter) {
    const items = [];
    for (const list of [
      (options) => listSaves(app.db, options),
      (options) => searchTexts(app, options),
    ]) {
      for (let page = {}; page.next !== null && items.length < MAX_QUEUE_LENGTH;) {
        page = await list({ search: '', ...view, filter, now, after: page.next });
        items.push(...page.items.filter((item) => !obstacleOf(item) || needsFetch(item)));
      }
    }
    return items.slice(0, MAX_QUEUE_LENGTH).map(({ id }) => id);
  }
  const unheard = view.filter === 'all' ? await gather('unheard') : [];
  return unheard.length > 0 ? unheard : gather(view.filter);
}

/** What the end of the item `id` leads to: the one queued after it, or the next of the day's. */
export async function findItemAfter(app, { id, queuedId }) {
  const ids = queuedId
    ? [queuedId]
    : [...new Set([...(await picksQueue(app)), ...(await latestQueue(app))])];
  const nextId = ids[ids.indexOf(id) + 1];
  return nextId ? findItem(app.db, nextId) : null;
}
