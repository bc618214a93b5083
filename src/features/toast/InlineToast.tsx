import type { ReactNode } from 'react';
import { useAppState } from '@/store/hooks';
import { ToastCard } from './ToastCard';

/**
 * The toast in the footer of a sheet or form, where it covers nothing and stays above the keyboard.
 * It offers neither Undo nor its retry, so an entry cannot be reverted while it is being edited.
 */
export function InlineToast(): ReactNode {
  const toast = useAppState((state) => state.toast);
  if (toast?.kind === 'error') return <ToastCard toast={{ ...toast, retry: undefined }} />;
  return toast?.kind === 'info' && <ToastCard toast={toast} />;
}
