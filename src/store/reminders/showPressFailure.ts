import type { NotificationText } from '@/services/reminderScheduler';
import type { Runtime } from '../runtime';
import { showMessage } from '../toasts';
import { callScheduler } from './callScheduler';

/** The app may not be on screen, so `text` is shown as a notification as well as a toast. */
export function showPressFailure(runtime: Runtime, text: NotificationText): Promise<void> {
  showMessage(runtime, 'error', `${text.title}. ${text.body}`);
  return callScheduler(() => runtime.scheduler.showNotification(text)).catch((error) =>
    runtime.logger.logError('showNotification', error),
  );
}
