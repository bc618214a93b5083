import { addDays } from 'date-fns/addDays';
import { setNow } from '../../../support/clock';
import { buildFixedReminder } from '../../../support/records';
import { launchApp } from '../launchApp';

const DAY_COUNT = 60;
let app;

/** Delivers the next notification of `kind`, presses its Log button and returns its id. */
async function pressLog(kind) {
  const { id } = app.listPending().find((request) => request.kind === kind);
  app.scheduler.deliver(id);
  await app.scheduler.respond(id, 'log');
  return id;
}

beforeEach(async () => {
  setNow('2027-01-21T09:56+01:00');
  app = await launchApp({ reminders: [buildFixedReminder({ advance: true })] });
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    setNow(addDays(new Date(), 1));
    await pressLog('advance');
  }
});

test.each([
  ['HandledPress', 30],
  ['AnsweredFiring', 50],
])('a press on each of 60 days leaves %s with %i rows', async (table, expectedCount) => {
  expect(await app.queryRows(`SELECT * FROM ${table}`)).toHaveLength(expectedCount);
});

describe.each(['2020-01-01T12:00+01:00', '2035-01-01T12:00+01:00'])(
  'with the clock set to %s',
  (wrongTime) => {
    test('an earlier press still acts once', async () => {
      const id = await pressLog('reminder');
      setNow(wrongTime);
      await pressLog('advance');

      await app.scheduler.respond(id, 'log');

      expect(await app.readEntries()).toHaveLength(DAY_COUNT + 2);
    });

    test('a press still acts once after the clock is corrected', async () => {
      const correctTime = Date.now();
      setNow(wrongTime);
      const id = await pressLog('reminder');
      setNow(correctTime);
      await pressLog('advance');

      await app.scheduler.respond(id, 'log');

      expect(await app.readEntries()).toHaveLength(DAY_COUNT + 2);
    });
  },
);
