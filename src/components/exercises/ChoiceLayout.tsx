import { useState, type ReactNode } from 'react';

import { CheckButton } from './CheckButton';
import { describeMeaning } from './describeMeaning';
import { ExerciseLayout } from './ExerciseLayout';
import { findWrongOption, OptionList } from './OptionList';
import { PromptCard } from './PromptCard';
import type { ExerciseProps } from './types';
import { gradeChoice } from '../../domain/questions/grading';
import type { ChoiceQuestion, FillBlankQuestion, Tile } from '../../domain/questions/types';
import { t } from '../../i18n';

interface ChoiceLayoutProps extends ExerciseProps<ChoiceQuestion | FillBlankQuestion> {
  title: string;
  renderPrompt: (selectedOption: Tile | undefined) => ReactNode;
}

/** A prompt and its options, for the exercises that are answered with one choice. */
export function ChoiceLayout(props: ChoiceLayoutProps) {
  const { question, result, onSubmit, onContinue, title, renderPrompt } = props;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const language = question.type === 'fillBlank' ? 'bengali' : question.optionLanguage;

  const explainOutcome = () => {
    if (result?.outcome === 'skipped') return t('feedback.audioFailed');
    const wrongOption = findWrongOption<Tile>(question, selectedIndex);
    if (!wrongOption) return undefined;
    return language === 'romanization'
      ? t('feedback.wrongReading', { romanization: wrongOption.romanization })
      : describeMeaning(wrongOption);
  };

  return (
    <ExerciseLayout
      title={title}
      actions={
        <CheckButton
          answer={selectedIndex}
          onCheck={index => onSubmit(gradeChoice(question, index))}
        />
      }
      feedback={
        result && {
          outcome: result.outcome,
          answers: [question.subject],
          highlightedIndex: question.type === 'fillBlank' ? question.gapIndex : undefined,
          explanation: explainOutcome(),
        }
      }
      onContinue={onContinue}
    >
      <PromptCard>
        {renderPrompt(selectedIndex === null ? undefined : question.options[selectedIndex])}
      </PromptCard>
      <OptionList
        options={question.options}
        language={language}
        answerIndex={question.answerIndex}
        selectedIndex={selectedIndex}
        isGraded={result !== undefined}
        onSelect={setSelectedIndex}
      />
    </ExerciseLayout>
  );
}
