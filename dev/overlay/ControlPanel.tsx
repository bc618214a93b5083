import type { CSSProperties, ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PermissionStatus } from '@/domain/model';
import { INITIAL_SYSTEM_STATE, type MemoryScheduler } from '../../test/standIns/memoryScheduler';
import type { DevHandles } from '../handles';
import { usePreviewState } from '../previewState';
import type { StorageHandles } from '../storageHandles';

const SAMPLE_DAY_COUNTS = { 'a month': 31, 'a year': 365, 'ten years': 3650 };
const DAMAGE_TARGETS = { totals: 'DailyTotal', drinks: 'WaterEntry' };
const PERMISSIONS: readonly PermissionStatus[] = ['undetermined', 'granted', 'denied'];

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 4,
  right: 4,
  padding: 8,
  border: '1px solid GrayText',
  borderRadius: 8,
  background: 'Canvas',
  font: '13px system-ui',
};
const COLUMN_STYLE: CSSProperties = { display: 'grid', gap: 6, marginTop: 8 };

interface ControlPanelProps {
  handles: DevHandles;
  storageHandles: StorageHandles;
  scheduler: MemoryScheduler;
}

export function ControlPanel({ handles, storageHandles, scheduler }: ControlPanelProps): ReactNode {
  const { permission, pending } = useStore(scheduler.system);
  const { areWritesFailing } = usePreviewState();
  const [nextNotification] = pending;

  async function replaceDataAndReload(replaceData: () => Promise<void>): Promise<void> {
    await handles.failWrites(false);
    await replaceData();
    location.assign('/?panel');
  }

  async function resetPreview(): Promise<void> {
    await handles.replaceData({});
    await storageHandles.deleteArchivedFiles();
    scheduler.system.setState(INITIAL_SYSTEM_STATE);
  }

  return (
    <details open style={PANEL_STYLE}>
      <summary>Preview controls</summary>
      <div style={COLUMN_STYLE}>
        {Object.entries(SAMPLE_DAY_COUNTS).map(([duration, dayCount]) => (
          <button
            key={duration}
            onClick={() => replaceDataAndReload(() => handles.loadSample({ dayCount }))}
          >
            {`Load ${duration}`}
          </button>
        ))}
        <button onClick={() => replaceDataAndReload(resetPreview)}>Reset to a fresh install</button>
        <button onClick={storageHandles.backUp}>Make today’s copy</button>
        {Object.entries(DAMAGE_TARGETS).map(([noun, table]) => (
          <button
            key={table}
            onClick={() => replaceDataAndReload(() => storageHandles.damageTable(table))}
          >
            {`Damage the ${noun}`}
          </button>
        ))}
        <button
          disabled={!nextNotification}
          onClick={() => nextNotification && handles.deliver(nextNotification.id)}
        >
          Deliver the next reminder
        </button>
        <label>
          {'Permission '}
          <select
            value={permission}
            onChange={({ target }) => handles.setPermission(target.value as PermissionStatus)}
          >
            {PERMISSIONS.map((status) => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            checked={areWritesFailing}
            onChange={({ target }) => handles.failWrites(target.checked)}
          />
          Fail writes
        </label>
      </div>
    </details>
  );
}
