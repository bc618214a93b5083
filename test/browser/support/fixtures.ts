import { test as base, expect } from '@playwright/test';
import { emulatePhone, PHONES } from '../../../scripts/phones';
import { startPreviewServer } from '../../../scripts/previewServer';
import { DEFAULT_NOW } from '../../support/clock';
import { AppPage } from './AppPage';

export { expect, PHONES };

export const test = base.extend({
  previewServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewServer }, provide) => provide(previewServer.url),

  consoleGuard: [
    async ({ context }, provide) => {
      const problems = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) problems.push(message.text());
      });
      context.on('weberror', (webError) => problems.push(webError.error().stack));
      await provide();
      expect(problems, 'console errors, warnings and page errors').toEqual([]);
    },
    { auto: true },
  ],

  phone: [PHONES.usual, { option: true }],

  app: async ({ page, phone }, provide) => {
    await emulatePhone(page, phone);
    await page.clock.install({ time: DEFAULT_NOW });
    await provide(new AppPage(page));
  },
});
