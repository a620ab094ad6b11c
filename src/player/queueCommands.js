import { MAX_QUEUE_LENGTH } from '../config/limits.js';
import { latestQueue } from '../jobs/queues.js';
import { obstacleOf } from '../rules/fullText.js';
import { putBack, replaceQueue, toEntries } from '../rules/queueOrder.js';
import { entriesOf, isActive } from './playback.js';

const without = (ids) => (entries) => entries.filter(({ id }) => !ids.includes(id));

/** The ways of changing what is queued. */
export function createQueueCommands({ app, playback }, queue) {
  let passedIds = [];

  const remove = (ids, options) => queue.change(without(ids), { isNext: true, ...options });

  function moveOn(options) {
    const { item } = playback.state;
    if (!obstacleOf(item)) passedIds = [...passedIds.slice(-MAX_QUEUE_LENGTH), item.id];
    return remove([item.id], options);
  }

  /** Resolves to false when there is nothing to hear. */
  async function playItems(ids) {
    if (ids.length > 0) await queue.change((old) => replaceQueue(old, ids), { shouldPlay: true });
    return ids.length > 0;
  }

  const putFirst = (id, options) => queue.change((entries) => [{ id }, ...entries], options);
  const changeUpNext = (edit) =>
    queue.change((entries) => [...entries.slice(0, 1), ...edit(entries.slice(1))]);

  return {
    moveOn,
    moveBack: async () => passedIds.length > 0 && putFirst(passedIds.pop()),
    remove,
    playItems,
    playLatest: async (siteIds) => playItems(await latestQueue(app, siteIds)),
    /** Plays one item now. What it interrupts comes next, and the rest waits. */
    playNow: (id) => putFirst(id, { shouldPlay: true }),
    playNext: (ids) => changeUpNext((upNext) => [...toEntries(ids, true), ...upNext]),
    playLast: (ids) => changeUpNext((upNext) => [...without(ids)(upNext), ...toEntries(ids, true)]),

    /** Puts a queued item at `index` in Up next. It then counts as queued by hand. */
    reorder: (id, index) =>
      changeUpNext((upNext) => {
        const others = without([id])(upNext);
        return others.length === upNext.length
          ? upNext
          : [...others.slice(0, index), { id, isByHand: true }, ...others.slice(index)];
      }),

    /** On the last item there is nothing to go on to, so it plays on. */
    async next() {
      await queue.whenSettled();
      if (playback.state.upNext.length > 0) await moveOn({ shouldPlay: true });
    },

    /** What `putBack` needs to undo the removal of `ids`. */
    noteQueue: (ids) => ({
      ids,
      before: entriesOf(playback.state),
      wasPlaying: isActive(playback.state),
    }),

    putBack({ ids, before, wasPlaying }) {
      const wasStopped = wasPlaying && !playback.state.item && ids.includes(before[0].id);
      return queue.change(
        (entries) => putBack(entries, before, ids),
        wasStopped ? { shouldPlay: true } : {},
      );
    },
  };
}
