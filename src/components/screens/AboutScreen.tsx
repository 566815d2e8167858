import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../hooks/useNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { SettingsLink } from '../settings/SettingsRow';
import { Alpona } from '../ui/Alpona';
import { AppText } from '../ui/AppText';
import { BengaliText } from '../ui/BengaliText';
import { DividedCard } from '../ui/Divider';
import { Screen, ScreenBody } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StackHeader } from '../ui/StackHeader';

const DOCUMENT_IDS = ['privacy', 'terms', 'licenses'] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const packVersion = useAppSelector(state => state.pack.version);
  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScreenBody>
        <View style={styles.identity}>
          <Alpona size={124}>
            <BengaliText color="accentForeground" allowFontScaling={false}>
              {t('onboarding.monogram')}
            </BengaliText>
          </Alpona>
          <AppText variant="caption" color="foregroundSecondary" isCentered>
            {t('about.version', { appVersion: Constants.expoConfig?.version ?? '', packVersion })}
          </AppText>
        </View>
        {t('about.sections', { returnObjects: true }).map(({ title, text }) => (
          <Section key={title} title={title}>
            <AppText>{text}</AppText>
          </Section>
        ))}
        <DividedCard>
          {DOCUMENT_IDS.map(documentId => (
            <SettingsLink
              key={documentId}
              label={t(`legal.${documentId}.title`)}
              onPress={() => navigation.navigate('Document', { documentId })}
            />
          ))}
        </DividedCard>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center', gap: 8 } });
