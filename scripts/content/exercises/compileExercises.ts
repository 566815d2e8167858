import type { Exercise } from '../../../src/domain/pack';
import type { CompileContext } from '../context';
import { hashValue } from '../hash';
import type { ExerciseSource } from '../source/exerciseSchemas';
import type { LessonSource } from '../source/types';
import {
  compileFlashcard,
  compileMatching,
  compileSentenceChoice,
  compileWordChoice,
} from './choiceExercises';
import { compileDialogue } from './dialogueExercise';
import type { ExerciseContext } from './gradedContent';
import { compileFillBlank, compileSentenceBuilding } from './tokenExercises';

function compileExercise(source: ExerciseSource, context: ExerciseContext): Exercise | undefined {
  switch (source.type) {
    case 'flashcard':
      return compileFlashcard(source, context);
    case 'multipleChoice':
    case 'listening':
      return 'sentence' in source
        ? compileSentenceChoice(source, context)
        : compileWordChoice(source, context);
    case 'matching':
      return compileMatching(source, context);
    case 'fillBlank':
      return compileFillBlank(source, context);
    case 'sentenceBuilding':
      return compileSentenceBuilding(source, context);
    case 'dialogue':
      return compileDialogue(source, context);
  }
}

/** Omits each exercise that cannot be compiled. */
export function compileExercises(lesson: LessonSource, context: CompileContext): Exercise[] {
  const exerciseIds = new Set<string>();
  return lesson.exercises.flatMap(({ value: source, location }) => {
    const identity = { id: `e${hashValue([lesson.id, source])}`, lessonId: lesson.id };
    if (exerciseIds.has(identity.id)) {
      context.reportError(location, 'Duplicates an earlier exercise');
      return [];
    }
    exerciseIds.add(identity.id);
    return compileExercise(source, { ...context, lesson, location, identity }) ?? [];
  });
}
