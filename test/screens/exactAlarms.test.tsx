import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { describeOnPlatform } from '../platform/platforms';
import { buildFixedReminder } from '../support/records';
import { launchApp, renderApp } from './support/app';
import { chooseOption, pressButton, submitForm } from './support/interactions';
import { queryHeading } from './support/queries';
import { openNewReminder, openStoredReminder } from './support/reminders';

const queryOffer = () => queryHeading('Get reminders on time');
const setSystemVersion = (version) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => setSystemVersion(34));

async function saveFirstReminder() {
  const app = await openNewReminder();
  await pressButton('Save');
  return app;
}

async function completeOnboarding(optionName) {
  await launchApp({ isOnboarded: false });
  for (const name of ['Get started', 'Continue', 'Continue']) await pressButton(name);
  await chooseOption(optionName);
  await pressButton('Allow notifications');
}

describeOnPlatform('android', () => {
  test('the offer after the first reminder opens the exact alarm setting', async () => {
    const { device } = await saveFirstReminder();
    await submitForm('Open alarm settings');
    expect(device.openSystemSettings).toHaveBeenCalledWith('exactAlarms');
    expect(queryHeading('Reminders')).toBeOnTheScreen();
  });

  test('the offer is not repeated in a later launch', async () => {
    const app = await saveFirstReminder();
    await submitForm('Not now');
    await screen.unmountAsync();
    await renderApp(app.createServices(), '/reminder');
    await pressButton('Save');
    expect(queryOffer()).toBeNull();
  });

  test('a template in onboarding shows the offer above Today', async () => {
    await completeOnboarding('First glass');
    await submitForm('Not now');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('onboarding without a template shows no offer', async () => {
    await completeOnboarding('I’ll set my own');
    expect(queryOffer()).toBeNull();
  });

  test('deleting a reminder shows no offer', async () => {
    await openStoredReminder(buildFixedReminder());
    await pressButton('Delete');
    expect(queryOffer()).toBeNull();
  });

  test('Android 13 shows no offer', async () => {
    setSystemVersion(33);
    await saveFirstReminder();
    expect(queryOffer()).toBeNull();
  });
});

describeOnPlatform('ios', () => {
  test('there is no offer', async () => {
    await saveFirstReminder();
    expect(queryOffer()).toBeNull();
  });
});
