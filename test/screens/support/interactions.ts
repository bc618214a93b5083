import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { SHEET_CLOSE_DURATION_MS } from '@/features/sheet/Sheet';
import { IS_ANDROID } from '../../platform/platforms';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promise callbacks and the renders that they cause, without moving the clock. */
export function flushUpdates() {
  return advanceTime(0);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);
export const chooseOption = (name) => pressControl('radio', name);

export async function toggleSwitch(name) {
  const element = screen.getByRole('switch', { name });
  // The native view's prop is `value` on iOS and `on` on Android.
  fireEvent(element, 'valueChange', !(element.props.value ?? element.props.on));
  await flushUpdates();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await flushUpdates();
}

/** Waits long enough for a closing sheet to unmount, so a sheet that remains is still open. */
export function waitForSheetAnimation() {
  return advanceTime(SHEET_CLOSE_DURATION_MS);
}

export async function submitForm(buttonName = 'Save') {
  await pressButton(buttonName);
  await waitForSheetAnimation();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function performAccessibilityAction(element, label) {
  const action = element.props.accessibilityActions.find((candidate) => candidate.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await flushUpdates();
}

export async function swipeLeft(element, distance = 200) {
  let detector = element;
  while (detector.type !== GestureDetector) detector = detector.parent;
  const movement = { translationX: -distance, velocityX: 0 };
  await act(async () =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...movement },
      { state: State.END, ...movement },
    ]),
  );
  await flushUpdates();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
  await waitForSheetAnimation();
}

/** `clockTime` is `HH:mm`. The system's time picker runs in UTC. */
export function pickTime(label, clockTime) {
  return pickInstant(label, 'time', Date.parse(`2000-01-01T${clockTime}Z`));
}

export function pickDate(label, dayKey) {
  return pickInstant(label, 'date', Date.parse(`${dayKey}T12:00`));
}

async function pickInstant(label, mode, timestamp) {
  if (IS_ANDROID) {
    const { open } = TurboModuleRegistry.getEnforcing('RNCDatePicker');
    open.mockResolvedValueOnce({ action: `${mode}SetAction`, timestamp });
    await pressButton(label);
  } else {
    await pressButton(label);
    fireEvent(screen.getByTestId('picker-wheels'), 'change', { nativeEvent: { timestamp } });
    await pressButton('Done');
  }
}
