import type { Page } from '@playwright/test';
import { createFixedSchedule, createIntervalSchedule } from '@/domain/reminders/schedule';
import { EVERY_DAY_MASK, WORKDAYS_MASK } from '@/domain/weekdays';
import type { StoredReminder } from '@/services/reminderRepository';
import type { ColorScheme } from '@/theme/palettes';
import { storeSample } from '../browserProfile';

const SAMPLE_OPTIONS = { dayCount: 100, seed: 7 };
const TUESDAY_AND_THURSDAY_MASK = 0b0010100;
const REMINDER_DEFAULTS = {
  weekdays: EVERY_DAY_MASK,
  advance: false,
  snoozeMin: 10,
  enabled: true,
  notificationIds: [],
};
const REMINDERS: StoredReminder[] = [
  {
    ...REMINDER_DEFAULTS,
    ...createFixedSchedule('07:30'),
    id: '1',
    label: 'First glass',
    advance: true,
  },
  {
    ...REMINDER_DEFAULTS,
    ...createIntervalSchedule(120, '09:00', '17:00'),
    id: '2',
    label: 'At my desk',
    weekdays: WORKDAYS_MASK,
  },
  {
    ...REMINDER_DEFAULTS,
    ...createFixedSchedule('19:15'),
    id: '3',
    label: 'After the gym',
    weekdays: TUESDAY_AND_THURSDAY_MASK,
    enabled: false,
  },
];

/** Each step continues from the previous one and ends on a screen to capture. */
export const SCREEN_STEPS: Record<ColorScheme, ((page: Page) => Promise<void>)[]> = {
  light: [showToday, showEntrySheet, (page) => showTab(page, 'History', 'Goal met'), showLastWeek],
  dark: [
    showWelcome,
    showGoalReached,
    (page) => showTab(page, 'Reminders', 'Next reminder'),
    (page) => showTab(page, 'Profile', 'Quick-add amounts'),
  ],
};

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function showTab(page: Page, name: string, expectedText: string): Promise<void> {
  await page.goto('/');
  await page.getByRole('tab', { name }).click();
  await page.getByText(expectedText).first().waitFor();
}

async function showWelcome(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByText('Get started').waitFor();
}

async function showToday(page: Page): Promise<void> {
  await storeSample(page, SAMPLE_OPTIONS);
  await page.evaluate(
    async (reminders) => brimfulDev.replaceData({ ...(await brimfulDev.readData()), reminders }),
    REMINDERS,
  );
  await showTab(page, 'Today', 'Today’s drinks');
}

async function showEntrySheet(page: Page): Promise<void> {
  await pressButton(page, 'Custom');
  await page.getByRole('radio', { name: '750 ml' }).click();
}

async function showGoalReached(page: Page): Promise<void> {
  await showToday(page);
  await pressButton(page, 'Add 500 ml');
  await pressButton(page, 'Add 350 ml');
  await page.getByText('Goal reached').waitFor();
  await page.getByText('Added 350 ml').waitFor();
}

async function showLastWeek(page: Page): Promise<void> {
  await showTab(page, 'Stats', 'Daily average');
  await pressButton(page, 'Previous week');
  await page.getByText('11 – 17 January').waitFor();
}
