import * as v from 'valibot';

import { createTestPack } from '../../../test-utils/createTestPack';
import { findPackErrors } from '../findPackErrors';
import { type Exercise, type ExerciseType, type Pack, PackSchema } from '../index';

type TestCase = [expectedError: string, mutatePack: (pack: Pack) => unknown];

function getExercise<Type extends ExerciseType>(pack: Pack, type: Type) {
  return pack.exercises.find(
    (exercise): exercise is Extract<Exercise, { type: Type }> => exercise.type === type,
  )!;
}

const getReply = (pack: Pack) => getExercise(pack, 'dialogue').dialogueTurns[1]!;

function findErrorsAfter(mutatePack: TestCase[1]): string[] {
  // Parsing copies the arrays that the test pack's records share.
  const pack = v.parse(PackSchema, createTestPack());
  mutatePack(pack);
  return findPackErrors(pack);
}

it('accepts a valid pack', () => {
  expect(findPackErrors(createTestPack())).toEqual([]);
});

it('accepts an unknown audio file', () => {
  expect(findErrorsAfter(pack => (pack.words[0]!.audioFile = 'unknown.mp3'))).toEqual([]);
});

it('accepts a tile that has the text of an answer token and another id', () => {
  const errors = findErrorsAfter(pack => {
    pack.tokens.push({ id: 'token_din_day', script: 'দিন', romanization: 'din' });
    getExercise(pack, 'sentenceBuilding').options = ['token_cha', 'token_din_day'];
  });
  expect(errors).toEqual([]);
});

it('accepts a tile bank without the placed tiles', () => {
  const errors = findErrorsAfter(pack =>
    Object.assign(getExercise(pack, 'sentenceBuilding'), {
      placedTileCount: 1,
      options: ['token_din'],
    }),
  );
  expect(errors).toEqual([]);
});

it('reports an error that both regions share once, with its record', () => {
  expect(findErrorsAfter(pack => (getExercise(pack, 'flashcard').answer = 'x'))).toEqual([
    'Exercise "flashcard": unknown id "x" in answer',
  ]);
});

it('reports a gap that is out of range only in the regional variant of its example', () => {
  const errors = findErrorsAfter(pack => {
    getExercise(pack, 'fillBlank').gapIndex = 1;
    pack.examples[0]!.regionalVariant = {
      region: 'westBengal',
      script: 'চা।',
      romanization: 'cha.',
      english: 'Tea.',
      audioFile: 'cha.mp3',
      tokenIds: ['token_cha'],
    };
  });
  expect(errors).toContain('Exercise "fillBlank": gapIndex 1 is out of range for 1 tokens');
});

it('reports an error in the regional variant of an exercise', () => {
  const errors = findErrorsAfter(pack => {
    const exercise = getExercise(pack, 'fillBlank');
    exercise.regionalVariant = { ...exercise, region: 'westBengal', answer: 'token_din' };
  });
  expect(errors).toEqual(['Exercise "fillBlank": answer "token_din" is not among options']);
});

it.each<TestCase>([
  ['duplicate id "1" in units', pack => pack.units.push(pack.units[0]!)],
  ['duplicate id "cha" in words and examples', pack => (pack.examples[3]!.id = 'cha')],
  ['no lesson has this unitId', pack => pack.units.push({ ...pack.units[0]!, id: 2 })],
  ['exerciseIds is empty', pack => (pack.lessons[0]!.exerciseIds = [])],
  ['unknown id "x" in exerciseIds', pack => pack.lessons[0]!.exerciseIds.push('x')],
  ['unknown id "x" in newWordIds', pack => pack.lessons[0]!.newWordIds.push('x')],
  ['unknown id "x" in wordIds', pack => pack.units[0]!.wordIds.push('x')],
  ['unknown id "9" in unitId', pack => (pack.words[0]!.unitId = 9)],
  ['unknown id "x" in exampleIds', pack => pack.words[0]!.exampleIds.push('x')],
  ['unknown id "x" in verbTableId', pack => (pack.words[0]!.verbTableId = 'x')],
  ['unknown id "x" in wordId', pack => (pack.tokens[0]!.wordId = 'x')],
  ['unknown id "x" in tokenIds', pack => (pack.examples[0]!.tokenIds[0] = 'x')],
  [
    'unknown id "x" in categoryId',
    pack => pack.phrases.push({ ...pack.examples[0]!, categoryId: 'x' }),
  ],
  ['1 tokenIds do not align', pack => pack.examples[3]!.tokenIds.pop()],
  ['answer "cha" is not among options', pack => getExercise(pack, 'listening').options.shift()],
  ['duplicate id "cha" in options', pack => getExercise(pack, 'listening').options.push('cha')],
  [
    'unknown id "cha_please" in options',
    pack => getExercise(pack, 'multipleChoice').options.push('cha_please'),
  ],
  ['do not hold the same ids', pack => getExercise(pack, 'matching').answer.pop()],
  ['gapIndex 2 is out of range', pack => (getExercise(pack, 'fillBlank').gapIndex = 2)],
  [
    'placedTileCount 2 is out of range',
    pack => (getExercise(pack, 'sentenceBuilding').placedTileCount = 2),
  ],
  [
    'options cannot form the answer',
    pack => (getExercise(pack, 'sentenceBuilding').answer = ['token_cha', 'token_cha']),
  ],
  ['dialogueTurns has no reply', pack => getExercise(pack, 'dialogue').dialogueTurns.pop()],
  ['lacks intent, wordId, options or answerIndex', pack => delete getReply(pack).options],
  ['answerIndex 2 of reply', pack => (getReply(pack).answerIndex = 2)],
  ['answerIndex 1 of reply', pack => (getReply(pack).answerIndex = 1)],
])('reports: %s', (expectedError, mutatePack) => {
  expect(findErrorsAfter(mutatePack)).toContainEqual(expect.stringContaining(expectedError));
});
