import type { Word } from '../pack';
import { drawDistractors, shuffleItems, type RandomSource } from '../random';
import { areWordsConfusable } from './confusability';
import type { Question } from './types';
import { shuffleOptions, toUtterance } from './utterances';

const DISTRACTOR_COUNT = 3;

// Consecutive items cycle through these, so that a session mixes types and directions.
const FORMATS = [
  { type: 'multipleChoice', answerLanguage: 'english' },
  { type: 'listening', answerLanguage: 'english' },
  { type: 'flashcard', answerLanguage: 'bengali' },
  { type: 'multipleChoice', answerLanguage: 'bengali' },
  { type: 'flashcard', answerLanguage: 'english' },
] as const;

interface ReviewSource {
  /** The words to ask, in order. */
  reviewWords: Word[];
  /** Words that the learner has met. They are the preferred distractors. */
  knownWords: Word[];
  allWords: Word[];
  canPlayAudio: (word: Word) => boolean;
}

export function buildReviewQuestions(source: ReviewSource, getRandom: RandomSource): Question[] {
  const formats = shuffleItems(FORMATS, getRandom);

  return source.reviewWords.map((word, index): Question => {
    const { type, answerLanguage } = formats[index % formats.length] ?? FORMATS[0];
    const commonFields = { wordIds: [word.id], subject: toUtterance(word) };
    if (type === 'flashcard') {
      const frontLanguage = answerLanguage === 'english' ? 'bengali' : 'english';
      return { ...commonFields, type, frontLanguage };
    }

    const hasSamePartOfSpeech = (other: Word) => other.partOfSpeech === word.partOfSpeech;
    const distractors = drawDistractors({
      answer: word,
      pools: [
        source.knownWords.filter(hasSamePartOfSpeech),
        source.allWords.filter(hasSamePartOfSpeech),
        source.allWords,
      ],
      count: DISTRACTOR_COUNT,
      hasConflict: areWordsConfusable,
      getRandom,
    });
    return {
      ...commonFields,
      type: source.canPlayAudio(word) ? type : 'multipleChoice',
      optionLanguage: answerLanguage,
      ...shuffleOptions([word, ...distractors], word, toUtterance, getRandom),
    };
  });
}
