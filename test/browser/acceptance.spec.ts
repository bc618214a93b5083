import { buildEntry, buildFixedReminder } from '../support/records';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

const THIS_MORNING = '2027-01-21T09:30:12.345+01:00';

test('1. First run', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('Get started');
  await app.pressButton('Continue');
  await expect(app.getField('Daily goal in ml')).toHaveValue('2000');
  await app.pressButton('Continue');
  await app.pressButton('Skip');

  await expect(app.total).toHaveText('0 / 2000 ml');
  await expect(app.remaining).toHaveText('2000 ml remaining');
  await expect(app.drop).toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByText('No water logged yet today')).toBeVisible();
});

test('2. Quick add', async ({ app }) => {
  await app.launch();
  await app.getButton('Add 250 ml').tap();
  await app.getButton('Add 250 ml').tap();

  await expect(app.total).toHaveText('500 / 2000 ml');
  await expect(app.remaining).toHaveText('1500 ml remaining');
  await expect(app.drop).toHaveAttribute('aria-valuenow', '25');
  await expect(app.entryRows).toHaveCount(2);
});

test('3. Custom amount validation', async ({ app }) => {
  await app.launch();
  await app.openSheet('Custom');
  await app.amountInput.fill('5');
  await app.pressButton('Save');

  await expect(app.dialog.getByText('Enter 10–5000 ml')).toBeVisible();
  expect((await app.readData()).entries).toEqual([]);
});

test('4. Edit entry', async ({ app, page }) => {
  async function expectTotalOnEachTab(totalMl) {
    await app.openTab('History');
    await expect(page.getByTestId('day-total')).toHaveText(`${totalMl} / 2000 ml`);
    await app.openTab('Stats');
    await expect(page.getByTestId('stat-total')).toHaveText(`${totalMl} ml`);
    await app.openTab('Today');
    await expect(app.total).toHaveText(`${totalMl} / 2000 ml`);
  }
  await app.launch({ entries: [buildEntry(250, THIS_MORNING)] });
  await expectTotalOnEachTab(250);

  await app.openSheet('250 ml, 09:30');
  await app.amountInput.fill('400');
  await app.closeSheet('Save');

  await expectTotalOnEachTab(400);
});

test('5. Delete and undo', async ({ app, page }) => {
  const entry = buildEntry(250, THIS_MORNING);
  await app.launch({ entries: [entry] });
  await app.pauseClock();

  await swipeLeft(app.entryRows);
  await expect(app.toasts).toContainText('Deleted 250 ml');
  await expect(app.entryRows).toHaveCount(0);
  await page.clock.runFor(4900);
  await app.pressButton('Undo');

  await expect(app.entryRows).toHaveAccessibleName('250 ml, 09:30');
  expect((await app.readData()).entries).toEqual([entry]);
});

test('6. Goal badge', async ({ app, page }) => {
  await app.launch({ entries: [buildEntry(1900, THIS_MORNING)] });
  await expect(page.getByText('Goal reached')).toBeHidden();
  await app.openSheet('Custom');
  await app.amountInput.fill('100');
  await app.closeSheet('Save');

  await expect(page.getByText('Goal reached')).toBeVisible();
  await app.openTab('History');
  await expect(page.getByTestId('calendar-2027-01-21')).toHaveAccessibleName(/goal met/);
});

test('7. Goal history', async ({ app, page }) => {
  await app.launch({ entries: [buildEntry(1800, '2027-01-20T12:00:00.000+01:00')] });
  await app.openTab('Profile');
  await app.openSheet('Daily goal, 2000 ml');
  await app.getField('Daily goal in ml').fill('1500');
  await app.closeSheet('Save');
  await app.openTab('History');

  await expect(page.getByTestId('day-total')).toHaveText('0 / 1500 ml');
  await expect(page.getByTestId('calendar-2027-01-20')).toHaveAccessibleName(
    'Wednesday 20 January, 1800 ml, 90% of goal',
  );
});

test('8. Streak', async ({ app, page }) => {
  const pastEntries = [18, 19, 20].map((day) =>
    buildEntry(2000, `2027-01-${day}T12:00:00.000+01:00`),
  );
  await app.launch({ entries: [...pastEntries, buildEntry(250, THIS_MORNING)] });
  await app.openTab('Stats');

  await expect(page.getByTestId('stat-current-streak')).toHaveText('3 days');
});

test('9. Quiet hours', async ({ app }) => {
  await app.launch({ settings: { quietEnabled: true, quietStart: '22:00', quietEnd: '07:00' } });
  await app.openTab('Reminders');
  await app.pressButton('Add reminder');
  await app.selectOption('Interval');
  await app.selectOption('1 h');
  await app.getField('From').fill('06:00');
  await app.getField('Until').fill('23:00');
  await app.pressButton('Save');

  const expectedHours = [7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21];
  await expect
    .poll(() => app.listPendingTimes())
    .toEqual(expectedHours.map((hour) => `${hour}:00`.padStart(5, '0')));
});

test('10. Advance alert', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Reminders');
  await app.pressButton('Add reminder');
  await app.getField('Time').fill('10:00');
  await page.getByRole('switch', { name: 'Advance alert' }).click();
  await app.pressButton('Save');

  await expect.poll(() => app.listPendingTimes()).toEqual(['09:55', '10:00']);
});

test('11. Snooze', async ({ app, page }) => {
  await app.launch({ reminders: [buildFixedReminder({ timeOfDay: '10:00', snoozeMin: 10 })] });
  await app.pauseClock();
  await app.deliverNextNotification();
  await app.pressButton('Snooze');
  await expect.poll(() => app.listPendingTimes()).toEqual(['10:00', '15:25']);

  await page.clock.fastForward('09:59');
  await expect(app.notification).toBeHidden();
  await page.clock.fastForward('00:01');
  await expect(app.notification).toContainText('First glass');
});

test('12. Permission denied', async ({ app, page }) => {
  await app.launch({ permission: 'denied' });
  await app.openTab('Reminders');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await app.pressButton('Add reminder');
  await app.pressButton('Save');

  await expect(page.getByTestId('reminder-row').getByText('not delivered')).toBeVisible();
  expect((await app.readData()).reminders).toHaveLength(1);
  expect(await app.listPendingTimes()).toEqual([]);
});
