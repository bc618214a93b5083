import {
  type AmountFormat,
  convertFromMl,
  convertToMl,
  formatQuantityWithUnit,
  ML_PER_OZ,
  roundQuantity,
} from './amounts';
import type { Unit, WaterEntry } from './model';

/**
 * A sum of entries in both units. `totalOz` is not a conversion of `totalMl`: four entries of
 * 8 fl oz are stored as 948 ml, which converts to 32.1.
 */
export interface Intake {
  totalMl: number;
  /** Not rounded. */
  totalOz: number;
}

export const EMPTY_INTAKE: Intake = { totalMl: 0, totalOz: 0 };

/** An amount that some tenth of a fl oz is stored as counts as exactly that tenth. */
function countOunces(amountMl: number): number {
  const nearestTenth = convertFromMl(amountMl, 'oz');
  return convertToMl(nearestTenth, 'oz') === amountMl ? nearestTenth : amountMl / ML_PER_OZ;
}

export function sumEntries(entries: readonly Pick<WaterEntry, 'amountMl'>[]): Intake {
  const intake = { ...EMPTY_INTAKE };
  for (const { amountMl } of entries) {
    intake.totalMl += amountMl;
    intake.totalOz += countOunces(amountMl);
  }
  return intake;
}

/** `intake` after an entry of `oldMl`, or of 0 for a new entry, becomes one of `newMl`. */
export function replaceInIntake(intake: Intake, oldMl: number, newMl: number): Intake {
  return {
    totalMl: intake.totalMl - oldMl + newMl,
    totalOz: intake.totalOz - countOunces(oldMl) + countOunces(newMl),
  };
}

/** The number to display. */
export function getIntakeQuantity({ totalMl, totalOz }: Intake, unit: Unit): number {
  return roundQuantity(unit === 'oz' ? totalOz : totalMl, unit);
}

/** "1250 ml" or "42.3 fl oz". */
export function formatIntake(intake: Intake, format: AmountFormat): string {
  return formatQuantityWithUnit(getIntakeQuantity(intake, format.unit), format);
}
