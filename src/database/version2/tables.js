// docs/architecture.md describes an item's fields.
export const NEW_TABLES = `
  CREATE TABLE items (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,

    savedAt INTEGER,
    folderId INTEGER REFERENCES folders ON DELETE SET NULL,
    isPassed INTEGER NOT NULL DEFAULT 0,
    isHeard INTEGER NOT NULL DEFAULT 0,
    isDropped INTEGER NOT NULL DEFAULT 0,
    isDeleted INTEGER NOT NULL DEFAULT 0,
    snoozedUntil INTEGER,
    changedAt INTEGER NOT NULL DEFAULT 0,

    outcome TEXT NOT NULL DEFAULT 'pending',
    wantsText INTEGER NOT NULL DEFAULT 0,
    failCount INTEGER NOT NULL DEFAULT 0,
    retryAt INTEGER,
    lastPickedOn TEXT,

    revision INTEGER NOT NULL DEFAULT 0,
    wordCount INTEGER NOT NULL DEFAULT 0,
    isIncomplete INTEGER NOT NULL DEFAULT 0,
    isTitleProvisional INTEGER NOT NULL DEFAULT 0,
    searchText TEXT NOT NULL,
    title TEXT NOT NULL,
    siteName TEXT NOT NULL,
    url TEXT,
    urlKey TEXT,
    fileName TEXT,
    author TEXT,
    image TEXT,
    excerpt TEXT NOT NULL DEFAULT ''
  );

  CREATE TABLE listings (
    sequence INTEGER PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    siteId TEXT NOT NULL REFERENCES sites ON DELETE CASCADE,
    listedAt INTEGER NOT NULL,
    UNIQUE (itemId, siteId)
  );

  CREATE TABLE places (
    id TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    progress REAL NOT NULL,
    placedAt INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE aliases (
    alias TEXT PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE
  ) WITHOUT ROWID;
  CREATE INDEX aliasesByItem ON aliases (itemId);

  CREATE TABLE siteLines (key TEXT PRIMARY KEY, posts TEXT NOT NULL);

  CREATE TABLE deletions (key TEXT PRIMARY KEY, deletedAt INTEGER NOT NULL) WITHOUT ROWID;
`;

// Texts are most of the file, so they stay where they are. One with no structure is plain text.
export const CHANGED_TABLES = `
  DROP TABLE posts;
  DROP TABLE articles;
  DROP TABLE positions;

  ALTER TABLE texts RENAME TO contents;
  ALTER TABLE contents ADD COLUMN structure TEXT;
  CREATE TRIGGER itemDeleted AFTER DELETE ON items BEGIN
    DELETE FROM contents WHERE id = old.id;
  END;

  ALTER TABLE sites ADD COLUMN confirmedAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sites ADD COLUMN login TEXT;
  ALTER TABLE sites ADD COLUMN redirectUrl TEXT;
  ALTER TABLE sites ADD COLUMN redirectDays TEXT NOT NULL DEFAULT '';
  ALTER TABLE sites ADD COLUMN changedAt INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE folders ADD COLUMN key TEXT NOT NULL DEFAULT '';
  ALTER TABLE folders ADD COLUMN changedAt INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE dailyPicks RENAME COLUMN articleIds TO itemIds;

  DROP TABLE playQueue;
  CREATE TABLE playQueue (entries TEXT NOT NULL, isStarted INTEGER NOT NULL, playedOn TEXT);

  CREATE INDEX itemsByAddress ON items (urlKey);
  CREATE INDEX itemsWithFiles ON items (fileName) WHERE fileName IS NOT NULL;
  CREATE INDEX itemsWantingText ON items (changedAt) WHERE wantsText;
  CREATE INDEX savesByDate ON items (savedAt);
  CREATE INDEX savesByFolder ON items (folderId, savedAt);
  CREATE INDEX savesByHeard ON items (isHeard, savedAt);
  CREATE INDEX savesSnoozed ON items (savedAt) WHERE snoozedUntil IS NOT NULL;
  CREATE INDEX listingsByDate ON listings (listedAt);
  CREATE INDEX listingsBySite ON listings (siteId, listedAt);
`;
