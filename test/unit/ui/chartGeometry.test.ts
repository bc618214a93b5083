import * as fc from 'fast-check';
import {
  buildBarsPath,
  buildTargetPath,
  chooseAxisLabels,
  formatAxisTick,
  getScrollingSlotWidth,
  listAxisTicks,
} from '@/components/chart/chartGeometry';

const SCALE = { slotWidth: 10, height: 100, maxValue: 2000 };

test.each([
  [0, [0, 1]],
  [0.4, [0, 1]],
  [67.6, [0, 20, 40, 60, 80]],
  [2000, [0, 500, 1000, 1500, 2000]],
  [2001, [0, 1000, 2000, 3000]],
])('the axis for a maximum of %d is %j', (maxValue, expected) => {
  expect(listAxisTicks(maxValue)).toEqual(expected);
});

test('the axis covers any maximum with at most five ticks', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (maxValue) => {
      const ticks = listAxisTicks(maxValue);

      expect(ticks.at(-1)).toBeGreaterThanOrEqual(maxValue);
      expect(ticks.length).toBeLessThanOrEqual(5);
    }),
  );
});

test.each([
  [2000, 8000, '2000'],
  [0, 60_000, '0'],
  [5000, 15_000, '5k'],
  [1_500_000, 2_000_000, '1.5M'],
])('tick %i of %i is labelled %j', (tick, maxTick, expected) => {
  expect(formatAxisTick(tick, maxTick)).toBe(expected);
});

test.each([
  [40, ['Jan', 'Feb', 'Mar', 'Apr']],
  [15, ['Jan', 'Mar']],
])('slots of width %i keep the labels %j', (slotWidth, expected) => {
  const bars = ['Jan', 'Feb', 'Mar', 'Apr', null].map((axisLabel) => ({ axisLabel }));

  expect(chooseAxisLabels(bars, slotWidth, 7).map(({ text }) => text)).toEqual(expected);
});

test('a label that would overhang the start of the plot is dropped', () => {
  const bars = [
    { axisLabel: '2026' },
    ...Array(11).fill({ axisLabel: null }),
    { axisLabel: '2027' },
  ];

  expect(chooseAxisLabels(bars, 3, 7).map(({ text }) => text)).toEqual(['2027']);
});

test('a zero value has no bar', () => {
  expect(buildBarsPath([{ value: 0, variant: 'solid' }], 'solid', SCALE)).toBe('');
});

test('a tiny value has a visible bar', () => {
  const path = buildBarsPath([{ value: 1, variant: 'solid' }], 'solid', SCALE);

  const topY = Number(path.match(/^M\S+ ([\d.]+)/)[1]);
  expect(SCALE.height - topY).toBeGreaterThanOrEqual(2);
});

test('the goal line steps where the goal changed', () => {
  const bars = [{ target: 2000 }, { target: 1500 }];

  expect(buildTargetPath(bars, SCALE)).toBe('M0 0H10V25H20');
});

test('a path holds only the bars of its variant', () => {
  const bars = ['solid', 'inProgress', 'solid'].map((variant) => ({ value: 500, variant }));

  expect(buildBarsPath(bars, 'inProgress', SCALE).match(/M/g)).toHaveLength(1);
});

test('a plot that can scroll gives any number of bars at least 30 points each', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 700 }),
      fc.integer({ min: 200, max: 600 }),
      (barCount, plotWidth) => {
        const slotWidth = getScrollingSlotWidth(barCount, plotWidth) ?? plotWidth / barCount;

        expect(slotWidth).toBeGreaterThanOrEqual(30);
      },
    ),
  );
});

test('bars that fit do not scroll', () => {
  expect(getScrollingSlotWidth(9, 278)).toBeNull();
});
