import { AVATAR_COLORS, getProgressTint, PALETTES } from '@/theme/palettes';

/** WCAG 2.2 level AA for normal text. */
const MIN_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['page', 'card', 'field', 'selectedSegment', 'headerGradient', 'accentTint', 'warningTint'],
  secondaryText: ['page', 'card', 'field', 'accentTint', 'warningTint'],
  accent: ['page', 'card', 'accentTint'],
  success: ['page', 'card', 'successTint'],
  warning: ['page', 'card', 'warningTint'],
  danger: ['page', 'card', 'dangerTint'],
  onAccent: ['accent'],
  onToast: ['toast'],
  toastAccent: ['toast'],
  onWater: ['waterBottom'],
};
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

function parseColor(hex) {
  return hex.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendColors([red, green, blue, alpha], background) {
  return [red, green, blue].map(
    (channel, index) => channel * alpha + background[index] * (1 - alpha),
  );
}

function getLuminance(color) {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  const getColor = (name) => parseColor(palette[name]);

  test.each(COLOR_PAIRS)('%s is readable on %s', (text, background) => {
    expect(getContrast(getColor(text), getColor(background))).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.values(AVATAR_COLORS))('an initial is readable on %s', (hex) => {
    expect(getContrast(getColor('onWater'), parseColor(hex))).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each([0.001, 0.5, 0.999])('a calendar day at fraction %d is readable', (fraction) => {
    const tint = blendColors(parseColor(getProgressTint(palette, fraction)), getColor('card'));

    expect(getContrast(getColor('text'), tint)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
