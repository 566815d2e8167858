import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';

export const DAY_MS = 86_400_000;

/** A local calendar date, as yyyy-MM-dd. */
export type DateKey = string;

export function toDateKey(time: Date | number): DateKey {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Calculates in UTC, where every day exists and lasts 24 hours. */
export function shiftDateKey(dateKey: DateKey, dayCount: number): DateKey {
  return new Date(Date.parse(dateKey) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the dates from Monday to Sunday of the week that contains `dateKey`. */
export function listWeekDates(dateKey: DateKey): DateKey[] {
  const daysSinceMonday = (new Date(dateKey).getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => shiftDateKey(dateKey, index - daysSinceMonday));
}

/** Returns the start of the local day that is `dayCount` days after `time`. */
export function getDayStartAfter(time: Date | number, dayCount: number): Date {
  return startOfDay(addDays(time, dayCount));
}
