const LIGHT_PALETTE = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  field: '#E5E5EA',
  selectedSegment: '#FFFFFF',
  outline: '#C7C7CC',
  divider: '#E5E5EA',
  text: '#1C1C1E',
  secondaryText: '#5F5F64',
  accent: '#0068D6',
  onAccent: '#FFFFFF',
  accentTint: '#E8F3FF',
  headerGradient: '#A8D4FF',
  waterTop: '#35B4FF',
  waterMiddle: '#1A8EEB',
  waterBottom: '#0068D6',
  waterMuted: '#8FC8FF',
  emptyGlyph: '#C4E0FF',
  onWater: '#FFFFFF',
  switchOn: '#0088FF',
  switchThumb: '#FFFFFF',
  success: '#1B7A36',
  successTint: '#E8FBE8',
  warning: '#A34E00',
  warningTint: '#FFF0E1',
  danger: '#C9181D',
  dangerTint: '#FFE8E8',
  toast: '#2C2C2E',
  onToast: '#FFFFFF',
  toastAccent: '#7CC4FF',
  toastDanger: '#FF9A9C',
  scrim: 'rgba(0, 0, 0, 0.38)',
  cardShadow: 'rgba(28, 28, 30, 0.08)',
  buttonShadow: 'rgba(0, 104, 214, 0.28)',
  overlayShadow: 'rgba(28, 28, 30, 0.16)',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';
/** A colour that has a matching `…Tint` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#000000',
  card: '#111113',
  field: '#1A1A1D',
  selectedSegment: '#343438',
  outline: '#48484A',
  divider: '#242428',
  text: '#FFFFFF',
  secondaryText: '#AEAEB2',
  accent: '#4DB2FF',
  onAccent: '#00182E',
  accentTint: '#102B4D',
  headerGradient: '#0B3D73',
  waterMuted: '#175394',
  emptyGlyph: '#17406F',
  success: '#30D158',
  successTint: '#173A1A',
  warning: '#FF9230',
  warningTint: '#43240C',
  danger: '#FF6B6E',
  dangerTint: '#451518',
  scrim: 'rgba(0, 0, 0, 0.6)',
  cardShadow: 'transparent',
  buttonShadow: 'transparent',
  overlayShadow: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Each has a contrast of at least 4.5 with `onWater`. The profile stores the hex value. */
export const AVATAR_COLORS = {
  Blue: '#0068D6',
  Teal: '#0B7A85',
  Green: '#1B7A36',
  Amber: '#A85A00',
  Red: '#C9342F',
  Pink: '#C2297A',
  Violet: '#6D43D1',
  Slate: '#4A5568',
} as const;

/** Transparent at 0, deeper as `fraction` grows, and the accent colour at 1. */
export function getProgressTint(palette: Palette, fraction: number): string {
  if (fraction === 0) return 'transparent';
  if (fraction === 1) return palette.accent;
  const alpha = Math.round(255 * (0.15 + 0.85 * fraction));
  return `${palette.waterMuted}${alpha.toString(16)}`;
}
