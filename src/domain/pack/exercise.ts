import * as v from 'valibot';

import { ExampleSchema, IdSchema, withRegionalVariant } from './text';

const IdListSchema = v.array(IdSchema);
const IndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const commonEntries = {
  id: IdSchema,
  lessonId: IdSchema,
  /** English: the meaning under test, or a dialogue's setting. Empty for matching. */
  prompt: v.string(),
  /** Only the words under test. */
  wordIds: IdListSchema,
};

/** `answer` is a word id; `options` is empty. */
const FlashcardSchema = v.object({
  ...commonEntries,
  type: v.literal('flashcard'),
  options: IdListSchema,
  answer: IdSchema,
});

/** `options` holds 4 word ids or 4 example ids, `answer` among them. */
const choiceEntries = {
  ...commonEntries,
  options: IdListSchema,
  answer: IdSchema,
  optionLanguage: v.picklist(['english', 'bengali']),
};

/** `options` (the tile bank) and `answer` (the whole sentence) hold token ids. */
const SentenceBuildingSchema = v.object({
  ...commonEntries,
  type: v.literal('sentenceBuilding'),
  exampleId: IdSchema,
  ...withRegionalVariant({
    options: IdListSchema,
    answer: IdListSchema,
    /** The number of leading `answer` tokens that are placed in advance and not in the bank. */
    placedTileCount: IndexSchema,
  }),
});

/** `options` holds 3 or 4 token ids, `answer` among them. */
const FillBlankSchema = v.object({
  ...commonEntries,
  type: v.literal('fillBlank'),
  exampleId: IdSchema,
  ...withRegionalVariant({ options: IdListSchema, answer: IdSchema, gapIndex: IndexSchema }),
});

/** `wordIds`, `options` and `answer` hold the same 4 or 5 word ids. */
const MatchingSchema = v.object({
  ...commonEntries,
  type: v.literal('matching'),
  options: IdListSchema,
  answer: IdListSchema,
});

/** A line in its speaker's voice. A reply of the learner also has the four optional fields. */
const DialogueTurnSchema = v.object({
  ...ExampleSchema.entries,
  /** The display name. */
  speaker: v.string(),
  /** What the learner is asked to say, in English. */
  intent: v.optional(v.string()),
  wordId: v.optional(IdSchema),
  /** 2 or 3 example ids. */
  options: v.optional(IdListSchema),
  answerIndex: v.optional(IndexSchema),
});
export type DialogueTurn = v.InferOutput<typeof DialogueTurnSchema>;

/** `answer` holds the example id of each right reply; `options` is empty. */
const DialogueSchema = v.object({
  ...commonEntries,
  type: v.literal('dialogue'),
  options: IdListSchema,
  answer: IdListSchema,
  dialogueTurns: v.array(DialogueTurnSchema),
});

export const ExerciseSchema = v.variant('type', [
  FlashcardSchema,
  v.object({ ...choiceEntries, type: v.literal('multipleChoice') }),
  v.object({ ...choiceEntries, type: v.literal('listening') }),
  SentenceBuildingSchema,
  FillBlankSchema,
  MatchingSchema,
  DialogueSchema,
]);
export type Exercise = v.InferOutput<typeof ExerciseSchema>;
export type ExerciseType = Exercise['type'];
export const EXERCISE_TYPES = ExerciseSchema.options.map(option => option.entries.type.literal);
