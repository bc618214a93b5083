import * as fc from 'fast-check';
import { formatMinuteOfDay } from '@/domain/days';
import { setNow, setTimeZone } from '../../support/clock';
import { createInstallation } from '../../support/installation';
import { launchRuntime } from '../../support/launchRuntime';
import { buildFixedReminder, buildHourlyReminder } from '../../support/records';
import { createReminderListArbitrary } from '../../unit/domain/reminders/arbitraries';
import { buildQuietHours } from '../../unit/domain/reminders/planSupport';
import {
  formatDeliveries,
  isQuietInstant,
  listReferenceDeliveries,
} from '../../unit/domain/reminders/referencePlan';
import { FakeNotificationSystem } from '../fakes/notificationSystem';
import { describeOnPlatform, IS_ANDROID } from '../platforms';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const RUN_COUNT = 40;

const CLOCK_CHANGES = [
  { timeZone: 'Europe/Berlin', instant: '2027-03-28T01:00Z' },
  { timeZone: 'Europe/Berlin', instant: '2027-10-31T01:00Z' },
  { timeZone: 'America/New_York', instant: '2028-03-12T07:00Z' },
  { timeZone: 'Australia/Lord_Howe', instant: '2027-10-02T15:30Z' },
];

const createTimeArbitrary = (min, max) => fc.integer({ min, max }).map(formatMinuteOfDay);

const scenario = fc.record({
  clockChange: fc.constantFrom(...CLOCK_CHANGES),
  minutesBeforeChange: fc.noBias(fc.integer({ min: 1, max: 20 * 1440 })),
  rebootDay: fc.integer({ min: 1, max: 29 }),
  travelDay: fc.integer({ min: 30, max: 45 }),
  destination: fc.constantFrom('Asia/Tokyo', 'Asia/Kathmandu', 'America/Los_Angeles'),
  reminders: createReminderListArbitrary(fc.noBias(createTimeArbitrary(0, 1439))),
  // They cover the hour in which clocks change, whose times each system resolves in its own way.
  quietStart: createTimeArbitrary(20 * 60, 24 * 60 + 30),
  quietEnd: createTimeArbitrary(4 * 60, 9 * 60),
});

/** Runs the store and the shipped scheduler once, and closes the app. */
async function openAndCloseApp(contents) {
  const system = new FakeNotificationSystem();
  system.allowInSettings();
  const services = (await createInstallation(contents)).createServices();
  const { store } = await launchRuntime({
    createServices: () => ({ ...services, scheduler: system.launchApp() }),
  });
  system.closeApp();
  return { system, hasWarning: store.getState().completeUntilMs !== null };
}

function expectReferenceDeliveries(system, input, endMs) {
  const expected = listReferenceDeliveries(input, Date.now(), endMs);

  const deliveries = system.advanceTo(endMs).map(({ fireAtMs, content }) => ({
    instant: fireAtMs,
    reminderId: content.data.reminderId,
    kind: content.body === 'Water reminder in 5 minutes' ? 'advance' : 'reminder',
  }));

  expect(formatDeliveries(deliveries)).toEqual(formatDeliveries(expected));
  expect(deliveries.filter(({ instant }) => isQuietInstant(instant, input.quietHours))).toEqual([]);
}

test('without a warning, 60 unopened days deliver the reference plan', async () => {
  const property = fc.asyncProperty(scenario, async (values) => {
    const { clockChange, reminders, quietStart, quietEnd } = values;
    const startMs =
      Date.parse(clockChange.instant) - (values.minutesBeforeChange + 0.5) * MINUTE_MS;
    setTimeZone(clockChange.timeZone);
    setNow(startMs);
    const { system, hasWarning } = await openAndCloseApp({
      reminders,
      settings: { quietStart, quietEnd },
    });
    fc.pre(!hasWarning);
    const input = { reminders, quietHours: buildQuietHours(quietStart, quietEnd) };

    expectReferenceDeliveries(system, input, startMs + values.rebootDay * DAY_MS);
    system.reboot();
    expectReferenceDeliveries(system, input, startMs + values.travelDay * DAY_MS);
    system.changeTimeZone(values.destination);
    // The Android tests below cover this week.
    if (IS_ANDROID) system.advanceTo(Date.now() + 7 * DAY_MS);
    expectReferenceDeliveries(system, input, startMs + 60 * DAY_MS);
  });

  await fc.assert(property, { numRuns: RUN_COUNT });
});

test('an hourly reminder with alerts delivers 29 notifications on each of 60 unopened days', async () => {
  const { system } = await openAndCloseApp({ reminders: [buildHourlyReminder({ advance: true })] });

  expect(system.advanceTo(Date.now() + 60 * DAY_MS)).toHaveLength(60 * 29);
});

describeOnPlatform('android', () => {
  async function travelToTokyo() {
    const { system } = await openAndCloseApp({ reminders: [buildFixedReminder({ weekdays: 32 })] });
    system.changeTimeZone('Asia/Tokyo');
    return system;
  }

  const listDeliveryDates = (system) =>
    system.advanceTo('2027-01-30T00:00Z').map(({ fireAtMs }) => new Date(fireAtMs));

  test('after a zone change, each notification fires once more at the old zone’s time', async () => {
    expect(listDeliveryDates(await travelToTokyo())).toEqual([
      new Date('2027-01-22T10:00+01:00'),
      new Date('2027-01-29T10:00+09:00'),
    ]);
  });

  test('a reboot moves every notification to the new zone', async () => {
    const system = await travelToTokyo();

    system.reboot();

    expect(listDeliveryDates(system)[0]).toEqual(new Date('2027-01-22T10:00+09:00'));
  });
});
