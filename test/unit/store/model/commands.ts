import { toDayKey, toTimestamp } from '@/domain/days';
import { deleteEntry, addEntry, undoNotice, updateEntry } from '@/store/entries';
import { setDailyGoal, updateProfile } from '@/store/preferences';
import { buildGoal } from '../../../support/records';

/** Entries are keyed by `createdAt`, because the app chooses their ids. */
export function createModel() {
  return {
    entries: new Map(),
    deletedEntries: new Map(),
    goals: [{ ...buildGoal(2000), effectiveFrom: '2000-01-01' }],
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

function pressLogButton({ app, model, canRun }, notificationId) {
  if (!model.isLoggedByNotificationId.get(notificationId) && canRun('INSERT', 'COMMIT')) {
    model.isLoggedByNotificationId.set(notificationId, true);
    putEntry(model, 150, getTimestamp());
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
    if (canRun('DELETE') && model.entries.has(entry.createdAt)) {
      model.deletedEntries.set(entry.createdAt, model.entries.get(entry.createdAt));
      model.entries.delete(entry.createdAt);
    }
    return deleteEntry(app.runtime, entry);
  },

  undoLog({ app, model, canRun }) {
    const [notice] = app.listNotices('logged');
    if (!notice) return;
    if (canRun('DELETE')) {
      notice.entries.forEach(({ createdAt }) => model.entries.delete(createdAt));
    }
    return undoNotice(app.runtime, notice);
  },

  undoDelete({ app, model, canRun }, { index }) {
    const notice = pickItem(app.listNotices('deleted'), index);
    if (!notice) return;
    const { createdAt } = notice.entry;
    if (canRun('INSERT')) model.entries.set(createdAt, model.deletedEntries.get(createdAt));
    return undoNotice(app.runtime, notice);
  },

  setGoal({ app, model, canRun }, { goalMl }) {
    const today = toDayKey(new Date());
    if (canRun('DELETE', 'INSERT', 'COMMIT')) {
      const earlierGoals = model.goals.filter(({ effectiveFrom }) => effectiveFrom < today);
      model.goals = [...earlierGoals, { ...buildGoal(goalMl), effectiveFrom: today }];
    }
    return setDailyGoal(app.runtime, buildGoal(goalMl));
  },

  setUnit({ app, model, canRun }, { unit }) {
    if (canRun('UPDATE')) model.unit = unit;
    return updateProfile(app.runtime, { unit });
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
