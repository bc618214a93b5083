import type { Page } from '@playwright/test';

export interface Phone {
  width: number;
  height: number;
  /** What the system bars take from the height. */
  insets: { top: number; bottom: number };
}

export const PHONES = {
  usual: { width: 390, height: 844, insets: { top: 59, bottom: 34 } },
  tallAndroid: { width: 360, height: 800, insets: { top: 24, bottom: 48 } },
  homeButton: { width: 375, height: 667, insets: { top: 20, bottom: 0 } },
  shortAndroid: { width: 360, height: 640, insets: { top: 24, bottom: 48 } },
  smallest: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
} satisfies Record<string, Phone>;

/** Call it before the page loads, because the app reads the safe area once. */
export async function emulatePhone(page: Page, { width, height, insets }: Phone): Promise<void> {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
