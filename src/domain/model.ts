/** A local calendar date, `YYYY-MM-DD`. */
export type DayKey = string;
/** A 24-hour time of day, `HH:mm`. */
export type ClockTime = string;
/** A local ISO date-time with its offset, such as `2027-01-21T14:05:09.120+01:00`. */
export type Timestamp = string;

/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
export type Unit = 'ml' | 'oz';
export type Appearance = 'system' | 'light' | 'dark';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: DayKey;
  lastDay: DayKey;
}

export interface DeviceLocale {
  uses24HourClock: boolean;
  /** Whether the region writes "January 21" rather than "21 January". */
  isMonthFirst: boolean;
  weekStart: Weekday;
  decimalSeparator: string;
  groupSeparator: string;
}

export interface Profile {
  id: 'me';
  name: string | null;
  avatarColor: string;
  unit: Unit;
  createdAt: Timestamp;
}

export interface Goal {
  goalMl: number;
  /** The unit in which a day's total is compared with the goal. */
  unit: Unit;
}

export interface GoalPeriod extends Goal {
  id: string;
  effectiveFrom: DayKey;
}

export interface WaterEntry {
  id: string;
  amountMl: number;
  loggedAt: Timestamp;
  dayKey: DayKey;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface QuickAmount {
  id: string;
  amountMl: number;
  position: number;
}

export interface FixedSchedule {
  kind: 'fixed';
  timeOfDay: ClockTime;
  intervalMin: null;
  windowStart: null;
  windowEnd: null;
}

export interface IntervalSchedule {
  kind: 'interval';
  timeOfDay: null;
  intervalMin: number;
  windowStart: ClockTime;
  windowEnd: ClockTime;
}

export type Schedule = FixedSchedule | IntervalSchedule;

/** The part of a reminder that its form edits. */
export type ReminderValues = Schedule & {
  label: string;
  /** Bitmask: Sunday 1, Monday 2, … Saturday 64. */
  weekdays: number;
  advance: boolean;
  snoozeMin: number;
};

export type Reminder = ReminderValues & { id: string; enabled: boolean };

export interface Snooze {
  id: string;
  reminderId: string;
  /** The time of the press plus the snooze length. */
  dueAt: Timestamp;
  /** When it is scheduled to fire: `dueAt`, or later because of quiet hours. */
  fireAt: Timestamp;
}

/** A firing that is skipped for as long as the entry logged from its advance alert exists. */
export interface AnsweredFiring {
  entryId: string;
  reminderId: string;
  fireAt: Timestamp;
}

export type NotificationKind = 'reminder' | 'advance' | 'snooze';

/** The repeating types follow the local clock. */
export type NotificationTrigger =
  | { type: 'date'; fireAtMs: number }
  | { type: 'daily'; minuteOfDay: number }
  | { type: 'weekly'; weekday: Weekday; minuteOfDay: number };

export interface Settings {
  quietEnabled: boolean;
  quietStart: ClockTime;
  quietEnd: ClockTime;
  permission: PermissionStatus;
  onboarded: boolean;
  appearance: Appearance;
  /** `null` follows the device. */
  weekStart: Weekday | null;
  /** Skips the remaining interval reminders of a day whose goal is met. */
  pauseWhenGoalMet: boolean;
  /** Skips interval reminders for a while after the time of an entry. */
  skipAfterEntry: boolean;
  /** Whether Android's exact alarm setting has been offered. */
  exactAlarmsOffered: boolean;
  /** The usual amount that was last suggested as a quick amount. */
  suggestedAmountMl: number | null;
}

/** Everything that the user configures, apart from reminders. */
export interface Preferences {
  /** `null` until onboarding is complete. */
  profile: Profile | null;
  settings: Settings;
  /** Ascending by `effectiveFrom`. */
  goals: GoalPeriod[];
  /** Ascending by `position`. */
  quickAmounts: QuickAmount[];
}

/** The outcome of validating user input. `message` is shown to the user. */
export type Validation<T> = { isValid: true; value: T } | { isValid: false; message: string };
