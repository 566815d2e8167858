import { Fragment, useDeferredValue, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { countCompletedLessons, isUnitAccessible } from '../../domain/unlocking';
import { useCourse, useSelectorOutsideSession } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectIsPremium, selectLessonProgress, selectNextLesson } from '../../stores/selectors';
import { COLUMN_STYLE, GAP, SCREEN_MARGIN } from '../../theme';
import { StreakCard } from '../course/StreakCard';
import { UnitCard } from '../course/UnitCard';
import { UpNextCard } from '../course/UpNextCard';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/StackHeader';

/** Below this height, in units of the text size, a pinned streak card would crowd the list. */
const MIN_PINNED_HEIGHT = 540;
/** No unit card is shorter, so this gives an upper bound on the cards that fill the window. */
const MIN_CARD_HEIGHT = 80;

export function LearnScreen() {
  const course = useCourse();
  const progress = useSelectorOutsideSession(selectLessonProgress);
  const nextLesson = useSelectorOutsideSession(selectNextLesson);
  const isPremium = useSelectorOutsideSession(selectIsPremium);
  const scrollRef = useRef<ScrollView>(null);
  const { height, fontScale } = useWindowDimensions();
  const isStreakPinned = height / fontScale >= MIN_PINNED_HEIGHT;

  // The card for the next lesson precedes the current unit, and the list opens at that card.
  const currentUnitIndex = course.units.findIndex(unit => unit.id === nextLesson?.unitId);
  const upNextIndex = currentUnitIndex > 1 ? currentUnitIndex : 0;
  const scrollToUpNext = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({
      y: upNextIndex === 0 ? 0 : nativeEvent.layout.y,
      animated: false,
    });

  // The cards below the window mount after the first frame.
  const isFirstFrameShown = useDeferredValue(true, false);
  const units = isFirstFrameShown
    ? course.units
    : course.units.slice(0, upNextIndex + Math.ceil(height / MIN_CARD_HEIGHT));

  return (
    <Screen>
      <TabHeader title={t('tabs.Learn')} />
      {isStreakPinned && (
        <View style={styles.pinned}>
          <StreakCard />
        </View>
      )}
      <ScrollView ref={scrollRef} contentContainerStyle={styles.list}>
        {!isStreakPinned && <StreakCard />}
        {units.map((unit, index) => {
          const lessons = course.listUnitLessons(unit.id);
          return (
            <Fragment key={unit.id}>
              {index === upNextIndex && (
                <View onLayout={scrollToUpNext}>
                  <UpNextCard lesson={nextLesson} isPremium={isPremium} />
                </View>
              )}
              <UnitCard
                unit={unit}
                completedCount={countCompletedLessons(lessons, progress)}
                lessonCount={lessons.length}
                isCurrent={index === currentUnitIndex}
                isAccessible={isUnitAccessible(unit, isPremium)}
              />
            </Fragment>
          );
        })}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { ...COLUMN_STYLE, paddingBottom: GAP },
  list: { ...COLUMN_STYLE, gap: GAP, paddingBottom: SCREEN_MARGIN },
});
