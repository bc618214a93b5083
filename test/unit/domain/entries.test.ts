import { applyEntryChange, editEntry } from '@/domain/entries';
import { DEFAULT_NOW } from '../../support/clock';
import { buildEntry } from '../../support/records';

const TOKYO_ENTRY = buildEntry(250, '2027-01-21T06:00:00.000+09:00');

test('editing only the amount keeps loggedAt, dayKey and createdAt', () => {
  const edited = editEntry(TOKYO_ENTRY, { ...TOKYO_ENTRY, amountMl: 400 }, new Date());

  expect(edited).toEqual({ ...TOKYO_ENTRY, amountMl: 400, updatedAt: DEFAULT_NOW });
});

test('editing loggedAt recomputes dayKey', () => {
  const values = { amountMl: 250, loggedAt: '2027-01-19T23:30:00.000+01:00' };

  expect(editEntry(TOKYO_ENTRY, values, new Date()).dayKey).toBe('2027-01-19');
});

test('entries are ordered by instant, not by written time', () => {
  const later = buildEntry(250, '2027-01-21T01:00:00.000+01:00');
  const change = { kind: 'insert', entry: TOKYO_ENTRY };

  expect(applyEntryChange([later], change, '2027-01-21')).toEqual([later, TOKYO_ENTRY]);
});
