import { expect } from '@playwright/test';
import { openPreview } from '../../../scripts/browserProfile';
import { buildContents } from '../../support/records';
import { getCenter } from './geometry';

/** Later than the running clock can get within the test timeout, because it cannot go back. */
const PAUSE_TIME = '2027-01-21T15:15:00+01:00';
/** The longest gap that a phone treats as a double tap. */
const DOUBLE_TAP_GAP_MS = 300;

/** The locators and steps that the browser tests share. */
export class AppPage {
  constructor(page) {
    this.page = page;
    this.total = page.getByTestId('today-total');
    this.remaining = page.getByTestId('today-remaining');
    this.drop = page.getByTestId('drop');
    this.quickAddButtons = page.getByTestId('quick-add');
    this.entryRows = page.getByTestId('entry-row').filter({ visible: true });
    this.amountInput = page.getByTestId('entry-amount');
    this.toasts = page.getByTestId('toast');
    this.notification = page.getByTestId('notification');
    this.dialog = page.getByRole('dialog');
  }

  /** Opens Today for a user who has finished onboarding. Other options go to `buildContents`. */
  async launch({ permission = 'granted', ...contentOptions } = {}) {
    await openPreview(this.page);
    await this.page.evaluate((status) => brimfulDev.setPermission(status), permission);
    await this.page.evaluate((data) => brimfulDev.replaceData(data), buildContents(contentOptions));
    await this.relaunch();
  }

  async relaunch() {
    await openPreview(this.page);
    await expect(this.total).toBeVisible();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  selectOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Needs a paused clock. The second tap lands on whatever the first one has revealed. */
  async doubleTap(locator) {
    await locator.tap({ trial: true });
    const { x, y } = await getCenter(locator);
    await this.page.touchscreen.tap(x, y);
    // Waits for any read or write that the first tap has queued.
    await this.readData();
    await this.page.clock.runFor(DOUBLE_TAP_GAP_MS);
    await this.page.touchscreen.tap(x, y);
    await this.finishTransitions();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
  }

  async openSheet(buttonName) {
    await this.pressButton(buttonName);
    await expect(this.getButton('Close')).toBeInViewport();
    await this.finishTransitions();
  }

  async closeSheet(buttonName = 'Close') {
    await this.pressButton(buttonName);
    await expect(this.dialog).toBeHidden();
  }

  readData() {
    return this.page.evaluate(() => brimfulDev.readData());
  }

  /** The distinct local clock times of the pending notifications, ascending. */
  listPendingTimes() {
    return this.page.evaluate(async () => {
      const pending = await brimfulDev.pending();
      const times = pending.map(({ nextAt }) => new Date(nextAt).toTimeString().slice(0, 5));
      return [...new Set(times)].sort();
    });
  }

  async deliverNextNotification() {
    await expect.poll(() => this.listPendingTimes()).not.toEqual([]);
    await this.page.evaluate(async () => {
      const [next] = await brimfulDev.pending();
      await brimfulDev.deliver(next.id);
    });
  }

  failWrites(areWritesFailing) {
    return this.page.evaluate((value) => brimfulDev.failWrites(value), areWritesFailing);
  }

  /** Stops the clock at 15:15, so that a toast cannot expire on a slow machine. */
  pauseClock() {
    return this.page.clock.pauseAt(PAUSE_TIME);
  }

  /** Advances the clock past any sheet or toast transition, with a layout pass between steps. */
  async finishTransitions() {
    const body = await this.page.locator('body').elementHandle();
    for (let step = 0; step < 2; step++) {
      await body.waitForElementState('stable');
      await this.page.clock.runFor(250);
    }
  }
}
