import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createInstallation } from '../support/installation';
import { renderApp } from './support/app';
import { pressButton } from './support/interactions';
import { queryHeading } from './support/queries';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

describe.each([
  [
    'is unavailable',
    () => {
      throw new Error('unable to open database file');
    },
    /has free storage/,
  ],
  [
    'is damaged',
    () => {
      throw new Error('file is not a database');
    },
    /looks damaged/,
  ],
  [
    'is from a newer version',
    (_sql, _parameters, onRow) => onRow({ user_version: 999 }),
    /newer version of Brimful/,
  ],
])('a database that %s', (_failureName, runVersionQuery, expectedMessage) => {
  beforeEach(async () => {
    const installation = await createInstallation();
    jest.spyOn(installation.file, 'each').mockImplementationOnce(runVersionQuery);
    await renderApp(installation.createServices());
  });

  test('replaces the splash screen with the cause', () => {
    expect(hideSplashScreen).toHaveBeenCalled();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('opens on Retry once the cause is gone', async () => {
    await pressButton('Retry');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});
