import type { WordStat } from '../../domain/records';
import { countDaysUntilDue } from '../../domain/review';
import { isDue } from '../../domain/scheduling';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectNow, selectWordStats } from '../../stores/selectors';
import { addWordToReview } from '../../stores/words';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { RaisedButton } from '../ui/RaisedButton';
import { Section } from '../ui/Section';
import { Statistic, StatisticsCard } from '../ui/Statistic';

function describeNextReview(stat: WordStat, now: Date): string {
  const dayCount = countDaysUntilDue(stat, now);
  return dayCount <= 0 ? t('wordDetail.today') : t('wordDetail.days', { count: dayCount });
}

function ReviewAction({ wordId, isInReview }: { wordId: string; isInReview: boolean }) {
  const dispatch = useAppDispatch();
  if (isInReview) return <Notice tone="success" title={t('wordDetail.inReview')} />;
  return (
    <RaisedButton
      label={t('wordDetail.addToReview')}
      icon="add"
      tone="neutral"
      onPress={() => dispatch(addWordToReview(wordId))}
    />
  );
}

export function WordProgress({ wordId, isAccessible }: { wordId: string; isAccessible: boolean }) {
  const navigation = useAppNavigation();
  const now = useAppSelector(selectNow);
  const stat = useAppSelector(state => selectWordStats(state)[wordId]);
  return (
    <Section title={t('wordDetail.progress')}>
      {stat ? (
        <StatisticsCard>
          <Statistic label={t('wordDetail.seen')} value={stat.seen} />
          <Statistic label={t('wordDetail.correct')} value={stat.correct} />
          <Statistic label={t('wordDetail.wrong')} value={stat.wrong} />
          {isAccessible && (
            <Statistic label={t('wordDetail.nextReview')} value={describeNextReview(stat, now)} />
          )}
        </StatisticsCard>
      ) : (
        <AppText color="foregroundSecondary">{t('wordDetail.notPracticed')}</AppText>
      )}
      {isAccessible ? (
        <ReviewAction wordId={wordId} isInReview={stat !== undefined && isDue(stat, now)} />
      ) : (
        <>
          <Notice icon="lock-closed" message={t('wordDetail.premiumHint')} />
          <RaisedButton
            label={t('common.upgrade')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </>
      )}
    </Section>
  );
}
