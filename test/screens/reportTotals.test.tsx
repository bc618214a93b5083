import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { launchApp } from './support/app';
import { chooseOption, openTab, pressButton, submitForm, typeText } from './support/interactions';
import { getButton } from './support/queries';
import { getBar, getFigure } from './support/reports';

const ML_PER_TENTH_OZ = 2.95735;

/** Amounts are integers: tenths of a fl oz, or ml. Totals stay under five digits. */
const UNIT_CASES = {
  oz: {
    amount: fc.integer({ min: 4, max: 600 }),
    goal: fc.integer({ min: 170, max: 2028 }),
    label: 'fl oz',
    formatSteps: (steps) => (steps / 10).toFixed(1),
    convertToMl: (steps) => Math.round(steps * ML_PER_TENTH_OZ),
  },
  ml: {
    amount: fc.integer({ min: 10, max: 1600 }),
    goal: fc.integer({ min: 500, max: 6000 }),
    label: 'ml',
    formatSteps: String,
    convertToMl: (steps) => steps,
  },
};

async function typeDrinks(texts) {
  for (const text of texts) {
    await pressButton('Custom');
    await typeText(/^Amount/, text);
    await submitForm();
  }
}

async function expectTotalInHistory(total, progress) {
  await openTab('History');
  expect(screen.getByTestId('day-total')).toHaveTextContent(progress);
  expect(getButton(new RegExp(`^Thursday 21 January, today, ${total},`))).toBeOnTheScreen();
  await chooseOption('Month');
  expect(getButton(new RegExp(`^Thu 21 Jan, ${total},`))).toHaveTextContent(total, {
    exact: false,
  });
  await chooseOption('Year');
  expect(getButton(`January, ${total}`)).toHaveTextContent(`January${total}`);
}

async function expectTotalInStats(total) {
  const barNames = {
    Day: '15:00',
    Week: 'Thursday 21 January',
    Month: 'Thursday 21 January',
    Year: 'January 2027',
    'All time': 'January 2027',
  };
  await openTab('Stats');
  for (const [period, barName] of Object.entries(barNames)) {
    await chooseOption(period);
    expect(getFigure('total')).toHaveTextContent(total);
    expect(getFigure('average')).toHaveTextContent(total);
    expect(getBar(new RegExp(`^${barName} · ${total}`))).toBeOnTheScreen();
  }
}

/** Types `amounts` into the Entry sheet, and then looks for their sum on every screen. */
async function expectExactSumEverywhere(unit, amounts, goal) {
  const { label, formatSteps, convertToMl } = UNIT_CASES[unit];
  const goals = [{ id: 'goal', goalMl: convertToMl(goal), effectiveFrom: '2000-01-01' }];
  await launchApp({ unit, goals });
  await typeDrinks(amounts.map(formatSteps));

  const sum = amounts.reduce((first, second) => first + second);
  const total = `${formatSteps(sum)} ${label}`;
  const progress = `${formatSteps(sum)} / ${formatSteps(goal)} ${label}`;
  const remainder = formatSteps(Math.max(goal - sum, 0));
  expect(screen.getByTestId('today-total')).toHaveTextContent(progress);
  expect(screen.getByTestId('today-remaining')).toHaveTextContent(
    new RegExp(`^${remainder} ${label}`),
  );
  await expectTotalInHistory(total, progress);
  await expectTotalInStats(total);
}

test('4 × 20 fl oz reads 80.0 everywhere', () =>
  expectExactSumEverywhere('oz', [200, 200, 200, 200], 800));

test.each([
  ['oz', 6],
  ['ml', 2],
])('any drinks typed in %s give their exact sum everywhere', (unit, numRuns) => {
  const { amount, goal } = UNIT_CASES[unit];
  const scenario = fc.record({ amounts: fc.array(amount, { minLength: 2, maxLength: 6 }), goal });
  const property = fc
    .asyncProperty(fc.noBias(scenario), (values) =>
      expectExactSumEverywhere(unit, values.amounts, values.goal),
    )
    .afterEach(() => screen.unmountAsync());
  return fc.assert(property, { numRuns, endOnFailure: true });
});
