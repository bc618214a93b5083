import { type AmountFormat, toResolutionSteps } from './amounts';
import { getIntakeQuantity, type Intake } from './intake';
import type { Unit } from './model';

interface LargeUnit {
  pluralName: string;
  /** In the display unit, as is `minQuantity`. */
  size: number;
  minQuantity: number;
}

const LARGE_UNITS: Record<Unit, LargeUnit> = {
  ml: { pluralName: 'litres', size: 1000, minQuantity: 10_000 },
  oz: { pluralName: 'US gallons', size: 128, minQuantity: 256 },
};

/** "838.4 litres" or "221.5 US gallons". `null` for a total that is clear without it. */
export function formatLargeVolume(
  intake: Intake,
  { unit, decimalSeparator }: AmountFormat,
): string | null {
  const { pluralName, size, minQuantity } = LARGE_UNITS[unit];
  const quantity = getIntakeQuantity(intake, unit);
  if (quantity < minQuantity) return null;

  const tenths = Math.round(
    (10 * toResolutionSteps(quantity, unit)) / toResolutionSteps(size, unit),
  );
  return `${(tenths / 10).toFixed(1).replace('.', decimalSeparator)} ${pluralName}`;
}
