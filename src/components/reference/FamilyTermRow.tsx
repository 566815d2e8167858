import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { FamilyTerm } from '../../domain/pack';
import { t } from '../../i18n';
import { GAP } from '../../theme';
import { AppText } from '../ui/AppText';
import { DividedCard } from '../ui/Divider';
import { FlatPressable } from '../ui/FlatPressable';
import { Icon } from '../ui/Icon';
import { NoteText } from '../ui/NoteText';
import { RaisedButton } from '../ui/RaisedButton';
import { Sheet } from '../ui/Sheet';
import { WordListItem } from '../words/WordListItem';

const COMMUNITIES = ['hindu', 'muslim'] as const;

function FamilyTermSheet({ term, onDismiss }: { term: FamilyTerm; onDismiss: () => void }) {
  return (
    <Sheet onDismiss={onDismiss}>
      <View>
        <AppText variant="label" color="accentForeground">
          {t('family.sheetLabel')}
        </AppText>
        <AppText role="heading" variant="title">
          {term.relation}
        </AppText>
      </View>
      <DividedCard>
        {COMMUNITIES.map(community => (
          <WordListItem
            key={community}
            word={{
              ...term[community],
              english: t(`family.${community}`, { pronoun: term[community].pronoun }),
            }}
          />
        ))}
      </DividedCard>
      <NoteText>{term.note}</NoteText>
      <RaisedButton label={t('common.done')} tone="neutral" onPress={onDismiss} />
    </Sheet>
  );
}

/** A relation. A tap opens what to call that relative. */
export function FamilyTermRow({ term }: { term: FamilyTerm }) {
  const [isOpen, setIsOpen] = useState(false);
  const romanizations = new Set(COMMUNITIES.map(community => term[community].romanization));
  const openSheet = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <>
      <FlatPressable onPress={openSheet} style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading">{term.relation}</AppText>
          <AppText variant="romanization" color="accentForeground">
            {[...romanizations].join(' · ')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </FlatPressable>
      {isOpen && <FamilyTermSheet term={term} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 10 },
  text: { flex: 1 },
});
