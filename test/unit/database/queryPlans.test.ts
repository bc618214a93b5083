import { readHistoryReport } from '@/queries/history';
import { readOverview } from '@/queries/periods';
import { readStatsOverview, readStatsReport } from '@/queries/stats';
import { loadStoredData } from '@/store/loading';
import { launchApp } from '../store/launchApp';

const TODAY = '2027-01-21';

function createReportReader(readReport, kind) {
  return ({ repository }) =>
    readReport(repository, { kind, selectedDay: TODAY, today: TODAY, weekStart: 1 });
}

/** The query plan steps of every statement that `runAction` executes, one a line. */
async function explainStatements(runAction) {
  const app = await launchApp();
  app.shouldStatementFail.mockClear();
  await runAction(app.runtime);

  const plans = await Promise.all(
    app.shouldStatementFail.mock.calls.map(([sql]) => app.queryRows(`EXPLAIN QUERY PLAN ${sql}`)),
  );
  return plans
    .flat()
    .map(({ detail }) => detail)
    .join('\n');
}

test.each([
  ['the current streak', ({ repository }) => repository.statistics.countStreakEndingOn(TODAY)],
  ['the best streak and the trend', ({ repository }) => readStatsOverview(repository, TODAY)],
  ['Stats by month', createReportReader(readStatsReport, 'month')],
  ['Stats by year', createReportReader(readStatsReport, 'year')],
  ['Stats for all time', createReportReader(readStatsReport, 'all')],
  ['History by year', createReportReader(readHistoryReport, 'year')],
])('reading %s uses the totals and never WaterEntry', async (_, runAction) => {
  const plan = await explainStatements(runAction);

  expect(plan).toContain('DailyTotal');
  expect(plan).not.toContain('WaterEntry');
});

test.each([
  ['launch', loadStoredData],
  ['Stats by day', createReportReader(readStatsReport, 'day')],
  ['Stats by week', createReportReader(readStatsReport, 'week')],
  ['History by day', createReportReader(readHistoryReport, 'day')],
  ['a delete', ({ repository }) => repository.entries.delete('entry-id')],
])('%s searches by index and scans no history table', async (_, runAction) => {
  const plan = await explainStatements(runAction);

  expect(plan).toContain('SEARCH WaterEntry');
  expect(plan).not.toMatch(/SCAN (WaterEntry|DailyTotal|MonthlyHourTotal)/);
});

test('the boundary days are found without a scan of the totals', async () => {
  const plan = await explainStatements(({ repository }) => readOverview(repository, TODAY));

  expect(plan).toContain('SEARCH DailyTotal');
  expect(plan).not.toContain('SCAN DailyTotal');
});
