import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreStatistic } from './ScoreStatistic';
import { SummaryActions } from './SummaryActions';
import { SummaryEmblem } from './SummaryEmblem';
import {
  calculateScore,
  countOutcome,
  listMissedWordIds,
  PASSING_SCORE,
} from '../../domain/scoring';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector, useCourse, useSetting } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectStreak } from '../../stores/selectors';
import type { Session } from '../../stores/sessionSlice';
import { playChime } from '../../stores/speech';
import { AppText } from '../ui/AppText';
import { BengaliText, chooseHeadlineSize } from '../ui/BengaliText';
import { DividedCard } from '../ui/Divider';
import { Notice } from '../ui/Notice';
import { ScreenBody } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Statistic, StatisticsCard } from '../ui/Statistic';
import { WordListItem } from '../words/WordListItem';

const EMBLEMS = {
  courseComplete: { icon: 'trophy', petalCount: 36 },
  unitComplete: { icon: 'ribbon', petalCount: 24 },
  passed: { icon: 'checkmark', petalCount: 12 },
  failed: { icon: 'refresh', petalCount: 0 },
  review: { icon: 'checkmark', petalCount: 12 },
  drill: { icon: 'checkmark', petalCount: 12 },
} as const;

function getSummaryKind({ source, milestones }: Session, score: number): keyof typeof EMBLEMS {
  if (source.kind !== 'lesson') return source.kind;
  if (milestones.includes('courseComplete')) return 'courseComplete';
  if (milestones.includes('unitComplete')) return 'unitComplete';
  return score >= PASSING_SCORE ? 'passed' : 'failed';
}

function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function SessionSummary({ session }: { session: Session }) {
  const { source, results, milestones, timer } = session;
  const dispatch = useAppDispatch();
  const course = useCourse();
  const streak = useAppSelector(selectStreak);
  const goalMinutes = useSetting('dailyGoalMinutes');

  const score = calculateScore(results);
  const kind = getSummaryKind(session, score);
  const isPassed = kind !== 'failed';
  const isScored = countOutcome(results, 'skipped') < results.length;
  const headline = t(`summary.headlines.${kind}`, { returnObjects: true });
  const unit = source.kind === 'lesson' && course.getUnit(course.getLesson(source.lessonId).unitId);
  const missedWordIds = listMissedWordIds(results);

  useAnnouncement(`${headline.label}. ${score}%`);
  useEffect(() => {
    if (isPassed) dispatch(playChime('complete'));
  }, [isPassed, dispatch]);

  return (
    <ScreenBody
      contentContainerStyle={styles.body}
      footer={<SummaryActions source={source} isPassed={isPassed} />}
    >
      <SummaryEmblem {...EMBLEMS[kind]} isSuccess={isPassed} />
      <View>
        <AppText role="heading" variant="label" color="accentForeground" isCentered>
          {headline.label}
        </AppText>
        <BengaliText size={chooseHeadlineSize(headline.script)} isCentered>
          {headline.script}
        </BengaliText>
        <AppText variant="romanization" color="accentForeground" isCentered>
          {headline.translation}
        </AppText>
      </View>
      <StatisticsCard>
        {isScored && <ScoreStatistic score={score} />}
        <Statistic label={t('summary.time')} value={formatDuration(timer.elapsedMs)} />
        <Statistic label={t('learn.dayStreak')} value={streak} />
      </StatisticsCard>
      {kind === 'failed' && (
        <Notice message={t('summary.failed', { passingScore: PASSING_SCORE })} />
      )}
      {kind === 'unitComplete' && unit && (
        <Notice
          tone="success"
          icon="ribbon"
          title={unit.title}
          message={t('summary.unitComplete', { order: unit.order })}
        />
      )}
      {kind === 'courseComplete' && (
        <Notice
          tone="success"
          icon="trophy"
          title={t('summary.courseCompleteTitle', { lessonCount: course.lessons.length })}
          message={t('summary.courseComplete')}
        />
      )}
      {milestones.includes('dailyGoal') && (
        <Notice
          icon="flame"
          title={t('summary.goalTitle')}
          message={t('summary.goal', { goalMinutes })}
        />
      )}
      {missedWordIds.length > 0 && (
        <Section title={t(source.kind === 'lesson' ? 'summary.addedToReview' : 'summary.stillDue')}>
          <DividedCard>
            {missedWordIds.map(wordId => (
              <WordListItem key={wordId} word={course.getWord(wordId)} />
            ))}
          </DividedCard>
        </Section>
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ body: { justifyContent: 'center', paddingTop: 16 } });
