import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BengaliString } from '../../domain/pack';
import { AppText } from '../ui/AppText';
import { BengaliText, chooseHeadlineSize } from '../ui/BengaliText';
import { Card } from '../ui/Card';
import { Romanization } from '../ui/Romanization';

export function PromptCard({ children }: { children: ReactNode }) {
  return <Card style={styles.card}>{children}</Card>;
}

export function EnglishPrompt({ english }: { english: string }) {
  return (
    <AppText variant="prompt" isCentered>
      {english}
    </AppText>
  );
}

export function BengaliPrompt({ text, isRevealed }: { text: BengaliString; isRevealed?: boolean }) {
  return (
    <>
      <BengaliText size={chooseHeadlineSize(text.script)} isCentered style={styles.script}>
        {text.script}
      </BengaliText>
      <Romanization variant="prompt" isCentered isRevealed={isRevealed}>
        {text.romanization}
      </Romanization>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 10, paddingVertical: 18 },
  script: { alignSelf: 'stretch', marginBottom: -10 },
});
