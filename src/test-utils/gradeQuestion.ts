import type { BengaliString } from '../domain/pack';
import {
  gradeChoice,
  gradeDialogue,
  gradeFlashcard,
  gradeMatching,
  gradeSentenceBuilding,
} from '../domain/questions/grading';
import type { Question, SentenceBuildingQuestion } from '../domain/questions/types';
import type { QuestionResult } from '../domain/scoring';
import { splitTokens } from '../domain/sentences';

function findOptionIndex(options: BengaliString[], script: string, isCorrect: boolean): number {
  return options.findIndex(option => (option.script === script) === isCorrect);
}

function listTileIndexes({ subject, placedTiles, bankTiles }: SentenceBuildingQuestion): number[] {
  const tileIndexes: number[] = [];
  for (const { text } of splitTokens(subject.script).slice(placedTiles.length)) {
    tileIndexes.push(
      bankTiles.findIndex((tile, index) => tile.script === text && !tileIndexes.includes(index)),
    );
  }
  return tileIndexes;
}

/**
 * Grades a right or a wrong answer with the app's grading. The answer is chosen from the text of
 * the question, never from `answerIndex` or `answerTiles`, so a wrong answer key fails.
 */
export function gradeQuestion(question: Question, isCorrect: boolean): QuestionResult {
  switch (question.type) {
    case 'flashcard':
      return gradeFlashcard(question, isCorrect);
    case 'multipleChoice':
    case 'listening':
      return gradeChoice(
        question,
        findOptionIndex(question.options, question.subject.script, isCorrect),
      );
    case 'fillBlank': {
      const { text } = splitTokens(question.subject.script)[question.gapIndex]!;
      return gradeChoice(question, findOptionIndex(question.options, text, isCorrect));
    }
    case 'sentenceBuilding':
      return gradeSentenceBuilding(question, isCorrect ? listTileIndexes(question) : []);
    case 'matching':
      return gradeMatching(question, isCorrect ? [] : [question.bengaliItems[0]!.wordId]);
    case 'dialogue':
      return gradeDialogue(
        question,
        question.replies.map(({ options, lineIndex }) =>
          findOptionIndex(options, question.lines[lineIndex]!.script, isCorrect),
        ),
      );
  }
}
