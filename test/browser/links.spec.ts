import { expect, test } from './support/fixtures';

test('an unknown link offers a way to Today', async ({ app, page }) => {
  await app.launch();
  await page.goto('/unknown/path');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();

  await app.pressButton('Go to Today');

  await expect(app.total).toBeVisible();
});

test('an unknown link leads to onboarding on a fresh install', async ({ app, page }) => {
  await page.goto('/unknown/path');
  await app.pressButton('Open Brimful');

  await expect(app.getButton('Get started')).toBeVisible();
});
