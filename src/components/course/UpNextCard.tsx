import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '../../domain/pack';
import { isUnitAccessible } from '../../domain/unlocking';
import { useAppNavigation, useSessionLauncher } from '../../hooks/useNavigation';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { startLesson } from '../../stores/sessionStart';
import { RADIUS, usePalette } from '../../theme';
import { CornerAlpona } from '../ui/Alpona';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { RaisedButton } from '../ui/RaisedButton';

interface FeaturedCardProps {
  label: string;
  title: string;
  actionLabel: string;
  actionIcon: IconName;
  onPress: () => void;
}

function FeaturedCard({ label, title, actionLabel, actionIcon, onPress }: FeaturedCardProps) {
  const palette = usePalette();
  const { isNarrow } = useScreenSize();
  return (
    <LinearGradient
      colors={[palette.featureStart, palette.featureEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <CornerAlpona size={isNarrow ? 116 : 176} color="featureAccent" />
      <AppText variant="label" color="featureLabel">
        {label}
      </AppText>
      <AppText variant="title" color="onFeature" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.buttonRow}>
        <RaisedButton
          label={actionLabel}
          icon={actionIcon}
          tone="feature"
          onPress={onPress}
          style={styles.button}
        />
      </View>
    </LinearGradient>
  );
}

interface UpNextCardProps {
  /** Undefined once the course is complete. */
  lesson: Lesson | undefined;
  isPremium: boolean;
}

export function UpNextCard({ lesson, isPremium }: UpNextCardProps) {
  const course = useCourse();
  const navigation = useAppNavigation();
  const launchSession = useSessionLauncher();

  if (!lesson) {
    return (
      <FeaturedCard
        label={t('learn.courseComplete')}
        title={t('learn.keepFresh')}
        actionLabel={t('learn.openReview')}
        actionIcon="refresh"
        onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
      />
    );
  }

  const unit = course.getUnit(lesson.unitId);
  const isAccessible = isUnitAccessible(unit, isPremium);
  const startLabel = t(lesson === course.lessons[0] ? 'common.start' : 'common.continue');
  return (
    <FeaturedCard
      label={t('learn.upNext', { unitOrder: unit.order, lessonOrder: lesson.order })}
      title={lesson.title}
      actionLabel={isAccessible ? startLabel : t('learn.unlock')}
      actionIcon={isAccessible ? 'play' : 'lock-closed'}
      onPress={() => launchSession(startLesson(lesson.id))}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, paddingBottom: 14, gap: 2, borderRadius: RADIUS.card, overflow: 'hidden' },
  title: { marginRight: 40 },
  buttonRow: { flexDirection: 'row', marginTop: 8 },
  button: { minWidth: 150, maxWidth: '100%' },
});
