import { source as axeSource } from 'axe-core';
import { expect, test } from './support/fixtures';
import { tourApp } from './support/tour';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function listViolations(page) {
  return page.evaluate(async (tags) => {
    const { violations } = await axe.run({ runOnly: tags, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  }, WCAG_22_AA_TAGS);
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no WCAG 2.2 AA violation in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(axeSource);

    await tourApp(app, async (viewName) => {
      expect.soft(await listViolations(page), viewName).toEqual([]);
    });
  });
}
