import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/features/sheet/Sheet';
import { Text } from '@/components/Text';
import { useSheet } from '@/features/sheet/useSheet';
import { useRuntime } from '@/store/hooks';
import { openSystemSettings } from '@/store/reminders/permission';

export function LateRemindersSheet(): ReactNode {
  const runtime = useRuntime();
  const sheet = useSheet();
  return (
    <Sheet controller={sheet} title="On-time reminders">
      <Text>
        Android can hold a reminder back by up to an hour. Allow “Alarms & reminders” for Brimful to
        get them on the minute.
      </Text>
      <Button
        label="Open alarm settings"
        variant="outlined"
        onPress={() => openSystemSettings(runtime, 'exactAlarms')}
      />
      <Text>
        Battery saving can delay them too. If they are still late, turn off battery optimisation for
        Brimful.
      </Text>
      <Button
        label="Open battery settings"
        variant="outlined"
        onPress={() => openSystemSettings(runtime, 'battery')}
      />
    </Sheet>
  );
}
