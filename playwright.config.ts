import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT } from './scripts/browserProfile';
import { getChromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // The timeouts only end a test that hangs. No test measures speed.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
