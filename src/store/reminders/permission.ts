import type { SettingsPage } from '@/services/device';
import { attemptTask } from '../attemptTask';
import type { Runtime } from '../runtime';
import { syncReminders } from './sync';

export async function requestNotificationPermission(runtime: Runtime): Promise<void> {
  await attemptTask(
    runtime,
    'requestPermission',
    'Couldn’t turn on notifications. Please try again.',
    () => runtime.scheduler.requestPermission(),
  );
  await syncReminders(runtime);
}

export async function openSystemSettings(runtime: Runtime, page: SettingsPage): Promise<void> {
  await attemptTask(
    runtime,
    'openSystemSettings',
    'Couldn’t open that page. Find Brimful in your phone’s settings.',
    () => runtime.device.openSystemSettings(page),
  );
}
