import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/FormRow';
import { formatClockTime } from '@/domain/dateFormat';
import { suggestYesterday, type TimeDraft } from '@/domain/timeInput';
import { useCurrentMinute } from '@/features/clock/useCurrentMinute';
import { useDisplayFormat } from '@/store/hooks';

interface EntryTimeErrorProps {
  message: string;
  draft: TimeDraft;
  onChange: (draft: TimeDraft) => void;
}

export function EntryTimeError({ message, draft, onChange }: EntryTimeErrorProps): ReactNode {
  const format = useDisplayFormat();
  const suggestion = suggestYesterday(draft, useCurrentMinute());
  return (
    <>
      <ErrorText message={message} />
      {suggestion && (
        <Button
          label={`Yesterday ${formatClockTime(suggestion.clockTime, format)}`}
          icon="arrow-undo-outline"
          variant="outlined"
          onPress={() => onChange(suggestion)}
        />
      )}
    </>
  );
}
