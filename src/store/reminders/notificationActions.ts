import { formatAmount } from '@/domain/amounts';
import { toDayKey, toTimestamp } from '@/domain/days';
import { createEntry } from '@/domain/entries';
import { describeUpcomingTime } from '@/domain/reminders/descriptions';
import { getQuietHours } from '@/domain/reminders/quietHours';
import { createSnooze } from '@/domain/reminders/snoozes';
import { toTimestampInZone } from '@/domain/timeZones';
import type { NotificationAction, NotificationText } from '@/services/reminderScheduler';
import { confirmStoredEntry } from '../entries';
import { loadStoredData } from '../loading';
import type { Runtime } from '../runtime';
import { selectDisplayFormat } from '../selectors';
import { showMessage } from '../toasts';
import { syncReminders } from './sync';

type ButtonAction = Exclude<NotificationAction, { kind: 'open' }>;

/** `pressedAt` is when the press reached the app. Resolves once the plan is refreshed. */
export async function handleNotificationAction(
  runtime: Runtime,
  action: NotificationAction,
  pressedAt: Date,
): Promise<void> {
  if (action.kind === 'open') {
    runtime.store.setState({ lastOpenPressId: action.pressId });
    return;
  }
  try {
    await ensureDataLoaded(runtime);
    if (action.kind === 'log') await logFromNotification(runtime, action, pressedAt);
    else await snoozeFromNotification(runtime, action, pressedAt);
  } catch {
    await reportFailure(runtime, action);
  }
  await syncReminders(runtime);
}

async function ensureDataLoaded(runtime: Runtime): Promise<void> {
  if (runtime.store.getState().loadStatus !== 'ready') await loadStoredData(runtime);
  const { loadStatus } = runtime.store.getState();
  if (loadStatus !== 'ready') {
    throw new Error(`Stored data is not loaded: loadStatus=${loadStatus}`);
  }
}

async function logFromNotification(
  runtime: Runtime,
  { pressId, amountMl }: Extract<ButtonAction, { kind: 'log' }>,
  pressedAt: Date,
): Promise<void> {
  // A press can arrive in the background, where the app cannot restart to pick up a new zone.
  const timeZone = runtime.device.getChangedTimeZone();
  const loggedAt = timeZone ? toTimestampInZone(pressedAt, timeZone) : toTimestamp(pressedAt);
  const entry = createEntry({ amountMl, loggedAt }, pressedAt);
  const isNewPress = await runtime.repository.reminders.recordPress(pressId, { entry });
  if (!isNewPress) return;
  await confirmStoredEntry(runtime, entry);
}

async function snoozeFromNotification(
  runtime: Runtime,
  { pressId, reminderId }: Extract<ButtonAction, { kind: 'snooze' }>,
  pressedAt: Date,
): Promise<void> {
  const { reminders, settings, locale } = runtime.store.getState();
  const reminder = reminders.find(({ id }) => id === reminderId);
  if (!reminder?.enabled) return;

  const snooze = createSnooze(reminder, getQuietHours(settings), pressedAt);
  const isNewPress = await runtime.repository.reminders.recordPress(pressId, { snooze });
  if (!isNewPress) return;
  const time = describeUpcomingTime(new Date(snooze.fireAt), toDayKey(pressedAt), locale);
  showMessage(runtime, 'info', `Snoozed until ${time}`);
}

/** The app may not be on screen, so the failure is shown as a notification as well as a toast. */
async function reportFailure(runtime: Runtime, action: ButtonAction): Promise<void> {
  // A failed press is not in the database, so its repeats are recognized here.
  if (runtime.store.getState().lastFailedPressId === action.pressId) return;
  runtime.store.setState({ lastFailedPressId: action.pressId });

  const format = selectDisplayFormat(runtime.store.getState());
  const text: NotificationText =
    action.kind === 'log'
      ? {
          title: `Couldn’t save ${formatAmount(action.amountMl, format)}`,
          body: 'Check Today, and add it if it’s missing.',
        }
      : { title: 'Couldn’t snooze that reminder', body: 'It will come again at its usual time.' };
  showMessage(runtime, 'error', `${text.title}. ${text.body}`);
  await runtime.scheduler.showNotification(text).catch(() => undefined);
}
