import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useIsMotionReduced } from '../../hooks/useMotion';
import { t } from '../../i18n';
import { Statistic } from '../ui/Statistic';

const COUNT_UP_DURATION_MS = 700;

export function ScoreStatistic({ score }: { score: number }) {
  const isMotionReduced = useIsMotionReduced();
  const [countedScore, setCountedScore] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const counter = new Animated.Value(0);
    counter.addListener(({ value }) => setCountedScore(Math.round(value)));
    Animated.timing(counter, {
      toValue: score,
      duration: COUNT_UP_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(({ finished }) => finished && setCountedScore(score));
    return () => {
      counter.removeAllListeners();
      counter.stopAnimation();
    };
  }, [score, isMotionReduced]);

  return (
    <Statistic
      label={t('summary.score')}
      value={`${score}%`}
      displayValue={`${isMotionReduced ? score : countedScore}%`}
      color="accentForeground"
    />
  );
}
