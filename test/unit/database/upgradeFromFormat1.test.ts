import { migrateDatabase } from '../../../platform/database/migrations';
import { connectToFile, createSqliteFile } from '../../standIns/sqlJsConnection';
import { readTables } from '../readTables';
import { readFixtureBytes } from './fixtures';

const FIRST_GOAL = ['goal-1', 2000, 'ml', '2000-01-01'];

async function upgradeFixture(setupSql = '') {
  const file = await createSqliteFile(readFixtureBytes(1));
  file.exec(setupSql);
  await migrateDatabase(connectToFile(file));
  return readTables(file);
}

test.each(['Profile', 'WaterEntry', 'QuickAmount', 'Reminder', 'Snooze'])(
  '%s keeps its rows unchanged',
  async (table) => {
    const expected = readTables(await createSqliteFile(readFixtureBytes(1)))[table];

    expect((await upgradeFixture())[table]).toEqual(expected);
  },
);

test.each(['DailyTotal', 'MonthlyHourTotal'])(
  '%s equals what the triggers produce',
  async (table) => {
    const expected = readTables(await createSqliteFile(readFixtureBytes(2)))[table];

    expect((await upgradeFixture())[table]).toEqual(expected);
  },
);

test('a goal with an allowance becomes a fl oz goal', async () => {
  expect((await upgradeFixture()).GoalPeriod).toEqual([
    FIRST_GOAL,
    ['goal-2', 1893, 'oz', '2027-01-20'],
  ]);
});

test('the ml goal of a fl oz profile takes that unit from the day of the upgrade', async () => {
  const { GoalPeriod } = await upgradeFixture("DELETE FROM GoalPeriod WHERE id = 'goal-2'");

  expect(GoalPeriod).toEqual([FIRST_GOAL, [expect.any(String), 2000, 'oz', '2027-01-21']]);
});

test('a goal that starts on the day of the upgrade takes the unit in its own row', async () => {
  const { GoalPeriod } = await upgradeFixture(
    "UPDATE GoalPeriod SET metFromMl = goalMl, effectiveFrom = '2027-01-21' WHERE id = 'goal-2'",
  );

  expect(GoalPeriod).toEqual([FIRST_GOAL, ['goal-2', 1893, 'oz', '2027-01-21']]);
});

test('the fl oz goal of a ml profile takes that unit from the day of the upgrade', async () => {
  const { GoalPeriod } = await upgradeFixture("UPDATE Profile SET unit = 'ml'");

  expect(GoalPeriod.at(-1)).toEqual([expect.any(String), 1893, 'ml', '2027-01-21']);
});
