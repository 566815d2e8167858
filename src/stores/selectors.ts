import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { createCourse } from '../content/course';
import { toDateKey } from '../domain/dates';
import { hasPremiumAccess } from '../domain/entitlement';
import { countRemainingFreeItems, sortByDifficulty } from '../domain/review';
import { isDue } from '../domain/scheduling';
import { calculateStreak } from '../domain/streak';
import { findNextLesson, isUnitAccessible } from '../domain/unlocking';
import type { RootState } from './store';

export const selectSettings = (state: RootState) => state.records.settings;
export const selectLessonProgress = (state: RootState) => state.records.lessonProgress;
export const selectWordStats = (state: RootState) => state.records.wordStats;
export const selectDailyActivity = (state: RootState) => state.records.dailyActivity;
export const selectEntitlement = (state: RootState) => state.records.entitlement;
export const selectSession = (state: RootState) => state.session;

export const selectNow = createSelector(
  [(state: RootState) => state.runtime.now],
  now => new Date(now),
  // The default cache would keep an entry for every timestamp.
  { memoize: lruMemoize },
);
export const selectToday = createSelector([selectNow], toDateKey);

export const selectCourse = createSelector(
  [(state: RootState) => state.pack, (state: RootState) => selectSettings(state).region],
  createCourse,
);

export const selectIsPremium = createSelector([selectEntitlement, selectNow], hasPremiumAccess);

export const selectStreak = createSelector([selectDailyActivity, selectToday], calculateStreak);

export function selectSecondsToday(state: RootState): number {
  return selectDailyActivity(state)[selectToday(state)]?.secondsPracticed ?? 0;
}

export function selectIsGoalMet(state: RootState): boolean {
  return selectSecondsToday(state) >= selectSettings(state).dailyGoalMinutes * 60;
}

export const selectNextLesson = createSelector(
  [selectCourse, selectLessonProgress],
  (course, progress) => findNextLesson(course.lessons, progress),
);

export function selectIsSessionRunning({ session }: RootState): boolean {
  return session?.phase === 'introduction' || session?.phase === 'questions';
}

/** The stats of words that are in the pack and in an accessible unit. Others stay stored. */
export const selectReviewableStats = createSelector(
  [selectCourse, selectWordStats, selectIsPremium],
  (course, stats, isPremium) =>
    course.units
      .filter(unit => isUnitAccessible(unit, isPremium))
      .flatMap(unit => unit.wordIds.flatMap(wordId => stats[wordId] ?? [])),
);

export const selectDueStats = createSelector([selectReviewableStats, selectNow], (stats, now) =>
  stats.filter(stat => isDue(stat, now)),
);

export const selectDueStatsByDifficulty = createSelector(
  [selectDueStats, selectNow],
  sortByDifficulty,
);

export function selectDueWordCount(state: RootState): number {
  return selectDueStats(state).length;
}

/** Infinity for a premium learner. */
export function selectRemainingReviewItems(state: RootState): number {
  if (selectIsPremium(state)) return Infinity;
  return countRemainingFreeItems(state.records.reviewQuota, selectToday(state));
}
