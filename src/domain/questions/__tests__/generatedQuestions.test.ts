import * as fc from 'fast-check';

import { createSeededRandom } from '../../../../dev/random.fake';
import { createCourse } from '../../../content/course';
import { bundledPack } from '../../../content/generated/bundledPack';
import { createTestPack } from '../../../test-utils/createTestPack';
import { LETTER_GROUPS, REGIONS, type Word } from '../../pack';
import { buildDrillQuestions } from '../drillQuestions';
import { buildReviewQuestions } from '../reviewQuestions';
import type { ChoiceQuestion, Question, Utterance } from '../types';

function buildReview(source: Partial<Parameters<typeof buildReviewQuestions>[0]>, seed = 1) {
  const defaults = { reviewWords: [], knownWords: [], allWords: [], canPlayAudio: () => true };
  return buildReviewQuestions({ ...defaults, ...source }, createSeededRandom(seed));
}

function listChoiceQuestions(questions: Question[]): ChoiceQuestion[] {
  return questions.filter(
    (question): question is ChoiceQuestion =>
      question.type === 'multipleChoice' || question.type === 'listening',
  );
}

/** Asserts that `question` has 4 options and that `isRight` holds only at `answerIndex`. */
function expectOneRightOption(question: ChoiceQuestion, isRight: (option: Utterance) => boolean) {
  expect(question.options).toHaveLength(4);
  expect(question.options.filter(isRight)).toEqual([question.options[question.answerIndex]]);
}

describe('a review session', () => {
  const nouns = createTestPack().words;
  const otherWords = nouns.map((word): Word => ({
    ...word,
    id: `other_${word.id}`,
    script: `${word.script}ও`,
    romanization: `${word.romanization}o`,
    english: `other ${word.english}`,
  }));
  const reviewWords = Array.from({ length: 5 }, () => nouns[0]!);

  function listOptionMeanings(questions: Question[]): Set<string> {
    const options = listChoiceQuestions(questions).flatMap(question => question.options);
    return new Set(options.map(option => option.english));
  }

  test('mixes three types and both directions in 5 items', () => {
    const questions = buildReview({ reviewWords, allWords: nouns });
    expect(questions).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ type: 'flashcard', frontLanguage: 'bengali' }),
        expect.objectContaining({ type: 'flashcard', frontLanguage: 'english' }),
        expect.objectContaining({ type: 'multipleChoice', optionLanguage: 'bengali' }),
        expect.objectContaining({ type: 'multipleChoice', optionLanguage: 'english' }),
        expect.objectContaining({ type: 'listening' }),
      ]),
    );
  });

  test('has no listening question for a word without a clip', () => {
    const questions = buildReview({ reviewWords, allWords: nouns, canPlayAudio: () => false });
    expect(questions.map(question => question.type)).not.toContain('listening');
  });

  test('prefers distractors of the same part of speech', () => {
    const verbs = otherWords.map((word): Word => ({ ...word, partOfSpeech: 'verb' }));
    const questions = buildReview({ reviewWords, allWords: [...verbs, ...nouns] });
    expect(listOptionMeanings(questions)).toEqual(new Set(['tea', 'milk', 'rice', 'sugar']));
  });

  test('prefers distractors that the learner has met', () => {
    const allWords = [...otherWords, ...nouns];
    const questions = buildReview({ reviewWords, knownWords: nouns, allWords });
    expect(listOptionMeanings(questions)).toEqual(new Set(['tea', 'milk', 'rice', 'sugar']));
  });
});

describe.each(REGIONS)('the bundled course in %s', region => {
  const course = createCourse(bundledPack, region);
  const allWords = course.listWords();

  /** An option is right when it is spelled, read or glossed as `word`, or is a synonym of it. */
  function createRightOptionPredicate(word: Word) {
    const scripts = [word, ...word.synonymIds.map(course.getWord)].flatMap(
      ({ script, regionalVariant }) => [script, regionalVariant?.script],
    );
    return (option: Utterance) =>
      scripts.includes(option.script) ||
      option.romanization === word.romanization ||
      option.english === word.english;
  }

  function expectValidReview(reviewWords: Word[], knownWords: Word[], seed: number) {
    const questions = buildReview({ reviewWords, knownWords, allWords }, seed);
    for (const question of listChoiceQuestions(questions)) {
      const word = course.getWord(question.wordIds[0]!);
      expectOneRightOption(question, createRightOptionPredicate(word));
    }
  }

  test('a review question has exactly one right option', () => {
    const wordIdsArbitrary = fc.shuffledSubarray(
      allWords.map(word => word.id),
      { minLength: 1, maxLength: 15 },
    );
    const property = fc.property(wordIdsArbitrary, fc.nat(), (wordIds, seed) => {
      const words = wordIds.map(course.getWord);
      expectValidReview(words, words, seed);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('a review question has one right option when every known word would be right', () => {
    for (const word of allWords) {
      const knownWords = allWords.filter(createRightOptionPredicate(word));
      expectValidReview([word, word, word], knownWords, 1);
    }
  });

  test.each(LETTER_GROUPS)('a %s drill question has exactly one right option', group => {
    const property = fc.property(fc.nat(), seed => {
      const letters = course.listGroupLetters(group);
      const questions = buildDrillQuestions(letters, course, createSeededRandom(seed));
      expect(questions).toHaveLength(10);
      for (const question of questions) {
        const { script, romanization } = question.subject;
        expectOneRightOption(
          question,
          option => option.script === script || option.romanization === romanization,
        );
      }
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
