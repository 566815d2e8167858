import * as v from 'valibot';

import { IdSchema, SpokenTextSchema, TextSchema, withRegionalVariant } from './text';

export const PARTS_OF_SPEECH = [
  'noun',
  'pronoun',
  'verb',
  'adjective',
  'adverb',
  'postposition',
  'conjunction',
  'particle',
  'interjection',
  'number',
  'phrase',
] as const;

export const WordSchema = v.object({
  id: IdSchema,
  unitId: v.number(),
  english: v.string(),
  partOfSpeech: v.picklist(PARTS_OF_SPEECH),
  /** In both notes, `*asterisks*` mark romanized Bengali. */
  usageNote: v.string(),
  culturalNote: v.string(),
  exampleIds: v.array(IdSchema),
  /** Symmetric. Words that are never offered as this word's distractor. */
  synonymIds: v.array(IdSchema),
  /** Extra search keys, such as digits or another English name. */
  searchTerms: v.array(v.string()),
  ...withRegionalVariant({
    ...SpokenTextSchema.entries,
    /** Inflected forms that the source lists or a sentence uses, without the headword. */
    forms: v.array(TextSchema),
    /** For a verb. The word's last token is conjugated; earlier tokens precede every cell. */
    verbTableId: v.optional(IdSchema),
  }),
});
export type Word = v.InferOutput<typeof WordSchema>;

export const TENSES = [
  'present',
  'presentContinuous',
  'presentPerfect',
  'simplePast',
  'pastPerfect',
  'habitualPast',
  'future',
  'request',
] as const;
export type Tense = (typeof TENSES)[number];

export const PERSONS = ['ami', 'tumi', 'apni', 'she', 'tini'] as const;
export type Person = (typeof PERSONS)[number];

/** A defective verb omits the tenses that it lacks. A request has only tumi and apni rows. */
export const VerbTableSchema = v.object({
  id: IdSchema,
  tenses: v.array(
    v.object({
      tense: v.picklist(TENSES),
      rows: v.array(
        v.object({
          person: v.picklist(PERSONS),
          affirmative: TextSchema,
          /** A second affirmative form in common use, such as আসলাম beside এলাম. */
          alternative: v.optional(TextSchema),
          negative: TextSchema,
        }),
      ),
    }),
  ),
});
export type VerbTable = v.InferOutput<typeof VerbTableSchema>;
