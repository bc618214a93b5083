import type { GoalPeriod, Preferences } from '@/domain/model';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { PreferencesRepository } from '@/services/preferencesRepository';
import type { Database } from './database';
import { replaceRows, updateRow } from './rows';

const PROFILE_ID = 'me';
const SETTINGS_ID = 1;

/** Launch waits for this read, so four tables are returned by one statement as one document. */
const SELECT_PREFERENCES = `
  SELECT json_object(
    'profile', json((
      SELECT json_object(
        'id', id, 'name', name, 'avatarColor', avatarColor, 'unit', unit, 'createdAt', createdAt
      ) FROM Profile
    )),
    'settings', json(coalesce((
      SELECT json_object(
        'quietEnabled', json(iif(quietEnabled, 'true', 'false')),
        'quietStart', quietStart,
        'quietEnd', quietEnd,
        'permission', permission,
        'onboarded', json(iif(onboarded, 'true', 'false')),
        'appearance', appearance,
        'weekStart', weekStart,
        'pauseWhenGoalMet', json(iif(pauseWhenGoalMet, 'true', 'false'))
      ) FROM Settings
    ), ?)),
    'goals', json((
      SELECT json_group_array(json_object(
        'id', id, 'goalMl', goalMl, 'metFromMl', metFromMl, 'effectiveFrom', effectiveFrom
      ) ORDER BY effectiveFrom) FROM GoalPeriod
    )),
    'quickAmounts', json((
      SELECT json_group_array(json_object(
        'id', id, 'amountMl', amountMl, 'position', position
      ) ORDER BY position) FROM QuickAmount
    ))
  ) AS document
`;

export function createPreferencesRepository(database: Database): PreferencesRepository {
  return {
    async get() {
      const { document } = await database.queryRow<{ document: string }>(SELECT_PREFERENCES, [
        JSON.stringify(DEFAULT_SETTINGS),
      ]);
      return JSON.parse(document) as Preferences;
    },

    put: ({ profile, settings, goals, quickAmounts }) =>
      database.runTransaction(async (connection) => {
        await replaceRows(connection, 'Profile', profile ? [profile] : []);
        await replaceRows(connection, 'Settings', [{ ...settings, id: SETTINGS_ID }]);
        await replaceRows(connection, 'GoalPeriod', goals);
        await replaceRows(connection, 'QuickAmount', quickAmounts);
      }),

    updateProfile: (changes) =>
      database.runExclusive((connection) => updateRow(connection, 'Profile', PROFILE_ID, changes)),

    updateSettings: (changes) =>
      database.runExclusive((connection) =>
        updateRow(connection, 'Settings', SETTINGS_ID, changes),
      ),

    putGoal: ({ id, goalMl, metFromMl, effectiveFrom }) =>
      database.runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM GoalPeriod WHERE effectiveFrom > ?', [
          effectiveFrom,
        ]);
        await connection.runAsync(
          `INSERT INTO GoalPeriod (id, goalMl, metFromMl, effectiveFrom) VALUES (?, ?, ?, ?)
           ON CONFLICT (effectiveFrom)
           DO UPDATE SET goalMl = excluded.goalMl, metFromMl = excluded.metFromMl`,
          [id, goalMl, metFromMl, effectiveFrom],
        );
        return connection.getAllAsync<GoalPeriod>(
          'SELECT * FROM GoalPeriod ORDER BY effectiveFrom',
          [],
        );
      }),

    replaceQuickAmounts: (quickAmounts) =>
      database.runTransaction((connection) => replaceRows(connection, 'QuickAmount', quickAmounts)),
  };
}
