import { screen } from '@testing-library/react-native';
import { AVATAR_COLORS, PALETTES } from '@/theme/palettes';
import { buildEntry } from '../support/records';
import { launchApp } from './support/app';
import {
  chooseOption,
  openTab,
  pressButton,
  submitForm,
  typeText,
  waitForSheetAnimation,
} from './support/interactions';
import {
  getButton,
  getOption,
  listNamesByTestId,
  listToastMessages,
  queryButton,
  queryHeading,
} from './support/queries';

const SAVE_ERROR = 'Couldn’t save that change. Please try again.';

function openProfile(options) {
  return launchApp({ path: '/profile', ...options });
}

async function saveField(rowName, fieldLabel, text) {
  await pressButton(rowName);
  await typeText(fieldLabel, text);
  await submitForm();
}

async function saveChoice(rowName, optionName) {
  await pressButton(rowName);
  await chooseOption(optionName);
  await waitForSheetAnimation();
}

async function readAmounts(app) {
  return (await app.readContents()).quickAmounts.map(({ amountMl }) => amountMl);
}

test('About names the version', async () => {
  await openProfile();
  expect(screen.getByText('Brimful 1.2.3')).toBeOnTheScreen();
});

test('a saved name and colour show on the card', async () => {
  await openProfile();
  await pressButton(/^Name and colour/);
  await typeText('Name', 'Maya');
  await chooseOption('Teal');
  await submitForm();
  expect(screen.getByText('Maya')).toBeOnTheScreen();
  expect(screen.getByTestId('avatar', { includeHiddenElements: true })).toHaveStyle({
    backgroundColor: AVATAR_COLORS.Teal,
  });
});

describe('the goal', () => {
  test('a change shows on Today', async () => {
    await launchApp({ tab: 'Profile' });
    await saveField(/^Daily goal/, 'Daily goal in ml', '1500');
    await openTab('Today');
    expect(screen.getByTestId('today-total')).toHaveTextContent('0 / 1500 ml');
  });

  test('a lower goal leaves yesterday unmet', async () => {
    await openProfile({ entries: [buildEntry(1800, '2027-01-20T09:00:00.000+01:00')] });
    await saveField(/^Daily goal/, 'Daily goal in ml', '1500');
    await openTab('History');
    expect(screen.getByTestId('calendar-2027-01-20')).toHaveAccessibleName(/90% of goal/);
  });

  test('an unchanged fl oz value keeps its ml', async () => {
    const app = await openProfile({ unit: 'oz' });
    await pressButton('Daily goal, 67.6 fl oz');
    await submitForm();
    expect((await app.readContents()).goals).toMatchObject([{ goalMl: 2000 }]);
  });
});

describe.each([
  {
    rowName: /^Name and colour/,
    fieldLabel: 'Name',
    validText: 'Maya',
    invalidText: 'a'.repeat(41),
    expectedMessage: 'Use 40 characters or fewer',
  },
  {
    rowName: /^Daily goal/,
    fieldLabel: 'Daily goal in ml',
    validText: '2400',
    invalidText: '6001',
    expectedMessage: 'Enter 500–6000 ml',
  },
  {
    rowName: '250 ml',
    fieldLabel: 'Quick amount in ml',
    validText: '275',
    invalidText: '500',
    expectedMessage: 'You already have 500 ml',
  },
])('the $fieldLabel field', ({ rowName, fieldLabel, validText, invalidText, expectedMessage }) => {
  test('an invalid value blocks Save', async () => {
    await openProfile();
    await saveField(rowName, fieldLabel, invalidText);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a failed write shows an error and keeps the input', async () => {
    const app = await openProfile();
    app.setWritesFailing(true);
    await saveField(rowName, fieldLabel, validText);
    expect(listToastMessages()).toEqual([SAVE_ERROR]);
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(validText);
  });
});

