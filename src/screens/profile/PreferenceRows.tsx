import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { Option } from '@/components/SegmentedControl';
import { formatAmount } from '@/domain/amounts';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { selectTodayGoal } from '@/store/selectors';
import { APPEARANCE_OPTIONS, UNIT_OPTIONS, WEEK_START_OPTIONS } from './options';

export function PreferenceRows(): ReactNode {
  const format = useDisplayFormat();
  const settings = useAppState((state) => state.settings);
  const { goalMl } = useAppState(selectTodayGoal);
  return (
    <ListCard>
      <ListRow
        icon="flag-outline"
        title="Daily goal"
        subtitle={formatAmount(goalMl, format)}
        onPress={() => router.navigate('/goal')}
      />
      <ListRow
        icon="beaker-outline"
        title="Unit"
        subtitle={findLabel(UNIT_OPTIONS, format.unit)}
        onPress={() => router.navigate('/unit')}
      />
      <ListRow
        icon="contrast-outline"
        title="Appearance"
        subtitle={findLabel(APPEARANCE_OPTIONS, settings.appearance)}
        onPress={() => router.navigate('/appearance')}
      />
      <ListRow
        icon="calendar-outline"
        title="First day of the week"
        subtitle={findLabel(WEEK_START_OPTIONS, settings.weekStart)}
        onPress={() => router.navigate('/week-start')}
      />
    </ListCard>
  );
}

function findLabel<Value>(options: readonly Option<Value>[], value: Value): string | undefined {
  return options.find((option) => option.value === value)?.label;
}
