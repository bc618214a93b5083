import type { GoalPeriod, Preferences, Profile, QuickAmount, Settings } from '@/domain/model';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { PreferencesRepository } from '@/services/preferencesRepository';
import type { Database } from './database';
import { insertReminderRow } from './reminderRepository';
import { replaceRows, updateRow } from './rows';

const SETTINGS_ID = 1;

/** Requires every field of `Row`, so that a new field is a type error until it is read. */
type ColumnTypes<Row> = { [Name in keyof Row]-?: Row[Name] extends boolean ? 'boolean' : 'value' };

function buildJsonObject<Row>(columnTypes: ColumnTypes<Row>): string {
  const members = Object.entries(columnTypes).map(([name, type]) =>
    type === 'boolean' ? `'${name}', json(iif(${name}, 'true', 'false'))` : `'${name}', ${name}`,
  );
  return `json_object(${members.join(', ')})`;
}

const PROFILE_JSON = buildJsonObject<Profile>({
  id: 'value',
  name: 'value',
  avatarColor: 'value',
  unit: 'value',
  createdAt: 'value',
});

const SETTINGS_JSON = buildJsonObject<Settings>({
  quietEnabled: 'boolean',
  quietStart: 'value',
  quietEnd: 'value',
  permission: 'value',
  onboarded: 'boolean',
  appearance: 'value',
  weekStart: 'value',
  pauseWhenGoalMet: 'boolean',
  skipAfterEntry: 'boolean',
  exactAlarmsOffered: 'boolean',
  suggestedAmountMl: 'value',
});

const GOAL_JSON = buildJsonObject<GoalPeriod>({
  id: 'value',
  goalMl: 'value',
  unit: 'value',
  effectiveFrom: 'value',
});

const QUICK_AMOUNT_JSON = buildJsonObject<QuickAmount>({
  id: 'value',
  amountMl: 'value',
  position: 'value',
});

/** Launch waits for this read, so one statement returns all four tables, each as JSON. */
const SELECT_PREFERENCES = `
  SELECT
    (SELECT ${PROFILE_JSON} FROM Profile) AS profile,
    (SELECT ${SETTINGS_JSON} FROM Settings) AS settings,
    (SELECT json_group_array(${GOAL_JSON} ORDER BY effectiveFrom) FROM GoalPeriod) AS goals,
    (SELECT json_group_array(${QUICK_AMOUNT_JSON} ORDER BY position) FROM QuickAmount)
      AS quickAmounts
`;

interface PreferencesRow {
  profile: string | null;
  settings: string | null;
  goals: string;
  quickAmounts: string;
}

export function createPreferencesRepository(database: Database): PreferencesRepository {
  return {
    async get(): Promise<Preferences> {
      const row = await database.queryRow<PreferencesRow>(SELECT_PREFERENCES);
      return {
        profile: row.profile === null ? null : JSON.parse(row.profile),
        settings: row.settings === null ? DEFAULT_SETTINGS : JSON.parse(row.settings),
        goals: JSON.parse(row.goals),
        quickAmounts: JSON.parse(row.quickAmounts),
      };
    },

    put: ({ profile, settings, goals, quickAmounts }, newReminders = []) =>
      database.runTransaction(async (connection) => {
        if (profile) await replaceRows(connection, 'Profile', [profile]);
        if (settings) await replaceRows(connection, 'Settings', [{ ...settings, id: SETTINGS_ID }]);
        if (goals) await replaceRows(connection, 'GoalPeriod', goals);
        if (quickAmounts) await replaceRows(connection, 'QuickAmount', quickAmounts);
        for (const reminder of newReminders) await insertReminderRow(connection, reminder);
      }),

    updateSettings: (changes) =>
      database.runExclusive((connection) =>
        updateRow(connection, 'Settings', SETTINGS_ID, changes),
      ),
  };
}
