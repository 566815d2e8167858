import { REGIONS } from '../../domain/pack';
import { DAILY_GOALS, ROMANIZATION_MODES, THEMES } from '../../domain/records';
import type { ScreenProps } from '../../hooks/useNavigation';
import { t } from '../../i18n';
import { ReminderSection } from '../settings/ReminderSection';
import { ResetSection } from '../settings/ResetSection';
import { SettingSelector } from '../settings/SettingSelector';
import { SettingsLink } from '../settings/SettingsRow';
import { SoundSection } from '../settings/SoundSection';
import { SubscriptionSection } from '../settings/SubscriptionSection';
import { DividedCard } from '../ui/Divider';
import { Screen, ScreenBody } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen backdrop="plain">
      <StackHeader title={t('settings.title')} />
      <ScreenBody>
        <SettingSelector
          name="dailyGoalMinutes"
          title={t('settings.dailyGoal')}
          values={DAILY_GOALS}
          getLabel={minutes => t('settings.minutes', { minutes })}
        />
        <SoundSection />
        <ReminderSection />
        <SettingSelector
          name="region"
          title={t('settings.region')}
          description={t('settings.regionDescription')}
          values={REGIONS}
          getLabel={region => t(`regions.${region}.name`)}
        />
        <SettingSelector
          name="romanizationMode"
          title={t('settings.romanization')}
          description={t('settings.romanizationDescription')}
          values={ROMANIZATION_MODES}
          getLabel={mode => t(`settings.romanizationModes.${mode}`)}
        />
        <SettingSelector
          name="theme"
          title={t('settings.theme')}
          values={THEMES}
          getLabel={theme => t(`settings.themes.${theme}`)}
        />
        <SubscriptionSection />
        <DividedCard>
          <SettingsLink label={t('about.title')} onPress={() => navigation.navigate('About')} />
        </DividedCard>
        <ResetSection />
      </ScreenBody>
    </Screen>
  );
}
