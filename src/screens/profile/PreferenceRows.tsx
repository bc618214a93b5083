import type { ReactNode } from 'react';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useSheetActions } from '@/components/sheet/SheetHost';
import { formatAmount } from '@/domain/amounts';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { updateProfile, updateSettings } from '@/store/preferences';
import { selectTodayGoal } from '@/store/selectors';
import { ChoiceRow } from './ChoiceRow';
import { GoalSheet } from './GoalSheet';
import { APPEARANCE_OPTIONS, UNIT_OPTIONS, WEEK_START_OPTIONS } from './options';

export function PreferenceRows(): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const settings = useAppState((state) => state.settings);
  const { goalMl } = useAppState(selectTodayGoal);
  const { openSheet } = useSheetActions();
  return (
    <ListCard>
      <ListRow
        icon="flag-outline"
        title="Daily goal"
        subtitle={formatAmount(goalMl, format)}
        onPress={() => openSheet(<GoalSheet goalMl={goalMl} />)}
      />
      <ChoiceRow
        icon="beaker-outline"
        title="Unit"
        options={UNIT_OPTIONS}
        value={format.unit}
        onSave={(unit) => updateProfile(runtime, { unit })}
      />
      <ChoiceRow
        icon="contrast-outline"
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onSave={(appearance) => updateSettings(runtime, { appearance })}
      />
      <ChoiceRow
        icon="calendar-outline"
        title="First day of the week"
        options={WEEK_START_OPTIONS}
        value={settings.weekStart}
        onSave={(weekStart) => updateSettings(runtime, { weekStart })}
      />
    </ListCard>
  );
}
