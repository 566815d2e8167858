import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  notifyAnswer(isCorrect: boolean): void;
}

export function createHaptics(): Haptics {
  return {
    notifyAnswer(isCorrect) {
      const type = isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
      // Haptics only repeat the visible feedback, so a failure needs no handling.
      notificationAsync(type).catch(() => undefined);
    },
  };
}
