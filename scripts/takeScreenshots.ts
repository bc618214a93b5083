import path from 'node:path';
import { type Browser, chromium } from '@playwright/test';
import { type ColorScheme, PALETTES } from '@/theme/palettes';
import { PHONE_CONTEXT } from './browserProfile';
import { getChromiumLaunchOptions } from './chromium';
import { emulatePhone, PHONES } from './phones';
import { startPreviewServer } from './previewServer';
import { SCREEN_STEPS } from './screenshots/screenSteps';

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/images');
const CLOCK_TIME = '2027-01-21T15:10:00+01:00';
const PIXEL_RATIO = 1.5;
/** Longer than any animation or toast. */
const SETTLE_DURATION_MS = 6000;

async function captureScreens(
  browser: Browser,
  baseURL: string,
  colorScheme: ColorScheme,
): Promise<Buffer[]> {
  const page = await browser.newPage({
    ...PHONE_CONTEXT,
    baseURL,
    colorScheme,
    deviceScaleFactor: PIXEL_RATIO,
    reducedMotion: 'reduce',
  });
  await emulatePhone(page, PHONES.usual);
  await page.clock.install({ time: CLOCK_TIME });

  const screens: Buffer[] = [];
  for (const showScreen of SCREEN_STEPS[colorScheme]) {
    await showScreen(page);
    await page.clock.runFor(SETTLE_DURATION_MS);
    screens.push(await page.screenshot());
  }
  return screens;
}

async function writeScreenRow(
  browser: Browser,
  screens: Buffer[],
  colorScheme: ColorScheme,
): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: PIXEL_RATIO });
  const images = screens.map(
    (screen) => `<div><img src="data:image/png;base64,${screen.toString('base64')}"></div>`,
  );
  await page.setContent(`
    <style>
      body { margin: 0 }
      main { display: flex; gap: 24px; width: max-content; padding: 2px }
      div { position: relative }
      /* The camera cutout and the home indicator, in the safe areas. */
      div::before, div::after { content: ''; position: absolute; left: 33%; width: 34%; border-radius: 20px }
      div::before { top: 11px; height: 36px; background: black }
      div::after { bottom: 8px; height: 5px; background: ${PALETTES[colorScheme].text} }
      img {
        display: block;
        width: ${PHONE_CONTEXT.viewport.width}px;
        border-radius: 44px;
        box-shadow: 0 0 0 2px ${PALETTES[colorScheme].outline};
      }
    </style>
    <main>${images.join('')}</main>`);

  const outputPath = path.join(OUTPUT_DIRECTORY, `${colorScheme}.png`);
  const image = await page.locator('main').screenshot({ path: outputPath, omitBackground: true });
  console.log(`${path.basename(outputPath)}: ${Math.round(image.length / 1000)} kB`);
}

async function takeScreenshots(): Promise<void> {
  const browser = await chromium.launch({
    ...getChromiumLaunchOptions(),
    args: ['--font-render-hinting=none', '--disable-lcd-text'],
  });
  const server = await startPreviewServer();
  try {
    for (const colorScheme of ['light', 'dark'] as const) {
      const screens = await captureScreens(browser, server.url, colorScheme);
      await writeScreenRow(browser, screens, colorScheme);
    }
  } finally {
    await browser.close();
    server.close();
  }
}

void takeScreenshots();
