import { isSameDay } from 'date-fns/isSameDay';

import { getDayStartAfter } from './dates';
import { MAX_EASE, MIN_EASE, type Records, type WordStat } from './records';
import { listMissedWordIds, type QuestionResult } from './scoring';

const INITIAL_EASE = 2.5;
const CORRECT_EASE_STEP = 0.1;
const WRONG_EASE_STEP = -0.2;
const MAX_INTERVAL_DAYS = 365;

function createWordStat(wordId: string, now: Date): WordStat {
  return {
    wordId,
    seen: 0,
    correct: 0,
    wrong: 0,
    ease: INITIAL_EASE,
    intervalDays: 0,
    dueAt: now.toISOString(),
    lastSeenAt: null,
  };
}

function adjustEase(ease: number, step: number): number {
  return Math.min(MAX_EASE, Math.max(MIN_EASE, Math.round((ease + step) * 10) / 10));
}

export function isDue(stat: WordStat, now: Date): boolean {
  return Date.parse(stat.dueAt) <= now.getTime();
}

function applyCorrectAnswer(stat: WordStat, now: Date): WordStat {
  const ease = adjustEase(stat.ease, CORRECT_EASE_STEP);
  const countedStat = {
    ...stat,
    seen: stat.seen + 1,
    correct: stat.correct + 1,
    ease,
    lastSeenAt: now.toISOString(),
  };
  const wasAnsweredToday = stat.lastSeenAt !== null && isSameDay(new Date(stat.lastSeenAt), now);
  if (wasAnsweredToday && !isDue(stat, now)) return countedStat;

  // Multiplying in tenths keeps an exact half, such as 25 × 2.3, from rounding down.
  const scaledInterval = Math.round((stat.intervalDays * Math.round(ease * 10)) / 10);
  const intervalDays = Math.min(MAX_INTERVAL_DAYS, Math.max(1, scaledInterval));
  return { ...countedStat, intervalDays, dueAt: getDayStartAfter(now, intervalDays).toISOString() };
}

function applyWrongAnswer(stat: WordStat, now: Date): WordStat {
  return {
    ...stat,
    seen: stat.seen + 1,
    wrong: stat.wrong + 1,
    ease: adjustEase(stat.ease, WRONG_EASE_STEP),
    lastSeenAt: now.toISOString(),
  };
}

/** Returns the changed rows. A word that is missed in any of `results` is due now. */
export function applyResults(
  stats: Records['wordStats'],
  results: QuestionResult[],
  now: Date,
): Records['wordStats'] {
  const changedStats: Records['wordStats'] = {};
  const getStat = (id: string) => changedStats[id] ?? stats[id] ?? createWordStat(id, now);

  for (const { correctWordIds, wrongWordIds } of results) {
    for (const id of correctWordIds) changedStats[id] = applyCorrectAnswer(getStat(id), now);
    for (const id of wrongWordIds) changedStats[id] = applyWrongAnswer(getStat(id), now);
  }
  for (const id of listMissedWordIds(results)) {
    changedStats[id] = { ...getStat(id), intervalDays: 0, dueAt: now.toISOString() };
  }
  return changedStats;
}

/** "Add to review": changes only the due date. */
export function markDue(stat: WordStat | undefined, wordId: string, now: Date): WordStat {
  return { ...(stat ?? createWordStat(wordId, now)), dueAt: now.toISOString() };
}
