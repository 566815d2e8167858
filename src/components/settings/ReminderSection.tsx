import { useState } from 'react';

import { ReminderTimeRow } from './ReminderTimeRow';
import { SettingsToggle } from './SettingsRow';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useSetting } from '../../hooks/useStore';
import { t } from '../../i18n';
import { setReminderEnabled, setReminderTime, type ReminderOutcome } from '../../stores/reminder';
import { ConfirmationModal } from '../ui/ConfirmationModal';
import { DividedCard } from '../ui/Divider';
import { AnnouncedNotice } from '../ui/Notice';
import { Section } from '../ui/Section';

export function ReminderSection() {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const reminderOn = useSetting('reminderOn');
  const reminderTime = useSetting('reminderTime');
  const [outcome, setOutcome] = useState<ReminderOutcome>('applied');

  const openSystemSettings = () => {
    setOutcome('applied');
    reminders.openSystemSettings().catch(() => setOutcome('failed'));
  };

  return (
    <Section title={t('settings.reminder')}>
      <DividedCard>
        <SettingsToggle
          label={t('settings.dailyReminder')}
          isOn={reminderOn}
          onChange={isOn => dispatch(setReminderEnabled(isOn)).then(setOutcome)}
        />
        <ReminderTimeRow
          time={reminderTime}
          onChange={time => dispatch(setReminderTime(time)).then(setOutcome)}
        />
      </DividedCard>
      {outcome === 'failed' && (
        <AnnouncedNotice tone="error" message={t('settings.reminderFailed')} />
      )}
      {outcome === 'denied' && (
        <ConfirmationModal
          {...t('settings.permissionPrompt', { returnObjects: true })}
          onConfirm={openSystemSettings}
          onCancel={() => setOutcome('applied')}
        />
      )}
    </Section>
  );
}
