import { View } from 'react-native';

import { useAppDispatch, useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { finishIntroduction } from '../../stores/sessionProgress';
import { AppText } from '../ui/AppText';
import { DividedCard } from '../ui/Divider';
import { Notice } from '../ui/Notice';
import { RaisedButton } from '../ui/RaisedButton';
import { ScreenBody } from '../ui/Screen';
import { WordListItem } from '../words/WordListItem';

export function LessonIntroduction({ lessonId }: { lessonId: string }) {
  const dispatch = useAppDispatch();
  const course = useCourse();
  const lesson = course.getLesson(lessonId);
  return (
    <ScreenBody
      footer={
        <RaisedButton label={t('common.start')} onPress={() => dispatch(finishIntroduction())} />
      }
    >
      <View>
        <AppText variant="label" color="accentForeground">
          {t('player.newWords', { wordCount: lesson.newWordIds.length })}
        </AppText>
        <AppText role="heading" variant="display">
          {lesson.title}
        </AppText>
        <AppText color="foregroundSecondary">{lesson.goal}</AppText>
      </View>
      <DividedCard>
        {lesson.newWordIds.map(wordId => (
          <WordListItem key={wordId} word={course.getWord(wordId)} />
        ))}
      </DividedCard>
      <Notice icon="bulb-outline" title={lesson.tip.title} message={lesson.tip.text} />
    </ScreenBody>
  );
}
