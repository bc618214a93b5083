import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { DEFAULT_NOW, setNow } from '../support/clock';
import { buildHistory, overwritePage, overwriteRootPage, runSql } from '../support/damage';
import { createInstallation } from '../support/installation';
import { buildEntry } from '../support/records';
import { renderApp } from './support/app';
import { pressButton } from './support/interactions';
import { queryHeading } from './support/queries';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

let installation;

beforeEach(async () => {
  installation = await createInstallation({ entries: buildHistory(12) });
});

const startApp = () => renderApp(installation.createServices());

describe.each([
  [
    'is unavailable',
    /has free storage/,
    (isFailing) => installation.shouldStatementFail.mockReturnValue(isFailing),
  ],
  [
    'is from a newer version',
    /newer version of Brimful/,
    (isFailing) => runSql(installation, `PRAGMA user_version = ${isFailing ? 999 : 2}`),
  ],
])('a database that %s', (_, expectedMessage, setFailing) => {
  beforeEach(async () => {
    setFailing(true);
    await startApp();
  });

  test('replaces the splash screen with the cause', () => {
    expect(hideSplashScreen).toHaveBeenCalled();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('opens on Retry once the cause is gone', async () => {
    setFailing(false);
    await pressButton('Retry');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});

describe('a damaged database with a backup', () => {
  beforeEach(async () => {
    const { repository } = installation.createServices();
    setNow('2027-01-20T21:00:00+01:00');
    await repository.backUp();
    setNow(DEFAULT_NOW);
    await repository.entries.insert(buildEntry(300, '2027-01-21T09:00:00.000+01:00'));
  });

  describe('at launch', () => {
    beforeEach(async () => {
      overwriteRootPage(installation, 'Profile');
      await startApp();
    });

    test('names the date of the copy and its number of drinks', () => {
      expect(screen.getByText(/a copy from Wednesday 20 January with 12 drinks/)).toBeOnTheScreen();
    });

    test('opens on Restore, with the newer drink', async () => {
      await pressButton('Restore');
      expect(screen.getByLabelText('300 / 2000 ml')).toBeOnTheScreen();
    });

    test('says what to do if Restore meets a full disk, and then works', async () => {
      installation.files.setDiskFull(true);
      await pressButton('Restore');
      expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();

      installation.files.setDiskFull(false);
      await pressButton('Restore');
      expect(screen.getByLabelText('300 / 2000 ml')).toBeOnTheScreen();
    });
  });

  describe('found by a quick add', () => {
    beforeEach(async () => {
      await startApp();
      overwriteRootPage(installation, 'WaterEntry');
      await pressButton('Add 250 ml');
    });

    test('says that the drink was not saved', () => {
      expect(queryHeading('Restore your records')).toBeOnTheScreen();
      expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    });

    test('takes drinks again after Restore', async () => {
      await pressButton('Restore');
      await pressButton('Add 250 ml');
      expect(screen.getByLabelText('250 / 2000 ml')).toBeOnTheScreen();
    });
  });
});

describe('a damaged database without a backup', () => {
  beforeEach(async () => {
    overwritePage(installation, 1);
    await startApp();
    await pressButton('Start again');
  });

  test('is left alone if the confirmation is cancelled', async () => {
    await pressButton('Cancel');
    expect(queryHeading('Start again?')).toBeNull();
    expect(installation.files.listNames()).toEqual(['brimful.db']);
  });

  test('gives way to onboarding after the confirmation', async () => {
    await pressButton('Yes, start again');
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});
