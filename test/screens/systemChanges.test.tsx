import { act, screen } from '@testing-library/react-native';
import { Dimensions, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { AMERICAN_LOCALE } from '../standIns/testDevice';
import { launchApp, resumeApp } from './support/app';
import { chooseOption, pressButton, typeText } from './support/interactions';
import { getOption } from './support/queries';

const INITIAL_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const useSystemScheme = create(() => 'light');

const setWindow = (changes) => Dimensions.set({ window: { ...INITIAL_WINDOW, ...changes } });

beforeEach(() => {
  setWindow();
  useSystemScheme.setState('light');
  useColorScheme.mockImplementation(useSystemScheme);
});

describe.each([
  ['theme', () => act(async () => useSystemScheme.setState('dark'))],
  ['font scale', () => act(async () => setWindow({ fontScale: 2 }))],
  ['window size', () => act(async () => setWindow({ width: 844, height: 390 }))],
  [
    'locale',
    (app) => {
      app.device.getLocale.mockReturnValue(AMERICAN_LOCALE);
      return resumeApp(app);
    },
  ],
])('a change of %s', (_, changeSystem) => {
  test.each([
    ['the Entry sheet', {}, 'Custom', 'Amount in ml'],
    ['onboarding', { isOnboarded: false }, 'Get started', 'Name'],
    ['the reminder form', { tab: 'Reminders' }, 'Add reminder', 'Label'],
  ])('keeps the text in %s', async (_formName, options, buttonName, fieldLabel) => {
    const app = await launchApp(options);
    await pressButton(buttonName);
    await typeText(fieldLabel, '330');
    await changeSystem(app);
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('330');
  });

  test('keeps the chosen period', async () => {
    const app = await launchApp({ tab: 'Stats' });
    await chooseOption('Year');
    await changeSystem(app);
    expect(getOption('Year')).toBeChecked();
  });
});
