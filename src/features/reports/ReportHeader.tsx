import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PageTitle } from '@/components/PageTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { PeriodKind } from '@/domain/periods';
import { TodayButton } from './TodayButton';
import type { PeriodSelection } from './usePeriodSelection';

export const NO_RECORDS_MESSAGE = 'No records for this period.';

const KIND_LABELS: Record<PeriodKind, string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
  year: 'Year',
  all: 'All time',
};

interface ReportHeaderProps<Kind extends PeriodKind> {
  title: string;
  kinds: readonly Kind[];
  selection: PeriodSelection<Kind>;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The title and period control that History and Stats share. */
export function ReportHeader<Kind extends PeriodKind>({
  title,
  kinds,
  selection: { request, selectKind, selectDay },
  hasFailed,
  onRetry,
}: ReportHeaderProps<Kind>): ReactNode {
  const isAwayFromToday = request.kind !== 'all' && request.selectedDay !== request.today;
  return (
    <>
      <PageTitle
        title={title}
        trailing={isAwayFromToday && <TodayButton onPress={() => selectDay(request.today)} />}
      />
      <SegmentedControl
        label="Period"
        options={kinds.map((value) => ({ value, label: KIND_LABELS[value] }))}
        value={request.kind}
        onChange={selectKind}
      />
      {hasFailed && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="Couldn’t load this period"
          message="Nothing has been changed."
        >
          <Button label="Retry" variant="outlined" onPress={onRetry} />
        </Banner>
      )}
    </>
  );
}
