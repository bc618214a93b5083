import type { ReactNode } from 'react';
import { ToastCard } from '@/components/toast/ToastCard';
import { ToastStack } from '@/components/toast/ToastStack';
import { formatAmount } from '@/domain/amounts';
import { sumAmounts } from '@/domain/entries';
import { undoNotice } from '@/store/entries';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { dismissNotice } from '@/store/notices';
import type { Notice } from '@/store/state';

export function Notices(): ReactNode {
  const notices = useAppState((state) => state.notices);
  if (notices.length === 0) return null;
  return (
    <ToastStack>
      {notices.map((notice) => (
        <NoticeToast key={notice.key} notice={notice} />
      ))}
    </ToastStack>
  );
}

function NoticeToast({ notice }: { notice: Notice }): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();

  switch (notice.kind) {
    case 'logged': {
      const drinkCount = notice.entries.length;
      const amount = formatAmount(sumAmounts(notice.entries), format);
      return (
        <ToastCard
          icon="checkmark"
          tone="success"
          message={drinkCount === 1 ? `Added ${amount}` : `Added ${drinkCount} drinks, ${amount}`}
          actionLabel="Undo"
          onAction={() => undoNotice(runtime, notice)}
        />
      );
    }
    case 'deleted':
      return (
        <ToastCard
          icon="trash-outline"
          tone="accent"
          message={`Deleted ${formatAmount(notice.entry.amountMl, format)}`}
          actionLabel="Undo"
          onAction={() => undoNotice(runtime, notice)}
        />
      );
    case 'error':
    case 'info':
      return (
        <ToastCard
          icon={notice.kind === 'error' ? 'alert-circle-outline' : 'information-circle-outline'}
          tone={notice.kind === 'error' ? 'danger' : 'accent'}
          message={notice.message}
          actionLabel="OK"
          onAction={() => dismissNotice(runtime, notice)}
        />
      );
  }
}
