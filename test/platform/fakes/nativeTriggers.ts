import { IS_ANDROID } from '../platforms';

/** Follows NotificationTriggers.kt, which sets the fields and then adds a period if that has passed. */
function getAndroidFiringMs({ type, weekday, hour, minute }) {
  const date = new Date();
  if (type === 'weekly') date.setDate(date.getDate() + weekday - 1 - date.getDay());
  date.setHours(hour, minute, 0, 0);
  if (date < Date.now()) date.setDate(date.getDate() + (type === 'weekly' ? 7 : 1));
  return date.getTime();
}

/** A repeating UNCalendarNotificationTrigger fires at the next local time that matches its fields. */
function getIosFiringMs({ type, weekday, hour, minute }) {
  const now = new Date();
  for (let day = now.getDate(); ; day++) {
    const date = new Date(now.getFullYear(), now.getMonth(), day, hour, minute);
    if (date > now && (type === 'daily' || date.getDay() === weekday - 1)) return date.getTime();
  }
}

/** When a native trigger next fires, in the current time zone. */
export function getNextFiringMs(trigger) {
  if (trigger.type === 'date') return trigger.timestamp;
  if (trigger.type !== 'daily' && trigger.type !== 'weekly') {
    throw new Error(`Trigger is not modelled: type=${trigger.type}`);
  }
  return IS_ANDROID ? getAndroidFiringMs(trigger) : getIosFiringMs(trigger);
}
