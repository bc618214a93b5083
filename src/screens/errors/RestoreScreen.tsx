import type { ReactNode } from 'react';
import { MessagePage } from '@/components/MessagePage';
import { formatQuantity } from '@/domain/amounts';
import { formatDate } from '@/domain/dateFormat';
import { pluralizeNoun } from '@/domain/text';
import { InlineToast } from '@/features/toast/InlineToast';
import type { BackupSummary } from '@/services/repository';
import { useAppState, useRuntime } from '@/store/hooks';
import { recoverFromDamage } from '@/store/recovery';

export function RestoreScreen({ backup }: { backup: BackupSummary }): ReactNode {
  const runtime = useRuntime();
  const today = useAppState((state) => state.today);
  const locale = useAppState((state) => state.locale);
  const isRecovering = useAppState((state) => state.isRecovering);

  const date = formatDate(backup.dayKey, 'long', today, locale);
  // A count is grouped like any other whole number.
  const count = formatQuantity(backup.entryCount, { ...locale, unit: 'ml' });
  const noun = pluralizeNoun('drink', backup.entryCount);

  return (
    <MessagePage
      icon="refresh-outline"
      title="Restore your records"
      message={`Your history looks damaged, but there’s a copy from ${date} with ${count} ${noun}. Any newer drinks that can still be read are kept too.`}
      toast={<InlineToast />}
      actionLabel={isRecovering ? 'Restoring…' : 'Restore'}
      onAction={() => recoverFromDamage(runtime)}
    />
  );
}
