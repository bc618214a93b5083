import { validateAmountDraft } from '@/domain/amountInput';
import { convertToMl, GOAL_LIMITS } from '@/domain/amounts';
import { createGoal, findGoalForDay, isGoalMet } from '@/domain/goals';
import cases from '../../cases/amounts.json';
import { ML, OZ } from './formats';

function parseGoal(text, format) {
  const result = validateAmountDraft({ text, exactMl: null }, GOAL_LIMITS, format);
  return result.isValid ? createGoal(result.value) : { goalMl: null };
}

test.each(cases.goalFromOz)('a goal of $typedOz fl oz is $goalMl', ({ typedOz, ...expected }) => {
  expect(parseGoal(typedOz, OZ)).toEqual(expected);
});

test.each([
  [1999, false],
  [2000, true],
])('%i ml against a 2000 ml goal gives isGoalMet=%s', (totalMl, expected) => {
  expect(isGoalMet(totalMl, parseGoal('2000', ML))).toBe(expected);
});

test.each([1, 2, 4, 8, 16, 32, 64])('64 fl oz in drinks of %i meets a 64 fl oz goal', (drinkOz) => {
  const totalMl = (64 / drinkOz) * convertToMl(drinkOz, 'oz');

  expect(isGoalMet(totalMl, parseGoal('64', OZ))).toBe(true);
});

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
