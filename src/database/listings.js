import { POST_LIFETIME } from '../config/limits.js';
import { ITEM_COLUMNS, toItem } from './items.js';
import { insertRows, LIST, selectFor, selectPage } from './statements.js';

// A listing says that a followed feed lists an item. A story that two feeds list has two.

const IS_FIRST_LISTING = `NOT EXISTS (SELECT 1 FROM listings earlier
  WHERE earlier.itemId = listings.itemId AND earlier.sequence < listings.sequence
    AND NOT earlier.isMuted)`;

/** Takes `{ itemId, siteId, listedAt, isMuted }`. Of two with the same date, the later leads. */
export function insertListings(db, listings) {
  return insertRows(db, 'listings', listings);
}

export function findListings(db, itemIds) {
  return selectFor(
    db,
    `SELECT itemId, siteId, listedAt FROM listings WHERE itemId IN ${LIST} ORDER BY sequence`,
    itemIds,
  );
}

/** A page of Latest, or of one site's posts, as `{ items, next }`. */
export async function listPosts(db, { siteId, now, after }) {
  const { rows, next } = await selectPage(db, {
    columns: ITEM_COLUMNS,
    from: 'listings CROSS JOIN items ON items.id = itemId LEFT JOIN places ON places.id = itemId',
    where: [
      'NOT (isPassed OR isMuted)',
      'listings.listedAt > ?',
      siteId ? 'siteId = ?' : IS_FIRST_LISTING,
    ],
    params: [now - POST_LIFETIME, ...(siteId ? [siteId] : [])],
    order: ['listings.listedAt', 'listings.sequence'],
    after,
  });
  return { items: rows.map(toItem), next };
}

/** For each site in Play Latest, or of `siteIds`, its unheard posts: `[{ playFirst, newestAt, postIds }]`. */
export async function listWaitingPosts(db, now, siteIds) {
  const rows = await db.all(
    `SELECT playFirst, max(listedAt) AS newestAt,
       json_group_array(itemId ORDER BY listedAt DESC, listings.sequence DESC) AS postIds
     FROM sites CROSS JOIN listings ON siteId = sites.id CROSS JOIN items ON items.id = itemId
     WHERE listedAt > ? AND NOT (isPassed OR isHeard OR isDropped OR isMuted)
       AND coalesce(snoozedUntil, 0) <= ? AND ${siteIds ? `sites.id IN ${LIST}` : 'NOT isLeftOut'}
     GROUP BY sites.id`,
    [now - POST_LIFETIME, now, ...(siteIds ? [JSON.stringify(siteIds)] : [])],
  );
  return rows.map((row) => ({ ...row, postIds: JSON.parse(row.postIds) }));
}

export async function listPostIdsBetween(db, from, to) {
  const rows = await db.all(
    `SELECT itemId FROM listings JOIN items ON items.id = itemId
     WHERE listedAt >= ? AND listedAt < ? AND NOT (isPassed OR isMuted) AND ${IS_FIRST_LISTING}`,
    [from, to],
  );
  return rows.map(({ itemId }) => itemId);
}

/** Goes by the latest time that a site has confirmed, in case this phone's clock is ahead. */
export function deleteExpiredListings(db, now) {
  return db.run(
    'DELETE FROM listings WHERE listedAt <= min(?, (SELECT max(confirmedAt) FROM sites)) - ?',
    [now, POST_LIFETIME],
  );
}

export function listForMuting(db) {
  return db.all(
    `SELECT listings.sequence, itemId, siteId, listedAt, isMuted, isPassed, title, siteName, author, excerpt
     FROM listings CROSS JOIN items ON items.id = itemId ORDER BY listedAt DESC`,
  );
}

/** Mutes the listings with these `sequences`, and no others. */
export function setMutedListings(db, sequences) {
  return db.run(
    `UPDATE listings SET isMuted = NOT isMuted WHERE isMuted != (sequence IN ${LIST})`,
    [JSON.stringify(sequences)],
  );
}
