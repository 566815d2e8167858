import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LetterSheet } from './LetterSheet';
import { LETTER_GROUPS, type Letter } from '../../domain/pack';
import { useAppNavigation, useSessionLauncher } from '../../hooks/useNavigation';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { startReadingDrill } from '../../stores/sessionStart';
import { COLUMN_STYLE, GAP } from '../../theme';
import { AppText } from '../ui/AppText';
import { BengaliText } from '../ui/BengaliText';
import { ChipSelector } from '../ui/ChipSelector';
import { FeatureLink } from '../ui/FeatureRow';
import { NoteText } from '../ui/NoteText';
import { RaisedButton } from '../ui/RaisedButton';
import { RaisedSurface } from '../ui/RaisedSurface';
import { ScreenBody } from '../ui/Screen';

const CELL_PADDING = 4;
const LARGE_FONT_SCALE = 1.3;
/** At 100, Yoga's float rounding wraps the fifth cell on a screen 411.43 dp wide. */
const ROW_WIDTH_PERCENT = 99.9;

function LetterGrid({
  letters,
  onSelect,
}: {
  letters: Letter[];
  onSelect: (letter: Letter) => void;
}) {
  // Five columns keep the consonants in their traditional rows.
  const columnCount = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 3 : 5;
  return (
    <View style={styles.grid}>
      {letters.map(letter => (
        <View
          key={letter.id}
          style={[styles.cell, { width: `${ROW_WIDTH_PERCENT / columnCount}%` }]}
        >
          <RaisedSurface
            onPress={() => onSelect(letter)}
            style={styles.tile}
            contentStyle={styles.tileContent}
          >
            <BengaliText size="large" isCentered style={styles.glyph}>
              {letter.glyph}
            </BengaliText>
            <AppText
              variant="romanization"
              color="accentForeground"
              isCentered
              style={styles.sound}
            >
              {letter.sound}
            </AppText>
          </RaisedSurface>
        </View>
      ))}
    </View>
  );
}

export function AlphabetSection() {
  const navigation = useAppNavigation();
  const launchSession = useSessionLauncher();
  const [group, setGroup] = useState<Letter['group']>('vowel');
  const [selectedLetter, setSelectedLetter] = useState<Letter | null>(null);
  const letters = useCourse().listGroupLetters(group);

  return (
    <>
      <View style={styles.controls}>
        <ChipSelector
          label={t('alphabet.groupFilter')}
          values={LETTER_GROUPS}
          selectedValue={group}
          getLabel={value => t(`alphabet.groups.${value}.name`)}
          onSelect={setGroup}
        />
      </View>
      <ScreenBody key={group}>
        <NoteText color="foregroundSecondary">{t(`alphabet.groups.${group}.description`)}</NoteText>
        <LetterGrid letters={letters} onSelect={setSelectedLetter} />
        <RaisedButton
          label={t('alphabet.startDrill')}
          icon="play"
          onPress={() => launchSession(startReadingDrill(group))}
        />
        <FeatureLink
          icon="text-outline"
          title={t('guide.title')}
          description={t('guide.description')}
          onPress={() => navigation.navigate('RomanizationGuide')}
        />
      </ScreenBody>
      {selectedLetter && (
        <LetterSheet letter={selectedLetter} onDismiss={() => setSelectedLetter(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { ...COLUMN_STYLE, paddingBottom: GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: { flexGrow: 1 },
  tileContent: { flexGrow: 1, paddingTop: 4, paddingBottom: 6 },
  glyph: { fontSize: 28, lineHeight: 43 },
  sound: { fontSize: 14, lineHeight: 19 },
});
