import { act, fireEvent, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Dimensions, StyleSheet } from 'react-native';
import { describeOnPlatform, IS_ANDROID } from '../platform/platforms';
import { createInstallation } from '../support/installation';
import { launchApp, openLink, renderApp } from './support/app';
import { flushUpdates, openTab, pressButton } from './support/interactions';
import { getButton, queryButton, queryHeading } from './support/queries';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test('each tab opens its screen and becomes selected', async () => {
  await launchApp();
  for (const name of ['History', 'Stats', 'Reminders', 'Profile', 'Today']) {
    await openTab(name);
    expect(queryHeading(name)).toBeOnTheScreen();
    expect(screen.getByLabelText(name)).toBeSelected();
  }
});

test("a tab has a role that the platform's screen reader speaks", async () => {
  await launchApp();
  expect(screen.getByRole(IS_ANDROID ? 'tab' : 'button', { name: 'Stats' })).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  const initialWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...initialWindow, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));

  test('text past its font scale limit has a fixed line height', async () => {
    await launchApp();
    await act(async () => Dimensions.set({ window: { ...initialWindow, fontScale: 2 } }));
    expect(screen.getByText('History')).toHaveProp('allowFontScaling', false);
  });
});

test('the splash screen stays until the database has opened', async () => {
  const services = (await createInstallation()).createServices();
  await services.repository.open();
  let resolveOpen;
  services.repository.open = () => new Promise((resolve) => (resolveOpen = resolve));
  await renderApp(services);
  expect(hideSplashScreen).not.toHaveBeenCalled();
  resolveOpen();
  await flushUpdates();
  expect(hideSplashScreen).toHaveBeenCalled();
});

describe('an unknown link', () => {
  test.each(['/missing', '/reminder?id=missing'])('%s offers a way to Today', async (path) => {
    await launchApp({ tab: 'Profile' });
    await openLink(path);
    expect(queryHeading('Page not found')).toBeOnTheScreen();
    await pressButton('Go to Today');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('offers a way to onboarding on a first launch', async () => {
    await launchApp({ isOnboarded: false, path: '/missing' });
    await pressButton('Open Brimful');
    expect(queryButton('Get started')).toBeOnTheScreen();
  });
});

test('a render error shows a screen whose button restores the app', async () => {
  const { device } = await launchApp();
  const getAppVersion = jest.fn(() => {
    throw new Error('Render failed');
  });
  Object.defineProperty(device, 'appVersion', { get: getAppVersion });
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await openTab('Profile');
  consoleError.mockRestore();
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();

  getAppVersion.mockReturnValue('1.2.3');
  await pressButton('Try again');
  await openTab('Profile');
  expect(queryHeading('Profile')).toBeOnTheScreen();
});

describe('the safe area', () => {
  const INSETS = { top: 59, bottom: 48, left: 0, right: 0 };

  /** Jest computes no layout, so this adds up the styles that hold `element` off the bottom. */
  function sumBottomOffsets(element) {
    if (element === null) return 0;
    const isHostElement = typeof element.type === 'string';
    const style = isHostElement ? StyleSheet.flatten(element.props.style) : undefined;
    const { bottom = 0, marginBottom = 0, paddingBottom = 0 } = style ?? {};
    return bottom + marginBottom + paddingBottom + sumBottomOffsets(element.parent);
  }

  beforeEach(async () => {
    await launchApp();
    fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
      nativeEvent: { insets: INSETS },
    });
  });

  test('a page starts below the status bar', () => {
    const { contentContainerStyle } = screen.UNSAFE_getByType('RCTScrollView').props;
    expect(StyleSheet.flatten(contentContainerStyle).paddingTop).toBeGreaterThan(INSETS.top);
  });

  test('the tab bar clears the bottom inset', () => {
    const tabBar = screen.UNSAFE_getByProps({ role: 'tablist' });
    const { height } = StyleSheet.flatten(tabBar.props.style);
    expect(tabBar.parent).toHaveStyle({ bottom: 0, height: height + INSETS.bottom });
  });

  test("a page's Save button has a gap above the bottom inset", async () => {
    await openLink('/reminder');
    expect(sumBottomOffsets(getButton('Save'))).toBeGreaterThan(INSETS.bottom);
  });

  test("a sheet's Save button has a gap above the bottom inset", async () => {
    await pressButton('Custom');
    expect(sumBottomOffsets(getButton('Save'))).toBeGreaterThan(INSETS.bottom);
  });
});
