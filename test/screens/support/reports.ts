import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntry } from '../../support/records';
import { addDays } from '../../unit/store/referenceStatistics';

export const getFigure = (name) => screen.getByTestId(`stat-${name}`);
export const getBar = (name) => screen.getByRole('img', { name });

/** The text under a figure, or `undefined` if it has none. */
export function getNote(name) {
  return screen.queryByTestId(`stat-${name}-note`)?.props.children;
}

/** Touches a bar near its left edge, moves by the given distances and releases. */
export function touchBar(name, { distanceX = 0, distanceY = 0 } = {}) {
  const bar = getBar(name);
  const end = { nativeEvent: { pageX: 100 + distanceX, pageY: 300 + distanceY } };
  fireEvent(bar, 'responderGrant', { nativeEvent: { pageX: 100, pageY: 300, locationX: 1 } });
  fireEvent(bar, 'responderMove', end);
  fireEvent(bar, 'responderRelease', end);
}

/** One entry at 09:00 on each of `dayCount` days from `firstDay`. */
export function buildDailyEntries(amountMl, firstDay, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildEntry(amountMl, `${addDays(firstDay, index)}T09:00:00.000+01:00`),
  );
}
