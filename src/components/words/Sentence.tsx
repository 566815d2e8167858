import { useState } from 'react';
import { Text, View } from 'react-native';

import { TokenMeaning } from './TokenMeaning';
import type { Utterance } from '../../domain/questions/types';
import { splitTokens } from '../../domain/sentences';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { createStyles, FONT_FAMILIES, GAP, type ColorName } from '../../theme';
import { AppText } from '../ui/AppText';
import { AudioButton } from '../ui/AudioButton';
import { BENGALI_LANGUAGE, BengaliText } from '../ui/BengaliText';
import { FlatPressable } from '../ui/FlatPressable';
import { Romanization } from '../ui/Romanization';

interface SentenceProps {
  sentence: Utterance;
  highlightedIndexes?: number[];
  highlightColor?: ColorName;
  /** Words that cannot be tapped, because their meaning would give an answer away. */
  withheldWordIds?: string[];
  isRomanizationRevealed?: true;
}

/** Script, romanization, English and audio. A tap on a word of a sentence shows its meaning. */
export function Sentence({
  sentence,
  highlightedIndexes = [],
  highlightColor = 'accentForeground',
  withheldWordIds = [],
  isRomanizationRevealed,
}: SentenceProps) {
  const styles = useStyles();
  const course = useCourse();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const findTappableTokenId = (index: number | null) => {
    const tokenId = index === null ? undefined : sentence.tokenIds?.[index];
    const wordId = tokenId && course.getToken(tokenId).wordId;
    return wordId && withheldWordIds.includes(wordId) ? undefined : tokenId;
  };
  const selectedTokenId = findTappableTokenId(selectedIndex);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.text}>
          <View style={styles.tokens}>
            {sentence.script.split(' ').map((token, index) => {
              const color = highlightedIndexes.includes(index) ? highlightColor : 'foreground';
              const script = (
                <BengaliText key={index} color={color}>
                  {token}
                </BengaliText>
              );
              if (!findTappableTokenId(index)) return script;
              const isSelected = index === selectedIndex;
              return (
                <FlatPressable
                  key={index}
                  accessibilityLanguage={BENGALI_LANGUAGE}
                  accessibilityHint={t('words.showMeaning')}
                  aria-expanded={isSelected}
                  hitSlop={{ top: 5, bottom: 5, left: 3, right: 3 }}
                  onPress={() => setSelectedIndex(isSelected ? null : index)}
                >
                  {script}
                  <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
                </FlatPressable>
              );
            })}
          </View>
          <Romanization isRevealed={isRomanizationRevealed}>
            {splitTokens(sentence.romanization).map(({ prefix, text, suffix }, index) => (
              <Text key={index}>
                {index > 0 && ' '}
                {prefix}
                <Text style={highlightedIndexes.includes(index) && styles.highlight}>{text}</Text>
                {suffix}
              </Text>
            ))}
          </Romanization>
          <AppText variant="caption" color="foregroundSecondary">
            {sentence.english}
          </AppText>
        </View>
        <AudioButton text={sentence} />
      </View>
      {selectedTokenId && <TokenMeaning tokenId={selectedTokenId} />}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  text: { flexGrow: 1, flexShrink: 1 },
  tokens: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  underline: {
    position: 'absolute',
    right: 0,
    bottom: 1,
    left: 0,
    height: 1,
    backgroundColor: palette.accentOutline,
  },
  selectedUnderline: { height: 2, backgroundColor: palette.accentForeground },
  highlight: { fontFamily: FONT_FAMILIES.serifBold },
}));
