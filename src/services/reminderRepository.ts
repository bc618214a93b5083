import type { Reminder } from '@/domain/model';

export interface ReminderRepository {
  /** In creation order. */
  list(): Promise<Reminder[]>;
}
