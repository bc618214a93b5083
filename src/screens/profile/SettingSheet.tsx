import type { ReactNode } from 'react';
import { type DescribedOption, RadioList } from '@/components/RadioList';
import type { Settings } from '@/domain/model';
import { useSubmitOnce } from '@/features/forms/useSubmitOnce';
import { Sheet } from '@/features/sheet/Sheet';
import { useSheet } from '@/features/sheet/useSheet';
import { useAppState, useRuntime } from '@/store/hooks';
import { updateSettings } from '@/store/preferences';
import { APPEARANCE_OPTIONS, WEEK_START_OPTIONS } from './options';

export function AppearanceSheet(): ReactNode {
  return <SettingSheet title="Appearance" name="appearance" options={APPEARANCE_OPTIONS} />;
}

export function WeekStartSheet(): ReactNode {
  return (
    <SettingSheet title="First day of the week" name="weekStart" options={WEEK_START_OPTIONS} />
  );
}

interface SettingSheetProps<Name extends keyof Settings> {
  title: string;
  name: Name;
  options: readonly DescribedOption<Settings[Name]>[];
}

/** Saves and closes as soon as an option is chosen. */
function SettingSheet<Name extends keyof Settings>({
  title,
  name,
  options,
}: SettingSheetProps<Name>): ReactNode {
  const runtime = useRuntime();
  const sheet = useSheet();
  const submitOnce = useSubmitOnce(sheet.closeSheet);
  const value = useAppState((state) => state.settings[name]);
  return (
    <Sheet controller={sheet} title={title}>
      <RadioList
        label={title}
        options={options}
        value={value}
        onChange={(choice) => submitOnce(() => updateSettings(runtime, { [name]: choice }))}
      />
    </Sheet>
  );
}
