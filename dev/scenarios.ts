import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';

import { shiftDateKey, toDateKey } from '../src/domain/dates';
import type { Pack } from '../src/domain/pack';
import { RECORD_NAMES, serializeRecord } from '../src/domain/recordFormat';
import { DEFAULT_RECORDS, type Records } from '../src/domain/records';
import { applyResults } from '../src/domain/scheduling';
import { applyAttempt, type QuestionResult } from '../src/domain/scoring';
import { PRODUCT_IDS } from '../src/services/billing';
import { getStorageKey, type KeyValueStorage } from '../src/services/storage';

export interface History {
  completedLessonCount: number;
  /** Consecutive days of practice, ending today. */
  activeDayCount: number;
  isPremium: boolean;
}

/** Null leaves the storage empty. */
export const SCENARIOS = {
  fresh_install: null,
  onboarding_completed: { completedLessonCount: 0, activeDayCount: 0, isPremium: false },
  course_in_progress: { completedLessonCount: 7, activeDayCount: 4, isPremium: false },
  premium_active: { completedLessonCount: 42, activeDayCount: 38, isPremium: true },
  course_completed: { completedLessonCount: Infinity, activeDayCount: 365, isPremium: true },
} satisfies Record<string, History | null>;

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

const SCORES = [100, 80, 90, 70];
const REVIEW_DAYS_AGO = [40, 15, 3, 2, 1];
const MISS_PERIOD = 8;

/** One word in MISS_PERIOD is missed, on most days including the last. */
function createResult(wordIds: string[], daysAgo: number): QuestionResult {
  const isMissed = (index: number) =>
    index % MISS_PERIOD === 3 && (daysAgo <= 1 || (index + daysAgo) % 3 > 0);
  return {
    outcome: 'correct',
    correctWordIds: wordIds.filter((_, index) => !isMissed(index)),
    wrongWordIds: wordIds.filter((_, index) => isMissed(index)),
  };
}

/** Builds the records of a learner with `history`, through the app's own rules. */
export function buildRecords(history: History, pack: Pack, now: Date): Records {
  const records: Records = {
    ...DEFAULT_RECORDS,
    lessonProgress: {},
    wordStats: {},
    dailyActivity: {},
    settings: { ...DEFAULT_RECORDS.settings, onboarded: true },
  };

  const lessons = pack.lessons.slice(0, history.completedLessonCount);
  lessons.forEach(({ id: lessonId }, index) => {
    const score = SCORES[index % SCORES.length] ?? 100;
    const completedAt = subDays(
      now,
      Math.floor(history.activeDayCount * (1 - (index + 1) / lessons.length)),
    );
    records.lessonProgress[lessonId] = applyAttempt(undefined, {
      lessonId,
      score,
      now: completedAt,
    });
  });

  const wordIds = lessons.flatMap(lesson => lesson.newWordIds);
  for (const daysAgo of [...REVIEW_DAYS_AGO.filter(days => days < history.activeDayCount), 0]) {
    const results = [createResult(wordIds, daysAgo)];
    Object.assign(
      records.wordStats,
      applyResults(records.wordStats, results, subDays(now, daysAgo)),
    );
  }

  for (let daysAgo = history.activeDayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = shiftDateKey(toDateKey(now), -daysAgo);
    records.dailyActivity[date] = {
      date,
      secondsPracticed: daysAgo === 0 ? 190 : 330,
      lessonsCompleted: 1,
    };
  }

  if (history.isPremium) {
    records.entitlement = {
      isPremium: true,
      productId: PRODUCT_IDS.yearly,
      expiresAt: addYears(now, 1).toISOString(),
      lastCheckedAt: now.toISOString(),
    };
  }
  return records;
}

export async function writeRecords(storage: KeyValueStorage, records: Records): Promise<void> {
  for (const name of RECORD_NAMES) {
    await storage.setItem(getStorageKey(name), serializeRecord(name, records[name]));
  }
}
