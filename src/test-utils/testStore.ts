import type { ExerciseType, Pack } from '../domain/pack';
import type { QuestionResult } from '../domain/scoring';
import { openStore } from '../stores/lifecycle';
import { selectIsSessionRunning } from '../stores/selectors';
import { continueSession, finishIntroduction, submitResult } from '../stores/sessionProgress';
import { startLesson } from '../stores/sessionStart';
import type { AppStore } from '../stores/store';
import { createTestPack } from './createTestPack';
import { createFakeServices, type AppOptions, type FakeServices } from './fakeServices';
import { gradeQuestion } from './gradeQuestion';

/** Starts Jest's fake clock on Wednesday 13 January 2027, at noon local time. */
export function installFakeClock(): void {
  jest.useFakeTimers({ now: new Date(2027, 0, 13, 12) });
}

export async function advanceSeconds(secondCount: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(secondCount * 1000);
}

export async function flushPromises(): Promise<void> {
  await advanceSeconds(0);
}

export async function openTestStore(options?: AppOptions) {
  const services = await createFakeServices(options);
  return { services, ...(await openStore(services)) };
}

/** Waits for pending writes, then opens a second store on the same storage. */
export async function reopenStore(services: FakeServices): Promise<AppStore> {
  await flushPromises();
  return (await openStore(services)).store;
}

/** Returns the test pack with the lessons `first` and `second`, each made of `exerciseTypes`. */
export function createLessonPack(exerciseTypes: ExerciseType[]): Pack {
  const lesson = { ...createTestPack().lessons[0]!, exerciseIds: exerciseTypes };
  return createTestPack({
    lessons: [
      { ...lesson, id: 'first', order: 1 },
      { ...lesson, id: 'second', order: 2 },
    ],
  });
}

export const getSession = (store: AppStore) => store.getState().session!;
export const getRecords = (store: AppStore) => store.getState().records;

/** Starts the lesson and leaves its introduction. */
export function enterLesson(store: AppStore, lessonId: string): void {
  const startResult = store.dispatch(startLesson(lessonId));
  if (startResult !== 'started') {
    throw new Error(`startLesson("${lessonId}") returned "${startResult}"`);
  }
  store.dispatch(finishIntroduction());
}

/** Answers the current question and continues. */
export function answerQuestion(store: AppStore, isCorrect: boolean): QuestionResult {
  const { questions, questionIndex } = getSession(store);
  const result = gradeQuestion(questions[questionIndex]!, isCorrect);
  store.dispatch(submitResult(questionIndex, result));
  store.dispatch(continueSession(questionIndex));
  return result;
}

/** Answers the remaining questions, and misses those at `wrongIndexes`. */
export function finishSession(store: AppStore, wrongIndexes: number[] = []): void {
  while (selectIsSessionRunning(store.getState())) {
    answerQuestion(store, !wrongIndexes.includes(getSession(store).questionIndex));
  }
}

export function playLesson(store: AppStore, lessonId: string, wrongIndexes: number[] = []): void {
  enterLesson(store, lessonId);
  finishSession(store, wrongIndexes);
}
