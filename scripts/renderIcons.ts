import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';
import { buildSvg } from './icons/artwork';
import { ICON_IMAGES } from './icons/images';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { fileName, size, layers } of ICON_IMAGES) {
      await page.setViewportSize({ width: size, height: size });
      await page.goto(`data:image/svg+xml,${encodeURIComponent(buildSvg(layers))}`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`${fileName}: ${size} × ${size}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
