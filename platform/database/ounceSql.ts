// The fl oz rules of src/domain/intake.ts in integer SQL, so that triggers add and subtract exactly.
// A scaled value counts hundred-thousandths of a ml. Migration 2 embeds these expressions.

const SCALED_PER_ML = 100_000;
const SCALED_PER_TENTH_OZ = 295_735;

/** Rounds a scaled value to whole tenths of a fl oz. */
export function buildScaledToTenths(scaled: string): string {
  return `((2 * ${scaled} + ${SCALED_PER_TENTH_OZ}) / ${2 * SCALED_PER_TENTH_OZ})`;
}

export function buildMlToTenths(amountMl: string): string {
  return buildScaledToTenths(`${amountMl} * ${SCALED_PER_ML}`);
}

/** Converts a scaled value to fl oz, without rounding. */
export function buildScaledToOunces(scaled: string): string {
  return `${scaled} / ${10 * SCALED_PER_TENTH_OZ}.0`;
}

/** The scaled value that one entry adds to a fl oz total. */
export function buildScaledOunces(amountMl: string): string {
  const exact = `${amountMl} * ${SCALED_PER_ML}`;
  const nearestTenth = `${buildMlToTenths(amountMl)} * ${SCALED_PER_TENTH_OZ}`;
  return `iif(abs(${nearestTenth} - ${exact}) < ${SCALED_PER_ML / 2}, ${nearestTenth}, ${exact})`;
}
