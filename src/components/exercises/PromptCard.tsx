import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BengaliString } from '../../domain/pack';
import { useScreenSize } from '../../hooks/useScreenSize';
import { AppText } from '../ui/AppText';
import { BengaliText, chooseHeadlineSize } from '../ui/BengaliText';
import { Card } from '../ui/Card';
import { Romanization } from '../ui/Romanization';

export function PromptCard({ children }: { children: ReactNode }) {
  const { isShort } = useScreenSize();
  return <Card style={[styles.card, isShort && styles.shortCard]}>{children}</Card>;
}

export function EnglishPrompt({ english }: { english: string }) {
  return (
    <AppText variant="prompt" isCentered style={styles.prompt}>
      {english}
    </AppText>
  );
}

export const BengaliPrompt = memo(function BengaliPrompt({
  text,
  isRevealed,
}: {
  text: BengaliString;
  isRevealed?: boolean;
}) {
  const { isShort } = useScreenSize();
  const shortScreenSize = text.script.includes(' ') ? 'regular' : 'large';
  return (
    <View style={styles.prompt}>
      <BengaliText size={isShort ? shortScreenSize : chooseHeadlineSize(text.script)} isCentered>
        {text.script}
      </BengaliText>
      <Romanization
        variant={isShort ? 'romanization' : 'prompt'}
        isCentered
        isRevealed={isRevealed}
      >
        {text.romanization}
      </Romanization>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 10, paddingVertical: 18 },
  // On a short screen, what fits shares a row, which leaves room for the options.
  shortCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 20,
    rowGap: 4,
    paddingVertical: 10,
  },
  prompt: { maxWidth: '100%' },
});
