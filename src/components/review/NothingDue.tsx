import { findNextDueDay, FREE_DAILY_ITEMS } from '../../domain/review';
import { useAppNavigation, useSessionLauncher } from '../../hooks/useNavigation';
import { useSelectorOutsideSession } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectNow, selectReviewableStats, selectWordStats } from '../../stores/selectors';
import { startReview } from '../../stores/sessionStart';
import { RaisedButton } from '../ui/RaisedButton';
import { StatusMessage } from '../ui/StatusMessage';

function describeNextDueDay(nextDueDay: ReturnType<typeof findNextDueDay>): string {
  if (!nextDueDay) return t('review.nothingScheduled');
  const { dayCount, wordCount } = nextDueDay;
  const nearDay = t(dayCount === 0 ? 'review.laterToday' : 'review.tomorrow');
  const when = dayCount > 1 ? t('review.inDays', { dayCount }) : nearDay;
  return t('review.nextDue', { count: wordCount, when });
}

export function NothingDue({ isCapReached }: { isCapReached: boolean }) {
  const navigation = useAppNavigation();
  const launchSession = useSessionLauncher();
  const now = useSelectorOutsideSession(selectNow);
  const reviewableStats = useSelectorOutsideSession(selectReviewableStats);
  const hasStats = Object.keys(useSelectorOutsideSession(selectWordStats)).length > 0;

  if (!hasStats) {
    return (
      <StatusMessage
        icon="leaf-outline"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      >
        <RaisedButton
          label={t('review.openLearn')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Learn' })}
        />
      </StatusMessage>
    );
  }
  if (isCapReached) {
    return (
      <StatusMessage
        icon="hourglass-outline"
        title={t('review.capTitle')}
        message={t('review.capMessage', { dailyItemCount: FREE_DAILY_ITEMS })}
      >
        <RaisedButton label={t('common.upgrade')} onPress={() => navigation.navigate('Paywall')} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="checkmark"
      iconColor="success"
      title={t('review.caughtUp')}
      message={describeNextDueDay(findNextDueDay(reviewableStats, now))}
    >
      {reviewableStats.length > 0 && (
        <RaisedButton
          label={t('review.practiceHardest')}
          tone="neutral"
          onPress={() => launchSession(startReview('hardest'))}
        />
      )}
    </StatusMessage>
  );
}
