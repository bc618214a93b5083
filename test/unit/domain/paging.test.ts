import * as fc from 'fast-check';
import { createCursor, isSelectableDay, shiftCursor } from '@/domain/paging';
import { addDays, getPeriodIndex } from '../store/referenceStatistics';

const TODAY = '2027-01-21';

function buildBounds(loggedDays, earliestDay) {
  const boundaryDays = [...new Set([...loggedDays, TODAY])].sort();
  return { today: TODAY, weekStart: 1, boundaryDays, earliestDay: earliestDay ?? boundaryDays[0] };
}

/** The selected day after each of `directions`, or `undefined` for a disabled arrow. */
function listPagedDays(firstDay, unit, directions, bounds) {
  let cursor = createCursor(firstDay);
  return directions.map((direction) => {
    cursor = shiftCursor(cursor, unit, direction, bounds);
    return cursor?.dayKey;
  });
}

describe('without entries, from 2000 on', () => {
  const bounds = buildBounds([], '2000-01-01');

  test.each([
    ['keeps the 31st', '2026-03-31', 'month', [-1, 1], ['2026-02-28', '2026-03-31']],
    ['keeps 29 February', '2024-02-29', 'year', [1, -1], ['2025-02-28', '2024-02-29']],
    ['stops on today', '2026-12-25', 'month', [1, 1], [TODAY, undefined]],
    ['stops in 2000', '2001-06-01', 'year', [-1, -1], ['2000-06-01', undefined]],
  ])('paging %s', (_name, firstDay, unit, directions, expected) => {
    expect(listPagedDays(firstDay, unit, directions, bounds)).toEqual(expected);
  });
});

test('paging skips the empty years between entries, in both directions', () => {
  const bounds = buildBounds(['1970-01-01', '2000-03-05', '2026-08-09']);

  expect(listPagedDays(TODAY, 'year', [-1, -1, -1, 1, 1], bounds)).toEqual([
    '2026-01-21',
    '2000-03-05',
    '1970-01-01',
    '2000-03-05',
    '2026-08-09',
  ]);
});

test('paging keeps the empty months of a year with entries', () => {
  const bounds = buildBounds(['2026-08-09']);

  expect(listPagedDays(TODAY, 'month', [-1], bounds)).toEqual(['2026-12-21']);
});

test('paging reaches the period of every logged day, through selectable days only', () => {
  const loggedDay = fc.integer({ min: -25_000, max: 3000 }).map((offset) => addDays(TODAY, offset));
  const calendarUnit = fc.constantFrom('day', 'week', 'month', 'year');

  fc.assert(
    fc.property(fc.array(loggedDay, { maxLength: 4 }), calendarUnit, (loggedDays, unit) => {
      const bounds = buildBounds(loggedDays);
      const visitedDays = [];
      for (const direction of [-1, 1]) {
        let cursor = createCursor(TODAY);
        while (cursor) {
          visitedDays.push(cursor.dayKey);
          cursor = shiftCursor(cursor, unit, direction, bounds);
        }
      }

      const toPeriods = (days) => days.map((dayKey) => getPeriodIndex(unit, dayKey, 1));
      expect(toPeriods(visitedDays)).toEqual(expect.arrayContaining(toPeriods(loggedDays)));
      expect(visitedDays.filter((dayKey) => !isSelectableDay(dayKey, bounds))).toEqual([]);
    }),
  );
});
