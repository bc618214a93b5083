import type { ReactNode } from 'react';
import { Page } from '@/components/Page';
import { PageTitle } from '@/components/PageTitle';
import { formatLongDay } from '@/domain/dateFormat';
import { useAppState } from '@/store/hooks';
import { IntakeCard } from './IntakeCard';
import { QuickAddPanel } from './QuickAddPanel';
import { StreakIndicator } from './StreakIndicator';
import { TodayEntries } from './TodayEntries';

export function TodayScreen(): ReactNode {
  const today = useAppState((state) => state.today);
  return (
    <Page hasGradient>
      <PageTitle
        title="Today"
        overline={formatLongDay(today, today)}
        trailing={<StreakIndicator />}
      />
      <IntakeCard />
      <QuickAddPanel />
      <TodayEntries />
    </Page>
  );
}
