/**
 * The database's `user_version` counts the migrations that it has had. A released migration is
 * never edited: a change is a new entry at the end.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;
  CREATE TABLE documents (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;

  CREATE TABLE trips (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    zoneId TEXT NOT NULL,
    nameBg TEXT NOT NULL,
    nameEn TEXT NOT NULL,
    road TEXT NOT NULL,
    direction TEXT NOT NULL,
    vehicleClass TEXT NOT NULL,
    limitKmh INTEGER NOT NULL,
    entryAt INTEGER NOT NULL,
    exitAt INTEGER NOT NULL,
    lengthM REAL NOT NULL,
    avgKmh REAL NOT NULL,
    maxKmh REAL NOT NULL,
    minKmh REAL NOT NULL,
    result TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX tripsByTime ON trips (entryAt, id);

  CREATE TABLE tripSamples (
    tripNumber INTEGER NOT NULL REFERENCES trips ON DELETE CASCADE,
    tOffsetS INTEGER NOT NULL,
    speedKmh REAL NOT NULL,
    distanceM REAL NOT NULL,
    isGap INTEGER NOT NULL,
    PRIMARY KEY (tripNumber, tOffsetS)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE passSamples (tOffsetS INTEGER PRIMARY KEY, json TEXT NOT NULL) STRICT;
  `,
  `
  ALTER TABLE trips ADD COLUMN isKept INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE trips ADD COLUMN hiddenAt INTEGER;
  DROP INDEX tripsByTime;
  CREATE INDEX tripsByTime ON trips (hiddenAt, entryAt, id);
  CREATE INDEX overTripsByTime ON trips (hiddenAt, entryAt, id) WHERE result = 'over';
  CREATE INDEX keptTripsByTime ON trips (hiddenAt, entryAt, id) WHERE isKept;

  CREATE TABLE recordedFixes (
    number INTEGER PRIMARY KEY,
    receivedAt REAL,
    at REAL,
    lat REAL,
    lon REAL,
    speedMps REAL,
    headingDeg REAL,
    accuracyM REAL
  ) STRICT;

  DELETE FROM documents WHERE name = 'clock';
  `,
];
