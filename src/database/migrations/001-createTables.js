// Times are epoch milliseconds, distances are metres, and booleans are 0 or 1.
export const createTables = `
CREATE TABLE rallies (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('running', 'paused', 'ended')),
  startedAt INTEGER NOT NULL,
  endedAt INTEGER,
  endReason TEXT CHECK (endReason IN ('user', 'auto_idle')),
  totalM REAL NOT NULL DEFAULT 0,
  intervalM REAL NOT NULL DEFAULT 0,
  measuredM REAL NOT NULL DEFAULT 0,
  excludedM REAL NOT NULL DEFAULT 0,
  movingMs INTEGER NOT NULL DEFAULT 0,
  pauseCount INTEGER NOT NULL DEFAULT 0,
  gapCount INTEGER NOT NULL DEFAULT 0,
  lastFixAt INTEGER,
  mode TEXT NOT NULL CHECK (mode IN ('normal', 'regularity')),
  layout TEXT NOT NULL CHECK (layout IN ('driver', 'copilot')),
  thumbnail TEXT NOT NULL DEFAULT '[]'
);
CREATE UNIQUE INDEX one_active_rally ON rallies ((status <> 'ended')) WHERE status <> 'ended';
CREATE INDEX rallies_by_start ON rallies (startedAt);

CREATE TABLE track_points (
  id INTEGER PRIMARY KEY,
  rallyId TEXT NOT NULL REFERENCES rallies ON DELETE CASCADE,
  t INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  accuracyM REAL,
  speedMps REAL,
  counted INTEGER NOT NULL,
  segmentIndex INTEGER NOT NULL,
  UNIQUE (rallyId, t)
);

CREATE TABLE taps (
  rallyId TEXT NOT NULL REFERENCES rallies ON DELETE CASCADE,
  sequence INTEGER NOT NULL,
  t INTEGER NOT NULL,
  type TEXT NOT NULL,
  target TEXT,
  deltaM REAL,
  valueM REAL,
  endReason TEXT,
  PRIMARY KEY (rallyId, sequence)
);
CREATE INDEX taps_by_time ON taps (rallyId, t);

CREATE TABLE interval_resets (
  id INTEGER PRIMARY KEY,
  rallyId TEXT NOT NULL,
  tapSequence INTEGER NOT NULL,
  t INTEGER NOT NULL,
  totalMAt REAL NOT NULL,
  UNIQUE (rallyId, tapSequence),
  FOREIGN KEY (rallyId, tapSequence) REFERENCES taps ON DELETE CASCADE
);

CREATE TABLE corrections (
  id INTEGER PRIMARY KEY,
  rallyId TEXT NOT NULL,
  tapSequence INTEGER NOT NULL,
  t INTEGER NOT NULL,
  target TEXT NOT NULL CHECK (target IN ('total', 'interval')),
  deltaM REAL NOT NULL,
  UNIQUE (rallyId, tapSequence, target),
  FOREIGN KEY (rallyId, tapSequence) REFERENCES taps ON DELETE CASCADE
);

CREATE TABLE trip_snapshots (
  rallyId TEXT NOT NULL REFERENCES rallies ON DELETE CASCADE,
  t INTEGER NOT NULL,
  state TEXT NOT NULL,
  PRIMARY KEY (rallyId, t)
);

CREATE TABLE markers (
  id TEXT PRIMARY KEY,
  rallyId TEXT NOT NULL REFERENCES rallies ON DELETE CASCADE,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  createdAt INTEGER NOT NULL,
  label TEXT
);
CREATE INDEX markers_by_rally ON markers (rallyId, createdAt);

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  rallyId TEXT NOT NULL REFERENCES rallies ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('quiz', 'photo', 'checkpoint', 'hazard')),
  text TEXT NOT NULL,
  photoUri TEXT,
  lat REAL,
  lon REAL,
  totalMAt REAL NOT NULL,
  intervalMAt REAL NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX notes_by_rally ON notes (rallyId, createdAt);

CREATE TABLE reg_tests (
  id TEXT PRIMARY KEY,
  rallyId TEXT NOT NULL REFERENCES rallies ON DELETE CASCADE,
  name TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  copiedFromId TEXT REFERENCES reg_tests ON DELETE SET NULL
);
CREATE INDEX reg_tests_by_rally ON reg_tests (rallyId, "order");
CREATE INDEX reg_tests_by_source ON reg_tests (copiedFromId);

CREATE TABLE reg_waypoints (
  id INTEGER PRIMARY KEY,
  testId TEXT NOT NULL REFERENCES reg_tests ON DELETE CASCADE,
  "index" INTEGER NOT NULL,
  targetMs INTEGER NOT NULL,
  UNIQUE (testId, "index")
);

-- A run keeps its own JSON copy of the target times, so editing a test never changes a result.
CREATE TABLE reg_runs (
  id TEXT PRIMARY KEY,
  testId TEXT NOT NULL REFERENCES reg_tests ON DELETE CASCADE,
  state TEXT NOT NULL CHECK (state IN ('ready', 'running', 'finished')),
  startedAt INTEGER,
  targetsMs TEXT NOT NULL,
  nextWaypointIndex INTEGER NOT NULL
);
CREATE INDEX reg_runs_by_test ON reg_runs (testId, startedAt);

CREATE TABLE reg_hits (
  id INTEGER PRIMARY KEY,
  runId TEXT NOT NULL REFERENCES reg_runs ON DELETE CASCADE,
  waypointIndex INTEGER NOT NULL,
  actualMs INTEGER NOT NULL,
  deltaMs INTEGER NOT NULL,
  UNIQUE (runId, waypointIndex)
);
`;
