import { View } from 'react-native';

import type { Lesson } from '../../domain/pack';
import { findPreviousLesson, getLessonState } from '../../domain/unlocking';
import { useSessionLauncher } from '../../hooks/useNavigation';
import { useCourse, useSelectorOutsideSession } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectLessonProgress } from '../../stores/selectors';
import { startLesson } from '../../stores/sessionStart';
import { createStyles, GAP, RADIUS, ROUND_BUTTON_STYLE } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RaisedSurface } from '../ui/RaisedSurface';

const SECONDS_PER_EXERCISE = 25;
const TONES = { locked: 'locked', available: 'current', completed: 'neutral' } as const;

export function LessonCard({ lesson, isAccessible }: { lesson: Lesson; isAccessible: boolean }) {
  const styles = useStyles();
  const course = useCourse();
  const launchSession = useSessionLauncher();
  const progressTable = useSelectorOutsideSession(selectLessonProgress);
  const state = getLessonState(course.lessons, lesson.id, progressTable);

  const describeLesson = () => {
    const bestScore = progressTable[lesson.id]?.bestScore;
    const previousLesson = findPreviousLesson(course.lessons, lesson.id);
    if (!isAccessible) return t('common.premium');
    if (state === 'locked' && previousLesson) {
      const unitOrder = course.getUnit(previousLesson.unitId).order;
      return t('unit.locked', { unitOrder, lessonOrder: previousLesson.order });
    }
    if (bestScore !== undefined) {
      return t(state === 'completed' ? 'unit.completed' : 'unit.attempted', { bestScore });
    }
    const minutes = Math.round((lesson.exerciseIds.length * SECONDS_PER_EXERCISE) / 60);
    return t('unit.available', { wordCount: lesson.newWordIds.length, minutes });
  };
  const description = describeLesson();

  return (
    <RaisedSurface
      aria-label={t('unit.lessonLabel', { order: lesson.order, title: lesson.title, description })}
      disabled={isAccessible && state === 'locked'}
      onPress={() => launchSession(startLesson(lesson.id))}
      tone={TONES[state]}
      radius={RADIUS.button}
      contentStyle={styles.content}
    >
      <View style={[styles.marker, styles[state]]}>
        {state === 'completed' && <Icon name="checkmark" size={22} color="success" />}
        {state === 'available' && <Icon name="play" size={18} color="onAccent" />}
        {state === 'locked' && (
          <AppText variant="heading" color="foregroundSecondary" maxFontSizeMultiplier={1.4}>
            {lesson.order}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText
          variant="heading"
          color={state === 'locked' ? 'foregroundSecondary' : 'foreground'}
        >
          {lesson.title}
        </AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {description}
        </AppText>
      </View>
      {!isAccessible && <Icon name="lock-closed" size={18} color="accentForeground" />}
    </RaisedSurface>
  );
}

const useStyles = createStyles(palette => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: GAP, padding: 13 },
  text: { flex: 1 },
  marker: {
    ...ROUND_BUTTON_STYLE,
    borderWidth: 1,
  },
  completed: { borderColor: palette.successOutline, backgroundColor: palette.successContainer },
  available: { borderColor: palette.accent, backgroundColor: palette.accent },
  locked: { borderColor: palette.outline, backgroundColor: palette.cardBackground },
}));
