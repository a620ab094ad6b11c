import { choosePicks, preparePicks } from '../jobs/picks.js';
import { latestQueue, picksQueue } from '../jobs/queues.js';
import { replaceQueue, toEntries } from '../rules/queueOrder.js';

/** Returns `startToday()`, which plays the picks and then new posts, or resolves to false. */
export function createTodayStarter({ app, playback, onError }, queue) {
  // Yesterday's half-heard item carries on, if it is due today too.
  function loadedFirst(ids) {
    const loadedId = playback.state.isStarted && playback.state.item.id;
    return ids.includes(loadedId) ? [loadedId, ...ids] : ids;
  }

  // Play may be pressed before a pick has been fetched, or has turned out to be a dead link.
  async function settlePicks(queuedIds) {
    await preparePicks(app);
    const ids = await picksQueue(app);
    const added = ids.filter((id) => !queuedIds.includes(id));
    const isStale = ({ id, isByHand }) => !isByHand && queuedIds.includes(id) && !ids.includes(id);
    await queue.change((entries) => {
      const lastPick = entries.findLastIndex(({ id }) => queuedIds.includes(id));
      const at = Math.max(lastPick, 0) + 1;
      const all = [...entries.slice(0, at), ...toEntries(added), ...entries.slice(at)];
      return entries.length === 0
        ? []
        : all.filter((entry, index) => index === 0 || !isStale(entry));
    });
  }

  return async function startToday() {
    await choosePicks(app);
    const pickIds = await picksQueue(app);
    const postIds = await latestQueue(app);
    const ids = pickIds.length > 0 ? [...loadedFirst(pickIds), ...postIds] : loadedFirst(postIds);
    if (ids.length === 0) return false;
    const starting = queue.change((old) => replaceQueue(old, ids), { shouldPlay: true });
    settlePicks(pickIds).catch(onError);
    await starting;
    return true;
  };
}
