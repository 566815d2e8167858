import type { Letter } from '../pack';
import type { PackLookup } from '../pack/lookup';
import { drawDistractors, shuffleItems, type RandomSource } from '../random';
import type { ChoiceQuestion, Utterance } from './types';
import { shuffleOptions, toUtterance } from './utterances';

const LETTER_QUESTION_COUNT = 7;
const WORD_QUESTION_COUNT = 3;
const DISTRACTOR_COUNT = 3;

export function letterToUtterance(letter: Letter): Utterance {
  const { glyph, sound, hint, audioFile } = letter;
  return { script: glyph, romanization: sound, english: hint, audioFile };
}

function haveSameReading(first: Utterance, second: Utterance): boolean {
  return first.romanization === second.romanization || first.script === second.script;
}

function buildReadingQuestions(pool: Utterance[], count: number, getRandom: RandomSource) {
  return shuffleItems(pool, getRandom)
    .slice(0, count)
    .map((subject): ChoiceQuestion => {
      const distractors = drawDistractors({
        answer: subject,
        pools: [pool],
        count: DISTRACTOR_COUNT,
        hasConflict: haveSameReading,
        getRandom,
      });
      return {
        type: 'multipleChoice',
        wordIds: [],
        subject,
        optionLanguage: 'romanization',
        ...shuffleOptions([subject, ...distractors], subject, toUtterance, getRandom),
      };
    });
}

/** Asks how some of `letters` are read, then how some of their words are. */
export function buildDrillQuestions(
  letters: Letter[],
  lookup: PackLookup,
  getRandom: RandomSource,
) {
  const wordIds = [...new Set(letters.map(letter => letter.wordId))];
  const words = wordIds.map(wordId => toUtterance(lookup.getWord(wordId)));
  return [
    ...buildReadingQuestions(letters.map(letterToUtterance), LETTER_QUESTION_COUNT, getRandom),
    ...buildReadingQuestions(words, WORD_QUESTION_COUNT, getRandom),
  ];
}
