import { updateProfile, updateSettings } from '@/store/preferences';
import { selectDisplayFormat } from '@/store/selectors';
import { launchApp } from './launchApp';

let app;

beforeEach(async () => {
  app = await launchApp();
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
