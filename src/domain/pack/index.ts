import * as v from 'valibot';

import { ExerciseSchema } from './exercise';
import { FamilyTermSchema, LetterSchema, PhraseCategorySchema, PhraseSchema } from './reference';
import { ExampleSchema, IdSchema, TextSchema, TokenSchema } from './text';
import { VerbTableSchema, WordSchema } from './word';

export * from './exercise';
export * from './reference';
export * from './text';
export * from './word';

const UnitSchema = v.object({
  id: v.number(),
  order: v.number(),
  title: v.string(),
  shortTitle: v.string(),
  bengaliTitle: TextSchema,
  description: v.string(),
  /** An Ionicons name that also has an -outline form. */
  icon: v.string(),
  isFree: v.boolean(),
  /** Every word of the unit. Lets review find accessible words without loading `words`. */
  wordIds: v.array(IdSchema),
});
export type Unit = v.InferOutput<typeof UnitSchema>;

const LessonSchema = v.object({
  id: IdSchema,
  unitId: v.number(),
  order: v.number(),
  title: v.string(),
  goal: v.string(),
  /** In `text`, `*asterisks*` mark romanized Bengali. */
  tip: v.object({ title: v.string(), text: v.string() }),
  newWordIds: v.array(IdSchema),
  exerciseIds: v.array(IdSchema),
});
export type Lesson = v.InferOutput<typeof LessonSchema>;

/** Units, lessons and words are in course order. Word ids and example ids share one namespace. */
export const PackSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  units: v.pipe(v.array(UnitSchema), v.nonEmpty()),
  lessons: v.pipe(v.array(LessonSchema), v.nonEmpty()),
  words: v.array(WordSchema),
  examples: v.array(ExampleSchema),
  tokens: v.array(TokenSchema),
  exercises: v.array(ExerciseSchema),
  verbTables: v.array(VerbTableSchema),
  phraseCategories: v.array(PhraseCategorySchema),
  phrases: v.array(PhraseSchema),
  familyTerms: v.array(FamilyTermSchema),
  letters: v.array(LetterSchema),
});
export type Pack = v.InferOutput<typeof PackSchema>;
