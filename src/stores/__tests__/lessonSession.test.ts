import type { ExerciseType } from '../../domain/pack';
import { calculateScore, SKIPPED_RESULT } from '../../domain/scoring';
import { gradeQuestion } from '../../test-utils/gradeQuestion';
import {
  advanceSeconds,
  answerQuestion,
  createLessonPack,
  enterLesson,
  finishSession,
  getRecords,
  getSession,
  installFakeClock,
  openTestStore,
  playLesson,
} from '../../test-utils/testStore';
import { selectDueWordCount, selectSecondsToday } from '../selectors';
import { continueSession, discardSession, skipListening, submitResult } from '../sessionProgress';
import { startLesson } from '../sessionStart';
import type { AppStore } from '../store';

beforeEach(installFakeClock);

const repeatFlashcard = (count: number) => Array<ExerciseType>(count).fill('flashcard');

async function openLessonStore(exerciseTypes = repeatFlashcard(10)) {
  return (await openTestStore({ pack: createLessonPack(exerciseTypes) })).store;
}

function submitAnswer(store: AppStore, isCorrect: boolean) {
  const { questions, questionIndex } = getSession(store);
  store.dispatch(submitResult(questionIndex, gradeQuestion(questions[questionIndex]!, isCorrect)));
}

describe('starting', () => {
  test('a lesson opens with its introduction', async () => {
    const store = await openLessonStore();
    store.dispatch(startLesson('first'));
    expect(getSession(store).phase).toBe('introduction');
  });

  test('a lesson that is locked by sequence does not start', async () => {
    const store = await openLessonStore();
    expect(store.dispatch(startLesson('second'))).toBe('unavailable');
  });

  test('options keep their order during an attempt', async () => {
    const store = await openLessonStore(['multipleChoice', 'multipleChoice']);
    enterLesson(store, 'first');
    const { questions } = getSession(store);
    answerQuestion(store, true);
    expect(getSession(store).questions).toBe(questions);
  });

  test('options are shuffled again for the next attempt', async () => {
    const store = await openLessonStore(['multipleChoice', 'multipleChoice']);
    playLesson(store, 'first');
    const { questions } = getSession(store);
    enterLesson(store, 'first');
    expect(getSession(store).questions).not.toEqual(questions);
  });
});

describe('finishing', () => {
  test('60% unlocks the next lesson', async () => {
    const store = await openLessonStore();
    playLesson(store, 'first', [0, 1, 2, 3]);
    expect(store.dispatch(startLesson('second'))).toBe('started');
  });

  test('50% leaves the next lesson locked', async () => {
    const store = await openLessonStore();
    playLesson(store, 'first', [0, 1, 2, 3, 4]);
    expect(store.dispatch(startLesson('second'))).toBe('unavailable');
  });

  test('a missed dialogue and 5 correct exercises score 83', async () => {
    const store = await openLessonStore([...repeatFlashcard(5), 'dialogue']);
    playLesson(store, 'first', [5]);
    expect(getRecords(store).lessonProgress.first?.bestScore).toBe(83);
  });

  test('a failed replay keeps completion, the first completedAt and the best score', async () => {
    const store = await openLessonStore();
    playLesson(store, 'first', [0, 1]);
    await advanceSeconds(3600);
    playLesson(store, 'first', [0, 1, 2, 3, 4]);
    expect(getRecords(store).lessonProgress.first).toEqual({
      lessonId: 'first',
      state: 'completed',
      bestScore: 80,
      attempts: 2,
      completedAt: '2027-01-13T17:00:00.000Z',
    });
  });

  test('only a passed attempt counts in the activity of the day', async () => {
    const store = await openLessonStore(['flashcard']);
    playLesson(store, 'first', [0]);
    playLesson(store, 'first');
    expect(getRecords(store).dailyActivity['2027-01-13']?.lessonsCompleted).toBe(1);
  });

  test('a word that is missed and then answered correctly is due', async () => {
    const store = await openLessonStore();
    playLesson(store, 'first', [0]);
    expect(selectDueWordCount(store.getState())).toBe(1);
  });

  test('a failed lesson makes its missed words due', async () => {
    const store = await openLessonStore(['flashcard']);
    enterLesson(store, 'first');
    const wrongWordIds = ['cha', 'dudh', 'bhat'];
    store.dispatch(submitResult(0, { outcome: 'wrong', correctWordIds: [], wrongWordIds }));
    store.dispatch(continueSession(0));
    expect(selectDueWordCount(store.getState())).toBe(3);
  });

  test('a mismatch makes only the mismatched word due', async () => {
    const store = await openLessonStore(['matching']);
    playLesson(store, 'first', [0]);
    expect(selectDueWordCount(store.getState())).toBe(1);
  });

  test('a lesson leaves the review quota unchanged', async () => {
    const store = await openLessonStore();
    playLesson(store, 'first');
    expect(getRecords(store).reviewQuota).toEqual({ date: null, itemCount: 0 });
  });

  test('replaying the last lesson does not repeat the course milestone', async () => {
    const store = await openLessonStore();
    for (const lessonId of ['first', 'second', 'second']) playLesson(store, lessonId);
    expect(getSession(store).milestones).toEqual([]);
  });
});

