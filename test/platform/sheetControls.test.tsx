import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ControlsContext } from '@/components/controls';
import { IsInSheetContext, TextInput } from '@/components/TextInput';
import { PHONE_CONTROLS } from '../../platform/controls/controls';

jest.mock('@gorhom/bottom-sheet', () => ({ BottomSheetTextInput: 'BottomSheetTextInput' }));
jest.mock('@react-native-community/datetimepicker', () => ({}));

const SHEET_OPEN_DURATION_MS = 260;

test("a text input in a sheet is the sheet library's input", () => {
  render(
    <ControlsContext value={PHONE_CONTROLS}>
      <IsInSheetContext value>
        <TextInput variant="body" value="250" />
      </IsInSheetContext>
    </ControlsContext>,
  );
  expect(screen.toJSON()).toMatchObject({ type: BottomSheetTextInput, props: { value: '250' } });
});

describe('moveAccessibilityFocus', () => {
  beforeEach(() => AccessibilityInfo.sendAccessibilityEvent.mockClear());

  test('focuses the element only after the sheet has opened', () => {
    const element = { isConnected: true };
    PHONE_CONTROLS.moveAccessibilityFocus(element);
    jest.advanceTimersByTime(SHEET_OPEN_DURATION_MS);
    expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();

    jest.runAllTimers();
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
  });

  test('skips an element that unmounts during the delay', () => {
    const element = { isConnected: true };
    PHONE_CONTROLS.moveAccessibilityFocus(element);
    element.isConnected = false;
    jest.runAllTimers();
    expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
  });
});
