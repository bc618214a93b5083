import { buildFixedReminder, buildHourlyReminder } from '../support/records';
import { expect, test } from './support/fixtures';

test.describe('the notification banner', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ reminders: [buildFixedReminder({ snoozeMin: 30 })] });
    await app.pauseClock();
    await app.deliverNextNotification();
  });

  test('logs the first quick amount', async ({ app }) => {
    await app.pressButton('Log 150 ml');

    await expect(app.total).toHaveText('150 / 2000 ml');
    await expect(app.notification).toBeHidden();
  });

  test('is dismissed by a quick add', async ({ app, page }) => {
    const listDelivered = () => page.evaluate(() => brimfulDev.delivered());
    expect(await listDelivered()).toHaveLength(1);

    await app.pressButton('Add 250 ml');

    await expect.poll(listDelivered).toEqual([]);
  });

  test('snoozes for the length that the reminder sets', async ({ app }) => {
    await app.pressButton('Snooze');

    await expect(app.toasts).toContainText('Snoozed until 15:45 today');
    await expect(app.notification).toBeHidden();
  });
});

test('the handles list an hourly reminder as daily notifications', async ({ app, page }) => {
  await app.launch({ reminders: [buildHourlyReminder()] });

  await expect
    .poll(() => page.evaluate(() => brimfulDev.pending()))
    .toMatchObject(Array(15).fill({ daily: true, weekly: false }));
});

test('the control panel shows only at /?panel', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByText('Preview controls')).toBeHidden();

  await page.goto('/?panel');

  await expect(page.getByText('Preview controls')).toBeVisible();
});

test('a second tab explains itself, and works once the first is closed', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Brimful is open in another tab')).toBeVisible();

  await page.close();
  await secondPage.getByRole('button', { name: 'Reload' }).click();

  await expect(secondPage.getByTestId('today-total')).toBeVisible();
});

test.describe('in a browser with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('a drink shows its time with PM', async ({ app }) => {
    await app.launch();
    await app.pauseClock();
    await app.pressButton('Add 250 ml');

    await expect(app.entryRows).toHaveAccessibleName('250 ml, 3:15 PM');
  });
});
