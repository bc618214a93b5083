import { type ReactNode, useEffect, useState } from 'react';
import { Text } from '@/components/Text';
import { formatAmount } from '@/domain/amounts';
import { useDisplayFormat, useRuntime } from '@/store/hooks';
import { recordSuggestion, selectAmountToSuggest } from '@/store/suggestions';

/** Shown once for each usual amount that has no button, if the sheet opens with that amount. */
export function UsualAmountHint({ amountMl }: { amountMl: number | null }): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const [suggestedMl] = useState(() =>
    selectAmountToSuggest(runtime.store.getState()) === amountMl ? amountMl : null,
  );

  // Recorded on close, because a link that opens the sheet must not write.
  useEffect(() => {
    if (suggestedMl === null) return undefined;
    return () => void recordSuggestion(runtime, suggestedMl);
  }, [runtime, suggestedMl]);

  if (suggestedMl === null) return null;
  return (
    <Text variant="caption">
      {`You often log ${formatAmount(suggestedMl, format)}. A button makes it one tap.`}
    </Text>
  );
}
