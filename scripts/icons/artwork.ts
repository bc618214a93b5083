import { DROP_HEIGHT, DROP_PATH, DROP_WIDTH, HIGHLIGHT_PATH } from '@/features/drop/dropGeometry';
import { buildWavePath } from '@/features/drop/waves';
import { PALETTES } from '@/theme/palettes';

const CANVAS_SIZE = 1024;

/** Drawn outside `DROP_PATH`, in its units. */
const OUTLINE_WIDTH = 14;
const OUTLINED_HEIGHT = DROP_HEIGHT + 2 * OUTLINE_WIDTH;

const { onWater, switchOn, waterMuted, waterTop, waterBottom } = PALETTES.light;

const SURFACE_WAVE = buildWavePath({ surfaceY: 46, amplitude: 6, phase: -0.6, tilt: 0 });
const MIDDLE_WAVE = buildWavePath({ surfaceY: 82, amplitude: 9, phase: -0.6, tilt: -4 });
const BOTTOM_WAVE = buildWavePath({ surfaceY: 124, amplitude: 10, phase: -0.6, tilt: -7 });

function drawOutlinedDrop(color: string): string {
  return `<path d="${DROP_PATH}" fill="${color}" stroke="${color}"
    stroke-width="${2 * OUTLINE_WIDTH}" stroke-linejoin="round"/>`;
}

function drawHighlight(color: string, strokeWidth: number): string {
  return `<path d="${HIGHLIGHT_PATH}" transform="translate(6 0)" fill="none" stroke="${color}"
    stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
}

function defineGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>`;
}

/** `heightFraction` is the outlined drop's height as a share of the canvas's. */
function centerOnCanvas(markup: string, heightFraction: number): string {
  const center = CANVAS_SIZE / 2;
  const scale = (CANVAS_SIZE * heightFraction) / OUTLINED_HEIGHT;
  return `<g transform="translate(${center} ${center}) scale(${scale})
    translate(${-DROP_WIDTH / 2} ${-DROP_HEIGHT / 2})">${markup}</g>`;
}

export interface DropColors {
  outline: string;
  /** The part of the drop above the water. */
  tip: string;
}

export function drawDrop(heightFraction: number, { outline, tip }: DropColors): string {
  const markup = `
    ${defineGradient('water', switchOn, waterBottom)}
    <clipPath id="drop"><path d="${DROP_PATH}"/></clipPath>
    ${drawOutlinedDrop(outline)}
    <path d="${DROP_PATH}" fill="${tip}" stroke="${outline}" stroke-width="2"/>
    <g clip-path="url(#drop)">
      <path d="${SURFACE_WAVE}" fill="${waterMuted}"/>
      <path d="${MIDDLE_WAVE}" fill="${waterTop}"/>
      <path d="${BOTTOM_WAVE}" fill="url(#water)" opacity="0.7"/>
    </g>
    ${drawHighlight(onWater, 12)}`;
  return centerOnCanvas(markup, heightFraction);
}

/** A white drop for images that the system recolours. Its details are larger, to show at 24 dp. */
export function drawMonochromeDrop(heightFraction: number): string {
  const markup = `
    <mask id="cutouts">
      ${drawOutlinedDrop('white')}
      <path d="${DROP_PATH}" fill="black" stroke="white" stroke-width="8"/>
      <path d="${MIDDLE_WAVE}" fill="white"/>
      ${drawHighlight('black', 15)}
    </mask>
    <g mask="url(#cutouts)">${drawOutlinedDrop('white')}</g>`;
  return centerOnCanvas(markup, heightFraction);
}

export function drawBackground(topColor: string, bottomColor: string): string {
  return `${defineGradient('background', topColor, bottomColor)}
    <rect width="100%" height="100%" fill="url(#background)"/>`;
}

/** `layers` are listed from back to front. */
export function buildSvg(layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    ${layers.join('')}
  </svg>`;
}
