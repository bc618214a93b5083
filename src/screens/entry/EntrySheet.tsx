import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod/v3';
import { ENTRY_LIMITS } from '@/domain/amounts';
import { parseDayKey } from '@/domain/dayInput';
import { MessageSheet } from '@/features/sheet/MessageSheet';
import { NEW_ENTRY_SETUP, readEntryFormSetup } from '@/queries/entries';
import { useReport } from '@/queries/useReport';
import { useAppState } from '@/store/hooks';
import { EntryForm } from './EntryForm';

/** A link can carry any text, so an invalid parameter counts as absent. */
const PARAMS_SCHEMA = z.object({
  id: z.string().optional().catch(undefined),
  day: z.unknown().transform(parseDayKey),
  amountMl: z.coerce
    .number()
    .int()
    .min(ENTRY_LIMITS.minMl)
    .max(ENTRY_LIMITS.maxMl)
    .optional()
    .catch(undefined),
});

/** Edits the entry `id`, or adds one that starts at `amountMl` on `day`. */
export function EntrySheet(): ReactNode {
  const params = PARAMS_SCHEMA.parse(useLocalSearchParams());
  return <EntryFormLoader key={JSON.stringify(params)} {...params} />;
}

function EntryFormLoader({ id, day, amountMl }: z.output<typeof PARAMS_SCHEMA>): ReactNode {
  const today = useAppState((state) => state.today);
  const dayKey = day ?? today;
  // Kept once it is read, so that the form stays on screen while it closes after Delete.
  const [setup, setSetup] = useState(id === undefined && dayKey === today ? NEW_ENTRY_SETUP : null);
  const { report, hasFailed } = useReport(
    readEntryFormSetup,
    { entryId: id, dayKey },
    { isPaused: setup !== null },
  );
  if (report && !setup) setSetup(report);

  if (hasFailed) {
    return (
      <MessageSheet
        title="Couldn’t read your drinks"
        message="Nothing has been changed. Please try again."
      />
    );
  }
  if (!setup) return null;
  if (id !== undefined && !setup.entry) {
    return <MessageSheet title="Drink not found" message="It may have been deleted." />;
  }
  return <EntryForm setup={setup} initialAmountMl={amountMl} />;
}
