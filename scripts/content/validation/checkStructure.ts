import { EXERCISE_TYPES } from '../../../src/domain/pack';
import type { CompileContext } from '../context';
import type { ReportError, SourceLocation } from '../errors';
import type { ExerciseSource } from '../source/exerciseSchemas';
import { COURSE_LOCATION } from '../source/readCourse';
import type { LessonSource, UnitSource } from '../source/types';

type Range = [min: number, max: number];

const UNIT_COUNT: Range = [22, 22];
const WORD_COUNT: Range = [800, Infinity];
const TAUGHT_WORD_COUNT: Range = [620, Infinity];
const LESSONS_PER_UNIT: Range = [5, 5];
const WORDS_PER_LESSON: Range = [5, 7];
const WORDS_PER_FIRST_UNIT_LESSON: Range = [5, 9];
const EXERCISES_PER_LESSON: Range = [8, 12];
const EXERCISES_IN_FIRST_LESSON: Range = [10, 10];
const EXERCISE_TYPES_PER_LESSON: Range = [4, Infinity];

function createCountCheck(location: SourceLocation, reportError: ReportError) {
  return (label: string, count: number, [min, max]: Range) => {
    if (count >= min && count <= max) return;
    const boundedRange = min === max ? `${min}` : `${min} to ${max}`;
    const range = max === Infinity ? `at least ${min}` : boundedRange;
    reportError(location, `Expected ${range} ${label}, found ${count}`);
  };
}

function listTestedWordIds(exercise: ExerciseSource): string[] {
  if (exercise.type === 'dialogue') {
    return exercise.turns.flatMap(turn => ('word' in turn ? turn.word : []));
  }
  return 'word' in exercise ? [exercise.word] : exercise.words;
}

function checkLesson(lesson: LessonSource, unit: UnitSource, reportError: ReportError): void {
  const { location, words } = lesson;
  const checkCount = createCountCheck(location, reportError);
  const isFirstUnit = unit.order === 1;
  checkCount(
    'new words',
    words.length,
    isFirstUnit ? WORDS_PER_FIRST_UNIT_LESSON : WORDS_PER_LESSON,
  );
  if (!lesson.hasAllExercises) return;

  const exercises = lesson.exercises.map(exercise => exercise.value);
  const types = new Set(exercises.map(exercise => exercise.type));
  const isFirstLesson = isFirstUnit && lesson.order === 1;
  const exerciseRange = isFirstLesson ? EXERCISES_IN_FIRST_LESSON : EXERCISES_PER_LESSON;
  checkCount('exercises', exercises.length, exerciseRange);
  checkCount('exercise types', types.size, EXERCISE_TYPES_PER_LESSON);
  if (!types.has('dialogue')) reportError(location, 'The lesson has no dialogue');

  const testedWordIds = new Set(exercises.flatMap(listTestedWordIds));
  for (const word of words.filter(({ id }) => !testedWordIds.has(id))) {
    reportError(word.location, 'No exercise of the lesson tests this word');
  }
}

function checkUnit(unit: UnitSource, reportError: ReportError): void {
  const { lessons, location } = unit;
  createCountCheck(location, reportError)('lessons', lessons.length, LESSONS_PER_UNIT);
  lessons.forEach(lesson => checkLesson(lesson, unit, reportError));
  if (!lessons.every(lesson => lesson.hasAllExercises)) return;
  const usedTypes = lessons.flatMap(lesson => lesson.exercises.map(({ value }) => value.type));
  for (const type of EXERCISE_TYPES.filter(candidate => !usedTypes.includes(candidate))) {
    reportError(location, `The unit has no ${type} exercise`);
  }
}

/** Checks the size and composition of the course, its units and its lessons. */
export function checkStructure({ source, reportError }: CompileContext): void {
  const checkCount = createCountCheck(COURSE_LOCATION, reportError);
  const taughtWords = source.lessons.flatMap(lesson => lesson.words);
  checkCount('units', source.units.length, UNIT_COUNT);
  checkCount('words', source.words.length, WORD_COUNT);
  checkCount('taught words', taughtWords.length, TAUGHT_WORD_COUNT);
  source.units.forEach(unit => checkUnit(unit, reportError));
}
