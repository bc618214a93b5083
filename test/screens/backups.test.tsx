import { act } from '@testing-library/react-native';
import { BACKUP_IDLE_DELAY_MS } from '@/store/backups';
import { setNow } from '../support/clock';
import { buildHistory } from '../support/damage';
import { buildFixedReminder } from '../support/records';
import { launchApp, pressNextNotification } from './support/app';
import { flushUpdates, pressButton } from './support/interactions';

let app;

beforeEach(async () => {
  app = await launchApp({ entries: buildHistory(3), reminders: [buildFixedReminder()] });
});

const countBackups = () => app.files.listNames().filter((name) => name.startsWith('backup')).length;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('a short visit is backed up as the user leaves, and not before', async () => {
  await pressButton('Add 250 ml');
  expect(countBackups()).toBe(0);

  app.device.emitPause();
  await flushUpdates();

  expect(countBackups()).toBe(1);
});

test('an open app is backed up once no drink has been logged for a while', async () => {
  await advanceTime(BACKUP_IDLE_DELAY_MS - 2000);
  await pressButton('Add 250 ml');
  await advanceTime(BACKUP_IDLE_DELAY_MS - 2000);
  expect(countBackups()).toBe(0);

  await advanceTime(2000);

  expect(countBackups()).toBe(1);
});

test('an app that stays open is backed up again after midnight', async () => {
  await advanceTime(BACKUP_IDLE_DELAY_MS);

  setNow('2027-01-21T23:59:59+01:00');
  await advanceTime(60_000 + BACKUP_IDLE_DELAY_MS);

  expect(countBackups()).toBe(2);
});

test('a drink logged from a notification in the background is backed up', async () => {
  app.device.isInBackground.mockReturnValue(true);

  await pressNextNotification(app, 'log');

  expect(countBackups()).toBe(1);
});
