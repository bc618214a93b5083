import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RadioMark } from '@/components/RadioList';
import { Touchable } from '@/components/Touchable';
import { describeSchedule, type ScheduleDescription } from '@/domain/reminders/descriptions';
import { getScheduleLabel, ScheduleText } from '@/features/reminders/ScheduleText';
import { REMINDER_TEMPLATES } from '@/features/reminders/templates';
import { useDisplayFormat } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

interface TemplateOptionsProps {
  /** An index into `REMINDER_TEMPLATES`, or `null` for no template. */
  value: number | null;
  onChange: (value: number | null) => void;
}

export function TemplateOptions({ value, onChange }: TemplateOptionsProps): ReactNode {
  const format = useDisplayFormat();
  return (
    <View role="radiogroup" collapsable={false} aria-label="First reminder">
      <ListCard>
        {REMINDER_TEMPLATES.map(({ icon, values }, index) => (
          <TemplateOption
            key={values.label}
            icon={icon}
            title={values.label}
            schedule={describeSchedule(values, format)}
            isSelected={value === index}
            onPress={() => onChange(index)}
          />
        ))}
        <TemplateOption
          icon="create-outline"
          title="I’ll set my own"
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </ListCard>
    </View>
  );
}

interface TemplateOptionProps {
  icon: IconName;
  title: string;
  schedule?: ScheduleDescription;
  isSelected: boolean;
  onPress: () => void;
}

function TemplateOption({
  icon,
  title,
  schedule,
  isSelected,
  onPress,
}: TemplateOptionProps): ReactNode {
  const mark = (
    <View style={styles.mark}>
      <RadioMark isSelected={isSelected} />
    </View>
  );
  return (
    <Touchable
      role="radio"
      allowsRapidTaps
      aria-checked={isSelected}
      label={title}
      accessibilityHint={schedule && getScheduleLabel(schedule)}
      onPress={onPress}
    >
      <ListRow icon={icon} title={title} trailing={mark}>
        {schedule && <ScheduleText {...schedule} />}
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({ mark: { marginEnd: SPACING.xs } });
