/** `muted` is below its target, and `inProgress` can still change. */
export type BarVariant = 'solid' | 'muted' | 'inProgress';

export interface Bar {
  /** Unique within the chart. */
  name: string;
  value: number;
  /** The value in words. It follows `name` in the readout and for a screen reader. */
  valueText: string;
  variant: BarVariant;
  /** A candidate for the horizontal axis. It is dropped if it would collide with another. */
  axisLabel: string | null;
  /** Starts a group of bars, with a divider and a second line on the axis. */
  groupLabel?: string;
  /** The height of the dashed target line over this bar. */
  target?: number;
}

export interface PlotScale {
  /** The horizontal space of one bar, including its gap. */
  slotWidth: number;
  height: number;
  maxValue: number;
}

const ROUND_MULTIPLES = [1, 2, 5, 10];
const MAX_TICK_INTERVALS = 4;
const MAX_BAR_WIDTH = 32;
const MAX_BAR_RADIUS = 9;
/** Keeps a small value visible beside an outlier. */
const MIN_BAR_HEIGHT = 3;
/** How far the first axis label may extend into the card's padding. */
const MAX_LABEL_OVERHANG = 8;
const MIN_LABEL_GAP = 4;
/** A drag scrolls such a plot and cannot pick a bar, so each bar must be wide enough to tap. */
const MIN_SCROLLING_SLOT_WIDTH = 30;

/** `null` if the bars fit `plotWidth`. Otherwise the edge cuts a bar in half, to show that more follow. */
export function getScrollingSlotWidth(barCount: number, plotWidth: number): number | null {
  const fittingCount = Math.floor(plotWidth / MIN_SCROLLING_SLOT_WIDTH);
  return barCount <= fittingCount ? null : plotWidth / (fittingCount - 0.5);
}

/** Round whole numbers from 0 up to at least `maxValue`. */
export function listAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(maxValue / MAX_TICK_INTERVALS, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.min(
    ...ROUND_MULTIPLES.map((multiple) => multiple * magnitude).filter((size) => size >= minStep),
  );
  const intervalCount = Math.max(Math.ceil(maxValue / step), 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** "2000", "60k" or "1.5M". */
export function formatAxisTick(tick: number, maxTick: number): string {
  if (tick === 0 || maxTick < 10_000) return String(tick);
  return maxTick < 1_000_000 ? `${tick / 1000}k` : `${tick / 1_000_000}M`;
}

interface AxisLabel {
  text: string;
  centerX: number;
}

/** Keeps each label that starts within the plot and after the previous kept label ends. */
export function chooseAxisLabels(
  bars: readonly Bar[],
  slotWidth: number,
  characterWidth: number,
): AxisLabel[] {
  const maxLength = Math.max(...bars.map(({ axisLabel }) => axisLabel?.length ?? 0));
  const minDistance = maxLength * characterWidth + MIN_LABEL_GAP;
  const labels: AxisLabel[] = [];
  bars.forEach(({ axisLabel, groupLabel }, index) => {
    if (axisLabel === null) return;
    const centerX = (index + 0.5) * slotWidth;
    const startX = centerX - (axisLabel.length * characterWidth) / 2;
    const previousX = labels.at(-1)?.centerX ?? -Infinity;
    if (startX >= -MAX_LABEL_OVERHANG && centerX - previousX >= minDistance) {
      labels.push({ text: groupLabel ? `${axisLabel}\n${groupLabel}` : axisLabel, centerX });
    }
  });
  return labels;
}

/** A whole number, because Hermes is slow to write fractions into a path. */
export function getValueY(value: number, { height, maxValue }: PlotScale): number {
  return Math.round(height * (1 - value / maxValue));
}

/** A horizontal line at each tick, and a vertical one before each group. */
export function buildGridPath(
  bars: readonly Bar[],
  ticks: readonly number[],
  scale: PlotScale,
): string {
  const width = bars.length * scale.slotWidth;
  const tickLines = ticks.map((tick) => `M0 ${getValueY(tick, scale)}H${width}`);
  const dividers = bars.map(({ groupLabel }, index) =>
    groupLabel ? `M${index * scale.slotWidth + 0.5} 0V${scale.height}` : '',
  );
  return [...tickLines, ...dividers].join('');
}

/** One path for all bars of `variant`, so that they make one native view. */
export function buildBarsPath(bars: readonly Bar[], variant: BarVariant, scale: PlotScale): string {
  const width = Math.round(Math.min(scale.slotWidth * 0.72, MAX_BAR_WIDTH));
  return bars
    .map((bar, index) => {
      if (bar.value === 0 || bar.variant !== variant) return '';
      const height = Math.max(scale.height - getValueY(bar.value, scale), MIN_BAR_HEIGHT);
      const x = (index + 0.5) * scale.slotWidth - width / 2;
      return buildRoundedRectangle(x, scale.height - height, width, height);
    })
    .join('');
}

/** A horizontal line that steps where the target changes. */
export function buildTargetPath(bars: readonly Bar[], scale: PlotScale): string {
  return bars
    .map(({ target }, index) => {
      if (target === undefined) return '';
      const y = getValueY(target, scale);
      return `${index === 0 ? `M0 ${y}` : `V${y}`}H${(index + 1) * scale.slotWidth}`;
    })
    .join('');
}

function buildRoundedRectangle(x: number, y: number, width: number, height: number): string {
  const radius = Math.min(MAX_BAR_RADIUS, width / 2, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  const edgeWidth = width - 2 * radius;
  const edgeHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${edgeWidth}${arc} ${radius} ${radius}` +
    `v${edgeHeight}${arc} ${-radius} ${radius}` +
    `h${-edgeWidth}${arc} ${-radius} ${-radius}` +
    `v${-edgeHeight}${arc} ${radius} ${-radius}Z`
  );
}
