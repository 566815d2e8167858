import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';

export interface ReminderText {
  title: string;
  body: string;
  /** The channel's name in Android's notification settings. */
  channelName: string;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces the daily reminder. `time` is local, as HH:mm. */
  schedule(time: string, text: ReminderText): Promise<void>;
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports taps while the app is running. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}

const DAILY_TRIGGER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

/** Has no effect on iOS. */
async function createChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminder(time: string, text: ReminderText): Promise<void> {
  await createChannel(text.channelName);
  await Notifications.scheduleNotificationAsync({
    // Both platforms replace a request that has the same identifier.
    identifier: DAILY_TRIGGER_ID,
    content: { title: text.title, body: text.body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: CHANNEL_ID,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
    },
  });
}

/** Sets no notification handler, so the reminder is not shown while the app is in the foreground. */
export function createReminders(): Reminders {
  let lastOperation = Promise.resolve();

  /** Runs operations in call order, so that a slow schedule cannot undo a later cancel. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission(channelName) {
      // Android 13 shows the permission prompt only after a channel exists.
      await createChannel(channelName);
      const permission = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
        android: {},
      });
      return permission.granted;
    },

    schedule: (time, text) => enqueueOperation(() => scheduleReminder(time, text)),

    cancel: () =>
      enqueueOperation(() => Notifications.cancelScheduledNotificationAsync(DAILY_TRIGGER_ID)),

    openSystemSettings: () => Linking.openSettings(),

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(response => {
        if (response.notification.request.identifier === DAILY_TRIGGER_ID) listener();
      });
      return () => subscription.remove();
    },
  };
}
