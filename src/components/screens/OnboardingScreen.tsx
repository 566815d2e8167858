import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScreenProps } from '../../hooks/useNavigation';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { Alpona } from '../ui/Alpona';
import { AppText } from '../ui/AppText';
import { BengaliText } from '../ui/BengaliText';
import { FeatureRow } from '../ui/FeatureRow';
import { RaisedButton } from '../ui/RaisedButton';
import { Screen, ScreenBody } from '../ui/Screen';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const lessonCount = useCourse().lessons.length;
  const size = Math.min(240, useWindowDimensions().height * 0.55 - 205);
  return (
    <Screen>
      <ScreenBody
        contentContainerStyle={styles.body}
        footer={
          <>
            <AppText variant="caption" color="foregroundSecondary" isCentered>
              {t('onboarding.privacy')}
            </AppText>
            <RaisedButton
              label={t('onboarding.getStarted')}
              onPress={() => navigation.navigate('Preferences')}
            />
          </>
        }
      >
        <View style={styles.introduction}>
          <Alpona size={size} style={styles.alpona}>
            <BengaliText
              color="accentForeground"
              allowFontScaling={false}
              style={{ fontSize: size * 0.19, lineHeight: size * 0.3 }}
            >
              {t('onboarding.monogram')}
            </BengaliText>
          </Alpona>
          <AppText variant="label" color="accentForeground" isCentered>
            {t('onboarding.meaning')}
          </AppText>
          <AppText role="heading" variant="display" isCentered>
            {t('onboarding.title')}
          </AppText>
        </View>
        <FeatureRow
          icon="school-outline"
          title={t('tabs.Learn')}
          description={t('onboarding.learn', { lessonCount })}
        />
        <FeatureRow
          icon="book-outline"
          title={t('tabs.Words')}
          description={t('onboarding.words')}
        />
        <FeatureRow
          icon="refresh-circle-outline"
          title={t('tabs.Review')}
          description={t('onboarding.review')}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', paddingTop: 12 },
  introduction: { alignItems: 'center', gap: 4, marginBottom: 10 },
  alpona: { marginBottom: 12 },
});
