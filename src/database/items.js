import { LIST } from './statements.js';

// An item is a post or an article, in the one shape that lists, the reader and the player use.

export const SELECT_ARTICLE_ITEMS = `
  SELECT a.id, a.kind, a.title, a.siteName, a.sourceUrl AS url, a.savedAt AS date, '' AS summary,
    a.fetchState, a.readState, a.wordCount, a.textLength, coalesce(position, 0) AS position,
    a.listenState, a.snoozedUntil, a.folderId, 1 AS isSaved
  FROM articles a LEFT JOIN positions USING (id)`;

export const SELECT_POST_ITEMS = `
  SELECT p.id, 'post' AS kind, p.title, s.title AS siteName, p.url, p.publishedAt AS date, p.summary,
    p.fetchState, p.readState, p.wordCount, p.textLength, coalesce(position, 0) AS position,
    coalesce(a.listenState, CASE
      WHEN p.state = 'heard' THEN 'heard' WHEN position > 0 THEN 'partial' ELSE 'unheard'
    END) AS listenState,
    a.snoozedUntil, a.folderId, a.id IS NOT NULL AS isSaved
  FROM posts p CROSS JOIN sites s ON s.id = p.siteId
    LEFT JOIN articles a ON a.id = p.id LEFT JOIN positions ON positions.id = p.id`;

export function toItem(row) {
  return { ...row, isSaved: row.isSaved === 1, isSample: row.kind === 'sample' };
}

/** The items that still exist, in the order of `ids` and without their text. */
export async function findItems(db, ids) {
  const list = JSON.stringify(ids);
  // A saved post is found twice. The Library copy comes second, and wins.
  const rows = await db.all(
    `${SELECT_POST_ITEMS} WHERE p.id IN ${LIST}
     UNION ALL ${SELECT_ARTICLE_ITEMS} WHERE a.id IN ${LIST}`,
    [list, list],
  );
  const byId = new Map(rows.map((row) => [row.id, toItem(row)]));
  return ids.map((id) => byId.get(id)).filter(Boolean);
}

export async function findItem(db, id) {
  const [item = null] = await findItems(db, [id]);
  return item;
}
