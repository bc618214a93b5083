import { screen, within } from '@testing-library/react-native';
import { setNow } from '../support/clock';
import { buildEntry } from '../support/records';
import { launchApp, openLink, renderApp } from './support/app';
import { chooseOption, pickTime, pressButton, submitForm, typeText } from './support/interactions';
import { listAccessibleNames, listNamesByTestId, listToastMessages } from './support/queries';

const listTimeChips = () =>
  listAccessibleNames(within(screen.getByLabelText('When')).getAllByRole('radio'));

describe('Keep as a button', () => {
  async function keepAmount(options) {
    await launchApp(options);
    await pressButton('Custom');
    await typeText('Amount in ml', '620');
    await pressButton('Keep as a button');
  }

  async function listButtonAmounts() {
    await submitForm('Close');
    return listNamesByTestId('quick-add').map((name) => Number(name.split(' ')[1]));
  }

  test('fills a free position', async () => {
    await keepAmount({ quickAmountsMl: [250] });
    expect(await listButtonAmounts()).toEqual([250, 620]);
  });

  test('asks which of four buttons to replace', async () => {
    await keepAmount();
    await pressButton('Replace 350 ml');
    expect(await listButtonAmounts()).toEqual([150, 250, 620, 500]);
  });

  test('can put a replaced button back', async () => {
    await keepAmount();
    await pressButton('Replace 350 ml');
    await pressButton('Put 350 back');
    expect(await listButtonAmounts()).toEqual([150, 250, 350, 500]);
  });

  test('changes nothing if the question is cancelled', async () => {
    await keepAmount();
    await pressButton('Cancel');
    expect(await listButtonAmounts()).toEqual([150, 250, 350, 500]);
  });

  test('is not offered for an amount that reads the same as a button', async () => {
    await launchApp({ unit: 'oz' });
    await pressButton('Custom');
    await typeText('Amount in fl oz', '8.5');
    expect(screen.getByText('Has a button')).toBeOnTheScreen();
  });
});

describe('a usual amount without a button', () => {
  const queryHint = () => screen.queryByText('You often log 620 ml. A button makes it one tap.');
  let app;

  beforeEach(async () => {
    app = await launchApp({
      entries: [18, 19, 20].map((day) => buildEntry(620, `2027-01-${day}T09:00:00.000+01:00`)),
    });
    await pressButton('Custom');
  });

  test('is pointed out', () => {
    expect(queryHint()).toBeOnTheScreen();
  });

  test('is not pointed out again after a restart', async () => {
    await submitForm('Close');
    await screen.unmountAsync();
    await renderApp(app.createServices());
    await pressButton('Custom');
    expect(queryHint()).toBeNull();
  });
});

describe('the parts of the day', () => {
  test('today offers those that have passed, after the relative times', async () => {
    await launchApp();
    await pressButton('Custom');
    expect(listTimeChips()).toEqual([
      'Now',
      '15 min ago',
      '1 h ago',
      'Morning',
      'Midday',
      'Afternoon',
    ]);
  });

  test('another day offers only these four', async () => {
    await launchApp();
    await openLink('/entry?day=2027-01-20');
    expect(listTimeChips()).toEqual(['Morning', 'Midday', 'Afternoon', 'Evening']);
  });

  test('a chip keeps the day', async () => {
    const app = await launchApp();
    await openLink('/entry?day=2027-01-20');
    await chooseOption('Evening');
    await submitForm();
    expect((await app.readContents()).entries).toMatchObject([
      { loggedAt: '2027-01-20T19:00:00.000+01:00' },
    ]);
  });

  test('successive entries on a past day take successive parts', async () => {
    const app = await launchApp();
    for (let entryIndex = 0; entryIndex < 3; entryIndex++) {
      await openLink('/entry?day=2027-01-20');
      await submitForm();
    }
    const { entries } = await app.readContents();
    expect(entries.map(({ loggedAt }) => loggedAt.slice(11, 16))).toEqual([
      '09:00',
      '12:00',
      '15:00',
    ]);
  });
});

test('23:00 picked at 00:05 can be saved as yesterday from its error', async () => {
  setNow('2027-01-21T00:05+01:00');
  await launchApp();
  await pressButton('Custom');
  await pickTime('Time', '23:00');
  await submitForm();
  await pressButton('Yesterday 23:00');
  await submitForm();
  expect(listToastMessages()).toEqual(['Added 250 ml to yesterday']);
});
