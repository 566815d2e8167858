import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { createCourse } from '../content/course';
import { bundledPack } from '../content/generated/bundledPack';
import type { Exercise, ExerciseType, Lesson, Pack } from '../domain/pack';
import { buildLessonQuestions } from '../domain/questions/lessonQuestions';
import type { Question } from '../domain/questions/types';
import type { Records, WordStat } from '../domain/records';

export const course = createCourse(bundledPack, 'bangladesh');
export const firstLesson = course.lessons[0]!;
export const freeWords = course.listWords().filter(word => course.getUnit(word.unitId).isFree);
export const premiumWord = course.listWords().find(word => !course.getUnit(word.unitId).isFree)!;

/** The option order differs from the app's, which no step depends on. */
export function listQuestions(lesson: Lesson): Question[] {
  return buildLessonQuestions(lesson, course, () => 0);
}

export type QuestionOfType<Type extends ExerciseType> = Question & { type: Type };

/** Returns the course's first exercise of `type` whose question satisfies `predicate`. */
export function findExercise<Type extends ExerciseType>(
  type: Type,
  predicate: (question: QuestionOfType<Type>) => boolean = () => true,
) {
  for (const { id } of bundledPack.exercises.filter(exercise => exercise.type === type)) {
    const question = listQuestions({
      ...firstLesson,
      exerciseIds: [id],
    })[0] as QuestionOfType<Type>;
    if (predicate(question)) return { id, question };
  }
  throw new Error(`No exercise of type "${type}" satisfies the predicate`);
}

/** Returns `lesson` with only `exercises`, and the bundled pack with that lesson in it. */
export function replaceExercises(exercises: Pick<Exercise, 'id'>[], lesson = firstLesson) {
  const shortLesson: Lesson = { ...lesson, exerciseIds: exercises.map(({ id }) => id) };
  const pack: Pack = {
    ...bundledPack,
    lessons: bundledPack.lessons.map(other => (other.id === lesson.id ? shortLesson : other)),
  };
  return { lesson: shortLesson, pack };
}

/** By default the word was missed once and is due today. */
export function createWordStat(
  wordId: string,
  { dueInDays = 0, ...fields }: Partial<WordStat> & { dueInDays?: number } = {},
): WordStat {
  return {
    wordId,
    seen: 1,
    correct: 0,
    wrong: 1,
    ease: 2.3,
    intervalDays: 0,
    dueAt: startOfDay(addDays(new Date(), dueInDays)).toISOString(),
    lastSeenAt: null,
    ...fields,
  };
}

export function toWordStats(stats: WordStat[]): Records['wordStats'] {
  return Object.fromEntries(stats.map(stat => [stat.wordId, stat]));
}

export function createDueStats(wordCount: number): Records['wordStats'] {
  return toWordStats(freeWords.slice(0, wordCount).map(word => createWordStat(word.id)));
}
