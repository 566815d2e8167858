import { useCallback } from 'react';

import { DialogueExercise } from './DialogueExercise';
import { FillBlankExercise } from './FillBlankExercise';
import { FlashcardExercise } from './FlashcardExercise';
import { ListeningExercise } from './ListeningExercise';
import { MatchingExercise } from './MatchingExercise';
import { MultipleChoiceExercise } from './MultipleChoiceExercise';
import { SentenceBuildingExercise } from './SentenceBuildingExercise';
import type { Question } from '../../domain/questions/types';
import type { QuestionResult } from '../../domain/scoring';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { continueSession, skipListening, submitResult } from '../../stores/sessionProgress';

interface CurrentExerciseProps {
  question: Question;
  questionIndex: number;
}

/** Chooses the component for `question` and connects it to the session. */
export function CurrentExercise({ question, questionIndex }: CurrentExerciseProps) {
  const dispatch = useAppDispatch();
  const result = useAppSelector(state => state.session?.results[questionIndex]);
  const onSubmit = useCallback(
    (newResult: QuestionResult) => dispatch(submitResult(questionIndex, newResult)),
    [dispatch, questionIndex],
  );
  const props = { result, onSubmit, onContinue: () => dispatch(continueSession(questionIndex)) };

  switch (question.type) {
    case 'flashcard':
      return <FlashcardExercise {...props} question={question} />;
    case 'multipleChoice':
      return <MultipleChoiceExercise {...props} question={question} />;
    case 'listening':
      return (
        <ListeningExercise
          {...props}
          question={question}
          onSkip={() => dispatch(skipListening(questionIndex))}
        />
      );
    case 'sentenceBuilding':
      return <SentenceBuildingExercise {...props} question={question} />;
    case 'fillBlank':
      return <FillBlankExercise {...props} question={question} />;
    case 'matching':
      return <MatchingExercise {...props} question={question} />;
    case 'dialogue':
      return <DialogueExercise {...props} question={question} />;
  }
}
