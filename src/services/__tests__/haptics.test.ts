import { notificationAsync } from 'expo-haptics';

import { createHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
}));

it.each([
  [true, 'success'],
  [false, 'error'],
])('maps isCorrect %s to the "%s" haptic', (isCorrect, expectedType) => {
  createHaptics().notifyAnswer(isCorrect);
  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
