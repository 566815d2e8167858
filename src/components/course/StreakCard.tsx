import { View } from 'react-native';

import { listWeekDates, type DateKey } from '../../domain/dates';
import { isStreakDay } from '../../domain/streak';
import { useSelectorOutsideSession, useSetting } from '../../hooks/useStore';
import { t } from '../../i18n';
import {
  selectDailyActivity,
  selectIsGoalMet,
  selectSecondsToday,
  selectStreak,
  selectToday,
} from '../../stores/selectors';
import { createStyles, FONT_FAMILIES, RADIUS } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';

function WeekRow({ today }: { today: DateKey }) {
  const styles = useStyles();
  const activity = useSelectorOutsideSession(selectDailyActivity);
  const dayNames = t('learn.weekdays', { returnObjects: true });
  return (
    <View style={styles.week}>
      {listWeekDates(today).map((date, index) => {
        const isPracticed = isStreakDay(activity, date);
        const dayName = dayNames[index] ?? '';
        return (
          <View
            key={date}
            accessible
            aria-label={t(isPracticed ? 'learn.dayPracticed' : 'learn.dayNotPracticed', {
              dayName,
            })}
            style={[styles.dayRing, date === today && styles.todayRing]}
          >
            <View style={[styles.day, isPracticed && styles.practicedDay]}>
              <AppText
                variant="label"
                color={isPracticed ? 'onAccent' : 'foregroundSecondary'}
                maxFontSizeMultiplier={1.4}
                style={styles.dayInitial}
              >
                {dayName.charAt(0)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function StreakCard() {
  const styles = useStyles();
  const today = useSelectorOutsideSession(selectToday);
  const streak = useSelectorOutsideSession(selectStreak);
  const secondsToday = useSelectorOutsideSession(selectSecondsToday);
  const isGoalMet = useSelectorOutsideSession(selectIsGoalMet);
  const goalMinutes = useSetting('dailyGoalMinutes');

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <View style={styles.total}>
          <Icon name={streak > 0 ? 'flame' : 'flame-outline'} size={22} color="accentForeground" />
          <AppText variant="caption" color="foregroundSecondary" style={styles.totalText}>
            <AppText variant="title">{streak}</AppText> {t('learn.dayStreak')}
          </AppText>
        </View>
        <View style={styles.total}>
          {isGoalMet && <Icon name="checkmark-circle" size={18} color="success" />}
          <AppText variant="caption" color="foregroundSecondary">
            <AppText variant="caption" style={styles.minutes}>
              {Math.floor(secondsToday / 60)}
            </AppText>{' '}
            {t('learn.minutesToday', { goalMinutes })}
          </AppText>
        </View>
      </View>
      <View style={styles.total}>
        <ProgressBar
          progress={secondsToday / (goalMinutes * 60)}
          color={isGoalMet ? 'success' : 'accent'}
        />
      </View>
      <WeekRow today={today} />
    </Card>
  );
}

const useStyles = createStyles(palette => ({
  card: { gap: 7, paddingVertical: 12 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  total: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  totalText: { lineHeight: 28 },
  minutes: { fontFamily: FONT_FAMILIES.sansBold },
  week: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -4 },
  dayRing: {
    padding: 2,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.cardBackground,
  },
  todayRing: { borderColor: palette.accentForeground },
  day: {
    width: 29,
    height: 29,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.controlBackground,
  },
  practicedDay: { backgroundColor: palette.accent },
  dayInitial: { letterSpacing: 0 },
}));
