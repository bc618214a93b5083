import { addEntry, deleteEntry, updateEntry } from '@/store/entries';
import { updateSettings } from '@/store/preferences';
import { buildEntry } from '../../support/records';
import { launchApp } from './launchApp';

const ENTRY = buildEntry(250, '2027-01-21T08:00:00.000+01:00');
const PAST_ENTRY = buildEntry(350, '2027-01-20T09:00:00.000+01:00');
const TUESDAY = '2027-01-19T09:00:00.000+01:00';
let app;

beforeEach(async () => {
  app = await launchApp({ entries: [ENTRY, PAST_ENTRY] });
});

const editEntry = (entry, values) => updateEntry(app.runtime, entry, { ...entry, ...values });

test.each([
  ['Added 500 ml', () => addEntry(app.runtime, 500)],
  ['Added 500 ml to yesterday', () => addEntry(app.runtime, 500, PAST_ENTRY.loggedAt)],
  ['Deleted 250 ml', () => deleteEntry(app.runtime, ENTRY)],
  ['Deleted 350 ml from yesterday', () => deleteEntry(app.runtime, PAST_ENTRY)],
  ['Changed to 400 ml', () => editEntry(ENTRY, { amountMl: 400 })],
  ['Changed to 400 ml for yesterday', () => editEntry(PAST_ENTRY, { amountMl: 400 })],
  ['Moved to 10:30', () => editEntry(ENTRY, { loggedAt: '2027-01-21T10:30:00.000+01:00' })],
  ['Moved to Tue 19 Jan', () => editEntry(ENTRY, { loggedAt: TUESDAY })],
  [
    'Changed to 400 ml and moved to Tue 19 Jan',
    () => editEntry(ENTRY, { amountMl: 400, loggedAt: TUESDAY }),
  ],
])('a change is confirmed as %j', async (message, runAction) => {
  await runAction();

  expect(app.getToast()).toEqual({ kind: 'saved', message });
});

test('an entry is not confirmed before it is stored', async () => {
  app.setWriteDelay(1000);
  void addEntry(app.runtime, 150);

  await jest.advanceTimersByTimeAsync(999);

  expect(app.getToast()).toBeNull();
});

test('the toast expires 5 s after the newest change', async () => {
  await addEntry(app.runtime, 150);
  await jest.advanceTimersByTimeAsync(4000);
  await addEntry(app.runtime, 500);

  await jest.advanceTimersByTimeAsync(4999);
  expect(app.getToast().message).toBe('Added 500 ml');
  await jest.advanceTimersByTimeAsync(1);
  expect(app.getToast()).toBeNull();
});

test('the toast stays for as long as assistive technology needs', async () => {
  app.device.getAccessibleTimeout.mockResolvedValue(60_000);
  await addEntry(app.runtime, 150);

  await jest.advanceTimersByTimeAsync(59_999);

  expect(app.getToast().message).toBe('Added 150 ml');
});

test('an error stays when a write that was already queued succeeds', async () => {
  app.shouldStatementFail.mockReturnValueOnce(true);

  await Promise.all([addEntry(app.runtime, 150), addEntry(app.runtime, 500)]);

  expect(app.getToast().kind).toBe('error');
});

test.each([
  ['an entry', () => addEntry(app.runtime, 150), { kind: 'saved', message: 'Added 150 ml' }],
  ['a setting', () => updateSettings(app.runtime, { appearance: 'dark' }), null],
])('the error for %s goes when the retry succeeds', async (_, runAction, expectedToast) => {
  app.shouldStatementFail.mockReturnValueOnce(true);
  await runAction();

  await runAction();

  expect(app.getToast()).toEqual(expectedToast);
});
