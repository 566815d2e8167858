import { useEffect } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import type { Feedback } from './types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAutoplay } from '../../hooks/useAutoplay';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { t } from '../../i18n';
import { playChime } from '../../stores/speech';
import { COLUMN_STYLE, createStyles, GAP, RADIUS, usePalette } from '../../theme';
import { AppText } from '../ui/AppText';
import { FadeIn } from '../ui/FadeIn';
import { Icon } from '../ui/Icon';
import { NoteText } from '../ui/NoteText';
import { RaisedButton } from '../ui/RaisedButton';
import { useBottomPadding } from '../ui/Screen';
import { Sentence } from '../words/Sentence';

const APPEARANCES = {
  correct: {
    icon: 'checkmark-circle',
    color: 'success',
    background: 'successContainer',
    tone: 'success',
  },
  wrong: { icon: 'close-circle', color: 'error', background: 'errorContainer', tone: 'error' },
  skipped: {
    icon: 'volume-mute',
    color: 'accentForeground',
    background: 'cardBackground',
    tone: 'accent',
  },
} as const;

interface FeedbackPanelProps extends Pick<ViewProps, 'onLayout'> {
  feedback: Feedback;
  onContinue: () => void;
}

/** Mounting it gives the answer its one haptic, chime and announcement. */
export function FeedbackPanel({ feedback, onContinue, onLayout }: FeedbackPanelProps) {
  const { outcome, answers, highlightedIndex, explanation } = feedback;
  const { icon, color, background, tone } = APPEARANCES[outcome];
  const title = feedback.title ?? t(`feedback.${outcome}`);
  const styles = useStyles();
  const palette = usePalette();
  const paddingBottom = useBottomPadding();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  useEffect(() => {
    if (outcome === 'skipped') return;
    haptics.notifyAnswer(outcome === 'correct');
    dispatch(playChime(outcome === 'correct' ? 'correct' : 'incorrect'));
  }, [outcome, haptics, dispatch]);
  useAutoplay(answers);
  useAnnouncement(
    [title, ...answers.map(answer => `${answer.romanization}, ${answer.english}`)].join('. '),
  );

  return (
    <FadeIn
      offset={48}
      durationMs={200}
      onLayout={onLayout}
      style={[
        styles.panel,
        {
          paddingBottom,
          backgroundColor: palette[background],
          boxShadow: `0 -3px 0 ${palette.screenBackground}`,
        },
      ]}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.titleRow}>
          <Icon name={icon} size={26} color={color} />
          <AppText role="heading" variant="title" color={color} style={styles.title}>
            {title}
          </AppText>
        </View>
        {answers.map(answer => (
          <Sentence
            key={answer.script}
            sentence={answer}
            highlightedIndexes={highlightedIndex === undefined ? [] : [highlightedIndex]}
            highlightColor={color}
            isRomanizationRevealed
          />
        ))}
        {explanation !== undefined && <NoteText variant="caption">{explanation}</NoteText>}
      </ScrollView>
      <View style={COLUMN_STYLE}>
        <RaisedButton label={t('common.continue')} tone={tone} onPress={onContinue} />
      </View>
    </FadeIn>
  );
}

const useStyles = createStyles(() => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '72%',
    paddingTop: 16,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { ...COLUMN_STYLE, gap: 6, paddingBottom: GAP },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
}));
