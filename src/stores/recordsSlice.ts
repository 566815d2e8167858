import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_RECORDS,
  type DailyActivity,
  type Entitlement,
  type LessonProgress,
  type Records,
  type ReviewQuota,
  type Settings,
} from '../domain/records';

const recordsSlice = createSlice({
  name: 'records',
  initialState: DEFAULT_RECORDS,
  reducers: {
    setLessonProgress(records, { payload }: PayloadAction<LessonProgress>) {
      records.lessonProgress[payload.lessonId] = payload;
    },
    mergeWordStats(records, { payload }: PayloadAction<Records['wordStats']>) {
      Object.assign(records.wordStats, payload);
    },
    /** Adds the payload's counts to the row of its date. */
    addActivity(records, { payload }: PayloadAction<DailyActivity>) {
      const row = records.dailyActivity[payload.date];
      records.dailyActivity[payload.date] = {
        date: payload.date,
        secondsPracticed: (row?.secondsPracticed ?? 0) + payload.secondsPracticed,
        lessonsCompleted: (row?.lessonsCompleted ?? 0) + payload.lessonsCompleted,
      };
    },
    setReviewQuota(records, { payload }: PayloadAction<ReviewQuota>) {
      records.reviewQuota = payload;
    },
    setEntitlement(records, { payload }: PayloadAction<Entitlement>) {
      records.entitlement = payload;
    },
    updateSettings(records, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(records.settings, payload);
    },
    resetProgress(records) {
      records.lessonProgress = {};
      records.wordStats = {};
      records.dailyActivity = {};
    },
  },
});

export const recordsReducer = recordsSlice.reducer;
export const {
  addActivity,
  mergeWordStats,
  resetProgress,
  setEntitlement,
  setLessonProgress,
  setReviewQuota,
  updateSettings,
} = recordsSlice.actions;
