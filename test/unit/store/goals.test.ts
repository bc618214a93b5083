import { setDailyGoal, setUnit } from '@/store/preferences';
import { selectCurrentStreak } from '@/store/selectors';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE, setNow, setTimeZone } from '../../support/clock';
import { buildEntry } from '../../support/records';
import { launchApp } from './launchApp';

const ONBOARDING_TIME = '2027-01-01T09:05:00.000+01:00';
const ENTRIES = ['19', '20', '21'].map((day) =>
  buildEntry(1800, `2027-01-${day}T09:00:00.000+01:00`),
);

const buildGoal = (effectiveFrom, goalMl) => ({ id: effectiveFrom, effectiveFrom, goalMl });

async function readGoals(app) {
  const { goals } = await app.readContents();
  return goals.map(({ effectiveFrom, goalMl, unit }) => `${effectiveFrom} ${goalMl} ${unit}`);
}

test('a lower goal is met today and leaves yesterday unmet', async () => {
  const app = await launchApp({ entries: ENTRIES });

  await setDailyGoal(app.runtime, 1500);

  expect(selectCurrentStreak(app.getState())).toBe(1);
});

test('a second goal change on one day updates that day’s row', async () => {
  const app = await launchApp();
  await setDailyGoal(app.runtime, 3000);
  const [firstGoal, todayGoal] = app.getState().goals;

  await setDailyGoal(app.runtime, 1500);

  expect((await app.readContents()).goals).toEqual([firstGoal, { ...todayGoal, goalMl: 1500 }]);
});

test('a later goal without entries is removed', async () => {
  const app = await launchApp();
  setTimeZone('Pacific/Kiritimati');
  await setDailyGoal(app.runtime, 3000);
  setTimeZone(DEFAULT_TIME_ZONE);

  await setDailyGoal(app.runtime, 1500);

  expect(await readGoals(app)).toEqual(['2000-01-01 2000 ml', '2027-01-21 1500 ml']);
});

test('a new goal also applies to entries that travel left on tomorrow', async () => {
  const app = await launchApp({ entries: [buildEntry(250, '2027-01-22T01:00:00.000+14:00')] });

  await setDailyGoal(app.runtime, 1500);

  expect(await readGoals(app)).toEqual(['2000-01-01 2000 ml', '2027-01-21 1500 ml']);
});

test.each([
  ['a later goal', [buildGoal('2000-01-01', 3000), buildGoal('2026-11-01', 1500)]],
  ['the first goal', [buildGoal('2000-01-01', 1500)]],
])('a goal set while the clock is a year behind keeps a streak under %s', async (_, goals) => {
  setNow('2026-01-21T15:10+01:00');
  const app = await launchApp({ goals, entries: ENTRIES });

  await setDailyGoal(app.runtime, 4000);
  setNow(DEFAULT_NOW);
  await app.resume();

  expect(selectCurrentStreak(app.getState())).toBe(3);
});

test('a goal set while the clock is two days behind leaves both later days unchanged', async () => {
  setNow('2027-01-19T15:10+01:00');
  const app = await launchApp({ entries: ENTRIES });

  await setDailyGoal(app.runtime, 4000);

  expect(await readGoals(app)).toEqual([
    '2000-01-01 2000 ml',
    '2027-01-19 4000 ml',
    '2027-01-20 2000 ml',
    '2027-01-22 4000 ml',
  ]);
});

test('an entry logged while the clock was ahead keeps the old goal for its day only', async () => {
  const app = await launchApp({ entries: [buildEntry(250, '2027-03-01T09:00:00.000+01:00')] });
  await setDailyGoal(app.runtime, 3000);

  await setDailyGoal(app.runtime, 1500);

  expect(await readGoals(app)).toEqual([
    '2000-01-01 2000 ml',
    '2027-01-21 1500 ml',
    '2027-03-01 2000 ml',
    '2027-03-02 1500 ml',
  ]);
});

describe('a change on the day of onboarding', () => {
  beforeEach(() => setNow(ONBOARDING_TIME));

  test('corrects the first goal', async () => {
    const app = await launchApp({ entries: [buildEntry(250, ONBOARDING_TIME)] });

    await setDailyGoal(app.runtime, 1500);

    expect(await readGoals(app)).toEqual(['2000-01-01 1500 ml']);
  });

  test('applies from today if an earlier day has an entry', async () => {
    const app = await launchApp({ entries: [buildEntry(1800, '2026-12-31T09:00:00.000+01:00')] });

    await setDailyGoal(app.runtime, 1500);

    expect(await readGoals(app)).toEqual(['2000-01-01 2000 ml', '2027-01-01 1500 ml']);
  });
});

describe('switching the unit', () => {
  test('keeps the goal’s ml and gives it the new unit from today', async () => {
    const app = await launchApp();

    await setUnit(app.runtime, 'oz');

    expect(await readGoals(app)).toEqual(['2000-01-01 2000 ml', '2027-01-21 2000 oz']);
  });

  test('changes no entry or quick amount', async () => {
    const app = await launchApp({ entries: ENTRIES });
    const { entries, quickAmounts } = await app.readContents();

    await setUnit(app.runtime, 'oz');

    expect(await app.readContents()).toMatchObject({
      entries,
      quickAmounts,
      profile: { unit: 'oz' },
    });
  });

  test('keeps a goal whose write is still in progress', async () => {
    const app = await launchApp();

    await Promise.all([setDailyGoal(app.runtime, 1500), setUnit(app.runtime, 'oz')]);

    expect((await readGoals(app)).at(-1)).toBe('2027-01-21 1500 oz');
  });
});
