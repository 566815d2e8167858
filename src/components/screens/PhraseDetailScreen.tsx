import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScreenProps } from '../../hooks/useNavigation';
import { useCourse } from '../../hooks/useStore';
import { GAP } from '../../theme';
import { AppText } from '../ui/AppText';
import { AudioControls } from '../ui/AudioButton';
import { BengaliText } from '../ui/BengaliText';
import { Notice } from '../ui/Notice';
import { Screen, ScreenBody } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

/** The screen area, in square points, that each character of display-size script needs. */
const DISPLAY_AREA_PER_CHARACTER = 5200;

export function PhraseDetailScreen({ route }: ScreenProps<'PhraseDetail'>) {
  const phrase = useCourse().getPhrase(route.params.phraseId);
  const { width, height } = useWindowDimensions();
  const isDisplaySize = phrase.script.length * DISPLAY_AREA_PER_CHARACTER <= width * height;
  return (
    <Screen>
      <StackHeader action="close" />
      <ScreenBody>
        <View style={styles.phrase}>
          <BengaliText role="heading" size={isDisplaySize ? 'display' : 'large'} isCentered>
            {phrase.script}
          </BengaliText>
          <AppText variant="prompt" color="accentForeground" isCentered>
            {phrase.romanization}
          </AppText>
          <AppText color="foregroundSecondary" isCentered>
            {phrase.english}
          </AppText>
          <View style={styles.audio}>
            <AudioControls text={phrase} variant="large" />
          </View>
        </View>
        {phrase.note !== undefined && <Notice message={phrase.note} />}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  phrase: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  audio: { alignItems: 'center', marginVertical: GAP },
});
