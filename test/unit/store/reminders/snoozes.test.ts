import { toTimestamp } from '@/domain/days';
import { updateSettings } from '@/store/preferences';
import { deleteReminder, updateReminder } from '@/store/reminders/edits';
import { flushPromises, setNow } from '../../../support/clock';
import { buildFixedReminder } from '../../../support/records';
import { launchApp } from '../launchApp';

const REMINDER = buildFixedReminder();

async function launchAndSnooze(pressTime = '15:10', snoozeMin = 10) {
  const app = await launchApp({ reminders: [{ ...REMINDER, snoozeMin }] });
  const notificationId = app.deliverNext();
  setNow(`2027-01-21T${pressTime}+01:00`);
  await app.scheduler.respond(notificationId, 'snooze');
  return app;
}

async function listSnoozeTimes(app) {
  await flushPromises();
  const snoozes = app.listPending().filter(({ kind }) => kind === 'snooze');
  return snoozes.map(({ fireAtMs }) => toTimestamp(new Date(fireAtMs)).slice(0, 16));
}

test.each([5, 10, 15, 30])('a %i minute snooze counts from the press', async (snoozeMin) => {
  const app = await launchAndSnooze('16:20', snoozeMin);

  expect(await listSnoozeTimes(app)).toEqual([`2027-01-21T16:${20 + snoozeMin}`]);
});

test.each(['resume', 'restart'])('a snooze keeps its time after a %s', async (event) => {
  const app = await launchAndSnooze();
  setNow('2027-01-21T15:15+01:00');

  await app[event]();

  expect(await listSnoozeTimes(app)).toEqual(['2027-01-21T15:20']);
});

test('a delivered snooze can be snoozed again, which replaces its row', async () => {
  const app = await launchAndSnooze();
  setNow('2027-01-21T15:20+01:00');

  await app.scheduler.respond(app.deliverNext(), 'snooze');

  expect(await listSnoozeTimes(app)).toEqual(['2027-01-21T15:30']);
  expect(await app.queryRows('SELECT * FROM Snooze')).toHaveLength(1);
});

describe.each([
  ['disabled', (runtime) => updateReminder(runtime, REMINDER.id, { enabled: false })],
  ['deleted', (runtime) => deleteReminder(runtime, REMINDER.id)],
])('a %s reminder', (_, removeReminder) => {
  test('loses its snooze', async () => {
    const app = await launchAndSnooze();

    await removeReminder(app.runtime);

    expect(await listSnoozeTimes(app)).toEqual([]);
    expect(await app.queryRows('SELECT * FROM Snooze')).toEqual([]);
  });

  test('is not snoozed from a notification that is still showing', async () => {
    const app = await launchApp({ reminders: [REMINDER] });
    const notificationId = app.deliverNext();
    await removeReminder(app.runtime);

    await app.scheduler.respond(notificationId, 'snooze');

    expect(await listSnoozeTimes(app)).toEqual([]);
    expect(app.getToast().message).toBe(
      'That reminder can’t be snoozed. It’s switched off or deleted.',
    );
  });
});

describe('quiet hours', () => {
  test('move a snooze to their end, and the toast says so', async () => {
    const app = await launchAndSnooze('21:55');

    expect(await listSnoozeTimes(app)).toEqual(['2027-01-22T07:00']);
    expect(app.getToast().message).toBe('Snoozed until 07:00 tomorrow');
  });

  test.each([
    [{ quietEnd: '08:30' }, '2027-01-22T08:30'],
    [{ quietStart: '23:00' }, '2027-01-21T22:05'],
    [{ quietEnabled: false }, '2027-01-21T22:05'],
  ])('changed by %j move a deferred snooze to %s', async (changes, expected) => {
    const app = await launchAndSnooze('21:55');

    await updateSettings(app.runtime, changes);

    expect(await listSnoozeTimes(app)).toEqual([expected]);
  });

  test('that start to cover a snooze keep it past its original time', async () => {
    const app = await launchAndSnooze('21:00');
    await updateSettings(app.runtime, { quietStart: '21:05' });
    await flushPromises();
    setNow('2027-01-21T23:00+01:00');

    await app.restart();

    expect(await listSnoozeTimes(app)).toEqual(['2027-01-22T07:00']);
  });

  test('that are switched off release an overdue snooze at the next minute', async () => {
    const app = await launchAndSnooze('21:55');
    setNow('2027-01-21T23:00:20+01:00');

    await updateSettings(app.runtime, { quietEnabled: false });

    expect(await listSnoozeTimes(app)).toEqual(['2027-01-21T23:01']);
  });
});
