import { SNOOZE_LENGTH } from '../../config/limits.js';
import { deleteArticle, insertArticles, updateArticle } from '../../database/articles.js';
import { listFolders } from '../../database/folders.js';
import { findItem } from '../../database/items.js';
import {
  findPostState,
  listPostStatesBetween,
  setPostStates,
  syncPostStates,
} from '../../database/posts.js';
import { startOfDay } from '../../text/calendar.js';
import { loadItem } from '../fullText.js';
import { savePost } from './save.js';

// The ways of setting items aside. Each resolves to `{ ids, undo }`.

function undoable(app, change) {
  return app.db.transaction(async (db) => {
    const { ids, undo } = await change({ ...app, db });
    return { ids, undo: () => app.db.transaction(undo) };
  });
}

/** A post is saved first, so that it is still there in a week. */
export function snoozeItem(app, id) {
  return undoable(app, async (inner) => {
    const { isSaved, snoozedUntil } = await findItem(inner.db, id);
    await savePost(inner, id);
    await updateArticle(inner.db, id, { snoozedUntil: app.clock.now() + SNOOZE_LENGTH });
    const undo = (db) => (isSaved ? updateArticle(db, id, { snoozedUntil }) : removeCopy(db, id));
    return { ids: [id], undo };
  });
}

/** An article stays in the Library but is never picked. A post is let pass. */
export function dropItem(app, id) {
  return undoable(app, async ({ db }) => {
    const { listenState } = await findItem(db, id);
    const passed = await pass(db, [await findPostState(db, id)].filter(Boolean));
    await updateArticle(db, id, { listenState: 'dropped' });
    async function undo(later) {
      await updateArticle(later, id, { listenState });
      await passed.undo(later);
    }
    return { ids: [id], undo };
  });
}

export function passPost(app, id) {
  return undoable(app, async ({ db }) => pass(db, [await findPostState(db, id)].filter(Boolean)));
}

export function passDay(app, time) {
  return undoable(app, async ({ db }) =>
    pass(db, await listPostStatesBetween(db, startOfDay(time), startOfDay(time, 1))),
  );
}

async function pass(db, posts) {
  const idsIn = (states) => posts.filter(({ state }) => states.includes(state)).map(({ id }) => id);
  const shownStates = ['new', 'saved', 'heard'];
  const ids = idsIn(shownStates);
  await setPostStates(db, ids, 'passed');
  async function undo(later) {
    for (const state of shownStates) await setPostStates(later, idsIn([state]), state);
  }
  return { ids, undo };
}

export function deleteItem(app, id) {
  return undoable(app, async (inner) => {
    const item = await loadItem(inner, id);
    await removeCopy(inner.db, id);
    async function undo(db) {
      const folder = (await listFolders(db)).find((kept) => kept.id === item.folderId);
      await insertArticles(db, [{ ...item, folderId: folder?.id }]);
      await syncPostStates(db, [id]);
    }
    return { ids: [id], undo };
  });
}

async function removeCopy(db, id) {
  await deleteArticle(db, id);
  await syncPostStates(db, [id]);
}
