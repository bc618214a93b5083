/** True for a real `YYYY-MM-DD` date. The modifier makes SQLite normalize a day such as 02-30. */
export function buildDayCheck(expression: string): string {
  return `date(${expression}, '+0 days') IS ${expression}`;
}

/** True for `HH:mm`. */
function buildTimeCheck(expression: string): string {
  return `${expression} GLOB '[0-2][0-9]:[0-5][0-9]' AND ${expression} < '24:00'`;
}

const RECORD_TABLES = `
  CREATE TABLE Profile (
    id TEXT PRIMARY KEY CHECK (id = 'me'),
    name TEXT,
    avatarColor TEXT NOT NULL CHECK (avatarColor GLOB '#*'),
    unit TEXT NOT NULL CHECK (unit IN ('ml', 'oz')),
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    quietEnabled INTEGER NOT NULL CHECK (quietEnabled IN (0, 1)),
    quietStart TEXT NOT NULL CHECK (${buildTimeCheck('quietStart')}),
    quietEnd TEXT NOT NULL CHECK (${buildTimeCheck('quietEnd')} AND quietEnd <> quietStart),
    permission TEXT NOT NULL CHECK (permission IN ('granted', 'denied', 'undetermined')),
    onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
    appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
    weekStart INTEGER CHECK (weekStart BETWEEN 0 AND 6),
    pauseWhenGoalMet INTEGER NOT NULL CHECK (pauseWhenGoalMet IN (0, 1))
  ) STRICT;

  CREATE TABLE GoalPeriod (
    id TEXT PRIMARY KEY,
    goalMl INTEGER NOT NULL CHECK (goalMl BETWEEN 500 AND 6000),
    metFromMl INTEGER NOT NULL CHECK (metFromMl BETWEEN 1 AND goalMl),
    effectiveFrom TEXT NOT NULL UNIQUE CHECK (${buildDayCheck('effectiveFrom')})
  ) STRICT;

  CREATE TABLE QuickAmount (
    id TEXT PRIMARY KEY,
    amountMl INTEGER NOT NULL UNIQUE CHECK (amountMl BETWEEN 10 AND 5000),
    position INTEGER NOT NULL UNIQUE CHECK (position >= 0)
  ) STRICT;

  CREATE TABLE WaterEntry (
    id TEXT PRIMARY KEY,
    amountMl INTEGER NOT NULL CHECK (amountMl BETWEEN 10 AND 5000),
    loggedAt TEXT NOT NULL CHECK (
      ${buildDayCheck('substr(loggedAt, 1, 10)')}
      AND substr(loggedAt, 11, 1) = 'T'
      AND ${buildTimeCheck('substr(loggedAt, 12, 5)')}
    ),
    dayKey TEXT NOT NULL CHECK (${buildDayCheck('dayKey')}),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX WaterEntryByDay ON WaterEntry (dayKey, amountMl);
`;

const REMINDER_TABLES = `
  CREATE TABLE Reminder (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('fixed', 'interval')),
    timeOfDay TEXT CHECK (${buildTimeCheck('timeOfDay')}),
    weekdays INTEGER NOT NULL CHECK (weekdays BETWEEN 1 AND 127),
    intervalMin INTEGER CHECK (intervalMin BETWEEN 15 AND 240),
    windowStart TEXT CHECK (${buildTimeCheck('windowStart')}),
    windowEnd TEXT CHECK (${buildTimeCheck('windowEnd')} AND windowEnd <> windowStart),
    advance INTEGER NOT NULL CHECK (advance IN (0, 1)),
    snoozeMin INTEGER NOT NULL CHECK (snoozeMin IN (5, 10, 15, 30)),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    notificationIds TEXT NOT NULL CHECK (json_type(notificationIds) = 'array'),
    CHECK (CASE kind
      WHEN 'fixed' THEN timeOfDay NOT NULL
      ELSE intervalMin NOT NULL AND windowStart NOT NULL AND windowEnd NOT NULL
    END)
  ) STRICT;

  CREATE TABLE Snooze (
    id TEXT PRIMARY KEY,
    reminderId TEXT NOT NULL,
    dueAt TEXT NOT NULL,
    fireAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE HandledPress (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
`;

const ADD_NEW_ENTRY_TO_TOTALS = `
  INSERT INTO DailyTotal VALUES (NEW.dayKey, NEW.amountMl)
    ON CONFLICT DO UPDATE SET totalMl = totalMl + NEW.amountMl;
  INSERT INTO MonthlyHourTotal
    VALUES (substr(NEW.dayKey, 1, 7), CAST(substr(NEW.loggedAt, 12, 2) AS INTEGER), NEW.amountMl)
    ON CONFLICT DO UPDATE SET totalMl = totalMl + NEW.amountMl;
`;

const SUBTRACT_OLD_ENTRY_FROM_TOTALS = `
  UPDATE DailyTotal SET totalMl = totalMl - OLD.amountMl WHERE dayKey = OLD.dayKey;
  DELETE FROM DailyTotal WHERE dayKey = OLD.dayKey AND totalMl = 0;
  UPDATE MonthlyHourTotal SET totalMl = totalMl - OLD.amountMl
    WHERE monthKey = substr(OLD.dayKey, 1, 7)
      AND hour = CAST(substr(OLD.loggedAt, 12, 2) AS INTEGER);
  DELETE FROM MonthlyHourTotal WHERE monthKey = substr(OLD.dayKey, 1, 7) AND totalMl = 0;
`;

/** Triggers keep these sums current. A row exists only while at least one entry contributes. */
const TOTAL_TABLES = `
  CREATE TABLE DailyTotal (
    dayKey TEXT PRIMARY KEY,
    totalMl INTEGER NOT NULL CHECK (totalMl >= 0)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE MonthlyHourTotal (
    monthKey TEXT NOT NULL,
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    totalMl INTEGER NOT NULL CHECK (totalMl >= 0),
    PRIMARY KEY (monthKey, hour)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER WaterEntryInserted AFTER INSERT ON WaterEntry BEGIN
    ${ADD_NEW_ENTRY_TO_TOTALS}
  END;
  CREATE TRIGGER WaterEntryDeleted AFTER DELETE ON WaterEntry BEGIN
    ${SUBTRACT_OLD_ENTRY_FROM_TOTALS}
  END;
  CREATE TRIGGER WaterEntryUpdated AFTER UPDATE ON WaterEntry BEGIN
    ${SUBTRACT_OLD_ENTRY_FROM_TOTALS}
    ${ADD_NEW_ENTRY_TO_TOTALS}
  END;
`;

export const INITIAL_SCHEMA = RECORD_TABLES + REMINDER_TABLES + TOTAL_TABLES;
