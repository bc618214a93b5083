import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Sheet } from '@/features/sheet/Sheet';
import { useSheet } from '@/features/sheet/useSheet';
import { useRuntime } from '@/store/hooks';
import { openSystemSettings } from '@/store/reminders/permission';

export function ExactAlarmsSheet(): ReactNode {
  const runtime = useRuntime();
  const sheet = useSheet();

  function openAlarmSettings(): void {
    sheet.closeSheet();
    void openSystemSettings(runtime, 'exactAlarms');
  }

  return (
    <Sheet controller={sheet} title="Get reminders on time">
      <Text>
        Android can hold a reminder back by up to an hour, so an advance alert may arrive with its
        reminder. Choose Brimful under “Alarms & reminders” and switch it on.
      </Text>
      <Button label="Open alarm settings" onPress={openAlarmSettings} />
      <Button label="Not now" variant="plain" onPress={sheet.closeSheet} />
    </Sheet>
  );
}
