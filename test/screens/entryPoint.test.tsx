import { FakeNotificationSystem } from '../platform/fakes/notificationSystem';
import { describeOnPlatform } from '../platform/platforms';
import { createInstallation } from '../support/installation';
import { buildEntry, buildFixedReminder, buildIntervalReminder } from '../support/records';
import { launchEntryPoint, renderEntryPoint } from './support/entryPoint';

const REMINDER = buildFixedReminder({ timeOfDay: '16:00', advance: true });

let installation;
let system;

beforeEach(() => {
  system = new FakeNotificationSystem();
});

const launchApp = () => launchEntryPoint(installation, system);
const renderApp = () => renderEntryPoint(installation, system);
const readEntries = async () => (await installation.readContents()).entries;

async function installApp(contents) {
  installation = await createInstallation(contents);
  system.allowInSettings();
}

/** Leaves the app closed until `time` today. Returns the times of the deliveries. */
function closeAppUntil(time) {
  system.closeApp();
  const requests = system.advanceTo(`2027-01-21T${time}+01:00`);
  return requests.map(({ fireAtMs }) => new Date(fireAtMs).toTimeString().slice(0, 5));
}

/** Presses a button of the oldest delivered notification, which launches the app. */
async function pressWhileClosed(buttonTitle) {
  const [identifier] = system.delivered.keys();
  await system.pressButton(identifier, buttonTitle);
  await launchApp();
}

test('the registered component shows the stored drinks', async () => {
  await installApp({ entries: [buildEntry(300, '2027-01-21T09:00:00.000+01:00')] });
  const view = await renderApp();
  expect(view.getByLabelText('300 / 2000 ml')).toBeTruthy();
});

test.each([
  [true, ['17:00', '19:00', '21:00']],
  [false, []],
])('onboarding prompts once, and acceptsPrompt=%s delivers %j', async (acceptsPrompt, expected) => {
  installation = await createInstallation({ isOnboarded: false });
  system.acceptsPrompt = acceptsPrompt;
  const view = await renderApp();
  for (const name of ['Get started', 'Continue', 'Continue']) {
    await view.pressControl('button', name);
  }
  await view.pressControl('radio', 'Through the day');
  await view.pressControl('button', 'Allow notifications');

  expect(system.promptCount).toBe(1);
  expect(closeAppUntil('23:59')).toEqual(expected);
});

describe('with a reminder set and the app closed', () => {
  beforeEach(async () => {
    await installApp({ reminders: [REMINDER] });
    await launchApp();
  });

  test('Log stores one drink and dismisses every reminder', async () => {
    expect(closeAppUntil('16:01')).toEqual(['15:55', '16:00']);
    await pressWhileClosed('Log 150 ml');
    expect(await readEntries()).toMatchObject([{ amountMl: 150 }]);
    expect(system).toMatchObject({ runningTaskCount: 0, delivered: new Map() });
  });

  test('Log on the advance alert keeps its reminder from firing', async () => {
    closeAppUntil('15:56');
    await pressWhileClosed('Log 150 ml');
    expect(closeAppUntil('23:59')).toEqual([]);
  });

  test('Snooze delivers the reminder again', async () => {
    closeAppUntil('16:01');
    await pressWhileClosed('Snooze');
    expect(closeAppUntil('23:59')).toEqual(['16:11']);
  });

  describeOnPlatform('android', () => {
    test('a press evaluates no screen', async () => {
      // The root layout and every tab import this module.
      const loadPageFrame = jest.fn(() => jest.requireActual('@/components/PageFrame'));
      jest.doMock('@/components/PageFrame', loadPageFrame);
      closeAppUntil('16:01');
      await pressWhileClosed('Log 150 ml');
      expect(loadPageFrame).not.toHaveBeenCalled();

      await renderApp();
      expect(loadPageFrame).toHaveBeenCalled();
    });

    test('a blocked channel turns reminders off', async () => {
      system.blockChannel();
      const view = await renderApp();
      await view.pressControl('button', 'Reminders are off');
      expect(view.getByText('not delivered')).toBeTruthy();
      expect(system.pending.size).toBe(0);
    });
  });
});

describe('after an upgrade from version 1.0', () => {
  const reminder = buildIntervalReminder({ advance: true, windowEnd: '19:00', weekdays: 16 });

  function armOldRequest(kind, time) {
    const timestamp = Date.parse(`2027-01-21T${time}+01:00`);
    system.armRequest({
      identifier: `${reminder.id}.${kind}.${timestamp}`,
      content: { categoryIdentifier: 'old', data: { fingerprint: '[]', reminderId: reminder.id } },
      trigger: { type: 'date', timestamp },
    });
  }

  beforeEach(async () => {
    await installApp({ reminders: [reminder] });
    system.categories.set('old', [
      { identifier: 'log_150', buttonTitle: 'Log 150 ml' },
      { identifier: 'snooze', buttonTitle: 'Snooze' },
    ]);
    armOldRequest('advance', '16:55');
    armOldRequest('reminder', '17:00');
    closeAppUntil('16:56');
  });

  test('the first launch replaces the pending notifications', async () => {
    await launchApp();
    const triggerTypes = [...system.pending.values()].map(({ trigger }) => trigger.type);
    expect(triggerTypes).toEqual(Array(12).fill('weekly'));
  });

  test('Log on an old alert stores a drink and answers its reminder', async () => {
    await pressWhileClosed('Log 150 ml');
    expect(await readEntries()).toHaveLength(1);
    expect(closeAppUntil('23:59')).toEqual(['18:55', '19:00']);
  });

  test('Snooze on an old notification delivers it again', async () => {
    await pressWhileClosed('Snooze');
    expect(closeAppUntil('18:00')).toEqual(['17:00', '17:06']);
  });
});
