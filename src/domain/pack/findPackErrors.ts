import { findExerciseErrors } from './findExerciseErrors';
import { type Pack, type Region, REGIONS } from './index';
import {
  checkCondition,
  checkReferences,
  checkSentence,
  checkUniqueIds,
  createPackIndex,
  getRegionalFields,
  type PackIndex,
} from './packChecks';

/** Prefixes each error of `checkRecord` with the record's type and id. */
function checkRecords<Item extends { id: string | number }>(
  recordType: string,
  records: Item[],
  checkRecord: (record: Item) => string[],
): string[] {
  return records.flatMap(record =>
    checkRecord(record).map(error => `${recordType} "${record.id}": ${error}`),
  );
}

function findDuplicateIds(pack: Pack): string[] {
  const namespaces: Record<string, { id: string | number }[]> = {
    units: pack.units,
    lessons: pack.lessons,
    'words and examples': [...pack.words, ...pack.examples],
    tokens: pack.tokens,
    exercises: pack.exercises,
    verbTables: pack.verbTables,
    phraseCategories: pack.phraseCategories,
    phrases: pack.phrases,
    familyTerms: pack.familyTerms,
    letters: pack.letters,
  };
  return Object.entries(namespaces).flatMap(([namespace, records]) => {
    const ids = records.map(record => record.id);
    return checkUniqueIds(namespace, ids);
  });
}

function findSharedErrors(pack: Pack, index: PackIndex): string[] {
  const lessonUnitIds = new Set(pack.lessons.map(lesson => lesson.unitId));
  return [
    ...checkRecords('Unit', pack.units, unit => [
      ...checkCondition(lessonUnitIds.has(unit.id), 'no lesson has this unitId'),
      ...checkReferences('wordIds', unit.wordIds, index.words),
    ]),
    ...checkRecords('Lesson', pack.lessons, lesson => [
      ...checkReferences('unitId', [lesson.unitId], index.units),
      ...checkReferences('newWordIds', lesson.newWordIds, index.words),
      ...checkCondition(lesson.exerciseIds.length > 0, 'exerciseIds is empty'),
      ...checkUniqueIds('exerciseIds', lesson.exerciseIds),
      ...checkReferences('exerciseIds', lesson.exerciseIds, index.exercises),
    ]),
    ...checkRecords('Word', pack.words, word => [
      ...checkReferences('unitId', [word.unitId], index.units),
      ...checkReferences('exampleIds', word.exampleIds, index.examples),
      ...checkReferences('synonymIds', word.synonymIds, index.words),
    ]),
    ...checkRecords('Token', pack.tokens, token =>
      checkReferences('wordId', [token.wordId], index.words),
    ),
    ...checkRecords('Phrase', pack.phrases, phrase =>
      checkReferences('categoryId', [phrase.categoryId], index.phraseCategories),
    ),
    ...checkRecords('Letter', pack.letters, letter =>
      checkReferences('wordId', [letter.wordId], index.words),
    ),
  ];
}

function findRegionalErrors(pack: Pack, index: PackIndex, region: Region): string[] {
  return [
    ...checkRecords('Word', pack.words, word => {
      const { verbTableId } = getRegionalFields(word, region);
      return checkReferences('verbTableId', [verbTableId], index.verbTables);
    }),
    ...checkRecords('Example', pack.examples, example => checkSentence(example, index, region)),
    ...checkRecords('Phrase', pack.phrases, phrase => checkSentence(phrase, index, region)),
    ...checkRecords('Exercise', pack.exercises, exercise =>
      findExerciseErrors(exercise, index, region),
    ),
  ];
}

/**
 * Returns the defects that PackSchema cannot express and that would crash or block the app in
 * either region. An unknown audio file is not a defect: its play button is disabled.
 */
export function findPackErrors(pack: Pack): string[] {
  const index = createPackIndex(pack);
  const regionalErrors = new Set(
    REGIONS.flatMap(region => findRegionalErrors(pack, index, region)),
  );
  return [...findDuplicateIds(pack), ...findSharedErrors(pack, index), ...regionalErrors];
}
