import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Utterance } from '../../domain/questions/types';
import { GAP } from '../../theme';
import { AudioButton } from '../ui/AudioButton';
import { BengaliText } from '../ui/BengaliText';
import { FlatPressable } from '../ui/FlatPressable';
import { NoteText } from '../ui/NoteText';
import { Romanization } from '../ui/Romanization';

/** With less room than this for the text, the accessory wraps below it. */
const MIN_TEXT_WIDTH = 120;

interface WordListItemProps {
  word: Utterance;
  /** Replaces the word's English. May mark romanization with asterisks. */
  caption?: string;
  accessory?: ReactNode;
  onPress?: () => void;
}

export function WordListItem({ word, caption, accessory, onPress }: WordListItemProps) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <View style={styles.headword}>
          <BengaliText style={styles.script}>{word.script}</BengaliText>
          <Romanization isRevealed={onPress ? false : undefined}>{word.romanization}</Romanization>
        </View>
        <NoteText variant="caption" color="foregroundSecondary">
          {caption ?? word.english}
        </NoteText>
      </View>
      {accessory}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <FlatPressable onPress={onPress} style={styles.content}>
          {content}
        </FlatPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      <AudioButton text={word} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 9,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  headword: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  script: { flexShrink: 1 },
});
