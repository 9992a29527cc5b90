import { inTransaction, type Sql } from "@/database/connection"
import { keepJournal, reserveJournal } from "@/database/reserveJournal"
import { StartupError } from "@/utils/failures"

const VERSION_1 = `
  CREATE TABLE runners (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE races (
    id TEXT PRIMARY KEY NOT NULL,
    runnerId TEXT NOT NULL REFERENCES runners (id),
    name TEXT NOT NULL,
    date TEXT NOT NULL,
    location TEXT,
    distanceMeters REAL NOT NULL,
    distanceCategory TEXT NOT NULL,
    distanceGroup TEXT NOT NULL,
    courseType TEXT NOT NULL,
    finishSeconds INTEGER,
    placement INTEGER,
    fieldSize INTEGER,
    bibNumber TEXT,
    notes TEXT,
    resultsUrl TEXT,
    isFavorite INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX racesByDay ON races (date, createdAt, id);
  CREATE INDEX racesByTime ON races (runnerId, distanceGroup, courseType, finishSeconds, date, createdAt, id);

  CREATE TABLE images (
    id TEXT PRIMARY KEY NOT NULL,
    raceId TEXT NOT NULL UNIQUE REFERENCES races (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    style TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    fileName TEXT,
    originalFileName TEXT,
    thumbnailFileName TEXT,
    shapeMode TEXT,
    corners TEXT,
    outline TEXT
  ) STRICT;

  CREATE TABLE personalBests (
    raceId TEXT PRIMARY KEY NOT NULL REFERENCES races (id) ON DELETE CASCADE,
    runnerId TEXT NOT NULL,
    distanceCategory TEXT NOT NULL,
    courseType TEXT NOT NULL,
    finishSeconds INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unit TEXT NOT NULL,
    lastRunnerId TEXT REFERENCES runners (id) ON DELETE SET NULL
  ) STRICT;

  -- Files that may be on disk while no row names them. The triggers keep it in step with images.
  CREATE TABLE pendingFiles (name TEXT PRIMARY KEY NOT NULL) STRICT;

  CREATE TRIGGER claimFiles AFTER INSERT ON images BEGIN
    DELETE FROM pendingFiles WHERE name IN (new.fileName, new.originalFileName, new.thumbnailFileName);
  END;

  CREATE TRIGGER releaseFiles AFTER DELETE ON images BEGIN
    INSERT OR IGNORE INTO pendingFiles VALUES (old.fileName), (old.originalFileName), (old.thumbnailFileName);
  END;

  CREATE TRIGGER exchangeFiles AFTER UPDATE ON images BEGIN
    INSERT INTO pendingFiles SELECT value FROM json_each(json_array(old.fileName, old.originalFileName, old.thumbnailFileName))
      WHERE value IS NOT NULL;
    DELETE FROM pendingFiles WHERE name IN (new.fileName, new.originalFileName, new.thumbnailFileName);
  END;
`

const VAGUE_DATES = `
  ALTER TABLE races ADD COLUMN datePrecision TEXT NOT NULL DEFAULT 'DAY';
`

const LAST_DISTANCE_UNIT = `
  ALTER TABLE settings ADD COLUMN lastDistanceUnit TEXT;
`

const SHAPE_DETAILS = `
  ALTER TABLE images ADD COLUMN trueCorners TEXT;
  ALTER TABLE images ADD COLUMN straightening TEXT;
  ALTER TABLE images ADD COLUMN placeInFrame TEXT;
`

const LAST_BACKUP = `
  ALTER TABLE settings ADD COLUMN lastBackupAt TEXT;

  -- Races that the last backup lacks, or holds in an older state. The triggers fill it, so no clock decides.
  CREATE TABLE changedRaces (raceId TEXT PRIMARY KEY NOT NULL REFERENCES races (id) ON DELETE CASCADE) STRICT;
  INSERT INTO changedRaces SELECT id FROM races;

  CREATE TRIGGER noteNewRace AFTER INSERT ON races BEGIN
    INSERT INTO changedRaces VALUES (new.id);
  END;

  CREATE TRIGGER noteEditedRace AFTER UPDATE ON races BEGIN
    INSERT INTO changedRaces VALUES (new.id) ON CONFLICT DO NOTHING;
  END;
`

const UNCHECKED_RECORDS = `
  -- Runners and photo bibs stored before imports removed metadata and repaired text. Each leaves once it is checked.
  CREATE TABLE uncheckedRecords (id TEXT PRIMARY KEY NOT NULL) STRICT;
  INSERT INTO uncheckedRecords SELECT id FROM runners UNION SELECT raceId FROM images WHERE kind = 'PHOTO';
`

