import { PICK_TRIES_PER_DAY, PICKS_PER_DAY } from '../config/limits.js';
import { sampleArticles } from '../data/samples.js';
import {
  findPickable,
  forgiveFailures,
  hasOwnSaves,
  hasSavesToHear,
  markPicked,
  readFailCount,
  updateArticle,
} from '../database/articles.js';
import { readPicks, writePicks } from '../database/dailyPicks.js';
import { findItems } from '../database/items.js';
import { nextTryAt, pickableFetchStates, WITH_TEXT } from '../rules/dailyPicks.js';
import { needsFetch, obstacleOf } from '../rules/fullText.js';
import { isSetAside } from '../rules/listenState.js';
import { dayOf, startOfDay } from '../text/calendar.js';
import { prepareItem } from './fullText.js';

const SAMPLE_IDS = sampleArticles.map(({ id }) => id);

/** Today's picks. One that was snoozed, dropped or deleted keeps its slot, but is not listed. */
export async function listPicks(app) {
  const now = app.clock.now();
  const { articleIds } = await readPicks(app.db, dayOf(now));
  const picks = await findItems(app.db, articleIds);
  return picks.filter((pick) => pick.isSaved && !isSetAside(pick, now));
}

/** Fills today's open slots with the oldest saves. It makes no request. */
export async function choosePicks(app) {
  const now = app.clock.now();
  const isOffline = !(await app.network.isOnline());
  return app.db.transaction(async (db) => {
    const { articleIds, failedTries } = await readPicks(db, dayOf(now));
    const samples = !(await hasOwnSaves(db));
    const outgrown = samples ? [] : articleIds.filter((id) => SAMPLE_IDS.includes(id));
    const ids = articleIds.filter((id) => !outgrown.includes(id));
    const kept = ids.length;
    if (kept === PICKS_PER_DAY) return;

    const picks = await findItems(db, articleIds);
    // Each slot that is still to be fetched may use one more of the day's tries.
    let tries = failedTries + picks.filter(needsFetch).length;

    const yesterday = dayOf(startOfDay(now, -1));
    const oldest = (fetchStates) =>
      findPickable(db, { now, yesterday, samples, fetchStates, except: ids });

    while (ids.length < PICKS_PER_DAY) {
      const id =
        (isOffline && (await oldest(WITH_TEXT))) || (await oldest(pickableFetchStates(tries)));
      if (!id) break;
      ids.push(id);
      tries += 1;
    }
    if (outgrown.length === 0 && ids.length === kept) return;
    await writePicks(db, dayOf(now), { articleIds: ids, failedTries });
    await markPicked(db, ids, dayOf(now));
  });
}

/** Chooses the picks and fetches their text. One that fails gives its place to the next oldest. */
export async function preparePicks(app) {
  for (let round = 0; round <= PICK_TRIES_PER_DAY; round += 1) {
    await choosePicks(app);
    const unready = (await listPicks(app)).filter(obstacleOf);
    const replaced = await Promise.all(unready.map(({ id }) => replaceIfUnreadable(app, id)));
    if (!replaced.includes(true)) return;
  }
}

/** Why there are no picks: picksFailed, picksDone, or noPicks when there is nothing to pick from. */
export async function explainNoPicks({ db, clock }) {
  if (!(await hasSavesToHear(db))) return 'noPicks';
  const { articleIds, failedTries } = await readPicks(db, dayOf(clock.now()));
  return failedTries > 0 && articleIds.length < PICKS_PER_DAY ? 'picksFailed' : 'picksDone';
}

/** At the listener's request, takes back today's failures and starts the day's tries again. */
export async function retryPicks(app) {
  const today = dayOf(app.clock.now());
  await app.db.transaction(async (db) => {
    await forgiveFailures(db, today);
    await writePicks(db, today, { ...(await readPicks(db, today)), failedTries: 0 });
  });
  await preparePicks(app);
}

async function replaceIfUnreadable(app, id) {
  const item = await prepareItem(app, id);
  if (!item || !obstacleOf(item)) return false;
  if (needsFetch(item) && !(await app.network.isOnline())) return false;

  const now = app.clock.now();
  await app.db.transaction(async (db) => {
    const { articleIds, failedTries } = await readPicks(db, dayOf(now));
    if (!articleIds.includes(id)) return;
    const others = articleIds.filter((other) => other !== id);
    await writePicks(db, dayOf(now), { articleIds: others, failedTries: failedTries + 1 });
    const failCount = (await readFailCount(db, id)) + 1;
    await updateArticle(db, id, { failCount, retryAt: nextTryAt(failCount, now) });
  });
  return true;
}
