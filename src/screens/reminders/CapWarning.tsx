import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { describeUpcomingTime } from '@/domain/reminders/descriptions';
import { MAX_PENDING_COUNT } from '@/domain/reminders/plan';
import { useAppState, useDisplayFormat } from '@/store/hooks';

export function CapWarning(): ReactNode {
  const format = useDisplayFormat();
  const today = useAppState((state) => state.today);
  const plan = useAppState((state) => state.scheduledPlan);
  if (!plan?.isCapped || !plan.finalReminder) return null;

  return (
    <Banner
      testID="cap-warning"
      tone="accent"
      icon="information-circle-outline"
      title={`Set until ${describeUpcomingTime(plan.finalReminder.fireAt, today, format)}`}
      message={`Your phone holds ${MAX_PENDING_COUNT} notifications at a time. Open Brimful before then and the next ones are set for you.`}
    />
  );
}
