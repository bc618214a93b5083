/** The regions whose own convention puts the month before the day. */
const MONTH_FIRST_REGIONS = 'AS CA CN FM GU HU JP KR LT MH MN MP PH PR PW TW UM US VI'.split(' ');

/** `regionCode` is an ISO 3166 code. */
export function isMonthFirstRegion(regionCode: string | null | undefined): boolean {
  return MONTH_FIRST_REGIONS.includes(regionCode ?? '');
}
