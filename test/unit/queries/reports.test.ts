import { findBusiestHour, getDailyAverage } from '@/domain/statistics';
import { readHistoryReport } from '@/queries/history';
import { readOverview } from '@/queries/periods';
import { readStatsOverview, readStatsReport } from '@/queries/stats';
import { selectCurrentStreak } from '@/store/selectors';
import cases from '../../cases/statistics.json';
import { setNow } from '../../support/clock';
import { buildEntry } from '../../support/records';
import { launchApp } from '../store/launchApp';

async function openRepository(contents) {
  return (await launchApp(contents)).runtime.repository;
}

function buildRequest(kind, today = '2027-01-21') {
  return { kind, selectedDay: today, today, weekStart: 1 };
}

describe('the worked example', () => {
  const today = cases.now.slice(0, 10);
  const kindsByLabel = {
    Day: 'day',
    Week: 'week',
    Month: 'month',
    Year: 'year',
    'All time': 'all',
  };
  const contents = {
    goals: cases.goals.map((goal) => ({ ...goal, id: goal.effectiveFrom })),
    entries: cases.entries
      .map((line) => line.split(' '))
      .map(([loggedAt, amountMl]) => buildEntry(Number(amountMl), loggedAt)),
  };

  test.each(Object.entries(cases.periods))('has the figures for %s', async (label, expected) => {
    const request = buildRequest(kindsByLabel[label], today);

    const { summary, hours } = await readStatsReport(await openRepository(contents), request);

    expect({
      totalMl: summary.totalMl,
      averageMl: getDailyAverage(summary, 'ml'),
      goalDays: summary.metDayCount,
      busiestHour: findBusiestHour(hours, 'ml'),
    }).toEqual(expected);
  });

  test('has the current streak', async () => {
    setNow(cases.now);
    const { runtime } = await launchApp(contents);

    expect(selectCurrentStreak(runtime.store.getState())).toBe(cases.currentStreak);
  });

  test('has the best streak', async () => {
    const { bestStreak } = await readStatsOverview(await openRepository(contents), today);

    expect(bestStreak).toBe(cases.bestStreak);
  });
});

test('All time without entries is the current month, empty', async () => {
  expect(await readStatsReport(await openRepository(), buildRequest('all'))).toMatchObject({
    subtotals: [{ firstDay: '2027-01-01', totalMl: 0, loggedDayCount: 0, metDayCount: 0 }],
    hours: [],
  });
});

describe('with entries last month, today and, after travel, tomorrow', () => {
  const entries = [
    buildEntry(2000, '2026-12-31T23:59:00.000+01:00'),
    buildEntry(250, '2027-01-21T09:00:00.000+01:00'),
    buildEntry(500, '2027-01-22T01:00:00.000+14:00'),
  ];
  let repository;

  beforeEach(async () => {
    repository = await openRepository({ entries });
  });

  test('History by day lists the selected day’s entries', async () => {
    expect((await readHistoryReport(repository, buildRequest('day'))).entries).toEqual([
      entries[1],
    ]);
  });

  test('History by month has a total for every day', async () => {
    const { subtotals: days } = await readHistoryReport(repository, buildRequest('month'));

    const expected = [...Array(20).fill(0), 250, 500, ...Array(9).fill(0)];
    expect(days.map(({ totalMl }) => totalMl)).toEqual(expected);
  });

  test('History by year has twelve totals', async () => {
    const { subtotals: months } = await readHistoryReport(repository, buildRequest('year'));

    expect(months.map(({ totalMl }) => totalMl)).toEqual([750, ...Array(11).fill(0)]);
  });

  test('Stats counts neither today nor tomorrow as finished', async () => {
    const { comparison } = await readStatsReport(repository, buildRequest('month'));

    expect(comparison).toMatchObject({
      current: { totalMl: 0, loggedDayCount: 0 },
      previous: { totalMl: 2000, loggedDayCount: 1 },
    });
  });
});

function openRepositoryWithDays(loggedDays) {
  const entries = loggedDays.map((dayKey) => buildEntry(250, `${dayKey}T09:00:00.000+01:00`));
  return openRepository({ entries });
}

test('All time keeps empty months and leaves out empty years', async () => {
  const repository = await openRepositoryWithDays(['1970-11-15']);

  const { subtotals } = await readStatsReport(repository, buildRequest('all'));

  expect(subtotals.map(({ firstDay }) => firstDay)).toEqual([
    '1970-11-01',
    '1970-12-01',
    '2027-01-01',
  ]);
});

test('All time leaves out empty future months', async () => {
  const repository = await openRepositoryWithDays(['2027-01-20', '2028-03-01']);

  const { subtotals } = await readStatsReport(repository, buildRequest('all'));

  expect(subtotals.map(({ firstDay }) => firstDay)).toEqual(['2027-01-01', '2028-03-01']);
});

test.each([
  ['no entries', [], ['2027-01-21']],
  [
    'past years',
    ['1970-01-01', '2026-02-03', '2026-06-07', '2026-12-31'],
    ['1970-01-01', '2026-02-03', '2026-12-31', '2027-01-21'],
  ],
  [
    'future days',
    ['2027-03-01', '2027-04-01', '2027-05-01'],
    ['2027-01-21', '2027-03-01', '2027-04-01', '2027-05-01'],
  ],
])('the boundary days of %s', async (_name, loggedDays, expected) => {
  const repository = await openRepositoryWithDays(loggedDays);

  expect(await readOverview(repository, '2027-01-21')).toEqual({ boundaryDays: expected });
});
