import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement, Fragment } = jest.requireActual('react');
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

  // The library's mock omits the backdrop.
  class BottomSheet extends libraryMock.default {
    render() {
      return createElement(
        Fragment,
        null,
        createElement(this.props.backdropComponent),
        this.props.children,
      );
    }
  }

  return {
    ...libraryMock,
    __esModule: true,
    default: BottomSheet,
    BottomSheetBackdrop: ({ children }) => children,
  };
});
