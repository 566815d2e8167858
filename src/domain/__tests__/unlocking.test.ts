import { createTestPack } from '../../test-utils/createTestPack';
import { applyAttempt } from '../scoring';
import { countCompletedLessons, findNextLesson, getLessonState } from '../unlocking';

const lessons = ['first', 'second', 'third'].map(id => ({ ...createTestPack().lessons[0]!, id }));

function createProgress(scoreByLessonId: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(scoreByLessonId).map(([lessonId, score]) => [
      lessonId,
      applyAttempt(undefined, { lessonId, score, now: new Date(2027, 0, 13) }),
    ]),
  );
}

function listStates(scoreByLessonId: Record<string, number>) {
  return lessons.map(({ id }) => getLessonState(lessons, id, createProgress(scoreByLessonId)));
}

test('only the first lesson starts available', () => {
  expect(listStates({})).toEqual(['available', 'locked', 'locked']);
});

test('a passed lesson unlocks only the next one', () => {
  expect(listStates({ first: 60 })).toEqual(['completed', 'available', 'locked']);
});

test('a failed lesson unlocks nothing', () => {
  expect(listStates({ first: 50 })).toEqual(['available', 'locked', 'locked']);
});

test('an attempted lesson stays open after a pack moves it behind a locked one', () => {
  expect(listStates({ third: 50 })).toEqual(['available', 'locked', 'available']);
});

test('the next lesson is the first that is not completed', () => {
  expect(findNextLesson(lessons, createProgress({ first: 90, second: 50 }))?.id).toBe('second');
});

test('a lesson that a pack removed is not counted as completed', () => {
  expect(countCompletedLessons(lessons, createProgress({ first: 90, removed: 90 }))).toBe(1);
});
