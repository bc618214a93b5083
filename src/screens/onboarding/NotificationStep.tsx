import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatClockTime } from '@/domain/dateFormat';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { useDisplayFormat, useRuntime } from '@/store/hooks';
import { completeOnboarding } from '@/store/onboarding';
import { AVATAR_COLORS } from '@/theme/palettes';
import { useSubmitOnce } from '@/features/forms/useSubmitOnce';
import { StepPage, type StepProps } from './StepPage';

export function NotificationStep({ form, position }: StepProps): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const submitOnce = useSubmitOnce();
  const quietStart = formatClockTime(DEFAULT_SETTINGS.quietStart, format);
  const quietEnd = formatClockTime(DEFAULT_SETTINGS.quietEnd, format);

  function finishSetup(shouldRequestPermission: boolean): Promise<void> {
    return form.handleSubmit(({ goal, ...answers }) =>
      submitOnce(() =>
        completeOnboarding(runtime, {
          ...answers,
          goalMl: goal,
          avatarColor: AVATAR_COLORS.Blue,
          shouldRequestPermission,
        }),
      ),
    )();
  }

  return (
    <StepPage
      position={position}
      title="Reminders"
      sentence="Brimful uses notifications only for the reminders that you set."
      actions={
        <>
          {/* On top, so that a double tap on Continue cannot land on it. */}
          <Button label="Skip" variant="plain" onPress={() => finishSetup(false)} />
          <Button label="Allow notifications" onPress={() => finishSetup(true)} />
        </>
      }
    >
      <ListCard>
        <ListRow
          icon="alarm-outline"
          title="At times you choose"
          subtitle="Fixed times or regular intervals"
        />
        <ListRow
          icon="water-outline"
          title="Log from the reminder"
          subtitle="Or snooze it for a few minutes"
        />
        <ListRow
          icon="moon-outline"
          title="Quiet at night"
          subtitle={`From ${quietStart} to ${quietEnd}`}
        />
      </ListCard>
    </StepPage>
  );
}
