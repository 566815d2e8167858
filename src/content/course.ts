import type { Lesson, Letter, Pack, Region } from '../domain/pack';
import { createFamilyTermSearch, createPhraseSearch, createWordSearch } from '../domain/search';
import { memoize } from './memoize';
import { resolveRegion } from './resolveRegion';

function createLookup<Entry extends { id: string | number }>(
  entryName: string,
  listEntries: () => Entry[],
) {
  const getIndex = memoize(() => new Map(listEntries().map(entry => [entry.id, entry])));
  const findEntry = (id: Entry['id']) => getIndex().get(id);
  const getEntry = (id: Entry['id']): Entry => {
    const entry = findEntry(id);
    if (!entry) throw new Error(`Unknown ${entryName} id "${id}"`);
    return entry;
  };
  return { findEntry, getEntry };
}

function groupLessonsByUnit(lessons: Lesson[]): Map<number, Lesson[]> {
  const lessonsByUnitId = new Map<number, Lesson[]>();
  for (const lesson of lessons) {
    lessonsByUnitId.set(lesson.unitId, [...(lessonsByUnitId.get(lesson.unitId) ?? []), lesson]);
  }
  return lessonsByUnitId;
}

/** The pack as one region's learner sees it. Sections and indexes load on first use. */
export function createCourse(pack: Pack, region: Region) {
  const { listWords, listExamples, listPhrases, listExercises } = resolveRegion(pack, region);
  const wordLookup = createLookup('word', listWords);
  const getExample = createLookup('example', listExamples).getEntry;
  const lessonsByUnitId = groupLessonsByUnit(pack.lessons);

  return {
    units: pack.units,
    lessons: pack.lessons,
    listUnitLessons: (unitId: number) => lessonsByUnitId.get(unitId) ?? [],
    listWords,
    listCategoryPhrases: (categoryId: string) =>
      listPhrases().filter(phrase => phrase.categoryId === categoryId),
    listPhraseCategories: () => pack.phraseCategories,
    listFamilyTerms: () => pack.familyTerms,
    listGroupLetters: (group: Letter['group']) =>
      pack.letters.filter(letter => letter.group === group),

    getUnit: createLookup('unit', () => pack.units).getEntry,
    getLesson: createLookup('lesson', () => pack.lessons).getEntry,
    getExercise: createLookup('exercise', listExercises).getEntry,
    getWord: wordLookup.getEntry,
    getExample,
    getWordOrExample: (id: string) => wordLookup.findEntry(id) ?? getExample(id),
    getToken: createLookup('token', () => pack.tokens).getEntry,
    getVerbTable: createLookup('verb table', () => pack.verbTables).getEntry,
    getPhraseCategory: createLookup('phrase category', () => pack.phraseCategories).getEntry,
    getPhrase: createLookup('phrase', listPhrases).getEntry,

    getWordSearch: memoize(() => createWordSearch(listWords(), pack.verbTables)),
    getPhraseSearch: memoize(() => createPhraseSearch(listPhrases())),
    getFamilyTermSearch: memoize(() => createFamilyTermSearch(pack.familyTerms)),
  };
}
