import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { describeUpcomingTime } from '@/domain/reminders/descriptions';
import { useAppState, useDisplayFormat } from '@/store/hooks';

export function CapWarning(): ReactNode {
  const format = useDisplayFormat();
  const today = useAppState((state) => state.today);
  const completeUntilMs = useAppState((state) => state.completeUntilMs);
  if (completeUntilMs === null) return null;

  return (
    <Banner
      testID="cap-warning"
      tone="accent"
      icon="information-circle-outline"
      title={`Set until ${describeUpcomingTime(new Date(completeUntilMs), today, format)}`}
      message="That’s as far ahead as Brimful can set your reminders. Open it before then and the next ones are set for you."
    />
  );
}
