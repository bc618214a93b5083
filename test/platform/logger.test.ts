import { CONSOLE_LOGGER } from '../../platform/logger';

test('a failure is logged with its operation and every cause', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  CONSOLE_LOGGER.logError(
    'addEntry',
    new Error('open failed', { cause: new Error('disk is full') }),
  );

  expect(consoleError.mock.calls).toEqual([
    [
      'Operation failed: operation=addEntry, cause=Error: open failed; caused by Error: disk is full',
    ],
  ]);
});
