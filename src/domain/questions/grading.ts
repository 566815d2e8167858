import type { QuestionResult } from '../scoring';
import type {
  ChoiceQuestion,
  DialogueQuestion,
  FillBlankQuestion,
  FlashcardQuestion,
  MatchingQuestion,
  SentenceBuildingQuestion,
} from './types';

function createResult(isCorrect: boolean, wordIds: string[]): QuestionResult {
  return isCorrect
    ? { outcome: 'correct', correctWordIds: wordIds, wrongWordIds: [] }
    : { outcome: 'wrong', correctWordIds: [], wrongWordIds: wordIds };
}

/** For questions with several parts. Each word is marked once, and a wrong answer prevails. */
function createPartialResult(
  isCorrect: boolean,
  wordIds: string[],
  wrongWordIds: string[],
): QuestionResult {
  return {
    outcome: isCorrect ? 'correct' : 'wrong',
    correctWordIds: [...new Set(wordIds)].filter(wordId => !wrongWordIds.includes(wordId)),
    wrongWordIds: [...new Set(wrongWordIds)],
  };
}

export function gradeFlashcard(question: FlashcardQuestion, isKnown: boolean): QuestionResult {
  return createResult(isKnown, question.wordIds);
}

export function gradeChoice(
  question: ChoiceQuestion | FillBlankQuestion,
  selectedOptionIndex: number,
): QuestionResult {
  return createResult(selectedOptionIndex === question.answerIndex, question.wordIds);
}

/**
 * Returns the first position at which the chosen tiles differ from the answer, or null when they
 * spell it. Tiles are compared by text, so duplicates are interchangeable.
 */
export function findTileMismatch(question: SentenceBuildingQuestion, tileIndexes: number[]) {
  const tileCount = Math.max(tileIndexes.length, question.answerTiles.length);
  const selectedTiles = tileIndexes.map(tileIndex => question.bankTiles[tileIndex]);
  for (let index = 0; index < tileCount; index += 1) {
    const selectedTile = selectedTiles[index];
    const expectedTile = question.answerTiles[index];
    if (selectedTile?.script !== expectedTile?.script) return { index, selectedTile, expectedTile };
  }
  return null;
}

export function gradeSentenceBuilding(
  question: SentenceBuildingQuestion,
  tileIndexes: number[],
): QuestionResult {
  return createResult(findTileMismatch(question, tileIndexes) === null, question.wordIds);
}

/** `mismatchedWordIds` holds the Bengali word of each wrong pairing. */
export function gradeMatching(
  question: MatchingQuestion,
  mismatchedWordIds: string[],
): QuestionResult {
  const wordIds = question.bengaliItems.map(item => item.wordId);
  return createPartialResult(mismatchedWordIds.length === 0, wordIds, mismatchedWordIds);
}

/** `selectedOptionIndexes` holds the first choice for each reply. */
export function gradeDialogue(
  question: DialogueQuestion,
  selectedOptionIndexes: number[],
): QuestionResult {
  const wrongReplies = question.replies.filter(
    (reply, index) => reply.answerIndex !== selectedOptionIndexes[index],
  );
  return createPartialResult(
    wrongReplies.length === 0,
    question.replies.flatMap(reply => reply.wordIds),
    wrongReplies.flatMap(reply => reply.wordIds),
  );
}
