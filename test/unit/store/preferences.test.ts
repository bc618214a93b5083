import { setDailyGoal, setQuickAmounts, updateProfile, updateSettings } from '@/store/preferences';
import { selectCurrentStreak, selectDisplayFormat, selectQuickAmountsMl } from '@/store/selectors';
import { DEFAULT_TIME_ZONE, setTimeZone } from '../../support/clock';
import { buildEntry, buildGoal } from '../../support/records';
import { launchApp } from './launchApp';

const EXPECTED_GOALS = [
  { goalMl: 2000, effectiveFrom: '2000-01-01' },
  { goalMl: 1500, effectiveFrom: '2027-01-21' },
];
let app;

beforeEach(async () => {
  const entries = ['20', '21'].map((day) => buildEntry(1800, `2027-01-${day}T09:00:00.000+01:00`));
  app = await launchApp({ entries });
});

test('a lower goal is met today and leaves yesterday unmet', async () => {
  await setDailyGoal(app.runtime, buildGoal(1500));

  expect(selectCurrentStreak(app.getState())).toBe(1);
});

test('a second goal change on one day updates that day’s row', async () => {
  await setDailyGoal(app.runtime, buildGoal(3000));
  await setDailyGoal(app.runtime, buildGoal(1500));

  expect((await app.readContents()).goals).toMatchObject(EXPECTED_GOALS);
});

test('setting a goal removes goals dated after today', async () => {
  setTimeZone('Pacific/Kiritimati');
  await setDailyGoal(app.runtime, buildGoal(3000));
  setTimeZone(DEFAULT_TIME_ZONE);

  await setDailyGoal(app.runtime, buildGoal(1500));

  expect((await app.readContents()).goals).toMatchObject(EXPECTED_GOALS);
});

test('switching the unit changes no stored number', async () => {
  const contents = await app.readContents();

  await updateProfile(app.runtime, { unit: 'oz' });

  expect(await app.readContents()).toEqual({
    ...contents,
    profile: { ...contents.profile, unit: 'oz' },
  });
});

test.each(['007', 'null', '{"a":1}', "O'Neil\\; --", 'مريم 水 👩🏽‍🚀', null])(
  'the name %j is unchanged after a restart',
  async (name) => {
    await updateProfile(app.runtime, { name });

    await app.restart();

    expect(app.getState().profile.name).toBe(name);
  },
);

test('overlapping settings changes are all stored', async () => {
  await Promise.all([
    updateSettings(app.runtime, { appearance: 'dark' }),
    updateSettings(app.runtime, { quietEnabled: false }),
  ]);

  await app.restart();

  expect(app.getState().settings).toMatchObject({ appearance: 'dark', quietEnabled: false });
});

test.each([
  [null, 1],
  [0, 0],
])('weekStart=%s on a Monday-first device gives %i', async (weekStart, expected) => {
  await updateSettings(app.runtime, { weekStart });

  expect(selectDisplayFormat(app.getState()).weekStart).toBe(expected);
});

test('quick amounts keep their order after a restart', async () => {
  await setQuickAmounts(app.runtime, [500, 150, 330]);

  await app.restart();

  expect(selectQuickAmountsMl(app.getState())).toEqual([500, 150, 330]);
});
