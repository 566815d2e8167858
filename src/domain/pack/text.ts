import * as v from 'valibot';

export const REGIONS = ['bangladesh', 'westBengal'] as const;
export const RegionSchema = v.picklist(REGIONS);
export type Region = v.InferOutput<typeof RegionSchema>;

export function getOtherRegion(region: Region): Region {
  return region === 'bangladesh' ? 'westBengal' : 'bangladesh';
}

export const IdSchema = v.pipe(v.string(), v.nonEmpty());

/** `script` and `romanization` have the same number of space-separated tokens. */
export const TextSchema = v.object({ script: v.string(), romanization: v.string() });
export type BengaliString = v.InferOutput<typeof TextSchema>;

/** `audioFile` is relative to assets/audio/. */
export const SpokenTextSchema = v.object({ ...TextSchema.entries, audioFile: v.string() });
export type SpokenText = v.InferOutput<typeof SpokenTextSchema>;

/** Returns `entries` plus a `regionalVariant` that holds the same fields for the other region. */
export function withRegionalVariant<Entries extends v.ObjectEntries>(entries: Entries) {
  return {
    ...entries,
    regionalVariant: v.optional(v.object({ ...entries, region: RegionSchema })),
  };
}

/** One written word of a sentence, without punctuation. */
export const TokenSchema = v.object({
  id: IdSchema,
  ...TextSchema.entries,
  /** The dictionary word. Absent for a proper name or a glossary entry. */
  wordId: v.optional(IdSchema),
  /** The form's own meaning. Absent when it is the meaning of `wordId`. */
  english: v.optional(v.string()),
  /** Learner-facing description of the inflection, such as "future, with apni". */
  inflection: v.optional(v.string()),
});
export type Token = v.InferOutput<typeof TokenSchema>;

export const ExampleSchema = v.object({
  id: IdSchema,
  ...withRegionalVariant({
    ...SpokenTextSchema.entries,
    english: v.string(),
    /** One id for each space-separated token of `script`. */
    tokenIds: v.array(IdSchema),
  }),
});
export type Example = v.InferOutput<typeof ExampleSchema>;
