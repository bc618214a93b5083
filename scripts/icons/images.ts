import { PALETTES } from '@/theme/palettes';
import { drawBackground, drawDrop, drawMonochromeDrop, type DropColors } from './artwork';

interface IconImage {
  fileName: string;
  /** The width and height in pixels. */
  size: number;
  layers: string[];
}

const { light, dark } = PALETTES;

const BLUE_BACKGROUND = drawBackground(light.waterBottom, dark.headerGradient);
const ON_BLUE: DropColors = { outline: light.onWater, tip: light.onWater };
const ON_LIGHT: DropColors = { outline: light.accent, tip: light.card };
const ON_DARK: DropColors = { outline: light.accentTint, tip: light.accentTint };

const IOS_HEIGHT_FRACTION = 0.73;
/** A launcher shows 72 dp of the 108 dp layer. The safe zone is a 66 dp circle. */
const ADAPTIVE_HEIGHT_FRACTION = 50 / 108;
/** Material's status bar icons keep 1 dp of padding in a 24 dp square. */
const NOTIFICATION_HEIGHT_FRACTION = 22 / 24;

export const ICON_IMAGES: IconImage[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    layers: [BLUE_BACKGROUND, drawDrop(IOS_HEIGHT_FRACTION, ON_BLUE)],
  },
  // iOS draws its own background behind the dark icon.
  { fileName: 'icon-dark.png', size: 1024, layers: [drawDrop(IOS_HEIGHT_FRACTION, ON_DARK)] },
  // Opaque, because prebuild would flatten a transparent tinted icon onto white.
  {
    fileName: 'icon-tinted.png',
    size: 1024,
    layers: [drawBackground('black', 'black'), drawMonochromeDrop(IOS_HEIGHT_FRACTION)],
  },
  { fileName: 'adaptive-background.png', size: 1024, layers: [BLUE_BACKGROUND] },
  {
    fileName: 'adaptive-foreground.png',
    size: 1024,
    layers: [drawDrop(ADAPTIVE_HEIGHT_FRACTION, ON_BLUE)],
  },
  {
    fileName: 'adaptive-monochrome.png',
    size: 1024,
    layers: [drawMonochromeDrop(ADAPTIVE_HEIGHT_FRACTION)],
  },
  {
    fileName: 'notification-icon.png',
    size: 96,
    layers: [drawMonochromeDrop(NOTIFICATION_HEIGHT_FRACTION)],
  },
  { fileName: 'favicon.png', size: 96, layers: [drawDrop(1, ON_LIGHT)] },
  { fileName: 'splash-light.png', size: 1024, layers: [drawDrop(1, ON_LIGHT)] },
  { fileName: 'splash-dark.png', size: 1024, layers: [drawDrop(1, ON_DARK)] },
];
