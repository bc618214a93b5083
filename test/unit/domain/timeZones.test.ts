import * as fc from 'fast-check';
import { toTimestamp } from '@/domain/days';
import { toTimestampInZone } from '@/domain/timeZones';
import { setTimeZone } from '../../support/clock';

const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const dateArbitrary = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2035-01-01'),
  noInvalidDate: true,
});

test.each(TIME_ZONES)(
  'a timestamp for %s equals the one that a runtime in that zone writes',
  (timeZone) => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        setTimeZone(timeZone);
        const expected = toTimestamp(date);
        setTimeZone('Asia/Tokyo');

        expect(toTimestampInZone(date, timeZone)).toBe(expected);
      }),
    );
  },
);
