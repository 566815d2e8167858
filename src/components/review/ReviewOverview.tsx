import { StyleSheet, View } from 'react-native';

import { FREE_DAILY_ITEMS } from '../../domain/review';
import { useAppNavigation, useSessionLauncher } from '../../hooks/useNavigation';
import { t } from '../../i18n';
import { startReview } from '../../stores/sessionStart';
import { GAP } from '../../theme';
import { CornerAlpona } from '../ui/Alpona';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RaisedButton } from '../ui/RaisedButton';
import { Section } from '../ui/Section';

interface ReviewOverviewProps {
  dueWordCount: number;
  remainingItemCount: number;
}

export function ReviewOverview({ dueWordCount, remainingItemCount }: ReviewOverviewProps) {
  const navigation = useAppNavigation();
  const launchSession = useSessionLauncher();
  const isCapReached = remainingItemCount === 0;
  const allowance = Number.isFinite(remainingItemCount)
    ? t('review.remaining', { remainingItemCount, dailyItemCount: FREE_DAILY_ITEMS })
    : t('review.unlimited');

  return (
    <View style={styles.container}>
      <Card>
        <CornerAlpona size={124} />
        <AppText variant="label" color="accentForeground">
          {t('review.dueToday')}
        </AppText>
        <View
          accessible
          aria-label={t('review.dueCount', { count: dueWordCount })}
          style={styles.count}
        >
          <AppText variant="display" style={styles.number}>
            {dueWordCount}
          </AppText>
          <AppText color="foregroundSecondary">
            {t('review.words', { count: dueWordCount })}
          </AppText>
        </View>
        {isCapReached && <AppText variant="emphasis">{t('review.capTitle')}</AppText>}
        <AppText variant="caption" color="foregroundSecondary" style={styles.allowance}>
          {isCapReached ? t('review.capMessage', { dailyItemCount: FREE_DAILY_ITEMS }) : allowance}
        </AppText>
        {isCapReached ? (
          <RaisedButton
            label={t('common.upgrade')}
            onPress={() => navigation.navigate('Paywall')}
          />
        ) : (
          <RaisedButton
            label={t('review.start')}
            onPress={() => launchSession(startReview('due'))}
          />
        )}
      </Card>
      <Section title={t('review.hardestFirst')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  number: { fontSize: 46, lineHeight: 56 },
  allowance: { marginBottom: 14 },
});
