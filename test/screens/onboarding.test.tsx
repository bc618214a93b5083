import { screen } from '@testing-library/react-native';
import { describeOnPlatform } from '../platform/platforms';
import { launchApp, openLink, renderApp } from './support/app';
import { chooseOption, pressAndroidBack, pressButton, typeText } from './support/interactions';
import { getOption, listToastMessages, queryButton, queryHeading } from './support/queries';

async function launchAtIdentityStep() {
  const app = await launchApp({ isOnboarded: false, permission: 'undetermined' });
  await pressButton('Get started');
  return app;
}

async function launchAtGoalStep() {
  const app = await launchAtIdentityStep();
  await pressButton('Continue');
  return app;
}

async function launchAtNotificationStep() {
  const app = await launchAtGoalStep();
  await pressButton('Continue');
  return app;
}

test('the defaults reach Today in four taps', async () => {
  await launchApp({ isOnboarded: false });
  for (const name of ['Get started', 'Continue', 'Continue', 'Skip']) await pressButton(name);
  expect(screen.getByTestId('today-total')).toHaveTextContent('0 / 2000 ml');
});

test('the answers are stored', async () => {
  const app = await launchAtIdentityStep();
  await typeText('Name', 'Maya');
  await chooseOption('fl oz');
  await pressButton('Continue');
  await typeText('Daily goal in fl oz', '64');
  await pressButton('Continue');
  await pressButton('Skip');
  expect(await app.readContents()).toMatchObject({
    profile: { name: 'Maya', unit: 'oz' },
    goals: [{ goalMl: 1893, unit: 'oz' }],
  });
});

test.each([
  ['Allow notifications', 'granted'],
  ['Skip', 'undetermined'],
])('%s leaves the permission %s', async (buttonName, expectedPermission) => {
  const { scheduler } = await launchAtNotificationStep();
  await pressButton(buttonName);
  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

describe('the reminder templates', () => {
  test('start with none chosen', async () => {
    const app = await launchAtNotificationStep();
    expect(getOption('I’ll set my own')).toBeChecked();
    await pressButton('Allow notifications');
    expect((await app.readContents()).reminders).toEqual([]);
  });

  test('schedule the chosen one', async () => {
    await launchAtNotificationStep();
    await chooseOption('Through the day');
    await pressButton('Allow notifications');
    expect(queryButton('Next at 17:00')).toBeOnTheScreen();
  });

  test('store the chosen one after Back and Skip', async () => {
    const app = await launchAtNotificationStep();
    await chooseOption('At my desk');
    for (const name of ['Back', 'Continue', 'Skip']) await pressButton(name);
    expect((await app.readContents()).reminders).toMatchObject([
      { label: 'At my desk', intervalMin: 60, weekdays: 62, enabled: true },
    ]);
  });
});

test('Back keeps what was typed', async () => {
  await launchAtIdentityStep();
  await typeText('Name', 'Maya');
  await pressButton('Continue');
  await typeText('Daily goal in ml', '2400');
  await pressButton('Back');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  await pressButton('Continue');
  expect(screen.getByLabelText('Daily goal in ml')).toHaveDisplayValue('2400');
});

test('switching the unit keeps the stored goal', async () => {
  const app = await launchAtGoalStep();
  await typeText('Daily goal in ml', '2400');
  await pressButton('Back');
  await chooseOption('fl oz');
  await pressButton('Continue');
  expect(screen.getByLabelText('Daily goal in fl oz')).toHaveDisplayValue('81.2');
  await pressButton('Continue');
  await pressButton('Skip');
  expect((await app.readContents()).goals).toMatchObject([{ goalMl: 2400 }]);
});

test('a name over 40 characters blocks its step', async () => {
  await launchAtIdentityStep();
  await typeText('Name', 'a'.repeat(41));
  await pressButton('Continue');
  expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
});

test('a goal out of range blocks its step', async () => {
  await launchAtGoalStep();
  await typeText('Daily goal in ml', '499');
  await pressButton('Continue');
  expect(screen.getByText('Enter 500–6000 ml')).toBeOnTheScreen();
});

describe('when the last write fails', () => {
  let app;

  beforeEach(async () => {
    app = await launchAtNotificationStep();
    app.shouldStatementFail.mockImplementation((sql) => /INSERT INTO QuickAmount/.test(sql));
    await pressButton('Skip');
  });

  test('an error shows and no profile is stored', async () => {
    expect(listToastMessages()).toEqual(['Couldn’t save your setup. Please try again.']);
    expect((await app.readContents()).profile).toBeNull();
  });

  test('a retry reaches Today', async () => {
    app.setWritesFailing(false);
    await pressButton('Skip');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});

test('the next launch opens Today', async () => {
  const app = await launchAtNotificationStep();
  await pressButton('Skip');
  await screen.unmountAsync();
  await renderApp(app.createServices());
  expect(queryHeading('Today')).toBeOnTheScreen();
});

describe('links', () => {
  test.each(['/stats', '/reminder'])('a launch at %s does not skip onboarding', async (path) => {
    await launchApp({ isOnboarded: false, path });
    expect(queryButton('Get started')).toBeOnTheScreen();
  });

  test('a link during onboarding keeps the current step', async () => {
    await launchAtGoalStep();
    await openLink('/stats');
    expect(queryHeading('Daily goal')).toBeOnTheScreen();
  });

  test('a launch at /welcome does not reopen onboarding', async () => {
    await launchApp({ path: '/welcome' });
    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('a link to /welcome does not reopen onboarding', async () => {
    await launchApp();
    await openLink('/welcome');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});

describeOnPlatform('android', () => {
  test('the back button returns to the previous step', async () => {
    await launchAtGoalStep();
    await pressAndroidBack();
    expect(queryHeading('About you')).toBeOnTheScreen();
  });

  test('the back button does not return from Today to onboarding', async () => {
    await launchAtNotificationStep();
    await pressButton('Skip');
    await pressAndroidBack();
    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});
