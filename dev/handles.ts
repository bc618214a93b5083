import type { NotificationKind, PermissionStatus } from '@/domain/model';
import type { NotificationAction } from '@/services/reminderScheduler';
import type { Database } from '../platform/database/database';
import {
  type DatabaseContents,
  type PartialContents,
  readContents,
  replaceContents,
} from '../test/standIns/databaseContents';
import type { MemoryScheduler } from '../test/standIns/memoryScheduler';
import { usePreviewState } from './previewState';
import { createSampleContents, type SampleOptions } from './sampleHistory';

interface PendingSummary {
  id: string;
  reminderId: string;
  kind: NotificationKind;
  weekly: boolean;
  daily: boolean;
  nextAt: string;
  title: string;
  body: string;
}

/** Published as `globalThis.brimfulDev`. After a call that replaces data, reload the page. */
export interface DevHandles {
  readData(): Promise<DatabaseContents>;
  replaceData(contents: PartialContents): Promise<void>;
  loadSample(options: SampleOptions): Promise<void>;
  /** The result of SQLite's `integrity_check`: "ok", or the first problem. */
  checkIntegrity(): Promise<string>;
  pending(): Promise<PendingSummary[]>;
  /** The ids of the reminder notifications that are showing. */
  delivered(): Promise<string[]>;
  setPermission(permission: PermissionStatus): Promise<void>;
  deliver(id: string): Promise<void>;
  respond(id: string, action: NotificationAction['kind']): Promise<void>;
  failWrites(areWritesFailing: boolean): Promise<void>;
}

declare global {
  var brimfulDev: DevHandles;
}

export function createDevHandles(database: Database, scheduler: MemoryScheduler): DevHandles {
  return {
    readData: () => readContents(database),
    replaceData: (contents) => replaceContents(database, contents),
    loadSample: (options) => replaceContents(database, createSampleContents(options, new Date())),

    async checkIntegrity() {
      const row = await database.queryRow<{ integrity_check: string }>('PRAGMA integrity_check');
      return row.integrity_check;
    },

    async pending() {
      scheduler.deliverDue();
      return scheduler.system
        .getState()
        .pending.map(({ id, reminderId, kind, trigger, fireAtMs, title, body }) => ({
          id,
          reminderId,
          kind,
          weekly: trigger.type === 'weekly',
          daily: trigger.type === 'daily',
          nextAt: new Date(fireAtMs).toISOString(),
          title,
          body,
        }));
    },

    async delivered() {
      scheduler.deliverDue();
      return scheduler.listDeliveredIds();
    },

    setPermission: async (permission) => scheduler.system.setState({ permission }),
    deliver: async (id) => scheduler.deliver(id),
    respond: scheduler.respond,
    failWrites: async (areWritesFailing) => usePreviewState.setState({ areWritesFailing }),
  };
}
