export interface Bar {
  value: number;
  /** A candidate for the horizontal axis. It is dropped if it would collide with another. */
  axisLabel: string | null;
  /** Shown when the bar is touched, and read by a screen reader. */
  description: string;
  isEmphasized: boolean;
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
  const minDistance = (maxLength + 1) * characterWidth;
  const labels: AxisLabel[] = [];
  bars.forEach(({ axisLabel }, index) => {
    if (axisLabel === null) return;
    const centerX = (index + 0.5) * slotWidth;
    const startX = centerX - (axisLabel.length * characterWidth) / 2;
    const previousX = labels.at(-1)?.centerX ?? -Infinity;
    if (startX >= -MAX_LABEL_OVERHANG && centerX - previousX >= minDistance) {
      labels.push({ text: axisLabel, centerX });
    }
  });
  return labels;
}

export function getValueY(value: number, { height, maxValue }: PlotScale): number {
  return height * (1 - value / maxValue);
}

/** One path for all bars with the given emphasis: years of months stay two native views. */
export function buildBarsPath(
  bars: readonly Bar[],
  isEmphasized: boolean,
  scale: PlotScale,
): string {
  const width = Math.min(scale.slotWidth * 0.72, MAX_BAR_WIDTH);
  return bars
    .map((bar, index) => {
      if (bar.value === 0 || bar.isEmphasized !== isEmphasized) return '';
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
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}` +
    `V${y + radius}${arc} ${radius} ${-radius}Z`
  );
}