describe('choices', () => {
  test('the unit applies to Today', async () => {
    await launchApp({ tab: 'Profile', quickAmountsMl: [330] });
    await saveChoice(/^Unit/, 'Fluid ounces (fl oz)');
    await openTab('Today');
    expect(screen.getByTestId('today-total')).toHaveTextContent('0.0 / 67.6 fl oz');
  });

  test('the appearance applies to the app and to system controls', async () => {
    const { device } = await openProfile();
    await saveChoice(/^Appearance/, 'Dark');
    expect(queryHeading('Profile')).toHaveStyle({ color: PALETTES.dark.text });
    expect(device.applyAppearance).toHaveBeenLastCalledWith('dark', PALETTES.dark.page);
  });

  test('the first day of the week applies to Stats', async () => {
    await launchApp({ path: '/stats', tab: 'Profile' });
    await saveChoice(/^First day of the week/, 'Saturday');
    await openTab('Stats');
    expect(queryHeading('16 – 22 January')).toBeOnTheScreen();
  });

  test('a failed write shows an error and keeps the sheet on the stored choice', async () => {
    const app = await openProfile();
    app.setWritesFailing(true);
    await saveChoice(/^Unit/, 'Fluid ounces (fl oz)');
    expect(listToastMessages()).toEqual([SAVE_ERROR]);
    expect(getOption('Millilitres (ml)')).toBeChecked();
  });
});

describe('quick amounts', () => {
  test.each([
    [
      'an addition',
      () => saveField('Add amount', 'New quick amount in ml', '600'),
      [150, 250, 600],
    ],
    ['a change', () => saveField('250 ml', 'Quick amount in ml', '275'), [150, 275]],
    ['a removal', () => pressButton('Remove 150 ml'), [250]],
    ['a move up', () => pressButton('Move 250 ml up'), [250, 150]],
    ['a move down', () => pressButton('Move 150 ml down'), [250, 150]],
  ])('%s shows on Today', async (_editName, applyEdit, expectedAmountsMl) => {
    await launchApp({ tab: 'Profile', quickAmountsMl: [150, 250] });
    await applyEdit();
    await openTab('Today');
    expect(listNamesByTestId('quick-add')).toEqual(
      expectedAmountsMl.map((amountMl) => `Add ${amountMl} ml`),
    );
  });

  test('a fifth cannot be added', async () => {
    await openProfile();
    expect(queryButton('Add amount')).toBeNull();
  });

  test('the only one cannot be removed', async () => {
    await openProfile({ quickAmountsMl: [250] });
    expect(getButton('Remove 250 ml')).toBeDisabled();
  });

  test('Undo restores a removed one to its position', async () => {
    const app = await openProfile();
    await pressButton('Remove 250 ml');
    await pressButton('Undo');
    expect(await readAmounts(app)).toEqual([150, 250, 350, 500]);
  });

  test('one tap stores round fl oz sizes', async () => {
    const app = await openProfile({ unit: 'oz' });
    await pressButton('Use 8, 12, 16, 24 fl oz');
    expect(await readAmounts(app)).toEqual([237, 355, 473, 710]);
  });
});

describe('switching the unit with untouched buttons', () => {
  test('keeps them unless the round sizes are chosen', async () => {
    const app = await openProfile();
    await saveChoice(/^Unit/, 'Fluid ounces (fl oz)');
    expect(getOption('5.1, 8.5, 11.8, 16.9 fl oz')).toBeChecked();
    await submitForm('Done');
    expect(await readAmounts(app)).toEqual([150, 250, 350, 500]);
  });

  test('offers round fl oz sizes', async () => {
    const app = await openProfile();
    await saveChoice(/^Unit/, 'Fluid ounces (fl oz)');
    await chooseOption('8, 12, 16, 24 fl oz');
    expect(await readAmounts(app)).toEqual([237, 355, 473, 710]);
  });

  test('offers the ml defaults on the way back', async () => {
    const app = await openProfile({ unit: 'oz', quickAmountsMl: [237, 355, 473, 710] });
    await saveChoice(/^Unit/, 'Millilitres (ml)');
    await chooseOption('150, 250, 350, 500 ml');
    expect(await readAmounts(app)).toEqual([150, 250, 350, 500]);
  });
});
