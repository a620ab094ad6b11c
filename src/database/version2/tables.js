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
    tags TEXT,
    image TEXT,
    excerpt TEXT NOT NULL DEFAULT ''
  );

  CREATE TABLE listings (
    sequence INTEGER PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    siteId TEXT NOT NULL REFERENCES sites ON DELETE CASCADE,
    listedAt INTEGER NOT NULL,
    isMuted INTEGER NOT NULL DEFAULT 0,
    UNIQUE (itemId, siteId)
  );

  CREATE TABLE places (
    id TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    progress REAL NOT NULL,
    placedAt INTEGER NOT NULL,
    readingPosition INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE aliases (
    alias TEXT PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE
  ) WITHOUT ROWID;
  CREATE INDEX aliasesByItem ON aliases (itemId);

  CREATE TABLE passages (
    id TEXT PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    start INTEGER NOT NULL,
    end INTEGER NOT NULL,
    text TEXT NOT NULL,
    keptAt INTEGER NOT NULL
  );
  CREATE INDEX passagesByItem ON passages (itemId);

  CREATE TABLE downloads (
    itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
    state TEXT NOT NULL
  );

  CREATE TABLE wordFilters (
    itemSequence INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    itemRevision INTEGER NOT NULL,
    bits BLOB NOT NULL
  );

  CREATE TABLE mutedWords (
    id TEXT PRIMARY KEY,
    phrase TEXT NOT NULL,
    siteId TEXT REFERENCES sites ON DELETE CASCADE,
    addedAt INTEGER NOT NULL
  );

  CREATE TABLE icons (host TEXT PRIMARY KEY, src TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE pictures (
    key TEXT PRIMARY KEY,
    owner TEXT NOT NULL,
    size INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    usedAt INTEGER NOT NULL
  ) WITHOUT ROWID;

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
  ALTER TABLE sites ADD COLUMN groupName TEXT;
  ALTER TABLE sites ADD COLUMN isLeftOut INTEGER NOT NULL DEFAULT 0;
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
  CREATE INDEX itemsUnsaved ON items (sequence) WHERE savedAt IS NULL;
  CREATE INDEX savesByDate ON items (savedAt) WHERE savedAt IS NOT NULL;
  CREATE INDEX savesByFolder ON items (folderId, savedAt) WHERE savedAt IS NOT NULL;
  CREATE INDEX savesByHeard ON items (isHeard, savedAt) WHERE savedAt IS NOT NULL;
  CREATE INDEX savesSnoozed ON items (savedAt) WHERE snoozedUntil IS NOT NULL;
  CREATE INDEX lengthsByFolder ON items (folderId, wordCount) WHERE savedAt IS NOT NULL AND wordCount > 0;
  CREATE INDEX lengthsByHeard ON items (isHeard, wordCount) WHERE savedAt IS NOT NULL AND wordCount > 0;
  CREATE INDEX placesStarted ON places (placedAt) WHERE position > 0;
  CREATE INDEX listingsByDate ON listings (listedAt);
  CREATE INDEX listingsBySite ON listings (siteId, listedAt);
`;
