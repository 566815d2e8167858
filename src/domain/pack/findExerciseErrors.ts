import type { DialogueTurn, Exercise, ExerciseType } from './exercise';
import {
  checkCondition,
  checkReferences,
  checkSentence,
  checkUniqueIds,
  getRegionalFields,
  type PackIndex,
} from './packChecks';
import type { Region } from './text';

type ExerciseOf<Type extends ExerciseType> = Extract<Exercise, { type: Type }>;

function checkOptions(options: string[], targets: ReadonlyMap<string, unknown>): string[] {
  return [
    ...checkCondition(options.length >= 2, `options has ${options.length} ids, fewer than 2`),
    ...checkUniqueIds('options', options),
    ...checkReferences('options', options, targets),
  ];
}

function checkChoice(
  { options, answer }: { options: string[]; answer: string },
  targets: ReadonlyMap<string, unknown>,
): string[] {
  return [
    ...checkOptions(options, targets),
    ...checkCondition(options.includes(answer), `answer "${answer}" is not among options`),
  ];
}

function hasSameIds(ids: string[], expectedIds: string[]): boolean {
  const idSet = new Set(ids);
  return ids.length === expectedIds.length && expectedIds.every(id => idSet.has(id));
}

function checkMatching({ wordIds, options, answer }: ExerciseOf<'matching'>, index: PackIndex) {
  return [
    ...checkOptions(options, index.words),
    ...checkCondition(
      hasSameIds(wordIds, options) && hasSameIds(answer, options),
      'wordIds, options and answer do not hold the same ids',
    ),
  ];
}

/** Returns 0 for an unknown `exampleId`. */
function countExampleTokens(exampleId: string, index: PackIndex, region: Region): number {
  const example = index.examples.get(exampleId);
  return example ? getRegionalFields(example, region).tokenIds.length : 0;
}

function checkFillBlank(exercise: ExerciseOf<'fillBlank'>, index: PackIndex, region: Region) {
  const fields = getRegionalFields(exercise, region);
  const tokenCount = countExampleTokens(exercise.exampleId, index, region);
  return [
    ...checkReferences('exampleId', [exercise.exampleId], index.examples),
    ...checkChoice(fields, index.tokens),
    ...checkCondition(
      fields.gapIndex < tokenCount,
      `gapIndex ${fields.gapIndex} is out of range for ${tokenCount} tokens`,
    ),
  ];
}

/** Tiles are graded by text, so tokens with the same script are interchangeable. */
function canFormAnswer(tileIds: string[], answerIds: string[], index: PackIndex): boolean {
  const tileCounts = new Map<string | undefined, number>();
  function addTileCount(tokenId: string, increment: number): number {
    const script = index.tokens.get(tokenId)?.script;
    const tileCount = (tileCounts.get(script) ?? 0) + increment;
    tileCounts.set(script, tileCount);
    return tileCount;
  }
  tileIds.forEach(id => addTileCount(id, 1));
  return answerIds.every(id => addTileCount(id, -1) >= 0);
}

function checkSentenceBuilding(
  exercise: ExerciseOf<'sentenceBuilding'>,
  index: PackIndex,
  region: Region,
) {
  const { options, answer, placedTileCount } = getRegionalFields(exercise, region);
  const tokenCount = countExampleTokens(exercise.exampleId, index, region);
  return [
    ...checkReferences('exampleId', [exercise.exampleId], index.examples),
    ...checkReferences('options', options, index.tokens),
    ...checkReferences('answer', answer, index.tokens),
    ...checkCondition(
      answer.length === tokenCount,
      `answer has ${answer.length} tokens and its example has ${tokenCount}`,
    ),
    ...checkCondition(
      placedTileCount < answer.length,
      `placedTileCount ${placedTileCount} is out of range for ${answer.length} tokens`,
    ),
    ...checkCondition(
      canFormAnswer(options, answer.slice(placedTileCount), index),
      'options cannot form the answer',
    ),
  ];
}

function isReply({ intent, wordId, options, answerIndex }: DialogueTurn): boolean {
  return [intent, wordId, options, answerIndex].some(field => field !== undefined);
}

function checkReply(reply: DialogueTurn, answerId: string | undefined, index: PackIndex) {
  const { id, intent, wordId, options, answerIndex } = reply;
  if (intent === undefined || !wordId || !options || answerIndex === undefined) {
    return [`reply "${id}" lacks intent, wordId, options or answerIndex`];
  }
  return [
    ...checkReferences('wordId', [wordId], index.words),
    ...checkOptions(options, index.examples),
    ...checkCondition(
      answerIndex < options.length && options[answerIndex] === answerId,
      `answerIndex ${answerIndex} of reply "${id}" does not select answer "${answerId}"`,
    ),
  ];
}

function checkDialogue(exercise: ExerciseOf<'dialogue'>, index: PackIndex, region: Region) {
  const { dialogueTurns, answer } = exercise;
  const replies = dialogueTurns.filter(isReply);
  return [
    ...checkCondition(replies.length > 0, 'dialogueTurns has no reply'),
    ...checkCondition(
      answer.length === replies.length,
      `answer has ${answer.length} ids for ${replies.length} replies`,
    ),
    ...dialogueTurns.flatMap(turn => checkSentence(turn, index, region)),
    ...replies.flatMap((reply, replyIndex) => checkReply(reply, answer[replyIndex], index)),
  ];
}

function checkTypeFields(exercise: Exercise, index: PackIndex, region: Region): string[] {
  switch (exercise.type) {
    case 'flashcard':
      return checkReferences('answer', [exercise.answer], index.words);
    case 'multipleChoice':
    case 'listening':
      return checkChoice(exercise, index.words.has(exercise.answer) ? index.words : index.examples);
    case 'sentenceBuilding':
      return checkSentenceBuilding(exercise, index, region);
    case 'fillBlank':
      return checkFillBlank(exercise, index, region);
    case 'matching':
      return checkMatching(exercise, index);
    case 'dialogue':
      return checkDialogue(exercise, index, region);
  }
}

/** Returns the reasons that `exercise` cannot be shown or answered correctly in `region`. */
export function findExerciseErrors(exercise: Exercise, index: PackIndex, region: Region): string[] {
  return [
    ...checkReferences('lessonId', [exercise.lessonId], index.lessons),
    ...checkReferences('wordIds', exercise.wordIds, index.words),
    ...checkTypeFields(exercise, index, region),
  ];
}
