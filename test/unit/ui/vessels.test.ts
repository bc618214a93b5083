import { chooseVessel } from '@/features/vessels/vesselShapes';

test.each([
  [150, 'cup'],
  [237, 'glass'],
  [355, 'tallGlass'],
  [473, 'bottle'],
  [710, 'largeBottle'],
  [1183, 'tumbler'],
])('%i ml is drawn as a %s', (amountMl, expected) => {
  expect(chooseVessel(amountMl)).toBe(expected);
});
