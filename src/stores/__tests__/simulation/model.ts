import type { Lesson } from '../../../domain/pack';
import type { Records } from '../../../domain/records';
import type { QuestionResult } from '../../../domain/scoring';

const DAY_MS = 86_400_000;
const LAST_FREE_UNIT_ID = 3;

/** What each stored key must hold. Values are replaced, never mutated. */
export interface Snapshot {
  lessons: Record<string, { attempts: number; bestScore: number; isCompleted: boolean }>;
  words: Record<string, { correct: number; wrong: number }>;
  totalSeconds: number;
  quota: { date: string | null; itemCount: number };
  /** Epoch milliseconds. Null when the last store report was not premium. */
  premiumExpiry: number | null;
  region: string;
}

export const SNAPSHOT_KEYS = [
  'lessons',
  'words',
  'totalSeconds',
  'quota',
  'premiumExpiry',
  'region',
] as const;

/** The Swedish locale formats a date as yyyy-MM-dd. */
function createDateFormat(timeZone: string) {
  return new Intl.DateTimeFormat('sv-SE', { timeZone });
}

function mapValues<Row, Value>(table: Record<string, Row>, mapRow: (row: Row) => Value) {
  return Object.fromEntries(Object.entries(table).map(([key, row]) => [key, mapRow(row)]));
}

export function toSnapshot(records: Records): Snapshot {
  const { isPremium, expiresAt } = records.entitlement;
  return {
    lessons: mapValues(records.lessonProgress, ({ attempts, bestScore, state }) => ({
      attempts,
      bestScore,
      isCompleted: state === 'completed',
    })),
    words: mapValues(records.wordStats, ({ correct, wrong }) => ({ correct, wrong })),
    totalSeconds: Object.values(records.dailyActivity).reduce(
      (sum, row) => sum + row.secondsPracticed,
      0,
    ),
    quota: records.reviewQuota,
    premiumExpiry: isPremium ? Date.parse(expiresAt!) : null,
    region: records.settings.region,
  };
}

/** The specification's rules, written without any of the app's code. */
export class Model {
  snapshot: Snapshot = {
    lessons: {},
    words: {},
    totalSeconds: 0,
    quota: { date: null, itemCount: 0 },
    premiumExpiry: null,
    region: 'bangladesh',
  };
  /** The last snapshot that was saved in full, then every later one. */
  recoverableSnapshots = [this.snapshot];
  private dateFormat = createDateFormat('America/New_York');
  /** `lessonId` is null in a review. */
  session: {
    lessonId: string | null;
    itemCount: number;
    results: QuestionResult[];
    lastInteractionAt: number;
    unsavedSeconds: number;
  } | null = null;

  constructor(private readonly lessons: Lesson[]) {}

  update(fields: Partial<Snapshot>) {
    this.snapshot = { ...this.snapshot, ...fields };
    this.recoverableSnapshots.push(this.snapshot);
  }

  markSaved() {
    this.recoverableSnapshots = [this.snapshot];
  }

  setTimeZone(timeZone: string) {
    this.dateFormat = createDateFormat(timeZone);
  }

  getToday(): string {
    return this.dateFormat.format(Date.now());
  }

  isPremium(): boolean {
    const { premiumExpiry } = this.snapshot;
    return premiumExpiry !== null && Date.now() <= premiumExpiry + 3 * DAY_MS;
  }

  isCompleted(lesson: Lesson): boolean {
    return this.snapshot.lessons[lesson.id]?.isCompleted ?? false;
  }

  getStartResult(lesson: Lesson) {
    if (lesson.unitId > LAST_FREE_UNIT_ID && !this.isPremium()) return 'premiumRequired';
    const previousLesson = this.lessons[this.lessons.indexOf(lesson) - 1];
    return !previousLesson || this.isCompleted(previousLesson) ? 'started' : 'unavailable';
  }

  countReviewItemsToday(): number {
    const { date, itemCount } = this.snapshot.quota;
    return date === this.getToday() ? itemCount : 0;
  }

  getReviewItemLimit(): number {
    return this.isPremium() ? 15 : Math.max(0, 15 - this.countReviewItemsToday());
  }

  startSession(lessonId: string | null, itemCount: number) {
    const timer = { lastInteractionAt: Date.now(), unsavedSeconds: 0 };
    this.session = { lessonId, itemCount, results: [], ...timer };
  }

  recordAnswer(result: QuestionResult) {
    const { lessonId, itemCount, results } = this.session!;
    this.countPracticeTime();
    results.push(result);
    if (lessonId === null) {
      this.countAnswers([result]);
      this.update({
        quota: { date: this.getToday(), itemCount: this.countReviewItemsToday() + 1 },
      });
    }
    if (results.length < itemCount) return;
    if (lessonId !== null) this.recordAttempt(lessonId, results);
    this.endSession();
  }

  savePracticeTime() {
    if (!this.session) return;
    this.countPracticeTime();
    this.update({ totalSeconds: this.snapshot.totalSeconds + this.session.unsavedSeconds });
    this.session.unsavedSeconds = 0;
  }

  resumePractice() {
    if (this.session) this.session.lastInteractionAt = Date.now();
  }

  endSession() {
    this.savePracticeTime();
    this.session = null;
  }

  private countPracticeTime() {
    const session = this.session!;
    session.unsavedSeconds += Math.min(60, (Date.now() - session.lastInteractionAt) / 1000);
    session.lastInteractionAt = Date.now();
  }

  private countAnswers(results: QuestionResult[]) {
    const words = { ...this.snapshot.words };
    const incrementCount = (wordId: string, field: 'correct' | 'wrong') => {
      const counts = words[wordId] ?? { correct: 0, wrong: 0 };
      words[wordId] = { ...counts, [field]: counts[field] + 1 };
    };
    for (const { correctWordIds, wrongWordIds } of results) {
      correctWordIds.forEach(wordId => incrementCount(wordId, 'correct'));
      wrongWordIds.forEach(wordId => incrementCount(wordId, 'wrong'));
    }
    this.update({ words });
  }

  private recordAttempt(lessonId: string, results: QuestionResult[]) {
    const correctCount = results.filter(result => result.outcome === 'correct').length;
    const score = Math.round((100 * correctCount) / results.length);
    const previous = this.snapshot.lessons[lessonId] ?? { attempts: 0, bestScore: 0 };
    const bestScore = Math.max(previous.bestScore, score);
    const progress = { attempts: previous.attempts + 1, bestScore, isCompleted: bestScore >= 60 };
    this.update({ lessons: { ...this.snapshot.lessons, [lessonId]: progress } });
    this.countAnswers(results);
  }
}
