import { nestLocation } from '../errors';
import type { ExerciseSource, TurnSource } from '../source/exerciseSchemas';
import type { SentenceReference } from '../source/schemas';
import type { CourseSource, Located } from '../source/types';

export function getTurnSentence(turn: TurnSource): SentenceReference {
  return 'sentence' in turn
    ? turn.sentence
    : { id: turn.id, script: turn.script, english: turn.english };
}

function listExerciseSentences({ value: exercise, location }: Located<ExerciseSource>) {
  if (exercise.type === 'dialogue') {
    return exercise.turns.flatMap((turn, index) =>
      [getTurnSentence(turn), ...('intent' in turn ? turn.distractors : [])].map(value => ({
        value,
        location: nestLocation(location, `turn ${index + 1}`),
      })),
    );
  }
  if (!('sentence' in exercise)) return [];
  const isChoice = exercise.type !== 'fillBlank' && exercise.type !== 'sentenceBuilding';
  const references = [exercise.sentence, ...(isChoice ? exercise.distractors : [])];
  return references.map(value => ({ value, location }));
}

/** Lists every sentence and sentence id that the units contain. */
export function listSentenceSources(source: CourseSource): Located<SentenceReference>[] {
  return [
    ...source.words.flatMap(word => word.examples),
    ...source.lessons.flatMap(lesson => [
      ...lesson.sentences,
      ...lesson.exercises.flatMap(listExerciseSentences),
    ]),
  ];
}
