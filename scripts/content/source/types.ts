import type * as v from 'valibot';

import type { BengaliString, Lesson, Region, Unit, Word } from '../../../src/domain/pack';
import type { SourceLocation } from '../errors';
import type { ExerciseSource } from './exerciseSchemas';
import type * as schemas from './schemas';

export interface Located<Value> {
  value: Value;
  location: SourceLocation;
}

type LocatedList<Schema extends v.GenericSchema> = Located<v.InferOutput<Schema>>[];

export type FormSource = v.InferOutput<typeof schemas.FormSchema>;

export interface WordSource
  extends
    BengaliString,
    Pick<
      Word,
      'id' | 'unitId' | 'english' | 'partOfSpeech' | 'usageNote' | 'culturalNote' | 'searchTerms'
    > {
  location: SourceLocation;
  /** The course-wide index of the lesson that teaches it. Infinity for a dictionary-only word. */
  lessonIndex: number;
  regionalVariant?: BengaliString & { region: Region };
  synonyms: string[];
  forms: Located<FormSource>[];
  examples: Located<schemas.SentenceReference>[];
}

export interface LessonSource extends Omit<Lesson, 'newWordIds' | 'exerciseIds'> {
  location: SourceLocation;
  /** Course-wide, from 0. */
  index: number;
  grammarIds: string[];
  words: WordSource[];
  sentences: Located<schemas.SentenceSource>[];
  exercises: Located<ExerciseSource>[];
  /** False if `exercises` is absent or omits an invalid entry. */
  hasAllExercises: boolean;
}

export interface UnitSource extends Omit<Unit, 'wordIds'> {
  location: SourceLocation;
  lessons: LessonSource[];
  /** The words of its lessons, then its dictionary-only words. */
  words: WordSource[];
}

export interface PhraseCategorySource {
  location: SourceLocation;
  id: string;
  order: number;
  title: string;
  icon: string;
  phrases: LocatedList<typeof schemas.PhraseSchema>;
}

export interface CourseSource {
  version: number;
  cast: LocatedList<typeof schemas.CastMemberSchema>;
  grammarPoints: LocatedList<typeof schemas.GrammarPointSchema>;
  names: LocatedList<typeof schemas.NameSchema>;
  units: UnitSource[];
  lessons: LessonSource[];
  words: WordSource[];
  glossaryForms: LocatedList<typeof schemas.GlossaryFormSchema>;
  glossaryEntries: LocatedList<typeof schemas.GlossaryEntrySchema>;
  homographs: LocatedList<typeof schemas.HomographSchema>;
  phraseCategories: PhraseCategorySource[];
  familyTerms: LocatedList<typeof schemas.FamilyTermSchema>;
  letters: LocatedList<typeof schemas.LetterSchema>;
  /** The parsed verbs.yaml, which the morphology validates. */
  verbs: unknown;
}
