import * as v from 'valibot';

import { RegionSchema } from './pack';

const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const DateKeySchema = v.pipe(v.string(), v.isoDate());

/** The output of `Date.toISOString`, so that string order is chronological order. */
const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const MIN_EASE = 1.3;
export const MAX_EASE = 3;

/** Exists only for an attempted lesson; the locked state is derived in unlocking.ts. */
export const LessonProgressSchema = v.object({
  lessonId: v.string(),
  state: v.picklist(['available', 'completed']),
  bestScore: v.pipe(CountSchema, v.maxValue(100)),
  attempts: CountSchema,
  completedAt: v.nullable(TimestampSchema),
});
export type LessonProgress = v.InferOutput<typeof LessonProgressSchema>;

export const WordStatSchema = v.object({
  wordId: v.string(),
  seen: CountSchema,
  correct: CountSchema,
  wrong: CountSchema,
  ease: v.pipe(v.number(), v.minValue(MIN_EASE), v.maxValue(MAX_EASE)),
  intervalDays: CountSchema,
  dueAt: TimestampSchema,
  lastSeenAt: v.nullable(TimestampSchema),
});
export type WordStat = v.InferOutput<typeof WordStatSchema>;

export const DailyActivitySchema = v.object({
  date: DateKeySchema,
  secondsPracticed: CountSchema,
  lessonsCompleted: CountSchema,
});
export type DailyActivity = v.InferOutput<typeof DailyActivitySchema>;

export const DAILY_GOALS = [5, 10, 15] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const ROMANIZATION_MODES = ['always', 'onTap'] as const;
export const VOICES = ['bundled', 'system'] as const;

export const SettingsSchema = v.object({
  dailyGoalMinutes: v.picklist(DAILY_GOALS),
  soundEffects: v.boolean(),
  autoplayAudio: v.boolean(),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  onboarded: v.boolean(),
  region: RegionSchema,
  theme: v.picklist(THEMES),
  romanizationMode: v.picklist(ROMANIZATION_MODES),
  voice: v.picklist(VOICES),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const EntitlementSchema = v.object({
  isPremium: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(TimestampSchema),
  lastCheckedAt: v.nullable(TimestampSchema),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const ReviewQuotaSchema = v.object({
  date: v.nullable(DateKeySchema),
  itemCount: CountSchema,
});
export type ReviewQuota = v.InferOutput<typeof ReviewQuotaSchema>;

/** Everything that is stored. Tables are keyed by lesson id, word id and date. */
export interface Records {
  lessonProgress: Record<string, LessonProgress>;
  wordStats: Record<string, WordStat>;
  dailyActivity: Record<string, DailyActivity>;
  settings: Settings;
  entitlement: Entitlement;
  reviewQuota: ReviewQuota;
}

export const DEFAULT_RECORDS: Records = {
  lessonProgress: {},
  wordStats: {},
  dailyActivity: {},
  settings: {
    dailyGoalMinutes: 5,
    soundEffects: true,
    autoplayAudio: true,
    reminderOn: false,
    reminderTime: '19:00',
    onboarded: false,
    region: 'bangladesh',
    theme: 'system',
    romanizationMode: 'always',
    voice: 'bundled',
  },
  entitlement: { isPremium: false, productId: null, expiresAt: null, lastCheckedAt: null },
  reviewQuota: { date: null, itemCount: 0 },
};
