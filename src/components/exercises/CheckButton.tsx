import { t } from '../../i18n';
import { RaisedButton } from '../ui/RaisedButton';

/** Disabled until the learner has an `answer` to check. */
export function CheckButton<Answer>(props: {
  answer: Answer | null;
  onCheck: (answer: Answer) => void;
}) {
  const { answer, onCheck } = props;
  return (
    <RaisedButton
      label={t('exercises.check')}
      isDisabled={answer === null}
      onPress={() => answer !== null && onCheck(answer)}
    />
  );
}
