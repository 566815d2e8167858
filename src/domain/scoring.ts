import type { LessonProgress } from './records';

export const PASSING_SCORE = 60;

export interface QuestionResult {
  outcome: 'correct' | 'wrong' | 'skipped';
  correctWordIds: string[];
  wrongWordIds: string[];
}

export const SKIPPED_RESULT: QuestionResult = {
  outcome: 'skipped',
  correctWordIds: [],
  wrongWordIds: [],
};

export function countOutcome(results: QuestionResult[], outcome: QuestionResult['outcome']) {
  return results.filter(result => result.outcome === outcome).length;
}

/** Returns a whole percentage of the questions that were not skipped. */
export function calculateScore(results: QuestionResult[]): number {
  const correctCount = countOutcome(results, 'correct');
  const scoredCount = correctCount + countOutcome(results, 'wrong');
  return scoredCount === 0 ? 0 : Math.round((100 * correctCount) / scoredCount);
}

export function listMissedWordIds(results: QuestionResult[]): string[] {
  return [...new Set(results.flatMap(result => result.wrongWordIds))];
}

/** A later attempt never takes away completion, the first `completedAt` or the best score. */
export function applyAttempt(
  progress: LessonProgress | undefined,
  attempt: { lessonId: string; score: number; now: Date },
): LessonProgress {
  const isCompleted = progress?.state === 'completed' || attempt.score >= PASSING_SCORE;
  return {
    lessonId: attempt.lessonId,
    state: isCompleted ? 'completed' : 'available',
    bestScore: Math.max(progress?.bestScore ?? 0, attempt.score),
    attempts: (progress?.attempts ?? 0) + 1,
    completedAt: progress?.completedAt ?? (isCompleted ? attempt.now.toISOString() : null),
  };
}
