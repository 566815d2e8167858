import { StyleSheet, View } from 'react-native';

import { countCompletedLessons, isUnitAccessible } from '../../domain/unlocking';
import type { ScreenProps } from '../../hooks/useNavigation';
import { useCourse, useSelectorOutsideSession } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectIsPremium, selectLessonProgress } from '../../stores/selectors';
import { GAP } from '../../theme';
import { LessonCard } from '../course/LessonCard';
import { AppText } from '../ui/AppText';
import { BengaliText } from '../ui/BengaliText';
import { ProgressBar } from '../ui/ProgressBar';
import { RaisedButton } from '../ui/RaisedButton';
import { Screen, ScreenBody } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function UnitDetailScreen({ route, navigation }: ScreenProps<'UnitDetail'>) {
  const course = useCourse();
  const progress = useSelectorOutsideSession(selectLessonProgress);
  const isPremium = useSelectorOutsideSession(selectIsPremium);
  const unit = course.getUnit(route.params.unitId);
  const nextUnit = course.units[course.units.indexOf(unit) + 1];
  const lessons = course.listUnitLessons(unit.id);
  const completedCount = countCompletedLessons(lessons, progress);
  const isCompleted = completedCount === lessons.length;

  const nextUnitButton = isCompleted && nextUnit && (
    <RaisedButton
      label={t('unit.next', { order: nextUnit.order })}
      onPress={() => {
        if (isUnitAccessible(nextUnit, isPremium))
          navigation.replace('UnitDetail', { unitId: nextUnit.id });
        else navigation.navigate('Paywall');
      }}
    />
  );

  return (
    <Screen backdrop="alpona">
      <StackHeader />
      <ScreenBody footer={nextUnitButton}>
        <View style={styles.titles}>
          <AppText variant="label" color="accentForeground">
            {t('common.unit', { order: unit.order })}
          </AppText>
          <BengaliText size="large" color="accentForeground">
            {unit.bengaliTitle.script}
          </BengaliText>
          <AppText role="heading" variant="display">
            {unit.title}
          </AppText>
          <AppText color="foregroundSecondary" style={styles.description}>
            {unit.description}
          </AppText>
        </View>
        <View style={styles.progress}>
          <ProgressBar
            progress={completedCount / lessons.length}
            color={isCompleted ? 'success' : 'accent'}
          />
          <AppText variant="caption" color="foregroundSecondary">
            {t('unit.progress', { completedCount, lessonCount: lessons.length })}
          </AppText>
        </View>
        {lessons.map(lesson => (
          <LessonCard
            key={lesson.id}
            lesson={lesson}
            isAccessible={isUnitAccessible(unit, isPremium)}
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { paddingTop: 8 },
  description: { marginTop: 4 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginBottom: 4 },
});
