import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { DateKey } from './dates';
import type { ReviewQuota, WordStat } from './records';
import { isDue } from './scheduling';

export const MAX_SESSION_ITEMS = 15;
export const FREE_DAILY_ITEMS = 15;

/** Calendar days from `now` to the due date; negative when overdue. */
export function countDaysUntilDue(stat: WordStat, now: Date): number {
  return differenceInCalendarDays(new Date(stat.dueAt), now);
}

export function calculateDifficulty(stat: WordStat, now: Date): number {
  if (stat.wrong === 0 || stat.seen === 0) return 0;
  const overdueDays = Math.max(0, -countDaysUntilDue(stat, now));
  return (stat.wrong * (1 + overdueDays)) / stat.seen;
}

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Hardest first; ties by due date, then by word id. */
export function sortByDifficulty(stats: WordStat[], now: Date): WordStat[] {
  return stats
    .map(stat => ({ stat, difficulty: calculateDifficulty(stat, now) }))
    .sort(
      (first, second) =>
        second.difficulty - first.difficulty ||
        compareText(first.stat.dueAt, second.stat.dueAt) ||
        compareText(first.stat.wordId, second.stat.wordId),
    )
    .map(({ stat }) => stat);
}

/** Returns how many days ahead the next words fall due, and how many they are. */
export function findNextDueDay(stats: WordStat[], now: Date) {
  const dayCounts = stats
    .filter(stat => !isDue(stat, now))
    .map(stat => countDaysUntilDue(stat, now));
  if (dayCounts.length === 0) return null;
  const dayCount = dayCounts.reduce((first, second) => Math.min(first, second));
  return { dayCount, wordCount: dayCounts.filter(count => count === dayCount).length };
}

function countAnsweredItems(quota: ReviewQuota, today: DateKey): number {
  return quota.date === today ? quota.itemCount : 0;
}

export function countRemainingFreeItems(quota: ReviewQuota, today: DateKey): number {
  return Math.max(0, FREE_DAILY_ITEMS - countAnsweredItems(quota, today));
}

export function incrementQuota(quota: ReviewQuota, today: DateKey): ReviewQuota {
  return { date: today, itemCount: countAnsweredItems(quota, today) + 1 };
}
