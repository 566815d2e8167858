import { useEffect, useState } from 'react';

import { gradeChoice } from '../../domain/questions/grading';
import type { ChoiceQuestion } from '../../domain/questions/types';
import { SKIPPED_RESULT } from '../../domain/scoring';
import { useAutoplay } from '../../hooks/useAutoplay';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { AudioControls } from '../ui/AudioButton';
import { TextButton } from '../ui/TextButton';
import { CheckButton } from './CheckButton';
import { describeMeaning } from './describeMeaning';
import { ExerciseLayout } from './ExerciseLayout';
import { findWrongOption, OptionList } from './OptionList';
import { PromptCard } from './PromptCard';
import type { ExerciseProps } from './types';

export function ListeningExercise(props: ExerciseProps<ChoiceQuestion> & { onSkip: () => void }) {
  const { question, result, onSubmit, onContinue, onSkip } = props;
  const { subject } = question;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { isShort } = useScreenSize();
  const hasClip = useServices().audio.hasClip(subject.audioFile);

  const reportFailure = () => onSubmit(SKIPPED_RESULT);
  useAutoplay([subject], reportFailure);
  useEffect(() => {
    if (!hasClip) onSubmit(SKIPPED_RESULT);
  }, [hasClip, onSubmit]);

  const wrongOption = findWrongOption(question, selectedIndex);
  const explanation =
    result?.outcome === 'skipped'
      ? t('feedback.audioFailed')
      : wrongOption && describeMeaning(wrongOption);

  return (
    <ExerciseLayout
      title={t('exercises.listening.title')}
      actions={
        <CheckButton
          answer={selectedIndex}
          onCheck={index => onSubmit(gradeChoice(question, index))}
        />
      }
      feedback={result && { outcome: result.outcome, answers: [subject], explanation }}
      onContinue={onContinue}
    >
      <PromptCard>
        <AudioControls
          text={subject}
          variant={isShort ? 'regular' : 'large'}
          isTextHidden
          onFailure={reportFailure}
        />
        <TextButton
          label={t('exercises.listening.skip')}
          isDisabled={result !== undefined}
          onPress={onSkip}
        />
      </PromptCard>
      <OptionList
        options={question.options}
        language={question.optionLanguage}
        answerIndex={question.answerIndex}
        selectedIndex={selectedIndex}
        isGraded={result !== undefined}
        onSelect={setSelectedIndex}
      />
    </ExerciseLayout>
  );
}
