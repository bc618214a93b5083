import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Text } from 'react-native';
import { PHONE_CONTROLS } from '../../platform/controls/controls';
import { setNow } from '../support/clock';
import { describeOnPlatform, IS_ANDROID } from './platforms';

const mockOpenAndroidDialog = jest.fn();

jest.mock('expo-localization', () => ({ getLocales: () => [{}], getCalendars: jest.fn() }));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialogModule = { open: (options) => mockOpenAndroidDialog(options) };
  return {
    ...registry,
    getEnforcing: (name) =>
      /^RNC\w+Picker$/.test(name) ? dialogModule : registry.getEnforcing(name),
  };
});

const TIME_PROPS = { mode: 'time', value: '14:05' };
const DATE_PROPS = { mode: 'date', value: '2027-01-20' };

let onChange;
let closeAndroidDialog;

beforeEach(() => {
  onChange = jest.fn();
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  mockOpenAndroidDialog
    .mockReset()
    .mockImplementation(() => new Promise((resolve) => (closeAndroidDialog = resolve)));
});

function renderField(props) {
  render(
    <PHONE_CONTROLS.Picker label="When" valueText="2:05 PM" onChange={onChange} {...props}>
      <Text>Content</Text>
    </PHONE_CONTROLS.Picker>,
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openPicker(props) {
  renderField(props);
  pressButton('When');
}

function getNativeOptions() {
  if (IS_ANDROID) return mockOpenAndroidDialog.mock.lastCall[0];
  const { date, ...props } = screen.getByTestId('picker-wheels').props;
  return { ...props, value: date };
}

function turnIosWheels(timestamp) {
  const nativeEvent = { timestamp: Date.parse(timestamp) };
  fireEvent(screen.getByTestId('picker-wheels'), 'change', { nativeEvent });
}

async function confirmInstant(timestamp, mode) {
  if (IS_ANDROID) {
    const result = { action: `${mode}SetAction`, timestamp: Date.parse(timestamp) };
    await act(async () => closeAndroidDialog(result));
  } else {
    turnIosWheels(timestamp);
    pressButton('Done');
  }
}

test('the field is a button with a name and a value', () => {
  renderField(TIME_PROPS);
  expect(screen.getByRole('button', { name: 'When' })).toHaveAccessibilityValue({
    text: '2:05 PM',
  });
});

test('the time picker starts at the value, in UTC', () => {
  openPicker(TIME_PROPS);
  expect(getNativeOptions()).toMatchObject({
    value: Date.parse('2000-01-01T14:05Z'),
    timeZoneName: 'UTC',
  });
});

test('the date picker has its value and limits at local noon', () => {
  openPicker({ ...DATE_PROPS, minimumDay: '2000-01-01', maximumDay: '2027-01-21' });
  expect(getNativeOptions()).toMatchObject({
    value: Date.parse('2027-01-20T12:00+01:00'),
    minimumDate: Date.parse('2000-01-01T12:00+01:00'),
    maximumDate: Date.parse('2027-01-21T12:00+01:00'),
  });
});

test('a confirmed date is reported as a day key', async () => {
  openPicker(DATE_PROPS);
  await confirmInstant('2026-12-31T12:00+01:00', 'date');
  expect(onChange.mock.calls).toEqual([['2026-12-31']]);
});

test("a time that today's clock change skips can be confirmed", async () => {
  setNow('2027-03-28T12:00+02:00');
  openPicker(TIME_PROPS);
  await confirmInstant('2000-01-01T02:30Z', 'time');
  expect(onChange.mock.calls).toEqual([['02:30']]);
});

test('confirming the current value reports no change', async () => {
  openPicker(TIME_PROPS);
  await confirmInstant('2000-01-01T14:05Z', 'time');
  expect(onChange).not.toHaveBeenCalled();
});

describeOnPlatform('android', () => {
  test.each([true, false])('is24Hour follows the device setting %s', (uses24hourClock) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);
    openPicker(TIME_PROPS);
    expect(getNativeOptions().is24Hour).toBe(uses24hourClock);
  });
});

describeOnPlatform('ios', () => {
  test.each(['Done', 'Cancel'])('%s closes the dialog', (name) => {
    openPicker(TIME_PROPS);
    pressButton(name);
    expect(screen.queryByTestId('picker-wheels')).toBeNull();
  });

  test('Cancel discards the draft value', () => {
    openPicker(TIME_PROPS);
    turnIosWheels('2000-01-01T08:00Z');
    pressButton('Cancel');
    pressButton('When');
    expect(onChange).not.toHaveBeenCalled();
    expect(getNativeOptions().value).toBe(Date.parse('2000-01-01T14:05Z'));
  });
});
