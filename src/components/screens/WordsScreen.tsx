import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { COLUMN_STYLE } from '../../theme';
import { AlphabetSection } from '../reference/AlphabetSection';
import { PhrasesSection } from '../reference/PhrasesSection';
import { Screen } from '../ui/Screen';
import { SegmentSelector } from '../ui/SegmentSelector';
import { TabHeader } from '../ui/StackHeader';
import { DictionarySection } from '../words/DictionarySection';

const SECTIONS = ['words', 'phrases', 'alphabet'] as const;

export function WordsScreen() {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('words');
  return (
    <Screen>
      <TabHeader title={t('tabs.Words')} />
      <View style={styles.sections}>
        <SegmentSelector
          label={t('words.section')}
          values={SECTIONS}
          selectedValue={section}
          getLabel={value => t(`${value}.title`)}
          onSelect={setSection}
        />
      </View>
      {section === 'words' && <DictionarySection />}
      {section === 'phrases' && <PhrasesSection />}
      {section === 'alphabet' && <AlphabetSection />}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { ...COLUMN_STYLE, paddingBottom: 10 } });
