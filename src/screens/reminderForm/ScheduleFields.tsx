import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormRow } from '@/components/FormRow';
import { ClockTimeField } from '@/features/forms/ClockTimeField';
import { TimeRangeFields } from '@/features/reminders/TimeRangeFields';
import { FiringTimes } from './FiringTimes';
import { IntervalField } from './IntervalField';
import { type ReminderControl, SCHEDULE_SCHEMA } from './reminderSchema';
import { WeekdayToggles } from './WeekdayToggles';

export function ScheduleFields({ control }: { control: ReminderControl }): ReactNode {
  const fields = useWatch({ control, name: 'schedule' });
  const timeOfDay = useController({ control, name: 'schedule.timeOfDay' });
  const interval = useController({ control, name: 'schedule.interval' });
  const window = useController({ control, name: 'schedule.window' });
  const weekdays = useController({ control, name: 'weekdays' });
  const schedule = SCHEDULE_SCHEMA.safeParse(fields).data;

  return (
    <>
      {fields.kind === 'fixed' ? (
        <FormRow label="Time">
          <ClockTimeField
            label="Time"
            icon="time-outline"
            value={timeOfDay.field.value}
            onChange={timeOfDay.field.onChange}
          />
        </FormRow>
      ) : (
        <>
          <IntervalField
            value={interval.field.value}
            error={interval.fieldState.error?.message}
            onChange={interval.field.onChange}
          />
          <FormRow label="Between" error={window.fieldState.error?.message}>
            <TimeRangeFields
              labels={{ start: 'From', end: 'Until' }}
              value={window.field.value}
              onChange={window.field.onChange}
            />
          </FormRow>
        </>
      )}
      <FormRow label="Days" error={weekdays.fieldState.error?.message}>
        <WeekdayToggles mask={weekdays.field.value} onChange={weekdays.field.onChange} />
      </FormRow>
      {schedule && <FiringTimes schedule={schedule} />}
    </>
  );
}
