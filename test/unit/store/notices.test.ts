import { deleteEntry, addEntry } from '@/store/entries';
import { buildEntry } from '../../support/records';
import { launchApp } from './launchApp';

const FIRST_ENTRY = buildEntry(250, '2027-01-21T08:00:00.000+01:00');
const SECOND_ENTRY = buildEntry(350, '2027-01-21T09:00:00.000+01:00');
let app;

beforeEach(async () => {
  app = await launchApp({ entries: [FIRST_ENTRY, SECOND_ENTRY] });
});

const listKinds = () => app.getState().notices.map(({ kind }) => kind);
const listDeletedEntries = () => app.listNotices('deleted').map(({ entry }) => entry);

test('a drink is confirmed only once it is stored', async () => {
  const write = addEntry(app.runtime, 150);
  expect(listKinds()).toEqual([]);

  await write;
  expect(listKinds()).toEqual(['logged']);
});

test('drinks merge into one notice that expires 5 s after the last', async () => {
  await addEntry(app.runtime, 150);
  await jest.advanceTimersByTimeAsync(4000);
  await addEntry(app.runtime, 500);

  await jest.advanceTimersByTimeAsync(4999);
  expect(app.listNotices('logged')).toMatchObject([
    { entries: [{ amountMl: 150 }, { amountMl: 500 }] },
  ]);
  await jest.advanceTimersByTimeAsync(1);
  expect(listKinds()).toEqual([]);
});

test('each delete keeps its own 5 s when another delete and a drink follow', async () => {
  await deleteEntry(app.runtime, FIRST_ENTRY);
  await jest.advanceTimersByTimeAsync(3000);
  await deleteEntry(app.runtime, SECOND_ENTRY);
  await addEntry(app.runtime, 150);

  await jest.advanceTimersByTimeAsync(1999);
  expect(listDeletedEntries()).toEqual([FIRST_ENTRY, SECOND_ENTRY]);
  await jest.advanceTimersByTimeAsync(3000);
  expect(listDeletedEntries()).toEqual([SECOND_ENTRY]);
  await jest.advanceTimersByTimeAsync(1);
  expect(listDeletedEntries()).toEqual([]);
});

test('later notices do not displace an error', async () => {
  app.shouldStatementFail.mockReturnValueOnce(true);
  await addEntry(app.runtime, 150);

  await addEntry(app.runtime, 150);
  await deleteEntry(app.runtime, FIRST_ENTRY);

  expect(listKinds()).toEqual(['error', 'logged', 'deleted']);
});

test('deleting a drink that was just logged removes its confirmation', async () => {
  await addEntry(app.runtime, 150);

  await deleteEntry(app.runtime, app.listNotices('logged')[0].entries[0]);

  expect(listKinds()).toEqual(['deleted']);
});
