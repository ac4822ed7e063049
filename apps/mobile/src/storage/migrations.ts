/**
 * A database at version N has had the first N of these. Once released, one is never changed.
 * Times are milliseconds since 1970.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    ownerId TEXT,
    source TEXT NOT NULL CHECK (source IN ('phone', 'watch', 'import')),
    name TEXT,
    fingerprint TEXT UNIQUE,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'saved', 'expired')),
    retention TEXT NOT NULL DEFAULT 'permanent' CHECK (retention IN ('permanent', 'h48')),
    expiresAt INTEGER CHECK ((expiresAt IS NULL) = (retention = 'permanent')),
    isRetentionPending INTEGER NOT NULL DEFAULT 0,
    trimFromT INTEGER,
    trimToT INTEGER,
    sailorWindDeg INTEGER,
    analyserVersion INTEGER NOT NULL DEFAULT 0,
    distanceM REAL NOT NULL DEFAULT 0,
    durationS INTEGER NOT NULL DEFAULT 0,
    maxSpeedKn REAL NOT NULL DEFAULT 0,
    avgSpeedKn REAL NOT NULL DEFAULT 0,
    windAvgKn REAL,
    gustMaxKn REAL,
    windDirPrevDeg INTEGER,
    windBasis TEXT NOT NULL DEFAULT 'none' CHECK (windBasis IN ('none', 'forecast', 'track', 'sailor')),
    windUsedDeg REAL,
    courseId TEXT,
    courseTimeS INTEGER,
    outline TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX tripsByStart ON trips (state, startedAt, id);
  CREATE INDEX tripsByAnalyser ON trips (state, analyserVersion);
  CREATE INDEX tripsByExpiry ON trips (expiresAt) WHERE expiresAt IS NOT NULL;

  CREATE TABLE trackPoints (
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    speedKn REAL,
    cogDeg REAL,
    accuracyM REAL,
    seq INTEGER,
    PRIMARY KEY (tripId, t)
  ) WITHOUT ROWID;
  CREATE UNIQUE INDEX trackPointsByArrival ON trackPoints (tripId, seq) WHERE seq IS NOT NULL;

  CREATE TABLE windSamples (
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    t INTEGER NOT NULL,
    speedKn REAL NOT NULL,
    gustKn REAL,
    dirDeg INTEGER NOT NULL,
    source TEXT NOT NULL,
    PRIMARY KEY (tripId, t) ON CONFLICT REPLACE
  ) WITHOUT ROWID;

  CREATE TABLE maneuvers (
    id INTEGER PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('tack', 'gybe', 'turn')),
    t INTEGER NOT NULL,
    entrySpeedKn REAL NOT NULL,
    minSpeedKn REAL NOT NULL,
    exitSpeedKn REAL NOT NULL,
    retentionPct REAL NOT NULL,
    twaBeforeDeg INTEGER,
    twaAfterDeg INTEGER,
    lostM REAL
  );
  CREATE INDEX maneuversByTrip ON maneuvers (tripId, t);

  CREATE TABLE recording (
    onlyRow INTEGER PRIMARY KEY CHECK (onlyRow = 1),
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    aliveAt INTEGER NOT NULL,
    stoppedAt INTEGER,
    fixShiftMs INTEGER NOT NULL
  );

  CREATE TABLE activeState (
    name TEXT PRIMARY KEY CHECK (name IN ('countdown', 'course', 'race', 'share')),
    json TEXT NOT NULL
  );

  CREATE TABLE tripCourses (
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    courseId TEXT NOT NULL,
    raceId TEXT NOT NULL,
    userId TEXT NOT NULL,
    course TEXT NOT NULL,
    fromT INTEGER,
    toT INTEGER,
    progress TEXT NOT NULL,
    bestStartT INTEGER,
    bestFinishT INTEGER,
    PRIMARY KEY (tripId, courseId, raceId)
  );
  CREATE INDEX tripCoursesByCourse ON tripCourses (courseId, userId);

  CREATE TABLE races (
    id TEXT PRIMARY KEY,
    userId TEXT NOT NULL,
    tripId TEXT REFERENCES trips ON DELETE SET NULL,
    ticket TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    room TEXT NOT NULL
  );
  CREATE INDEX racesByTrip ON races (tripId, createdAt);
  CREATE INDEX racesByUser ON races (userId, createdAt);

  CREATE TABLE fleetPositions (
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    trackId INTEGER NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    speedKn REAL,
    cogDeg REAL,
    PRIMARY KEY (tripId, trackId, t) ON CONFLICT IGNORE
  ) WITHOUT ROWID;
  CREATE INDEX fleetPositionsByTime ON fleetPositions (t);

  CREATE TABLE watchTrips (
    tripId TEXT PRIMARY KEY,
    byteCount INTEGER NOT NULL
  );

  CREATE TABLE responseCache (
    userId TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    fetchedAt INTEGER NOT NULL,
    PRIMARY KEY (userId, key)
  );
  `,
];
