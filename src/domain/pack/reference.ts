import * as v from 'valibot';

import { ExampleSchema, IdSchema, SpokenTextSchema } from './text';

export const PhraseSchema = v.object({
  ...ExampleSchema.entries,
  categoryId: IdSchema,
  note: v.optional(v.string()),
});
export type Phrase = v.InferOutput<typeof PhraseSchema>;

export const PhraseCategorySchema = v.object({ id: IdSchema, title: v.string(), icon: v.string() });

const AddressSchema = v.object({
  ...SpokenTextSchema.entries,
  pronoun: v.picklist(['apni', 'tumi']),
});

export const FAMILY_GROUPS = ['close', 'paternal', 'maternal', 'inLaws'] as const;

export const FamilyTermSchema = v.object({
  id: IdSchema,
  relation: v.string(),
  group: v.picklist(FAMILY_GROUPS),
  hindu: AddressSchema,
  muslim: AddressSchema,
  note: v.string(),
});
export type FamilyTerm = v.InferOutput<typeof FamilyTermSchema>;

export const LETTER_GROUPS = ['vowel', 'consonant', 'vowelSign', 'conjunct', 'digit'] as const;

export const LetterSchema = v.object({
  id: IdSchema,
  group: v.picklist(LETTER_GROUPS),
  /** A vowel sign is written on ক. */
  glyph: v.string(),
  /** The romanized syllable that `audioFile` says. */
  sound: v.string(),
  audioFile: v.string(),
  hint: v.string(),
  wordId: IdSchema,
});
export type Letter = v.InferOutput<typeof LetterSchema>;
