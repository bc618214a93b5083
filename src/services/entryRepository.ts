import type { DayKey, DayRange, WaterEntry } from '@/domain/model';
import type { AmountUsage } from '@/domain/preferredAmounts';

export interface EntryRepository {
  insert(entry: WaterEntry): Promise<void>;
  /** Rejects if no row has the entry's id. */
  update(entry: WaterEntry): Promise<void>;
  /** Returns the deleted rows. Ids that have no row are ignored. */
  delete(entryIds: readonly string[]): Promise<WaterEntry[]>;
  /** Unordered. */
  listByDay(dayKey: DayKey): Promise<WaterEntry[]>;
  /** The distinct amounts in `range`: most logged first, then most recently logged. */
  listAmountUsage(range: DayRange): Promise<AmountUsage[]>;
}
