import { useAppNavigation, useSessionLauncher } from '../../hooks/useNavigation';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import type { SessionSource } from '../../stores/sessionSlice';
import { startLesson } from '../../stores/sessionStart';
import { RaisedButton } from '../ui/RaisedButton';
import { TextButton } from '../ui/TextButton';

export function SummaryActions({ source, isPassed }: { source: SessionSource; isPassed: boolean }) {
  const course = useCourse();
  const navigation = useAppNavigation();
  const launchSession = useSessionLauncher();

  const leaveSummary = () => {
    // The second tap of a double tap arrives during the closing transition.
    if (!navigation.isFocused()) return;
    if (source.kind !== 'lesson') return navigation.goBack();
    navigation.popTo('UnitDetail', { unitId: course.getLesson(source.lessonId).unitId });
  };

  if (source.kind !== 'lesson' || isPassed) {
    return <RaisedButton label={t('common.continue')} onPress={leaveSummary} />;
  }
  return (
    <>
      <RaisedButton
        label={t('common.retry')}
        onPress={() => launchSession(startLesson(source.lessonId))}
      />
      <TextButton label={t('summary.backToUnit')} onPress={leaveSummary} />
    </>
  );
}