describe('skipped listening', () => {
  test('8 exercises with 2 skipped and 4 correct score 67', async () => {
    const store = await openLessonStore(['listening', ...repeatFlashcard(6), 'listening']);
    enterLesson(store, 'first');
    store.dispatch(skipListening(0));
    finishSession(store, [1, 2]);
    expect(calculateScore(getSession(store).results)).toBe(67);
  });

  test('is left out of WordStat', async () => {
    const store = await openLessonStore(['listening', 'flashcard', 'listening']);
    enterLesson(store, 'first');
    store.dispatch(skipListening(0));
    finishSession(store);
    expect(getRecords(store).wordStats.cha?.seen).toBe(1);
  });

  test('a failed clip skips only its own exercise', async () => {
    const store = await openLessonStore(['listening', 'listening']);
    enterLesson(store, 'first');
    store.dispatch(submitResult(0, SKIPPED_RESULT));
    store.dispatch(continueSession(0));
    expect(getSession(store)).toMatchObject({ phase: 'questions', questionIndex: 1 });
  });

  test('the next attempt has listening again', async () => {
    const store = await openLessonStore(['flashcard', 'listening']);
    enterLesson(store, 'first');
    answerQuestion(store, true);
    store.dispatch(skipListening(1));
    enterLesson(store, 'first');
    answerQuestion(store, true);
    expect(getSession(store)).toMatchObject({ phase: 'questions', questionIndex: 1 });
  });
});

describe('exiting at 70 s after a missed word', () => {
  async function exitLesson() {
    const store = await openLessonStore();
    enterLesson(store, 'first');
    await advanceSeconds(40);
    answerQuestion(store, false);
    await advanceSeconds(30);
    store.dispatch(discardSession());
    return store;
  }

  test('discards the attempt', async () => {
    const { lessonProgress, wordStats } = getRecords(await exitLesson());
    expect({ lessonProgress, wordStats }).toEqual({ lessonProgress: {}, wordStats: {} });
  });

  test('keeps the practice time', async () => {
    expect(selectSecondsToday((await exitLesson()).getState())).toBe(70);
  });
});

describe('repeated and early taps', () => {
  test('only the first answer to a question counts', async () => {
    const store = await openLessonStore();
    enterLesson(store, 'first');
    submitAnswer(store, false);
    submitAnswer(store, true);
    expect(getSession(store).results.map(result => result.outcome)).toEqual(['wrong']);
  });

  test('a second Continue does not advance again', async () => {
    const store = await openLessonStore();
    enterLesson(store, 'first');
    answerQuestion(store, true);
    store.dispatch(continueSession(0));
    expect(getSession(store).questionIndex).toBe(1);
  });

  test('Continue does not leave an unanswered question', async () => {
    const store = await openLessonStore();
    enterLesson(store, 'first');
    store.dispatch(continueSession(0));
    expect(getSession(store).questionIndex).toBe(0);
  });

  test('a second tap on the last Continue records no second attempt', async () => {
    const store = await openLessonStore();
    playLesson(store, 'first');
    store.dispatch(continueSession(9));
    expect(getRecords(store).lessonProgress.first?.attempts).toBe(1);
  });

  test('Continue after an exit records no attempt', async () => {
    const store = await openLessonStore(['flashcard']);
    enterLesson(store, 'first');
    submitAnswer(store, true);
    store.dispatch(discardSession());
    store.dispatch(continueSession(0));
    expect(getRecords(store).lessonProgress).toEqual({});
  });
});
