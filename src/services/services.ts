import type { Device } from './device';
import type { Logger } from './logger';
import type { ReminderScheduler } from './reminderScheduler';
import type { Repository } from './repository';

/** What an entry point provides to the app. */
export interface Services {
  repository: Repository;
  scheduler: ReminderScheduler;
  device: Device;
  logger: Logger;
}
