import { useState } from 'react';

import { gradeChoice } from '../../domain/questions/grading';
import type { ChoiceQuestion } from '../../domain/questions/types';
import { useAutoplay } from '../../hooks/useAutoplay';
import { t } from '../../i18n';
import { AudioControls } from '../ui/AudioButton';
import { BengaliText, chooseHeadlineSize } from '../ui/BengaliText';
import { CheckButton } from './CheckButton';
import { describeMeaning } from './describeMeaning';
import { ExerciseLayout } from './ExerciseLayout';
import { findWrongOption, OptionList } from './OptionList';
import { BengaliPrompt, EnglishPrompt, PromptCard } from './PromptCard';
import type { ExerciseProps } from './types';

export function MultipleChoiceExercise(props: ExerciseProps<ChoiceQuestion>) {
  const { question, result, onSubmit, onContinue } = props;
  const { subject, optionLanguage } = question;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  useAutoplay(optionLanguage === 'english' ? [subject] : []);

  const wrongOption = findWrongOption(question, selectedIndex);
  const explanation =
    wrongOption &&
    (optionLanguage === 'romanization'
      ? t('feedback.wrongReading', { romanization: wrongOption.romanization })
      : describeMeaning(wrongOption));

  return (
    <ExerciseLayout
      title={t(`exercises.multipleChoice.${optionLanguage}`)}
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
        {optionLanguage === 'english' && (
          <>
            <BengaliPrompt text={subject} />
            <AudioControls text={subject} />
          </>
        )}
        {optionLanguage === 'bengali' && <EnglishPrompt english={subject.english} />}
        {optionLanguage === 'romanization' && (
          <BengaliText size={chooseHeadlineSize(subject.script)} isCentered>
            {subject.script}
          </BengaliText>
        )}
      </PromptCard>
      <OptionList
        options={question.options}
        language={optionLanguage}
        answerIndex={question.answerIndex}
        selectedIndex={selectedIndex}
        isGraded={result !== undefined}
        onSelect={setSelectedIndex}
      />
    </ExerciseLayout>
  );
}
