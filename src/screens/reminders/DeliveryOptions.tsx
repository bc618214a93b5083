import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { SKIP_AFTER_ENTRY_MINUTES } from '@/domain/reminders/skips';
import { useAppState, useRuntime } from '@/store/hooks';
import { updateSettings } from '@/store/preferences';

export function DeliveryOptions(): ReactNode {
  const runtime = useRuntime();
  const { pauseWhenGoalMet, skipAfterEntry } = useAppState((state) => state.settings);
  return (
    <ListCard>
      <SwitchRow
        icon="water-outline"
        title="Skip when I’ve just had a drink"
        subtitle={`Interval reminders pause for ${SKIP_AFTER_ENTRY_MINUTES}\u00a0minutes`}
        value={skipAfterEntry}
        onChange={(value) => updateSettings(runtime, { skipAfterEntry: value })}
      />
      <SwitchRow
        icon="checkmark-done-outline"
        title="Rest once the goal is met"
        subtitle="Interval reminders pause for the rest of that day"
        value={pauseWhenGoalMet}
        onChange={(value) => updateSettings(runtime, { pauseWhenGoalMet: value })}
      />
      {Platform.OS === 'android' && (
        <ListRow
          icon="hourglass-outline"
          title="Reminders arriving late?"
          subtitle="Two phone settings can help"
          onPress={() => router.navigate('/late-reminders')}
        />
      )}
    </ListCard>
  );
}
