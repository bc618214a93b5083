import { parseDayKey } from '@/domain/dayInput';

test.each(['2027-01-21', '2028-02-29', '1970-01-01'])('%s is a day', (value) => {
  expect(parseDayKey(value)).toBe(value);
});

test.each([
  [undefined],
  [''],
  ['2027-1-5'],
  ['2027-02-29'],
  ['2027-13-01'],
  ['2027-01-00'],
  ['2027-01-21T10:00'],
  [['2027-01-21']],
])('%j is not a day', (value) => {
  expect(parseDayKey(value)).toBeNull();
});
