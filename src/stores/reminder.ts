import { t } from '../i18n';
import { updateSettings } from './recordsSlice';
import { selectSettings } from './selectors';
import type { AppThunk } from './store';

export type ReminderOutcome = 'applied' | 'denied' | 'failed';

/** Makes the scheduled reminder match the settings. Never asks for permission. */
export function synchronizeReminder(): AppThunk<Promise<ReminderOutcome>> {
  return async (dispatch, getState, { reminders }) => {
    try {
      const isRevoked = selectSettings(getState()).reminderOn && !(await reminders.hasPermission());
      if (isRevoked) dispatch(updateSettings({ reminderOn: false }));

      const { reminderOn, reminderTime } = selectSettings(getState());
      if (reminderOn)
        await reminders.schedule(reminderTime, t('notification', { returnObjects: true }));
      else await reminders.cancel();
      return isRevoked ? 'denied' : 'applied';
    } catch {
      return 'failed';
    }
  };
}

export function setReminderEnabled(reminderOn: boolean): AppThunk<Promise<ReminderOutcome>> {
  return async (dispatch, _, { reminders }) => {
    if (reminderOn) {
      const isGranted = await reminders
        .requestPermission(t('notification.channelName'))
        .catch(() => false);
      if (!isGranted) return 'denied';
    }
    dispatch(updateSettings({ reminderOn }));
    return dispatch(synchronizeReminder());
  };
}

export function setReminderTime(reminderTime: string): AppThunk<Promise<ReminderOutcome>> {
  return dispatch => {
    dispatch(updateSettings({ reminderTime }));
    return dispatch(synchronizeReminder());
  };
}
