import { applyAttempt, calculateScore, listMissedWordIds, type QuestionResult } from '../scoring';

function createResults(outcome: QuestionResult['outcome'], count: number): QuestionResult[] {
  return Array.from({ length: count }, () => ({ outcome, correctWordIds: [], wrongWordIds: [] }));
}

test.each([
  { correctCount: 10, wrongCount: 0, skippedCount: 0, expectedScore: 100 },
  { correctCount: 5, wrongCount: 1, skippedCount: 0, expectedScore: 83 },
  { correctCount: 5, wrongCount: 3, skippedCount: 0, expectedScore: 63 },
  { correctCount: 4, wrongCount: 2, skippedCount: 2, expectedScore: 67 },
  { correctCount: 0, wrongCount: 0, skippedCount: 3, expectedScore: 0 },
])(
  '$correctCount correct, $wrongCount wrong and $skippedCount skipped score $expectedScore',
  ({ correctCount, wrongCount, skippedCount, expectedScore }) => {
    const results = [
      ...createResults('correct', correctCount),
      ...createResults('wrong', wrongCount),
      ...createResults('skipped', skippedCount),
    ];
    expect(calculateScore(results)).toBe(expectedScore);
  },
);

test('a word that is missed twice is listed once', () => {
  const results: QuestionResult[] = [
    { outcome: 'wrong', correctWordIds: ['bhat'], wrongWordIds: ['cha'] },
    { outcome: 'wrong', correctWordIds: [], wrongWordIds: ['dudh', 'cha'] },
  ];
  expect(listMissedWordIds(results)).toEqual(['cha', 'dudh']);
});

describe('applyAttempt', () => {
  const createAttempt = (score: number, time = '2027-01-13T17:00:00.000Z') => ({
    lessonId: 'first',
    score,
    now: new Date(time),
  });

  test('a score of 60 completes the lesson', () => {
    expect(applyAttempt(undefined, createAttempt(60))).toEqual({
      lessonId: 'first',
      state: 'completed',
      bestScore: 60,
      attempts: 1,
      completedAt: '2027-01-13T17:00:00.000Z',
    });
  });

  test('a score of 59 leaves the lesson available', () => {
    expect(applyAttempt(undefined, createAttempt(59))).toMatchObject({
      state: 'available',
      completedAt: null,
    });
  });

  test('a better replay raises the best score and keeps the first completedAt', () => {
    const progress = applyAttempt(undefined, createAttempt(70));
    expect(applyAttempt(progress, createAttempt(90, '2027-01-20T17:00:00.000Z'))).toMatchObject({
      bestScore: 90,
      completedAt: '2027-01-13T17:00:00.000Z',
    });
  });
});
