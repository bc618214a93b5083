import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppState, useRuntime } from '@/store/hooks';
import { updateSettings } from '@/store/preferences';

export function DeliveryOptions(): ReactNode {
  const runtime = useRuntime();
  const pauseWhenGoalMet = useAppState((state) => state.settings.pauseWhenGoalMet);
  return (
    <ListCard>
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
