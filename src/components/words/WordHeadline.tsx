import { StyleSheet, View } from 'react-native';

import type { SpokenText, Word } from '../../domain/pack';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { GAP } from '../../theme';
import { AppText } from '../ui/AppText';
import { AudioControls } from '../ui/AudioButton';
import { Badge } from '../ui/Badge';
import { BengaliText, chooseHeadlineSize } from '../ui/BengaliText';

/** Large script with its sound and both play buttons. */
export function SpokenHeadline({ text }: { text: SpokenText }) {
  return (
    <View style={styles.headline}>
      <View style={styles.text}>
        <BengaliText role="heading" size={chooseHeadlineSize(text.script)}>
          {text.script}
        </BengaliText>
        <AppText variant="prompt" color="accentForeground">
          {text.romanization}
        </AppText>
      </View>
      <AudioControls text={text} />
    </View>
  );
}

export function WordHeadline({ word, isAccessible }: { word: Word; isAccessible: boolean }) {
  const unit = useCourse().getUnit(word.unitId);
  return (
    <>
      <SpokenHeadline text={word} />
      <View style={styles.meaning}>
        <AppText variant="title" style={styles.text}>
          {word.english}
        </AppText>
        <Badge label={t(`partsOfSpeech.${word.partOfSpeech}`)} />
        <Badge label={t('common.unit', { order: unit.order })} />
        {!isAccessible && (
          <Badge label={t('common.premium')} icon="lock-closed" color="accentForeground" />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
  },
  text: { flexShrink: 1 },
  meaning: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
