import { expect } from '@playwright/test';
import { openPreview } from '../../../scripts/browserProfile';
import { buildEntry } from '../../support/records';
import { TOUR_REMINDERS, tourReminders } from './tourReminders';
import { tourHistory, tourStats } from './tourReports';

const LONGEST_NAME = 'W'.repeat(40);

/** The widest values that the app accepts. */
const TOUR_CONTENTS = {
  name: LONGEST_NAME,
  unit: 'oz',
  quickAmountsMl: [4998, 4990, 4980, 4970],
  entries: [
    buildEntry(5000, '2026-03-02T08:00:00.000+01:00'),
    buildEntry(1900, '2027-01-19T12:00:00.000+01:00'),
    buildEntry(5000, '2027-01-20T18:00:00.000+01:00'),
    buildEntry(250, '2027-01-21T09:00:00.000+01:00'),
  ],
  reminders: TOUR_REMINDERS,
};

/** Visits every screen, sheet and dialog, and awaits `inspectView(viewName)` on each. */
export async function tourApp(app, inspectView = async () => {}) {
  async function visitView(viewName, expectedText) {
    await expect(app.page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await inspectView(viewName);
  }

  await tourOnboarding(app, visitView);
  await tourEmptyTabs(app, visitView);
  await app.launch({ ...TOUR_CONTENTS, permission: 'denied' });
  await tourHistory(app, visitView);
  await tourStats(app, visitView);
  await tourReminders(app, visitView);
  await tourProfile(app, visitView);
  await tourToday(app, visitView);
  await app.page.goto('/unknown');
  await visitView('Unknown link', 'Page not found');
}

async function tourOnboarding(app, visitView) {
  await openPreview(app.page);
  await visitView('Welcome', 'A glass at a time.');
  await app.pressButton('Get started');
  await visitView('Onboarding, name and unit', 'Step 1 of 3');
  await app.pressButton('Continue');
  await visitView('Onboarding, goal', 'Step 2 of 3');
  await app.pressButton('Continue');
  await visitView('Onboarding, notifications', 'Step 3 of 3');
  await app.pressButton('Skip');
}

async function tourEmptyTabs(app, visitView) {
  await visitView('Today, empty', 'No water logged yet today');
  await app.openTab('History');
  await visitView('History, empty', 'No records for this period.');
  await app.openTab('Stats');
  await visitView('Stats, empty', 'No records for this period.');
  await app.openTab('Reminders');
  await visitView('Reminders, empty', 'No reminders yet.');
}

async function tourProfile(app, visitView) {
  await app.openTab('Profile');
  await visitView('Profile', 'Quick-add amounts');
  const expectedTexts = {
    'Name and colour': 'Avatar colour',
    'Daily goal': 'A change applies from today',
    Unit: 'Millilitres',
    Appearance: 'Dark',
    'First day of the week': 'Saturday',
    '169.0 fl oz': 'One tap on Today',
  };
  for (const [rowTitle, expectedText] of Object.entries(expectedTexts)) {
    await app.openSheet(new RegExp(`^${rowTitle}`));
    await visitView(`Profile sheet, ${rowTitle}`, expectedText);
    await app.closeSheet();
  }
}

async function tourToday(app, visitView) {
  await app.openTab('Today');
  await visitView('Today', 'Today’s drinks');
  await app.openSheet('8.5 fl oz, 09:00');
  await app.amountInput.fill('999');
  await visitView('Entry sheet, invalid edit', 'Enter 0.4–169.0 fl oz');
  await app.closeSheet();

  await app.openSheet('Custom');
  await app.selectOption('169.0 fl oz');
  await visitView('Entry sheet', 'Brings today to');
  await app.closeSheet('Save');
  await app.finishTransitions();
  await visitView('Today, goal reached with a toast', 'Goal reached');
}
