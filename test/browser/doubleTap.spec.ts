import { buildEntry, buildFixedReminder } from '../support/records';
import { expect, test } from './support/fixtures';

test.describe('the second tap of a double tap does not reach what appears after', () => {
  test('Get started', async ({ app, page }) => {
    await page.goto('/');
    await expect(app.getButton('Get started')).toBeVisible();
    await app.pauseClock();

    await app.doubleTap(app.getButton('Get started'));

    await expect(page.getByText('Step 1 of 3')).toBeVisible();
  });

  test('the goal’s Continue', async ({ app, page }) => {
    await page.goto('/');
    await app.pressButton('Get started');
    await app.pressButton('Continue');
    await app.pauseClock();

    await app.doubleTap(app.getButton('Continue'));

    await expect(page.getByText('Step 3 of 3')).toBeVisible();
    expect((await app.readData()).profile).toBeNull();
  });

  test('Custom', async ({ app }) => {
    await app.launch();
    await app.pauseClock();

    await app.doubleTap(app.getButton('Custom'));

    await expect(app.amountInput).toHaveValue('250');
  });

  test('an Appearance option', async ({ app }) => {
    await app.launch();
    await app.openTab('Profile');
    await app.openSheet(/^Appearance/);
    await app.pauseClock();

    await app.doubleTap(app.page.getByRole('radio', { name: 'Light' }));

    await expect(app.dialog).toBeHidden();
    await expect(app.getButton('Appearance, Light')).toBeVisible();
  });

  test('removing a quick amount', async ({ app }) => {
    await app.launch();
    await app.openTab('Profile');
    await app.pauseClock();

    await app.doubleTap(app.getButton('Remove 150 ml'));

    expect((await app.readData()).quickAmounts).toHaveLength(3);
  });

  test('a Month row', async ({ app, page }) => {
    await app.launch({ entries: [buildEntry(420, '2027-01-20T09:00:00.000+01:00')] });
    await app.openTab('History');
    await app.selectOption('Month');
    await app.pauseClock();

    await app.doubleTap(page.getByTestId('total-row').filter({ hasText: '420 ml' }));

    await expect(page.getByTestId('day-total')).toHaveText('420 / 2000 ml');
  });

  test('a reminder row', async ({ app, page }) => {
    await app.launch({ reminders: [buildFixedReminder()] });
    await app.openTab('Reminders');
    await app.pauseClock();

    await page.getByTestId('reminder-row').tap();
    await app.getButton('Delete').tap({ force: true });

    expect((await app.readData()).reminders).toHaveLength(1);
  });

  test('Save in the Entry sheet', async ({ app, page }) => {
    await app.launch();
    await app.openSheet('Custom');
    await app.pauseClock();

    await app.doubleTap(app.getButton('Save'));

    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Today');
    expect((await app.readData()).entries).toHaveLength(1);
  });

  test('Save in the reminder form', async ({ app, page }) => {
    await app.launch();
    await app.openTab('Reminders');
    await app.pressButton('Add reminder');
    await app.pauseClock();

    await app.doubleTap(app.getButton('Save'));

    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Reminders');
  });
});

test.describe('both taps count on', () => {
  test('a quick-add button', async ({ app }) => {
    await app.launch();
    await app.pauseClock();

    await app.doubleTap(app.getButton('Add 250 ml'));

    await expect(app.total).toHaveText('500 / 2000 ml');
  });

  test('a stepper', async ({ app }) => {
    await app.launch();
    await app.openSheet('Custom');
    await app.pauseClock();

    await app.doubleTap(app.getButton('Increase'));

    await expect(app.amountInput).toHaveValue('270');
  });

  test('a paging arrow', async ({ app, page }) => {
    await app.launch();
    await app.openTab('History');
    await app.pauseClock();

    await app.doubleTap(app.getButton('Previous month'));

    await expect(page.getByTestId('period-title')).toHaveText('November 2026');
  });
});
