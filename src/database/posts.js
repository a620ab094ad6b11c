import { SELECT_POST_ITEMS, toItem } from './items.js';
import { insertRows, LIST, selectPage, updateRow } from './statements.js';
import { insertTexts } from './texts.js';

export async function insertPosts(db, posts) {
  await insertRows(
    db,
    'posts',
    posts.map(({ text, ...row }) => row),
  );
  await insertTexts(db, posts);
}

/** A page of Latest, or of one site's posts, as `{ items, next }`. */
export async function listPosts(db, { siteId, now, after }) {
  const { rows, next } = await selectPage(db, {
    select: SELECT_POST_ITEMS,
    where: ["p.state != 'passed'", 'p.expiresAt > ?', ...(siteId ? ['p.siteId = ?'] : [])],
    params: siteId ? [now, siteId] : [now],
    order: ['p.publishedAt', 'p.id'],
    after,
  });
  return { items: rows.map(toItem), next };
}

/** For each site, the posts that Play Latest would read: `[{ playFirst, newestAt, postIds }]`. */
export async function listWaitingPosts(db, now) {
  const rows = await db.all(
    `SELECT s.playFirst, max(p.publishedAt) AS newestAt,
       json_group_array(p.id ORDER BY p.publishedAt DESC, p.id DESC) AS postIds
     FROM sites s JOIN posts p ON p.siteId = s.id
     WHERE p.expiresAt > ? AND (p.state = 'new' OR p.state = 'saved' AND NOT EXISTS (
       SELECT 1 FROM articles WHERE id = p.id AND (listenState = 'dropped' OR snoozedUntil > ?)))
     GROUP BY s.id`,
    [now, now],
  );
  return rows.map((row) => ({ ...row, postIds: JSON.parse(row.postIds) }));
}

/** `[{ id, urlKey }]` for the posts at any of these addresses. */
export function findPostsAt(db, urlKeys) {
  return db.all(`SELECT id, urlKey FROM posts WHERE urlKey IN ${LIST}`, [JSON.stringify(urlKeys)]);
}

export function findPostState(db, id) {
  return db.first('SELECT id, state FROM posts WHERE id = ?', [id]);
}

export function listPostStatesBetween(db, from, to) {
  return db.all('SELECT id, state FROM posts WHERE publishedAt >= ? AND publishedAt < ?', [
    from,
    to,
  ]);
}

export function setPostStates(db, ids, state) {
  return db.run(`UPDATE posts SET state = ? WHERE state != ? AND id IN ${LIST}`, [
    state,
    state,
    JSON.stringify(ids),
  ]);
}

/** Also marks the same story in another followed feed. A post that was passed stays passed. */
export function markPostHeard(db, id) {
  return db.run(
    `UPDATE posts SET state = 'heard' WHERE state IN ('new', 'saved') AND id IN (
       SELECT ? UNION SELECT twin.id FROM posts p JOIN posts twin USING (urlKey, title) WHERE p.id = ?)`,
    [id, id],
  );
}

/** Brings waiting posts in step with their Library copies, or the lack of one. */
export function syncPostStates(db, ids) {
  return db.run(
    `UPDATE posts SET state = coalesce(
       (SELECT iif(listenState = 'heard', 'heard', 'saved') FROM articles WHERE id = posts.id), 'new')
     WHERE state IN ('new', 'saved') AND id IN ${LIST}`,
    [JSON.stringify(ids)],
  );
}

export function updatePost(db, id, fields) {
  return updateRow(db, 'posts', id, fields);
}

/** The post in the player is spared until the player moves on. */
export function deleteExpiredPosts(db, now) {
  return db.run(
    'DELETE FROM posts WHERE expiresAt <= ? AND id IS NOT (SELECT currentId FROM playQueue)',
    [now],
  );
}
