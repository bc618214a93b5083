import { addEntry } from '@/store/entries';
import { updateSettings } from '@/store/preferences';
import { setNow } from '../../../support/clock';
import { buildFixedReminder, buildIntervalReminder } from '../../../support/records';
import { launchApp } from '../launchApp';
import { listPendingToday } from './pendingTimes';

const REMINDER = buildFixedReminder();

test('a snooze equal to the interval fires once', async () => {
  const reminder = buildIntervalReminder({ intervalMin: 30, snoozeMin: 30, windowEnd: '16:00' });
  const app = await launchApp({ reminders: [reminder] });
  setNow('2027-01-21T15:30:06+01:00');

  await app.scheduler.respond(app.deliverNext(), 'snooze');

  expect(await listPendingToday(app)).toEqual(['16:00 reminder']);
});

describe('an alert that is snoozed until its reminder', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ reminders: [{ ...REMINDER, advance: true, snoozeMin: 5 }] });
    setNow('2027-01-22T09:55:06+01:00');
    await app.scheduler.respond(app.deliverNext(), 'snooze');
  });

  test('fires once', async () => {
    expect(await listPendingToday(app)).toEqual(['10:00 reminder']);
    expect(app.getToast().message).toBe('Snoozed until 10:00 today');
  });

  test('is not scheduled by a refresh just after the reminder', async () => {
    setNow('2027-01-22T10:00:03+01:00');

    await app.resume();

    expect(await listPendingToday(app)).toEqual([]);
  });

  test('is moved by quiet hours that later cover both', async () => {
    await updateSettings(app.runtime, { quietEnd: '11:00' });

    expect(await listPendingToday(app)).toEqual(['11:00 snooze']);
  });
});

describe('with the pause for a met goal', () => {
  const settings = { pauseWhenGoalMet: true };

  test.each([
    { reminder: buildIntervalReminder(), expected: [] },
    { reminder: buildFixedReminder(), expected: ['15:20 snooze'] },
  ])('a snoozed $reminder.kind reminder leaves $expected', async ({ reminder, expected }) => {
    const app = await launchApp({ reminders: [reminder], settings });
    await app.scheduler.respond(app.deliverNext(), 'snooze');

    await addEntry(app.runtime, 2000);

    expect(await listPendingToday(app)).toEqual(expected);
  });

  test('an interval reminder says that it cannot be snoozed', async () => {
    const app = await launchApp({ reminders: [buildIntervalReminder()], settings });
    const notificationId = app.deliverNext();
    await addEntry(app.runtime, 2000);

    await app.scheduler.respond(notificationId, 'snooze');

    expect(app.getToast().message).toBe(
      'That reminder can’t be snoozed. It’s resting until tomorrow.',
    );
  });
});

describe.each([
  [
    'That reminder can’t be snoozed. Notifications are off.',
    (scheduler) => jest.spyOn(scheduler, 'getPermission').mockResolvedValueOnce('denied'),
  ],
  [
    'Couldn’t snooze that reminder. Check Reminders for the next one.',
    (scheduler) => jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('failed')),
  ],
])('the failure "%s"', (message, injectFault) => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ reminders: [REMINDER] });
    injectFault(app.scheduler);
    await app.scheduler.respond(app.deliverNext(), 'snooze');
  });

  test('replaces the confirmation', () => {
    expect(app.device.announceMessage.mock.calls).toEqual([[message]]);
  });

  test('leaves no snooze for a later sync', async () => {
    await app.resume();

    expect(await listPendingToday(app)).toEqual([]);
  });
});
