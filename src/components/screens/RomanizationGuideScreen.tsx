import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { GAP } from '../../theme';
import { AppText } from '../ui/AppText';
import { DividedCard } from '../ui/Divider';
import { NoteText } from '../ui/NoteText';
import { Screen, ScreenBody } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StackHeader } from '../ui/StackHeader';

export function RomanizationGuideScreen() {
  return (
    <Screen>
      <StackHeader title={t('guide.title')} />
      <ScreenBody>
        <AppText color="foregroundSecondary">{t('guide.introduction')}</AppText>
        {t('guide.sections', { returnObjects: true }).map(({ title, rows }) => (
          <Section key={title} title={title}>
            <DividedCard>
              {rows.map(({ letters, hint }) => (
                <View key={letters} accessible style={styles.row}>
                  <AppText variant="heading" color="accentForeground" style={styles.letters}>
                    {letters}
                  </AppText>
                  <NoteText style={styles.hint}>{hint}</NoteText>
                </View>
              ))}
            </DividedCard>
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingVertical: 10 },
  letters: { width: '20%' },
  hint: { flex: 1 },
});
