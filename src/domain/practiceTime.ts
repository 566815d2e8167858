import { getDayStartAfter, toDateKey, type DateKey } from './dates';

const MAX_IDLE_MS = 60_000;

export interface PracticeTimer {
  /** Epoch milliseconds. Null while the app is in the background or the session is over. */
  lastInteractionAt: number | null;
  elapsedMs: number;
  /** The part of `elapsedMs` that is not yet in DailyActivity. */
  unsavedMsByDate: Record<DateKey, number>;
}

export function startTimer(now: number): PracticeTimer {
  return { lastInteractionAt: now, elapsedMs: 0, unsavedMsByDate: {} };
}

/** Adds the time since the last interaction, capped and split at midnight. Resumes a paused timer. */
export function advanceTimer(timer: PracticeTimer, now: number): PracticeTimer {
  const start = timer.lastInteractionAt ?? now;
  const end = start + Math.min(Math.max(now - start, 0), MAX_IDLE_MS);
  const splitTime = Math.min(getDayStartAfter(start, 1).getTime(), end);

  const unsavedMsByDate = { ...timer.unsavedMsByDate };
  const addInterval = (from: number, to: number) => {
    const date = toDateKey(from);
    if (to > from) unsavedMsByDate[date] = (unsavedMsByDate[date] ?? 0) + to - from;
  };
  addInterval(start, splitTime);
  addInterval(splitTime, end);

  return { lastInteractionAt: now, elapsedMs: timer.elapsedMs + end - start, unsavedMsByDate };
}
