import * as v from 'valibot';

import {
  IdSchema,
  PlainEnglishSchema,
  RegionalStringSchema,
  sentenceEntries,
  SentenceReferenceSchema,
} from './schemas';

function createListSchema<Item extends v.GenericSchema>(item: Item, min: number, max: number) {
  const range = min === max ? `${min}` : `${min} to ${max}`;
  return v.pipe(
    v.array(item),
    v.check(
      items => items.length >= min && items.length <= max,
      issue => `Expected ${range} items, found ${issue.input.length}`,
    ),
  );
}

function hasKey(input: unknown, key: string): boolean {
  return typeof input === 'object' && input !== null && key in input;
}

const testedSentenceEntries = {
  sentence: SentenceReferenceSchema,
  words: v.pipe(v.array(IdSchema), v.nonEmpty('Must name a word under test')),
};
const choiceEntries = {
  type: v.picklist(['multipleChoice', 'listening']),
  optionLanguage: v.optional(v.picklist(['english', 'bengali'])),
};

const FlashcardSchema = v.strictObject({ type: v.literal('flashcard'), word: IdSchema });
export type FlashcardSource = v.InferOutput<typeof FlashcardSchema>;

const WordChoiceSchema = v.strictObject({
  ...choiceEntries,
  word: IdSchema,
  distractors: createListSchema(IdSchema, 3, 3),
});
export type WordChoiceSource = v.InferOutput<typeof WordChoiceSchema>;

const SentenceChoiceSchema = v.strictObject({
  ...choiceEntries,
  ...testedSentenceEntries,
  distractors: createListSchema(SentenceReferenceSchema, 3, 3),
});
export type SentenceChoiceSource = v.InferOutput<typeof SentenceChoiceSchema>;

const MatchingSchema = v.strictObject({
  type: v.literal('matching'),
  words: createListSchema(IdSchema, 4, 5),
});
export type MatchingSource = v.InferOutput<typeof MatchingSchema>;

const FillBlankSchema = v.strictObject({
  type: v.literal('fillBlank'),
  ...testedSentenceEntries,
  gap: RegionalStringSchema,
  distractors: createListSchema(RegionalStringSchema, 2, 3),
});
export type FillBlankSource = v.InferOutput<typeof FillBlankSchema>;

const SentenceBuildingSchema = v.strictObject({
  type: v.literal('sentenceBuilding'),
  ...testedSentenceEntries,
  placedTileCount: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
  spareTiles: v.optional(v.array(RegionalStringSchema)),
});
export type SentenceBuildingSource = v.InferOutput<typeof SentenceBuildingSchema>;

const replyEntries = {
  speaker: v.optional(v.literal('learner')),
  intent: PlainEnglishSchema,
  word: IdSchema,
  distractors: createListSchema(SentenceReferenceSchema, 1, 2),
};
const InlineReplySchema = v.strictObject({ ...replyEntries, ...sentenceEntries });
const ReplySchema = v.strictObject({ ...replyEntries, sentence: SentenceReferenceSchema });
const InlineLineSchema = v.strictObject({ speaker: IdSchema, ...sentenceEntries });
const LineSchema = v.strictObject({ speaker: IdSchema, sentence: SentenceReferenceSchema });

const TurnSchema = v.lazy(input => {
  if (hasKey(input, 'intent')) return hasKey(input, 'sentence') ? ReplySchema : InlineReplySchema;
  return hasKey(input, 'sentence') ? LineSchema : InlineLineSchema;
});
export type TurnSource = v.InferOutput<typeof TurnSchema>;

const DialogueSchema = v.strictObject({
  type: v.literal('dialogue'),
  setting: PlainEnglishSchema,
  turns: createListSchema(TurnSchema, 3, 6),
});
export type DialogueSource = v.InferOutput<typeof DialogueSchema>;

export const ExerciseSchema = v.lazy(input =>
  v.variant('type', [
    FlashcardSchema,
    hasKey(input, 'sentence') ? SentenceChoiceSchema : WordChoiceSchema,
    MatchingSchema,
    FillBlankSchema,
    SentenceBuildingSchema,
    DialogueSchema,
  ]),
);
export type ExerciseSource = v.InferOutput<typeof ExerciseSchema>;
