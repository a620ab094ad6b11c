import { migrations } from '../../src/database/migrations.js';
import { prose } from './content.js';
import { createNodeSqlite } from './nodeSqlite.js';

/** Writes a database of version 1 with that many saves, each with `words` of text and a place. */
export async function writeVersion1(path, saves, words) {
  const sqlite = await createNodeSqlite(path).open();
  const text = prose(words);
  await sqlite.execAsync(`
    PRAGMA journal_mode = WAL; ${migrations[0]} PRAGMA user_version = 1;
    WITH RECURSIVE counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter WHERE n < ${saves})
    INSERT INTO articles (id, kind, sourceUrl, urlKey, title, siteName, searchText, savedAt,
      listenState, fetchState, readState, wordCount, textLength)
    SELECT 'save' || n, 'web', 'https://saves.example/' || n, 'saves.example/' || n, 'Save ' || n,
      'Saves', '', n, 'partial', 'full', 'ok', ${words}, ${text.length} FROM counter;
    INSERT INTO texts SELECT id, '${text}' FROM articles;
    INSERT INTO positions SELECT id, 49 FROM articles;`);
  await sqlite.closeAsync();
}
