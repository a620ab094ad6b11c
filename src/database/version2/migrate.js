import { upgradeArticle } from '../../data/version1.js';
import { addressKey } from '../../text/addresses.js';
import { fingerprint } from '../../text/fingerprint.js';
import { splitLogin } from '../../text/logins.js';
import { excerpt, searchForm } from '../../text/words.js';
import { insertRows, updateRows } from '../statements.js';
import { mergeCopies } from './mergeCopies.js';
import { CHANGED_TABLES, NEW_TABLES } from './tables.js';

const ROWS_PER_STEP = 500;

// Saves, and then the posts that have no save, in one shape and with the opening of their text.
const SOURCES = {
  articles: `
    SELECT a.rowid AS row, a.id, a.kind, a.sourceUrl AS url, a.title, a.siteName, a.savedAt,
      a.folderId AS folder, a.listenState, a.snoozedUntil, a.lastPickedOn, a.failCount, a.retryAt,
      a.fetchState, a.readState, a.wordCount, p.state, substr(text, 1, 1000) AS opening
    FROM articles a LEFT JOIN posts p USING (id) LEFT JOIN texts USING (id)
    WHERE a.rowid > ? ORDER BY a.rowid`,
  posts: `
    SELECT p.rowid AS row, p.id, 'savedPost' AS kind, p.url, p.title, s.title AS siteName,
      p.fetchState, p.readState, p.wordCount, p.state, substr(text, 1, 1000) AS opening
    FROM posts p CROSS JOIN sites s ON s.id = p.siteId LEFT JOIN texts ON texts.id = p.id
    WHERE p.rowid > ? AND p.id NOT IN (SELECT id FROM articles) ORDER BY p.rowid`,
};

/** Makes one item of each post, its Library copy, and its copies from other feeds. */
export async function toVersion2(db, { now, onProgress }) {
  await db.exec(NEW_TABLES);
  await copyItems(db, now, onProgress);
  await db.exec(`
    INSERT INTO listings (itemId, siteId, listedAt)
      SELECT id, siteId, publishedAt FROM posts ORDER BY publishedAt, rowid DESC;
    INSERT INTO places
      SELECT id, position, 1.0 * position / max(position, textLength), ${now}, 0 FROM positions
      JOIN (SELECT id, textLength FROM articles UNION SELECT id, textLength FROM posts) USING (id)
      WHERE position > 0 GROUP BY id;`);

  const { currentId, isStarted, upNextIds } = await db.first(
    'SELECT currentId, isStarted, upNextIds FROM playQueue',
  );
  await db.exec(CHANGED_TABLES);
  const keptIdOf = await mergeCopies(db);

  // Version 1 didn't record which were queued by hand, and it is those that must never be lost.
  const queued = new Set((currentId ? [currentId, ...JSON.parse(upNextIds)] : []).map(keptIdOf));
  await db.run('INSERT INTO playQueue SELECT ?, ?, max(date) FROM dailyPicks', [
    JSON.stringify([...queued].map((id) => ({ id, isByHand: true }))),
    isStarted,
  ]);
  await db.run('UPDATE sites SET changedAt = ? WHERE playFirst OR saveEvery', [now]);
  for (const { id, feedUrl, homeUrl } of await db.all(
    "SELECT * FROM sites WHERE feedUrl LIKE '%@%'",
  )) {
    const { url, login } = splitLogin(feedUrl);
    await updateRows(db, 'sites', [id], { feedUrl: url, login, homeUrl: splitLogin(homeUrl).url });
  }
  for (const { id, nameKey } of await db.all('SELECT * FROM folders')) {
    await db.run('UPDATE folders SET key = ? WHERE id = ?', [fingerprint(`folder ${nameKey}`), id]);
  }
}

async function copyItems(db, now, onProgress) {
  const { total } = await db.first(
    'SELECT (SELECT count(*) FROM articles) + (SELECT count(*) FROM posts) AS total',
  );
  let done = 0;
  for (const select of Object.values(SOURCES)) {
    const rowsAfter = (row) => db.all(`${select} LIMIT ${ROWS_PER_STEP}`, [row]);
    for (let rows = await rowsAfter(0); rows.length > 0; rows = await rowsAfter(rows.at(-1).row)) {
      await insertRows(
        db,
        'items',
        rows.map((row) => toItemRow(row, now)),
      );
      done += rows.length;
      await onProgress?.(done / total);
    }
  }
}

function toItemRow(row, now) {
  const { url, title, siteName, state, wordCount, lastPickedOn, failCount, retryAt } = row;
  const text = row.opening ?? '';
  const item = upgradeArticle({ ...row, text }, now);
  return {
    ...item,
    ...{ wordCount, lastPickedOn, retryAt },
    failCount: failCount ?? 0,
    folderId: row.folder,
    isPassed: state === 'passed',
    isHeard: item.isHeard || state === 'heard',
    changedAt: state === 'passed' || state === 'heard' ? now : item.changedAt,
    urlKey: url && addressKey(url),
    searchText: searchForm(`${title} ${siteName} ${url ?? ''}`),
    excerpt: excerpt(text, 220),
  };
}
