import { View, type ViewProps } from 'react-native';

import type { DialogueLine } from '../../domain/questions/types';
import { useScreenSize } from '../../hooks/useScreenSize';
import { createStyles, RADIUS } from '../../theme';
import { AppText } from '../ui/AppText';
import { FadeIn } from '../ui/FadeIn';
import { Sentence } from '../words/Sentence';

interface DialogueBubbleProps extends Pick<ViewProps, 'onLayout'> {
  line: DialogueLine;
  withheldWordIds: string[];
}

export function DialogueBubble({ line, withheldWordIds, onLayout }: DialogueBubbleProps) {
  const styles = useStyles();
  const { isNarrow } = useScreenSize();
  return (
    <FadeIn onLayout={onLayout} style={[styles.row, line.isLearner && styles.learnerRow]}>
      {!line.isLearner && !isNarrow && (
        <View aria-hidden style={styles.avatar}>
          <AppText variant="heading" color="onStatus" maxFontSizeMultiplier={1.2}>
            {line.speaker.charAt(0)}
          </AppText>
        </View>
      )}
      <View style={[styles.bubble, line.isLearner ? styles.learnerBubble : styles.speakerBubble]}>
        <AppText variant="label" color="foregroundSecondary">
          {line.speaker}
        </AppText>
        <Sentence sentence={line} withheldWordIds={withheldWordIds} />
      </View>
    </FadeIn>
  );
}

const useStyles = createStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  learnerRow: { justifyContent: 'flex-end', paddingLeft: 16 },
  avatar: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.success,
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  speakerBubble: {
    borderBottomLeftRadius: 5,
    borderColor: palette.outline,
    backgroundColor: palette.cardBackground,
  },
  learnerBubble: {
    borderBottomRightRadius: 5,
    borderColor: palette.successOutline,
    backgroundColor: palette.successContainer,
  },
}));
