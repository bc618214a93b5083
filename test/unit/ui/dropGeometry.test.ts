import { DROP_HEIGHT, DROP_WIDTH, getWaterLevel } from '@/features/drop/dropGeometry';
import { buildWavePath } from '@/features/drop/waves';

test.each([
  [0, 0],
  [0.25, 0.25],
  [0.5, 0.5],
  [1, 1],
  [1.3, 1],
])('a fraction of %d fills %d of the height', (fraction, expected) => {
  expect(getWaterLevel(fraction)).toBe(expected);
});

test('the level rises with every percent', () => {
  for (let percent = 1; percent <= 100; percent++) {
    expect(getWaterLevel(percent / 100)).toBeGreaterThan(getWaterLevel((percent - 1) / 100));
  }
});

test.each([
  [0.01, 0],
  [0.99, 1],
])('a fraction of %d visibly differs from %d', (fraction, limit) => {
  expect(Math.abs(getWaterLevel(fraction) - limit) * DROP_HEIGHT).toBeGreaterThan(8);
});

test('a wave spans the full width', () => {
  const path = buildWavePath({ surfaceY: 120, amplitude: 0, phase: 0, tilt: 5 });

  expect(path).toContain('L0 115.00');
  expect(path).toContain(`L${DROP_WIDTH} 125.00`);
});
