import {
  findTileMismatch,
  gradeChoice,
  gradeDialogue,
  gradeFlashcard,
  gradeMatching,
  gradeSentenceBuilding,
} from '../grading';
import type {
  ChoiceQuestion,
  DialogueQuestion,
  FlashcardQuestion,
  MatchingQuestion,
  SentenceBuildingQuestion,
} from '../types';

const createText = (script: string) => ({ script, romanization: '', english: '', audioFile: '' });

const CORRECT_RESULT = { outcome: 'correct', correctWordIds: ['cha'], wrongWordIds: [] };
const WRONG_RESULT = { outcome: 'wrong', correctWordIds: [], wrongWordIds: ['cha'] };

test.each([
  [true, CORRECT_RESULT],
  [false, WRONG_RESULT],
])('a flashcard self-graded %s counts as that answer', (isKnown, expectedResult) => {
  const question: FlashcardQuestion = {
    type: 'flashcard',
    wordIds: ['cha'],
    subject: createText('চা'),
    frontLanguage: 'bengali',
  };
  expect(gradeFlashcard(question, isKnown)).toEqual(expectedResult);
});

test.each([
  [1, CORRECT_RESULT],
  [0, WRONG_RESULT],
])('choosing option %i marks only the word under test', (optionIndex, expectedResult) => {
  const question: ChoiceQuestion = {
    type: 'multipleChoice',
    wordIds: ['cha'],
    subject: createText('চা'),
    options: ['দুধ', 'চা'].map(createText),
    answerIndex: 1,
    optionLanguage: 'bengali',
  };
  expect(gradeChoice(question, optionIndex)).toEqual(expectedResult);
});

describe('sentence building', () => {
  const question: SentenceBuildingQuestion = {
    type: 'sentenceBuilding',
    wordIds: ['aste'],
    subject: createText('আস্তে আস্তে বলুন'),
    placedTiles: [],
    bankTiles: ['আস্তে', 'বলুন', 'আস্তে', 'চা'].map(createText),
    answerTiles: ['আস্তে', 'আস্তে', 'বলুন'].map(createText),
  };

  test.each([[[0, 2, 1]], [[2, 0, 1]]])('accepts duplicate tiles in the order %j', tileIndexes => {
    expect(gradeSentenceBuilding(question, tileIndexes).outcome).toBe('correct');
  });

  test.each([
    ['another order', [1, 0, 2]],
    ['a missing tile', [0, 2]],
    ['an extra tile', [0, 2, 1, 3]],
  ])('rejects %s', (_, tileIndexes) => {
    expect(gradeSentenceBuilding(question, tileIndexes).outcome).toBe('wrong');
  });

  test('reports the first tile that differs', () => {
    expect(findTileMismatch(question, [0, 3, 2])).toMatchObject({
      index: 1,
      selectedTile: { script: 'চা' },
      expectedTile: { script: 'আস্তে' },
    });
  });
});

describe('matching', () => {
  const wordIds = ['cha', 'dudh', 'bhat', 'chini', 'dal'];
  const items = wordIds.map(wordId => ({ ...createText(wordId), wordId }));
  const question: MatchingQuestion = { type: 'matching', bengaliItems: items, englishItems: items };

  test('is correct without a mismatch', () => {
    expect(gradeMatching(question, []).outcome).toBe('correct');
  });

  test('marks a word that is mismatched twice as wrong once', () => {
    expect(gradeMatching(question, ['dudh', 'dudh'])).toEqual({
      outcome: 'wrong',
      correctWordIds: ['cha', 'bhat', 'chini', 'dal'],
      wrongWordIds: ['dudh'],
    });
  });
});

describe('a dialogue', () => {
  function createDialogue(replyWordIds: string[][]): DialogueQuestion {
    const options = ['হ্যাঁ', 'না'].map(createText);
    const replies = replyWordIds.map((wordIds, lineIndex) => ({
      lineIndex,
      intent: 'Agree',
      wordIds,
      options,
      answerIndex: 0,
    }));
    return { type: 'dialogue', setting: 'At home', lines: [], replies };
  }

  test('is correct when every first reply is', () => {
    expect(gradeDialogue(createDialogue([['cha'], []]), [0, 0])).toEqual(CORRECT_RESULT);
  });

  test('with 2 of 3 replies right is wrong and marks only the word of the wrong reply', () => {
    expect(gradeDialogue(createDialogue([['cha'], ['dudh'], ['bhat']]), [0, 1, 0])).toEqual({
      outcome: 'wrong',
      correctWordIds: ['cha', 'bhat'],
      wrongWordIds: ['dudh'],
    });
  });

  test('is wrong when the wrong reply tests no word', () => {
    expect(gradeDialogue(createDialogue([['cha'], []]), [0, 1]).outcome).toBe('wrong');
  });

  test('marks a word that one reply gets right and another wrong only as wrong', () => {
    expect(gradeDialogue(createDialogue([['cha'], ['cha']]), [0, 1])).toEqual(WRONG_RESULT);
  });
});
