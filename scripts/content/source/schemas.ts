import * as v from 'valibot';

import {
  FAMILY_GROUPS,
  LETTER_GROUPS,
  PARTS_OF_SPEECH,
  RegionSchema,
} from '../../../src/domain/pack';
import { hasValidRegionMarkup } from '../regions';
import { BENGALI_SCRIPT } from '../validation/romanization';

export const IdSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9_]+$/, issue => `Id ${issue.received} must match [a-z0-9_]+`),
);
export const StringSchema = v.pipe(v.string(), v.regex(/\S/, 'Must not be empty'));
/** English that the app shows as written, without the markup of notes. */
export const PlainEnglishSchema = v.pipe(
  StringSchema,
  v.check(text => !BENGALI_SCRIPT.test(text), 'Must not contain Bengali script'),
  v.excludes('*', 'Must not contain asterisks, because it is shown as plain text'),
);
const regionMarkupCheck = v.check(
  hasValidRegionMarkup,
  'Region markup must have the form <Bangladesh|West Bengal>',
);
export const RegionalStringSchema = v.pipe(StringSchema, regionMarkupCheck);
const PositiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const PartOfSpeechSchema = v.picklist(PARTS_OF_SPEECH);

/** Items are parsed one by one, so that an invalid item does not discard the others. */
export const EntryListSchema = v.array(v.unknown());

const textEntries = { script: StringSchema, romanization: StringSchema };
const formEntries = {
  ...textEntries,
  english: v.optional(PlainEnglishSchema),
  grammar: v.optional(v.union([IdSchema, v.array(IdSchema)])),
  region: v.optional(RegionSchema),
};

export const FormSchema = v.strictObject(formEntries);
export const GlossaryFormSchema = v.strictObject({ ...formEntries, word: IdSchema });
export const GlossaryEntrySchema = v.strictObject({
  ...textEntries,
  english: PlainEnglishSchema,
  partOfSpeech: v.optional(PartOfSpeechSchema),
  region: v.optional(RegionSchema),
  forms: v.optional(v.array(FormSchema)),
});
export const GlossarySchema = v.strictObject({
  forms: v.nullish(EntryListSchema),
  entries: v.nullish(EntryListSchema),
});

export const sentenceEntries = {
  id: v.optional(IdSchema),
  script: RegionalStringSchema,
  english: v.pipe(PlainEnglishSchema, regionMarkupCheck),
};
export const SentenceSchema = v.strictObject(sentenceEntries);
export type SentenceSource = v.InferOutput<typeof SentenceSchema>;

/** A sentence written in place, or the id of one. */
export const SentenceReferenceSchema = v.lazy(input =>
  typeof input === 'string' ? IdSchema : SentenceSchema,
);
export type SentenceReference = v.InferOutput<typeof SentenceReferenceSchema>;

export const WordSchema = v.strictObject({
  id: IdSchema,
  ...textEntries,
  english: PlainEnglishSchema,
  partOfSpeech: PartOfSpeechSchema,
  regionalVariant: v.optional(v.strictObject({ ...textEntries, region: RegionSchema })),
  synonyms: v.optional(v.array(IdSchema)),
  searchTerms: v.optional(v.array(v.union([StringSchema, v.number()]))),
  forms: v.optional(EntryListSchema),
  usageNote: StringSchema,
  culturalNote: StringSchema,
  examples: EntryListSchema,
});

export const LessonSchema = v.strictObject({
  id: IdSchema,
  title: PlainEnglishSchema,
  goal: PlainEnglishSchema,
  grammar: v.optional(v.array(IdSchema)),
  tip: v.strictObject({ title: PlainEnglishSchema, text: StringSchema }),
  words: EntryListSchema,
  sentences: v.optional(EntryListSchema),
  exercises: EntryListSchema,
});

export const UnitSchema = v.strictObject({
  id: PositiveIntegerSchema,
  title: PlainEnglishSchema,
  shortTitle: PlainEnglishSchema,
  bengaliTitle: v.strictObject(textEntries),
  description: PlainEnglishSchema,
  icon: StringSchema,
  isFree: v.boolean(),
  lessons: v.array(IdSchema),
  words: v.optional(EntryListSchema),
});

export const CourseSchema = v.strictObject({
  version: PositiveIntegerSchema,
  cast: EntryListSchema,
  grammar: EntryListSchema,
  names: EntryListSchema,
});
export const CastMemberSchema = v.strictObject({
  id: IdSchema,
  name: StringSchema,
  voice: v.picklist(['male', 'female']),
  description: v.optional(StringSchema),
});
export const GrammarPointSchema = v.strictObject({ id: IdSchema, title: PlainEnglishSchema });
export const NameSchema = v.strictObject({
  ...textEntries,
  english: PlainEnglishSchema,
  forms: v.optional(v.array(FormSchema)),
});

export const HomographSchema = v.strictObject({
  script: StringSchema,
  romanizations: v.pipe(v.array(StringSchema), v.minLength(2)),
});

export const PhraseCategorySchema = v.strictObject({
  id: IdSchema,
  order: PositiveIntegerSchema,
  title: PlainEnglishSchema,
  icon: StringSchema,
  phrases: EntryListSchema,
});
export const PhraseSchema = v.strictObject({
  ...sentenceEntries,
  id: IdSchema,
  note: v.optional(StringSchema),
});

const AddressSchema = v.strictObject({ ...textEntries, pronoun: v.picklist(['apni', 'tumi']) });
export const FamilyTermSchema = v.strictObject({
  id: IdSchema,
  relation: PlainEnglishSchema,
  group: v.picklist(FAMILY_GROUPS),
  hindu: AddressSchema,
  muslim: AddressSchema,
  note: StringSchema,
});

export const LetterSchema = v.strictObject({
  id: IdSchema,
  group: v.picklist(LETTER_GROUPS),
  glyph: StringSchema,
  sound: StringSchema,
  hint: StringSchema,
  word: IdSchema,
});
