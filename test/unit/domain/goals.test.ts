import { validateAmountDraft } from '@/domain/amountInput';
import { convertToMl, GOAL_LIMITS } from '@/domain/amounts';
import { findGoalForDay, isGoalMet } from '@/domain/goals';
import { sumEntries } from '@/domain/intake';
import cases from '../../cases/amounts.json';
import { OZ } from './formats';

test.each(cases.goalFromOz)('a goal of $typedOz fl oz is $goalMl', ({ typedOz, goalMl }) => {
  const result = validateAmountDraft({ text: typedOz, exactMl: null }, GOAL_LIMITS, OZ);

  expect(result.value ?? null).toBe(goalMl);
});

test.each([
  [1999, false],
  [2000, true],
])('%i ml against a 2000 ml goal gives isGoalMet=%s', (amountMl, expected) => {
  expect(isGoalMet(sumEntries([{ amountMl }]), { goalMl: 2000, unit: 'ml' })).toBe(expected);
});

test.each([0.4, 1, 2, 4, 8, 16, 32, 64])(
  '64 fl oz in entries of %d meets a 64 fl oz goal',
  (entryOz) => {
    const entries = Array(64 / entryOz).fill({ amountMl: convertToMl(entryOz, 'oz') });

    expect(isGoalMet(sumEntries(entries), { goalMl: 1893, unit: 'oz' })).toBe(true);
  },
);

test.each([
  ['2027-01-20', 2000],
  ['2027-01-21', 1500],
  ['2030-01-01', 1500],
])('the goal on %s is %i ml', (dayKey, expected) => {
  const goals = [
    { goalMl: 2000, effectiveFrom: '2000-01-01' },
    { goalMl: 1500, effectiveFrom: '2027-01-21' },
  ];

  expect(findGoalForDay(goals, dayKey).goalMl).toBe(expected);
});
