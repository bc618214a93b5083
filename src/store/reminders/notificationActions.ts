import { formatAmount } from '@/domain/amounts';
import type { NotificationAction } from '@/services/reminderScheduler';
import { loadStoredData } from '../loading';
import type { Runtime } from '../runtime';
import { selectDisplayFormat } from '../selectors';
import { handleLogPress } from './logPress';
import { showPressFailure } from './showPressFailure';
import { handleSnoozePress, SNOOZE_FAILURE } from './snoozePress';
import { syncReminders } from './sync';

type ButtonAction = Exclude<NotificationAction, { kind: 'open' }>;

/** `pressedAt` is when the press reached the app. Resolves once the plan is refreshed. */
export async function handleNotificationAction(
  runtime: Runtime,
  action: NotificationAction,
  pressedAt: Date,
): Promise<void> {
  const { logger, repository, store } = runtime;
  if (action.kind === 'open') {
    store.setState({ lastOpenPressId: action.pressId });
    return syncReminders(runtime);
  }
  try {
    await ensureDataLoaded(runtime);
    if (action.kind === 'log') await handleLogPress(runtime, action, pressedAt);
    else await handleSnoozePress(runtime, action, pressedAt);
  } catch (error) {
    logger.logError(`handleNotificationAction:${action.kind}`, error);
    await reportFailure(runtime, action);
    return syncReminders(runtime);
  }
  // Only a press adds rows, and by now the user is waiting for nothing.
  await repository.reminders
    .prunePresses()
    .catch((error) => logger.logError('prunePresses', error));
}

async function ensureDataLoaded(runtime: Runtime): Promise<void> {
  if (runtime.store.getState().loadStatus !== 'ready') await loadStoredData(runtime);
  const { loadStatus } = runtime.store.getState();
  if (loadStatus !== 'ready') {
    throw new Error(`Stored data is not loaded: loadStatus=${loadStatus}`);
  }
}

async function reportFailure(runtime: Runtime, action: ButtonAction): Promise<void> {
  // A failed press is not in the database, so its repeats are recognized here.
  if (runtime.store.getState().lastFailedPressId === action.pressId) return;
  runtime.store.setState({ lastFailedPressId: action.pressId });
  if (action.kind === 'snooze') return showPressFailure(runtime, SNOOZE_FAILURE);

  const amount = formatAmount(action.amountMl, selectDisplayFormat(runtime.store.getState()));
  return showPressFailure(runtime, {
    title: `Couldn’t save ${amount}`,
    body: 'Check Today, and add it if it’s missing.',
  });
}
