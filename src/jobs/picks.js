import { PICK_TRIES_PER_DAY, PICKS_PER_DAY } from '../config/limits.js';
import { sampleArticles } from '../data/samples.js';
import { readPicks, writePicks } from '../database/dailyPicks.js';
import { findItems, updateItems } from '../database/items.js';
import {
  findPickable,
  forgiveFailures,
  hasOwnSaves,
  hasSavesToHear,
  hasUnheardSaves,
  readFailCount,
} from '../database/saves.js';
import { dayAround, nextTryAt, pickableOutcomes } from '../rules/dailyPicks.js';
import { needsFetch, obstacleOf } from '../rules/fullText.js';
import { isSaved, isSetAside } from '../rules/status.js';
import { dayOf } from '../text/calendar.js';
import { atomic } from './atomic.js';
import { fetchText } from './fullText.js';
import { isConnected } from './signal.js';

export const SAMPLE_IDS = sampleArticles.map(({ id }) => id);

/** Today's picks. One that was snoozed, dropped or deleted keeps its slot, but is not listed. */
export async function listPicks(app) {
  const now = app.clock.now();
  const { itemIds } = await readPicks(app.db, dayOf(now));
  const picks = await findItems(app.db, itemIds);
  return picks.filter((pick) => isSaved(pick) && !isSetAside(pick, now));
}

/** Fills today's open slots with the oldest saves. It makes no request. */
export async function choosePicks(app) {
  await fillSlots(app, await isConnected(app));
}

const fillSlots = atomic(async ({ db, clock }, mayFetch) => {
  const day = dayAround(clock.now());
  const { itemIds, failedTries } = await readPicks(db, day.today);
  const samples = !(await hasOwnSaves(db));
  const kept = samples ? itemIds : itemIds.filter((id) => !SAMPLE_IDS.includes(id));
  if (kept.length === PICKS_PER_DAY) return;

  // Each slot that is still to be fetched may use one more of the day's tries.
  const tries = failedTries + (await findItems(db, kept)).filter(obstacleOf).length;
  const added = [];
  const oldest = (outcomes) =>
    findPickable(db, { day, samples, outcomes, except: [...kept, ...added] });
  while (kept.length + added.length < PICKS_PER_DAY) {
    const id =
      (!mayFetch && (await oldest([]))) || (await oldest(pickableOutcomes(tries + added.length)));
    if (!id) break;
    added.push(id);
  }
  if (added.length === 0 && kept.length === itemIds.length) return;
  await writePicks(db, day.today, { itemIds: [...kept, ...added], failedTries });
  // A snooze that ends later today ends now.
  await updateItems(db, added, { lastPickedOn: day.today, snoozedUntil: null });
});

/** Chooses the picks and fetches their text. One that fails gives its place to the next oldest. */
export async function preparePicks(app) {
  await choosePicks(app);
  for (let round = 0; round <= PICK_TRIES_PER_DAY; round += 1) {
    const unready = (await listPicks(app)).filter(
      (pick) => obstacleOf(pick) || (round === 0 && needsFetch(pick)),
    );
    const replaced = await Promise.all(unready.map(({ id }) => replaceIfUnreadable(app, id)));
    if (!replaced.includes(true)) return;
  }
}

async function replaceIfUnreadable(app, id) {
  const item = await fetchText(app, id);
  if (!item || !obstacleOf(item)) return false;
  if (needsFetch(item) && !(await isConnected(app))) return false;
  await replacePick(app, id);
  return true;
}

// In one step, so that the list is never seen without a pick that is about to be chosen.
const replacePick = atomic(async (app, id) => {
  const { db } = app;
  const now = app.clock.now();
  const { itemIds, failedTries } = await readPicks(db, dayOf(now));
  if (!itemIds.includes(id)) return;
  const others = itemIds.filter((other) => other !== id);
  await writePicks(db, dayOf(now), { itemIds: others, failedTries: failedTries + 1 });
  const failCount = (await readFailCount(db, id)) + 1;
  await updateItems(db, [id], { failCount, retryAt: nextTryAt(failCount, now) });
  await fillSlots(app, true);
});

/** Why there are no picks: picksFailed, picksDone, picksUnreadable, or noPicks with nothing saved. */
export async function explainNoPicks({ db, clock }) {
  if (!(await hasSavesToHear(db)))
    return (await hasUnheardSaves(db)) ? 'picksUnreadable' : 'noPicks';
  const { itemIds, failedTries } = await readPicks(db, dayOf(clock.now()));
  return failedTries > 0 && itemIds.length < PICKS_PER_DAY ? 'picksFailed' : 'picksDone';
}

/** At the listener's request, takes back today's failures and starts the day's tries again. */
export async function retryPicks(app) {
  await forgiveToday(app);
  await preparePicks(app);
}

const forgiveToday = atomic(async ({ db, clock }) => {
  const today = dayOf(clock.now());
  await forgiveFailures(db, today);
  await writePicks(db, today, { ...(await readPicks(db, today)), failedTries: 0 });
});