const DRAFTS = `
  CREATE TABLE drafts (
    id TEXT PRIMARY KEY NOT NULL,
    replacesRaceId TEXT,
    fileName TEXT,
    previewFileName TEXT,
    draft TEXT NOT NULL
  ) STRICT;

  CREATE TRIGGER claimDraftFiles AFTER INSERT ON drafts BEGIN
    DELETE FROM pendingFiles WHERE name IN (new.fileName, new.previewFileName);
  END;

  CREATE TRIGGER releaseDraftFiles AFTER DELETE ON drafts BEGIN
    INSERT OR IGNORE INTO pendingFiles VALUES (old.fileName), (old.previewFileName);
  END;

  CREATE TRIGGER exchangeDraftFiles AFTER UPDATE ON drafts WHEN old.fileName IS NOT new.fileName BEGIN
    INSERT INTO pendingFiles SELECT DISTINCT value FROM json_each(json_array(old.fileName, old.previewFileName))
      WHERE value IS NOT NULL;
    DELETE FROM pendingFiles WHERE name IN (new.fileName, new.previewFileName);
  END;

  -- What the photo picker was last opened for, since Android may close the app behind it.
  CREATE TABLE lastPick (id INTEGER PRIMARY KEY CHECK (id = 1), purpose TEXT NOT NULL) STRICT;
`

const REPLACED_IMAGES = `
  CREATE TABLE replacedImages (
    raceId TEXT PRIMARY KEY NOT NULL REFERENCES races (id) ON DELETE CASCADE,
    image TEXT NOT NULL
  ) STRICT;

  CREATE TRIGGER keepReplacedFiles AFTER INSERT ON replacedImages BEGIN
    DELETE FROM pendingFiles
      WHERE name IN (new.image ->> 'fileName', new.image ->> 'originalFileName', new.image ->> 'thumbnailFileName');
  END;

  CREATE TRIGGER releaseReplacedFiles AFTER DELETE ON replacedImages BEGIN
    INSERT OR IGNORE INTO pendingFiles
      VALUES (old.image ->> 'fileName'), (old.image ->> 'originalFileName'), (old.image ->> 'thumbnailFileName');
  END;
`

// Earlier lettering broke words and lacked many scripts. The wall draws a missing thumbnail again.
const NEW_LETTERING = `
  UPDATE images SET thumbnailFileName = NULL WHERE kind = 'GENERATED';
`

const BRIGHTEN = `
  ALTER TABLE images ADD COLUMN isBrightened INTEGER;
`

// Such photos and texts are cleaned on export.
const NO_UNCHECKED_RECORDS = `
  DROP TABLE uncheckedRecords;
`

// 1.1.0 also remembered a unit that only came with a race's name.
const CHOSEN_UNIT_ONLY = `
  UPDATE settings SET lastDistanceUnit = NULL;
`

const NO_LAST_PICK = `
  DROP TABLE lastPick;
`

/** A released step never changes. A new schema is a new step at the end. */
const STEPS = [
  VERSION_1,
  VAGUE_DATES,
  LAST_DISTANCE_UNIT,
  SHAPE_DETAILS,
  LAST_BACKUP,
  UNCHECKED_RECORDS,
  DRAFTS,
  REPLACED_IMAGES,
  NEW_LETTERING,
  BRIGHTEN,
  NO_UNCHECKED_RECORDS,
  CHOSEN_UNIT_ONLY,
  NO_LAST_PICK,
]

const SCHEMA_VERSION = STEPS.length

/** Checks the database and brings it to this release's schema. One that is damaged or newer is left untouched. */
export const migrate = async (sql: Sql): Promise<void> => {
  const [{ user_version: version }] = await sql.getAllAsync<{ user_version: number }>("PRAGMA user_version", [])
  if (version > SCHEMA_VERSION) throw new StartupError("newer")

  const [{ quick_check: verdict }] = await sql.getAllAsync<{ quick_check: string }>("PRAGMA quick_check(1)", [])
  if (verdict !== "ok") throw new StartupError("damaged")

  await sql.execAsync("PRAGMA foreign_keys = ON")
  await keepJournal(sql)
  if (version === SCHEMA_VERSION) return
  await reserveJournal(sql)
  await inTransaction(sql, () => sql.execAsync(`${STEPS.slice(version).join("")} PRAGMA user_version = ${SCHEMA_VERSION}`))
}
