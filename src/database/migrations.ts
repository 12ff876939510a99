/**
 * Entry N upgrades the schema from version N to N + 1; `PRAGMA user_version` holds the version.
 * Append only, and add a fixture of each new version to test/fixtures/database.
 */
export const MIGRATIONS: string[] = [
  `
  -- A tombstone row is null apart from id, deleted, updatedAt and syncedEtagRev.
  CREATE TABLE places (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    category TEXT,
    note TEXT,
    address TEXT,
    lat REAL,
    lng REAL,
    countryCode TEXT,
    photoId TEXT,
    visited INTEGER,
    visitedAt TEXT,
    remind INTEGER,
    remindRadiusM INTEGER,
    source TEXT,
    externalId TEXT,
    createdAt TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncedEtagRev TEXT,
    CHECK (deleted = (name IS NULL))
  );
  CREATE INDEX places_by_photo ON places (photoId) WHERE photoId IS NOT NULL;
  CREATE INDEX places_with_reminder ON places (remind) WHERE remind = 1;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    localPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    uploaded INTEGER NOT NULL
  );

  -- Photos that this device removed or replaced. Sync deletes them from the server.
  CREATE TABLE removed_photos (id TEXT PRIMARY KEY NOT NULL);

  CREATE TABLE reminder_log (
    placeId TEXT PRIMARY KEY NOT NULL,
    lastFiredAt TEXT,
    isInside INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL,
    textScale REAL NOT NULL,
    lockEnabled INTEGER NOT NULL,
    remindersEnabled INTEGER NOT NULL,
    syncUrl TEXT,
    syncUser TEXT,
    lastSyncAt TEXT,
    lastSyncError TEXT,
    lastRemoteEtag TEXT
  );

  -- JSON values of this device that survive a restart and are never synced.
  CREATE TABLE device_state (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `,
];
