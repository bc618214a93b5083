import type { DayKey, DayRange, WaterEntry } from '@/domain/model';
import type { AmountUsage } from '@/domain/preferredAmounts';

export interface EntryRepository {
  insert(entry: WaterEntry): Promise<void>;
  /** Returns the row as it was before. Rejects if no row has the entry's id. */
  update(entry: WaterEntry): Promise<WaterEntry>;
  /** Returns the deleted row, or `null` if no row has `id`. */
  delete(id: string): Promise<WaterEntry | null>;
  find(id: string): Promise<WaterEntry | null>;
  /** Newest first. */
  listByDay(dayKey: DayKey): Promise<WaterEntry[]>;
  /** The distinct amounts in `range`: most logged first, then most recently logged. */
  listAmountUsage(range: DayRange): Promise<AmountUsage[]>;
}
