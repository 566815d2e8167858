import type { Question, Utterance } from '../../domain/questions/types';
import type { QuestionResult } from '../../domain/scoring';

export interface ExerciseProps<QuestionType extends Question> {
  question: QuestionType;
  /** Undefined until the question is answered. */
  result: QuestionResult | undefined;
  onSubmit: (result: QuestionResult) => void;
  onContinue: () => void;
}

export interface Feedback {
  outcome: QuestionResult['outcome'];
  /** Replaces the outcome's usual title. */
  title?: string;
  answers: Utterance[];
  /** The token of the answer that the question turned on. */
  highlightedIndex?: number;
  /** May mark romanization with asterisks. */
  explanation?: string;
}
