/** Instants at which a zone changes its offset, and two zones whose offset is only unusual. */
export const CLOCK_CHANGES = [
  { timeZone: 'Europe/Berlin', instant: '2027-03-28T01:00Z' },
  { timeZone: 'Europe/Berlin', instant: '2027-10-31T01:00Z' },
  { timeZone: 'America/New_York', instant: '2028-03-12T07:00Z' },
  // Changes by 30 minutes.
  { timeZone: 'Australia/Lord_Howe', instant: '2027-04-03T15:00Z' },
  { timeZone: 'Australia/Lord_Howe', instant: '2027-10-02T15:30Z' },
  // These skip or repeat the hour next to midnight.
  { timeZone: 'America/Santiago', instant: '2027-04-04T03:00Z' },
  { timeZone: 'America/Santiago', instant: '2027-09-05T04:00Z' },
  { timeZone: 'America/Havana', instant: '2027-03-14T05:00Z' },
  { timeZone: 'America/Havana', instant: '2027-11-07T05:00Z' },
  // A leap day and the end of a year.
  { timeZone: 'Asia/Kathmandu', instant: '2028-02-29T00:00Z' },
  { timeZone: 'Pacific/Kiritimati', instant: '2027-12-31T10:00Z' },
];
