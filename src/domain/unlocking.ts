import type { Lesson, Unit } from './pack';
import type { Records } from './records';

export type LessonState = 'locked' | 'available' | 'completed';

type ProgressTable = Records['lessonProgress'];

export function isUnitAccessible(unit: Unit, isPremium: boolean): boolean {
  return unit.isFree || isPremium;
}

function isCompleted(lesson: Lesson, progress: ProgressTable): boolean {
  return progress[lesson.id]?.state === 'completed';
}

/** `lessons` is the whole course in order. */
export function findPreviousLesson(lessons: Lesson[], lessonId: string): Lesson | undefined {
  return lessons[lessons.findIndex(lesson => lesson.id === lessonId) - 1];
}

/** The state by sequence alone. An attempted lesson stays open when a pack reorders the course. */
export function getLessonState(
  lessons: Lesson[],
  lessonId: string,
  progress: ProgressTable,
): LessonState {
  const previousLesson = findPreviousLesson(lessons, lessonId);
  const isReached = !previousLesson || isCompleted(previousLesson, progress);
  return progress[lessonId]?.state ?? (isReached ? 'available' : 'locked');
}

/** Returns undefined once the course is complete. */
export function findNextLesson(lessons: Lesson[], progress: ProgressTable): Lesson | undefined {
  return lessons.find(lesson => !isCompleted(lesson, progress));
}

export function countCompletedLessons(lessons: Lesson[], progress: ProgressTable): number {
  return lessons.filter(lesson => isCompleted(lesson, progress)).length;
}
