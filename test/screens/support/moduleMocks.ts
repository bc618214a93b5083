// Import this before the app, so that the app's modules receive these mocks.

// Jest has no `require.context`.
jest.mock('@/shell/routes', () => {
  const { getMockContext } = jest.requireActual('expo-router/testing-library');
  // That import mocks Reanimated with a version whose shared values do not survive a render.
  jest.dontMock('react-native-reanimated');
  return { ROUTES: getMockContext('app') };
});

jest.mock('expo-linking', () => ({
  createURL: (path) => `brimful://${path}`,
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

// Android's date and time dialogs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialogModule = { open: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name) =>
      /^RNC\w+Picker$/.test(name) ? dialogModule : registry.getEnforcing(name),
  };
});
