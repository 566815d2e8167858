import { ChoiceLayout } from './ChoiceLayout';
import { BengaliPrompt, EnglishPrompt } from './PromptCard';
import type { ExerciseProps } from './types';
import type { ChoiceQuestion } from '../../domain/questions/types';
import { useAutoplay } from '../../hooks/useAutoplay';
import { t } from '../../i18n';
import { AudioControls } from '../ui/AudioButton';
import { BengaliText, chooseHeadlineSize } from '../ui/BengaliText';

function buildPrompt({ subject, optionLanguage }: ChoiceQuestion) {
  switch (optionLanguage) {
    case 'english':
      return (
        <>
          <BengaliPrompt text={subject} />
          <AudioControls text={subject} />
        </>
      );
    case 'bengali':
      return <EnglishPrompt english={subject.english} />;
    case 'romanization':
      return (
        <BengaliText size={chooseHeadlineSize(subject.script)} isCentered>
          {subject.script}
        </BengaliText>
      );
  }
}

export function MultipleChoiceExercise(props: ExerciseProps<ChoiceQuestion>) {
  const { subject, optionLanguage } = props.question;
  useAutoplay(optionLanguage === 'english' ? [subject] : []);
  const prompt = buildPrompt(props.question);
  return (
    <ChoiceLayout
      {...props}
      title={t(`exercises.multipleChoice.${optionLanguage}`)}
      renderPrompt={() => prompt}
    />
  );
}
