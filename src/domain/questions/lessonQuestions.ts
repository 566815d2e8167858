import type { DialogueTurn, Exercise, Lesson } from '../pack';
import type { PackLookup } from '../pack/lookup';
import { shuffleItems, type RandomSource } from '../random';
import type { DialogueReply, Question } from './types';
import { shuffleOptions, toTile, toUtterance } from './utterances';

function buildQuestion(exercise: Exercise, lookup: PackLookup, getRandom: RandomSource): Question {
  const getUtterance = (id: string) => toUtterance(lookup.getWordOrExample(id));
  const getTile = (id: string) => toTile(id, lookup);
  const buildReplies = (turn: DialogueTurn, lineIndex: number): DialogueReply[] => {
    const { intent, wordId, options, answerIndex } = turn;
    if (intent === undefined || options === undefined || answerIndex === undefined) return [];
    const choices = shuffleOptions(options, options[answerIndex], getUtterance, getRandom);
    return [{ lineIndex, intent, wordIds: wordId === undefined ? [] : [wordId], ...choices }];
  };
  const { wordIds } = exercise;

  switch (exercise.type) {
    case 'flashcard':
      return {
        type: exercise.type,
        wordIds,
        subject: getUtterance(exercise.answer),
        frontLanguage: 'bengali',
      };
    case 'multipleChoice':
    case 'listening':
      return {
        type: exercise.type,
        wordIds,
        subject: getUtterance(exercise.answer),
        optionLanguage: exercise.optionLanguage,
        ...shuffleOptions(exercise.options, exercise.answer, getUtterance, getRandom),
      };
    case 'sentenceBuilding':
      return {
        type: exercise.type,
        wordIds,
        subject: getUtterance(exercise.exampleId),
        placedTiles: exercise.answer.slice(0, exercise.placedTileCount).map(getTile),
        bankTiles: shuffleItems(exercise.options, getRandom).map(getTile),
        answerTiles: exercise.answer.slice(exercise.placedTileCount).map(getTile),
      };
    case 'fillBlank':
      return {
        type: exercise.type,
        wordIds,
        subject: getUtterance(exercise.exampleId),
        gapIndex: exercise.gapIndex,
        ...shuffleOptions(exercise.options, exercise.answer, getTile, getRandom),
      };
    case 'matching': {
      const items = wordIds.map(wordId => ({ ...getUtterance(wordId), wordId }));
      return {
        type: exercise.type,
        bengaliItems: shuffleItems(items, getRandom),
        englishItems: shuffleItems(items, getRandom),
      };
    }
    case 'dialogue':
      return {
        type: exercise.type,
        setting: exercise.prompt,
        lines: exercise.dialogueTurns.map(turn => ({
          ...toUtterance(turn),
          speaker: turn.speaker,
          isLearner: turn.intent !== undefined,
        })),
        replies: exercise.dialogueTurns.flatMap(buildReplies),
      };
  }
}

export function buildLessonQuestions(
  lesson: Lesson,
  lookup: PackLookup,
  getRandom: RandomSource,
): Question[] {
  return lesson.exerciseIds.map(id => buildQuestion(lookup.getExercise(id), lookup, getRandom));
}
