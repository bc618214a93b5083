import { toDayKey } from '@/domain/days';
import { buildScaledOunces } from '../ounceSql';
import { buildDayCheck } from './001-initialSchema';

/** A format 1 goal was set in fl oz if it had a rounding allowance. */
function buildGoalUpgrade(today: string): string {
  return `
    ALTER TABLE GoalPeriod RENAME TO OldGoalPeriod;
    CREATE TABLE GoalPeriod (
      id TEXT PRIMARY KEY,
      goalMl INTEGER NOT NULL CHECK (goalMl BETWEEN 500 AND 6000),
      unit TEXT NOT NULL CHECK (unit IN ('ml', 'oz')),
      effectiveFrom TEXT NOT NULL UNIQUE CHECK (${buildDayCheck('effectiveFrom')})
    ) STRICT;
    INSERT INTO GoalPeriod
      SELECT id, goalMl, iif(metFromMl < goalMl, 'oz', 'ml'), effectiveFrom FROM OldGoalPeriod;
    DROP TABLE OldGoalPeriod;

    -- The goal in force takes the profile's unit from today, as it does when the unit is switched.
    INSERT INTO GoalPeriod
      SELECT 'unit-${today}', CurrentGoal.goalMl, Profile.unit, '${today}'
      FROM Profile, (
        SELECT * FROM GoalPeriod WHERE effectiveFrom <= '${today}'
        ORDER BY effectiveFrom DESC LIMIT 1
      ) AS CurrentGoal
      WHERE CurrentGoal.unit <> Profile.unit
      ON CONFLICT (effectiveFrom) DO UPDATE SET unit = excluded.unit;
  `;
}

const SETTINGS_UPGRADE = `
  ALTER TABLE Settings ADD COLUMN
    skipAfterEntry INTEGER NOT NULL DEFAULT 0 CHECK (skipAfterEntry IN (0, 1));
  ALTER TABLE Settings ADD COLUMN
    exactAlarmsOffered INTEGER NOT NULL DEFAULT 0 CHECK (exactAlarmsOffered IN (0, 1));
  ALTER TABLE Settings ADD COLUMN
    suggestedAmountMl INTEGER CHECK (suggestedAmountMl BETWEEN 10 AND 5000);
`;

function buildReminderUpgrade(today: string): string {
  return `
    ALTER TABLE HandledPress RENAME TO OldHandledPress;
    CREATE TABLE HandledPress (
      id TEXT PRIMARY KEY,
      dayKey TEXT NOT NULL CHECK (${buildDayCheck('dayKey')})
    ) STRICT, WITHOUT ROWID;
    INSERT INTO HandledPress SELECT id, '${today}' FROM OldHandledPress;
    DROP TABLE OldHandledPress;

    CREATE TABLE AnsweredFiring (
      entryId TEXT PRIMARY KEY,
      reminderId TEXT NOT NULL,
      fireAt TEXT NOT NULL
    ) STRICT, WITHOUT ROWID;
  `;
}

const ADD_NEW_ENTRY_TO_TOTALS = `
  INSERT INTO DailyTotal VALUES (NEW.dayKey, NEW.amountMl, ${buildScaledOunces('NEW.amountMl')})
    ON CONFLICT DO UPDATE
    SET totalMl = totalMl + excluded.totalMl, scaledOz = scaledOz + excluded.scaledOz;
  INSERT INTO MonthlyHourTotal
    VALUES (
      substr(NEW.dayKey, 1, 7),
      CAST(substr(NEW.loggedAt, 12, 2) AS INTEGER),
      NEW.amountMl,
      ${buildScaledOunces('NEW.amountMl')}
    )
    ON CONFLICT DO UPDATE
    SET totalMl = totalMl + excluded.totalMl, scaledOz = scaledOz + excluded.scaledOz;
`;

const SUBTRACT_OLD_ENTRY = `
  totalMl = totalMl - OLD.amountMl, scaledOz = scaledOz - ${buildScaledOunces('OLD.amountMl')}
`;

const SUBTRACT_OLD_ENTRY_FROM_TOTALS = `
  UPDATE DailyTotal SET ${SUBTRACT_OLD_ENTRY} WHERE dayKey = OLD.dayKey;
  DELETE FROM DailyTotal WHERE dayKey = OLD.dayKey AND totalMl = 0;
  UPDATE MonthlyHourTotal SET ${SUBTRACT_OLD_ENTRY}
    WHERE monthKey = substr(OLD.dayKey, 1, 7)
      AND hour = CAST(substr(OLD.loggedAt, 12, 2) AS INTEGER);
  DELETE FROM MonthlyHourTotal WHERE monthKey = substr(OLD.dayKey, 1, 7) AND totalMl = 0;
`;

const TOTALS_UPGRADE = `
  DROP TRIGGER WaterEntryInserted;
  DROP TRIGGER WaterEntryDeleted;
  DROP TRIGGER WaterEntryUpdated;
  DROP TABLE DailyTotal;
  DROP TABLE MonthlyHourTotal;

  CREATE TABLE DailyTotal (
    dayKey TEXT PRIMARY KEY,
    totalMl INTEGER NOT NULL CHECK (totalMl >= 0),
    scaledOz INTEGER NOT NULL CHECK (scaledOz >= 0)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO DailyTotal
    SELECT dayKey, sum(amountMl), sum(${buildScaledOunces('amountMl')})
    FROM WaterEntry GROUP BY dayKey;

  CREATE TABLE MonthlyHourTotal (
    monthKey TEXT NOT NULL,
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    totalMl INTEGER NOT NULL CHECK (totalMl >= 0),
    scaledOz INTEGER NOT NULL CHECK (scaledOz >= 0),
    PRIMARY KEY (monthKey, hour)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO MonthlyHourTotal
    SELECT
      substr(dayKey, 1, 7) AS monthKey,
      CAST(substr(loggedAt, 12, 2) AS INTEGER) AS hour,
      sum(amountMl),
      sum(${buildScaledOunces('amountMl')})
    FROM WaterEntry GROUP BY monthKey, hour;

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

/** Gives goals a unit and totals a fl oz sum, and adds what reminders need to skip a firing. */
export function buildOunceTotalsMigration(now: Date): string {
  const today = toDayKey(now);
  return buildGoalUpgrade(today) + SETTINGS_UPGRADE + buildReminderUpgrade(today) + TOTALS_UPGRADE;
}
