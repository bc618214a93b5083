import { type ReactNode, useState } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormRow } from '@/components/FormRow';
import { TextField } from '@/components/TextField';
import { formatDuration } from '@/domain/reminders/descriptions';

const PRESET_MINUTES = ['30', '60', '120'];

interface IntervalFieldProps {
  /** The minutes, as typed. */
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

export function IntervalField({ value, error, onChange }: IntervalFieldProps): ReactNode {
  // State, so that the field stays while the typed text passes through a preset.
  const [isOther, setIsOther] = useState(!PRESET_MINUTES.includes(value));

  function selectPreset(minutes: string): void {
    setIsOther(false);
    onChange(minutes);
  }

  return (
    <>
      <FormRow label="Every">
        <ChipGroup label="Every">
          {PRESET_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              text={formatDuration(Number(minutes))}
              isSelected={!isOther && minutes === value}
              onPress={() => selectPreset(minutes)}
            />
          ))}
          <Chip text="Other" isSelected={isOther} onPress={() => setIsOther(true)} />
        </ChipGroup>
      </FormRow>
      {isOther && (
        <TextField
          label="Every (minutes)"
          inputMode="numeric"
          // It appears with a preset only when the user has just chosen Other.
          autoFocus={PRESET_MINUTES.includes(value)}
          selectTextOnFocus
          value={value}
          error={error}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
