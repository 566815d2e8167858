import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Platform } from 'react-native';

import { SettingsLink } from './SettingsRow';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

interface ReminderTimeRowProps {
  /** HH:mm */
  time: string;
  onChange: (time: string) => void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // 15 January has no daylight saving change, so every time of day exists. The year is the current
  // one, because Hermes applies today's UTC offset to past dates and the native picker does not.
  const year = useServices().getNow().getFullYear();
  const date = new Date(`${year}-01-15T${time}:00`);

  return (
    <>
      <SettingsLink
        label={t('settings.reminderTime')}
        value={date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <DateTimePicker
          testID="reminder-time-picker"
          mode="time"
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          value={date}
          onDismiss={() => setIsPickerOpen(false)}
          onValueChange={(_, selectedDate) => {
            // Android's dialog closes with the choice; the iOS spinner stays open in the list.
            if (Platform.OS === 'android') setIsPickerOpen(false);
            onChange(lightFormat(selectedDate, 'HH:mm'));
          }}
        />
      )}
    </>
  );
}
