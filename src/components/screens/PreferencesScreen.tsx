import { StyleSheet, View } from 'react-native';

import { REGIONS } from '../../domain/pack';
import { DAILY_GOALS } from '../../domain/records';
import { useAppDispatch, useSetting } from '../../hooks/useStore';
import { t } from '../../i18n';
import { updateSettings } from '../../stores/recordsSlice';
import { GAP } from '../../theme';
import { ChoiceCard } from '../onboarding/ChoiceCard';
import { SettingSelector } from '../settings/SettingSelector';
import { AppText } from '../ui/AppText';
import { BengaliText } from '../ui/BengaliText';
import { RaisedButton } from '../ui/RaisedButton';
import { Screen, ScreenBody } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StackHeader } from '../ui/StackHeader';

export function PreferencesScreen() {
  const dispatch = useAppDispatch();
  const selectedRegion = useSetting('region');
  const goalMinutes = useSetting('dailyGoalMinutes');
  return (
    <Screen backdrop="alpona">
      <StackHeader />
      <ScreenBody
        footer={
          <RaisedButton
            label={t('onboarding.finish')}
            onPress={() => dispatch(updateSettings({ onboarded: true }))}
          />
        }
      >
        <View style={styles.introduction}>
          <AppText role="heading" variant="display">
            {t('onboarding.preferencesTitle')}
          </AppText>
          <AppText color="foregroundSecondary">{t('onboarding.preferencesHint')}</AppText>
        </View>
        <SettingSelector
          name="dailyGoalMinutes"
          title={t('settings.dailyGoal')}
          description={t(`onboarding.goals.minutes${goalMinutes}`)}
          values={DAILY_GOALS}
          getLabel={minutes => t('settings.minutes', { minutes })}
        />
        <Section title={t('settings.region')}>
          <View role="radiogroup" aria-label={t('settings.region')} style={styles.choices}>
            {REGIONS.map(region => (
              <ChoiceCard
                key={region}
                title={t(`regions.${region}.name`)}
                description={t(`regions.${region}.description`)}
                isSelected={region === selectedRegion}
                onPress={() => dispatch(updateSettings({ region }))}
              >
                <BengaliText color="accentForeground">{t(`regions.${region}.sample`)}</BengaliText>
              </ChoiceCard>
            ))}
          </View>
          <AppText variant="caption" color="foregroundSecondary">
            {t('onboarding.regionHint')}
          </AppText>
        </Section>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4 },
  choices: { gap: GAP },
});
