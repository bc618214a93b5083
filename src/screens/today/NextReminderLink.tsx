import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkButton } from '@/components/LinkButton';
import { abbreviateName, formatClockTime } from '@/domain/dateFormat';
import { getWeekday, toClockTime, toDayKey } from '@/domain/days';
import { WEEKDAY_NAMES } from '@/domain/weekdays';
import { useNextReminder } from '@/features/reminders/useNextReminder';
import { useAppState, useDisplayFormat } from '@/store/hooks';

export function NextReminderLink(): ReactNode {
  const format = useDisplayFormat();
  const today = useAppState((state) => state.today);
  const hasReminders = useAppState((state) => state.reminders.length > 0);
  const isPermitted = useAppState((state) => state.settings.permission === 'granted');
  const next = useNextReminder();

  if (!hasReminders) {
    return (
      <LinkButton label="Set a reminder" icon="notifications-outline" onPress={openReminders} />
    );
  }
  if (!isPermitted || next === null) {
    return (
      <LinkButton
        label="Reminders are off"
        icon="notifications-off-outline"
        onPress={openReminders}
      />
    );
  }
  if (next === undefined) return null;

  const dayKey = toDayKey(next.fireAt);
  const time = formatClockTime(toClockTime(next.fireAt), format);
  const weekday = abbreviateName(WEEKDAY_NAMES[getWeekday(dayKey)]);
  const label = dayKey === today ? `Next at ${time}` : `Next at ${time} ${weekday}`;
  return <LinkButton label={label} icon="notifications-outline" onPress={openReminders} />;
}

function openReminders(): void {
  router.navigate('/reminders');
}
