import { toVersion2 } from './version2/migrate.js';

// Times are milliseconds since 1970, and days are local dates such as 2025-03-04.
// A saved post and its Library copy have the same id, and so share one text and one position.
const firstTables = `
  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    feedUrl TEXT NOT NULL,
    homeUrl TEXT NOT NULL,
    title TEXT NOT NULL,
    topic TEXT,
    playFirst INTEGER NOT NULL DEFAULT 0,
    saveEvery INTEGER NOT NULL DEFAULT 0,
    etag TEXT,
    lastModified TEXT,
    followedAt INTEGER NOT NULL,
    lastCheckedAt INTEGER,
    lastSuccessAt INTEGER,
    failCount INTEGER NOT NULL DEFAULT 0,
    retryAt INTEGER,
    newestPostAt INTEGER
  );

  CREATE TABLE seenEntries (
    siteId TEXT PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
    keys TEXT NOT NULL
  );

  CREATE TABLE posts (
    id TEXT PRIMARY KEY,
    siteId TEXT NOT NULL REFERENCES sites ON DELETE CASCADE,
    guid TEXT,
    url TEXT,
    urlKey TEXT,
    title TEXT NOT NULL,
    publishedAt INTEGER NOT NULL,
    expiresAt INTEGER NOT NULL,
    summary TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('new', 'saved', 'passed', 'heard')),
    fetchState TEXT NOT NULL,
    readState TEXT NOT NULL,
    wordCount INTEGER NOT NULL,
    textLength INTEGER NOT NULL
  );
  CREATE INDEX postsByDate ON posts (publishedAt, id);
  CREATE INDEX postsBySite ON posts (siteId, publishedAt, id, state);
  CREATE INDEX postsByAddress ON posts (urlKey);

  CREATE TABLE folders (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE
  );

  CREATE TABLE articles (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('web', 'pdf', 'sample', 'savedPost')),
    isSample INTEGER GENERATED ALWAYS AS (kind = 'sample'),
    sourceUrl TEXT,
    urlKey TEXT,
    title TEXT NOT NULL,
    siteName TEXT NOT NULL,
    searchText TEXT NOT NULL,
    savedAt INTEGER NOT NULL,
    folderId INTEGER REFERENCES folders ON DELETE SET NULL,
    listenState TEXT NOT NULL CHECK (listenState IN ('unheard', 'partial', 'heard', 'dropped')),
    snoozedUntil INTEGER,
    lastPickedOn TEXT,
    failCount INTEGER NOT NULL DEFAULT 0,
    retryAt INTEGER,
    fetchState TEXT NOT NULL,
    readState TEXT NOT NULL,
    wordCount INTEGER NOT NULL,
    textLength INTEGER NOT NULL
  );
  CREATE INDEX articlesByDate ON articles (savedAt, id);
  CREATE INDEX articlesByFolder ON articles (folderId, savedAt, id, listenState, snoozedUntil);
  CREATE INDEX articlesByAddress ON articles (urlKey);
  CREATE INDEX articlesToHear ON articles (savedAt, id) WHERE listenState IN ('unheard', 'partial');
  CREATE INDEX articlesWithFiles ON articles (id) WHERE kind = 'pdf';

  CREATE TABLE texts (id TEXT PRIMARY KEY, text TEXT NOT NULL);
  CREATE TABLE positions (id TEXT PRIMARY KEY, position INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TRIGGER postDeleted AFTER DELETE ON posts
  WHEN NOT EXISTS (SELECT 1 FROM articles WHERE id = old.id) BEGIN
    DELETE FROM texts WHERE id = old.id;
    DELETE FROM positions WHERE id = old.id;
  END;
  CREATE TRIGGER articleDeleted AFTER DELETE ON articles
  WHEN NOT EXISTS (SELECT 1 FROM posts WHERE id = old.id) BEGIN
    DELETE FROM texts WHERE id = old.id;
    DELETE FROM positions WHERE id = old.id;
  END;

  CREATE TABLE dailyPicks (
    date TEXT PRIMARY KEY,
    articleIds TEXT NOT NULL,
    failedTries INTEGER NOT NULL
  );

  CREATE TABLE playQueue (currentId TEXT, isStarted INTEGER NOT NULL, upNextIds TEXT NOT NULL);
  INSERT INTO playQueue VALUES (NULL, 0, '[]');

  CREATE TABLE entitlement (
    tier TEXT NOT NULL CHECK (tier IN ('free', 'unlimited')),
    source TEXT,
    expiresAt INTEGER,
    freeItemId TEXT,
    freeItemUsed INTEGER GENERATED ALWAYS AS (freeItemId IS NOT NULL)
  );
  INSERT INTO entitlement (tier) VALUES ('free');
`;

/**
 * Migration n, counting from 1, takes the database to `user_version` n. It is SQL, or a function
 * of `(db, { now, onProgress })`.
 */
export const migrations = [firstTables, toVersion2];
