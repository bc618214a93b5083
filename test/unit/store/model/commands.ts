import { shiftDay, toDayKey, toTimestamp } from '@/domain/days';
import { addEntry, deleteEntry, updateEntry } from '@/store/entries';
import { setDailyGoal, setUnit, updateSettings } from '@/store/preferences';
import { moveQuickAmount, removeQuickAmount, replaceAllQuickAmounts } from '@/store/quickAmounts';
import { selectQuickAmountsMl } from '@/store/selectors';

const DEFAULT_AMOUNTS_ML = [150, 250, 350, 500];
const REPLACE_KEYWORDS = ['DELETE', 'INSERT', 'COMMIT'];

/** Entries are keyed by `createdAt`, because the app chooses their ids. */
export function createModel() {
  return {
    entries: new Map(),
    quickAmountsMl: DEFAULT_AMOUNTS_ML,
    quietHours: { quietStart: '22:00', quietEnd: '07:00' },
    goals: [{ goalMl: 2000, unit: 'ml', effectiveFrom: '2000-01-01' }],
    unit: 'ml',
    /** Whether the Log button of each delivered notification has stored its drink. */
    isLoggedByNotificationId: new Map(),
  };
}

const getTimestamp = (minutesAgo = 0) => toTimestamp(new Date(Date.now() - minutesAgo * 60_000));
const pickItem = (items, index) => items[index % items.length];

function putEntry(model, amountMl, loggedAt, createdAt = getTimestamp()) {
  const dayKey = loggedAt.slice(0, 10);
  model.entries.set(createdAt, {
    amountMl,
    loggedAt,
    dayKey,
    createdAt,
    updatedAt: getTimestamp(),
  });
}

function putGoal(model, goalMl) {
  const today = toDayKey(new Date());
  // A zone change can leave goals after today. Each stays if an entry was logged under it.
  const findGoal = (dayKey) => model.goals.findLast(({ effectiveFrom }) => effectiveFrom <= dayKey);
  const loggedDays = [...model.entries.values()].map(({ dayKey }) => dayKey).sort();
  const usedGoals = loggedDays.map(findGoal);
  const laterGoals = model.goals.filter(
    (goal) => goal.effectiveFrom > today && usedGoals.includes(goal),
  );
  const newGoal = { goalMl: goalMl ?? findGoal(today).goalMl, unit: model.unit };
  model.goals = [
    ...model.goals.filter(({ effectiveFrom }) => effectiveFrom < today),
    { ...newGoal, effectiveFrom: today },
    ...laterGoals,
  ];
  if (laterGoals.length > 0) {
    model.goals.push({ ...newGoal, effectiveFrom: shiftDay(loggedDays.at(-1), 1) });
  }
}

function pressLogButton({ app, model, canRun }, notificationId) {
  if (!model.isLoggedByNotificationId.get(notificationId) && canRun(...REPLACE_KEYWORDS)) {
    model.isLoggedByNotificationId.set(notificationId, true);
    const { request } = app.scheduler.system.getState().deliveries[notificationId];
    putEntry(model, request.logButton.amountMl, getTimestamp());
  }
  return app.scheduler.respond(notificationId, 'log');
}

/**
 * Each command updates the model and starts the same action in the app. `canRun` tells whether
 * statements with the given SQL keywords succeed. `visibleEntries` may be stale, as a screen may.
 */
export const COMMANDS = {
  logEntry({ app, model, canRun }, { amountMl, minutesAgo }) {
    if (canRun('INSERT')) putEntry(model, amountMl, getTimestamp(minutesAgo));
    return addEntry(app.runtime, amountMl, getTimestamp(minutesAgo));
  },

  editEntry({ app, model, canRun, visibleEntries }, { index, amountMl, minutesAgo }) {
    const entry = pickItem(visibleEntries, index);
    if (!entry || entry.amountMl === amountMl) return;
    const loggedAt = minutesAgo === 0 ? entry.loggedAt : getTimestamp(minutesAgo);
    if (canRun('UPDATE') && model.entries.has(entry.createdAt)) {
      putEntry(model, amountMl, loggedAt, entry.createdAt);
    }
    return updateEntry(app.runtime, entry, { amountMl, loggedAt });
  },

  deleteEntry({ app, model, canRun, visibleEntries }, { index }) {
    const entry = pickItem(visibleEntries, index);
    if (!entry) return;
    if (canRun('DELETE')) model.entries.delete(entry.createdAt);
    return deleteEntry(app.runtime, entry);
  },

  setGoal({ app, model, canRun }, { goalMl }) {
    if (canRun(...REPLACE_KEYWORDS)) putGoal(model, goalMl);
    return setDailyGoal(app.runtime, goalMl);
  },

  setUnit({ app, model, canRun }, { unit }) {
    if (canRun(...REPLACE_KEYWORDS) && unit !== model.unit) {
      model.unit = unit;
      putGoal(model);
    }
    return setUnit(app.runtime, unit);
  },

  setQuietTime({ app, model, canRun }, { index }) {
    const changes =
      index % 2 === 0 ? { quietStart: `2${index % 4}:30` } : { quietEnd: `0${index % 8}:30` };
    if (canRun('UPDATE')) Object.assign(model.quietHours, changes);
    return updateSettings(app.runtime, changes);
  },

  removeQuickAmount({ app, model, canRun }, { index }) {
    const removedMl = pickItem(selectQuickAmountsMl(app.getState()), index);
    if (canRun(...REPLACE_KEYWORDS) && model.quickAmountsMl.length > 1) {
      model.quickAmountsMl = model.quickAmountsMl.filter((amountMl) => amountMl !== removedMl);
    }
    return removeQuickAmount(app.runtime, removedMl);
  },

  moveQuickAmountUp({ app, model, canRun }, { index }) {
    const movedMl = pickItem(selectQuickAmountsMl(app.getState()), index);
    const amountsMl = model.quickAmountsMl;
    const position = amountsMl.indexOf(movedMl);
    if (canRun(...REPLACE_KEYWORDS) && position > 0) {
      model.quickAmountsMl = amountsMl.toSpliced(position - 1, 2, movedMl, amountsMl[position - 1]);
    }
    return moveQuickAmount(app.runtime, movedMl, -1);
  },

  resetQuickAmounts({ app, model, canRun }) {
    if (canRun(...REPLACE_KEYWORDS)) model.quickAmountsMl = DEFAULT_AMOUNTS_ML;
    return replaceAllQuickAmounts(app.runtime, DEFAULT_AMOUNTS_ML);
  },

  pressNotification(context) {
    const notificationId = context.app.deliverNext();
    context.model.isLoggedByNotificationId.set(notificationId, false);
    return pressLogButton(context, notificationId);
  },

  replayPress(context, { index }) {
    const notificationId = pickItem([...context.model.isLoggedByNotificationId.keys()], index);
    if (notificationId) return pressLogButton(context, notificationId);
  },
};
