import { useEffect } from 'react';

import { ChoiceLayout } from './ChoiceLayout';
import type { ExerciseProps } from './types';
import type { ChoiceQuestion } from '../../domain/questions/types';
import { SKIPPED_RESULT } from '../../domain/scoring';
import { useAutoplay } from '../../hooks/useAutoplay';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { AudioControls } from '../ui/AudioButton';
import { TextButton } from '../ui/TextButton';

export function ListeningExercise({
  onSkip,
  ...props
}: ExerciseProps<ChoiceQuestion> & { onSkip: () => void }) {
  const { question, result, onSubmit } = props;
  const { subject } = question;
  const { isShort } = useScreenSize();
  const hasClip = useServices().audio.hasClip(subject.audioFile);

  const reportFailure = () => onSubmit(SKIPPED_RESULT);
  useAutoplay([subject], reportFailure);
  useEffect(() => {
    if (!hasClip) onSubmit(SKIPPED_RESULT);
  }, [hasClip, onSubmit]);

  const prompt = (
    <>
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
    </>
  );
  return (
    <ChoiceLayout {...props} title={t('exercises.listening.title')} renderPrompt={() => prompt} />
  );
}
