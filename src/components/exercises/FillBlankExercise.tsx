import { View } from 'react-native';

import { ChoiceLayout } from './ChoiceLayout';
import type { ExerciseProps } from './types';
import type { FillBlankQuestion, Tile } from '../../domain/questions/types';
import { replaceToken, splitTokens } from '../../domain/sentences';
import { t } from '../../i18n';
import { createStyles } from '../../theme';
import { AppText } from '../ui/AppText';
import { BENGALI_LANGUAGE, BengaliText } from '../ui/BengaliText';
import { Romanization } from '../ui/Romanization';

const GAP_TEXT = '_____';

interface GapSentenceProps {
  question: FillBlankQuestion;
  selectedOption: Tile | undefined;
}

function GapSentence({ question: { subject, gapIndex }, selectedOption }: GapSentenceProps) {
  const styles = useStyles();
  return (
    <View style={styles.prompt}>
      <View
        accessible
        accessibilityLanguage={BENGALI_LANGUAGE}
        aria-label={replaceToken(
          subject.script,
          gapIndex,
          selectedOption?.script ?? t('exercises.fillBlank.gap'),
        )}
        style={styles.sentence}
      >
        {splitTokens(subject.script).map(({ prefix, text, suffix }, index) =>
          index === gapIndex ? (
            <View key={index} style={styles.gapToken}>
              <View style={styles.gap}>
                <BengaliText color="accentForeground" isCentered style={styles.script}>
                  {selectedOption?.script ?? ' '}
                </BengaliText>
              </View>
              <BengaliText style={styles.script}>{suffix}</BengaliText>
            </View>
          ) : (
            <BengaliText key={index} style={styles.script}>
              {prefix + text + suffix}
            </BengaliText>
          ),
        )}
      </View>
      <Romanization isCentered>
        {replaceToken(subject.romanization, gapIndex, selectedOption?.romanization ?? GAP_TEXT)}
      </Romanization>
      <AppText color="foregroundSecondary" isCentered>
        {subject.english}
      </AppText>
    </View>
  );
}

export function FillBlankExercise(props: ExerciseProps<FillBlankQuestion>) {
  return (
    <ChoiceLayout
      {...props}
      title={t('exercises.fillBlank.title')}
      renderPrompt={option => <GapSentence question={props.question} selectedOption={option} />}
    />
  );
}

const useStyles = createStyles(palette => ({
  prompt: { width: '100%', gap: 6 },
  sentence: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
  script: { fontSize: 27, lineHeight: 42 },
  gapToken: { flexDirection: 'row', gap: 2 },
  gap: {
    minWidth: 92,
    paddingHorizontal: 8,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    borderBottomWidth: 2,
    borderColor: palette.accentForeground,
    backgroundColor: palette.accentContainer,
  },
}));
