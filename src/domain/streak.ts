import { shiftDateKey, type DateKey } from './dates';
import type { Records } from './records';

const MIN_STREAK_SECONDS = 60;

export function isStreakDay(activity: Records['dailyActivity'], date: DateKey): boolean {
  return (activity[date]?.secondsPracticed ?? 0) >= MIN_STREAK_SECONDS;
}

/** A streak stays alive through `today`, which adds to it once it qualifies. */
export function calculateStreak(activity: Records['dailyActivity'], today: DateKey): number {
  let earlierDayCount = 0;
  while (isStreakDay(activity, shiftDateKey(today, -earlierDayCount - 1))) earlierDayCount += 1;
  return earlierDayCount + (isStreakDay(activity, today) ? 1 : 0);
}
