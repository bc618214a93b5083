import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type BrowserContext, chromium, type Page } from '@playwright/test';
import type { SampleOptions } from '../dev/sampleHistory';
import { getChromiumLaunchOptions } from './chromium';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};

/** Runs `task` with an empty profile directory. A profile keeps the database on a real disk. */
export async function withProfileDirectory<T>(task: (directory: string) => Promise<T>): Promise<T> {
  const directory = await mkdtemp(path.join(tmpdir(), 'brimful-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 5 });
  }
}

export function launchProfile(directory: string, baseURL: string): Promise<BrowserContext> {
  return chromium.launchPersistentContext(directory, {
    ...getChromiumLaunchOptions(),
    ...PHONE_CONTEXT,
    baseURL,
  });
}

/** Resolves once the database is open and `brimfulDev` exists. */
export async function openPreview(page: Page): Promise<void> {
  await page.goto('/');
  await page.waitForFunction(() => 'brimfulDev' in globalThis);
}

/** Stores sample history with notifications allowed. The next page load shows it. */
export async function storeSample(page: Page, options: SampleOptions): Promise<void> {
  await openPreview(page);
  await page.evaluate(async (sampleOptions) => {
    await brimfulDev.setPermission('granted');
    await brimfulDev.loadSample(sampleOptions);
  }, options);
}
