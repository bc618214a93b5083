import { screen, within } from '@testing-library/react-native';

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getOption = (name) => screen.getByRole('radio', { name });
export const queryHeading = (name) => screen.queryByRole('heading', { name });

export function listAccessibleNames(elements) {
  return elements.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export function listNamesByTestId(testId) {
  return listAccessibleNames(screen.queryAllByTestId(testId));
}

/** Each row as "250 ml, 09:00", from top to bottom. */
export function listEntryRows() {
  return listNamesByTestId('entry-row');
}

export function listToastMessages() {
  return screen
    .queryAllByTestId('toast')
    .map((toast) => within(toast).getAllByRole('text')[0].props.children);
}
