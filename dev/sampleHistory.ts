import { minutesInDay } from 'date-fns/constants';
import {
  EARLIEST_DAY,
  getDayKey,
  shiftDay,
  toDateAtMinute,
  toDayKey,
  toTimestamp,
} from '@/domain/days';
import type { WaterEntry } from '@/domain/model';
import { createQuickAmounts, DEFAULT_QUICK_AMOUNTS_ML } from '@/domain/quickAmounts';
import { AVATAR_COLORS } from '@/theme/palettes';
import type { PartialContents } from '../test/standIns/databaseContents';

export interface SampleOptions {
  /** Ends today. */
  dayCount: number;
  /** An exact count for every day. Without it, counts vary and some days are missed. */
  entriesPerDay?: number;
  /** Overrides `entriesPerDay` for today. */
  todayEntryCount?: number;
  seed?: number;
}

const DRINK_SIZES_ML = [150, 200, 250, 250, 250, 250, 330, 350, 350, 500];
/** Repeated hours are likelier: breakfast, lunch, mid-afternoon and dinner. */
const DRINK_HOURS = [
  7, 8, 8, 8, 9, 10, 10, 11, 12, 12, 12, 13, 13, 14, 15, 15, 16, 17, 18, 18, 19, 19, 20, 21,
];
const MISSED_DAY_PROBABILITY = 0.04;

/** The Park–Miller generator: the same seed always gives the same history. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** `fraction` is from 0 to 1. */
function pickValue(values: number[], fraction: number): number {
  return values[Math.floor(fraction * values.length)] ?? 0;
}

export function createSampleContents(
  { dayCount, entriesPerDay, todayEntryCount = entriesPerDay, seed = 2027 }: SampleOptions,
  now: Date,
): PartialContents {
  const getRandom = createRandom(seed);

  function chooseDrinkCount(daysAgo: number): number {
    if (daysAgo > 0 && getRandom() < MISSED_DAY_PROBABILITY) return 0;
    // Motivation rises and falls over weeks, which produces streaks.
    return Math.round(5 + Math.cos(daysAgo / 4) + Math.cos(daysAgo / 58) + 5 * getRandom());
  }

  const entries: WaterEntry[] = [];
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo--) {
    const drinkCount =
      (daysAgo === 0 ? todayEntryCount : entriesPerDay) ?? chooseDrinkCount(daysAgo);
    for (let index = 0; index < drinkCount; index++) {
      const minute =
        pickValue(DRINK_HOURS, (index + getRandom()) / drinkCount) * 60 +
        Math.floor(getRandom() * 60);
      const date = toDateAtMinute(now, minute - daysAgo * minutesInDay);
      if (date > now && entriesPerDay === undefined) continue;

      const loggedAt = toTimestamp(date > now ? now : date);
      entries.push({
        id: `sample-${String(entries.length).padStart(7, '0')}`,
        amountMl: pickValue(DRINK_SIZES_ML, getRandom()),
        loggedAt,
        dayKey: getDayKey(loggedAt),
        createdAt: loggedAt,
        updatedAt: loggedAt,
      });
    }
  }

  const createdAt = entries[0]?.createdAt ?? toTimestamp(now);
  return {
    profile: { id: 'me', name: 'Sam', avatarColor: AVATAR_COLORS.Blue, unit: 'ml', createdAt },
    settings: { onboarded: true },
    goals: [
      { id: 'first-goal', goalMl: 1800, effectiveFrom: EARLIEST_DAY },
      {
        id: 'second-goal',
        goalMl: 2000,
        effectiveFrom: shiftDay(toDayKey(now), -Math.floor(dayCount / 2)),
      },
    ],
    quickAmounts: createQuickAmounts(DEFAULT_QUICK_AMOUNTS_ML, now),
    entries,
  };
}
