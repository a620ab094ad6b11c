import { hostOf } from '../text/addresses.js';
import { fingerprint } from '../text/fingerprint.js';

const keyOf = (url) => fingerprint(hostOf(url));

/** How the latest posts from the host of `url` open and close. See rules/repeatedLines.js. */
export async function readSiteLines(db, url) {
  const row = await db.first('SELECT posts FROM siteLines WHERE key = ?', [keyOf(url)]);
  return row ? JSON.parse(row.posts) : [];
}

export function writeSiteLines(db, url, posts) {
  return db.run('INSERT OR REPLACE INTO siteLines VALUES (?, ?)', [
    keyOf(url),
    JSON.stringify(posts),
  ]);
}
