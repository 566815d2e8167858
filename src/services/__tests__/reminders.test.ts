import * as Notifications from 'expo-notifications';

import { createReminders } from '../reminders';

type TapListener = (response: { notification: { request: { identifier: string } } }) => void;

const mockRequests = new Map<string, Notifications.NotificationRequestInput>();
const mockChannelIds = new Set<string>();
const mockTapListeners = new Set<TapListener>();

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  getPermissionsAsync: jest.fn(),
  // Android 13 shows no prompt until a channel exists.
  requestPermissionsAsync: jest.fn(async () => ({ granted: mockChannelIds.size > 0 })),
  setNotificationChannelAsync: jest.fn(async (channelId: string) => {
    await Promise.resolve();
    mockChannelIds.add(channelId);
  }),
  async scheduleNotificationAsync(request: Notifications.NotificationRequestInput) {
    mockRequests.set(request.identifier ?? `generated-${mockRequests.size}`, request);
  },
  async cancelScheduledNotificationAsync(identifier: string) {
    mockRequests.delete(identifier);
  },
  addNotificationResponseReceivedListener(listener: TapListener) {
    mockTapListeners.add(listener);
    return { remove: () => mockTapListeners.delete(listener) };
  },
}));

const TEXT = { title: 'Time for Bengali', body: 'Five minutes.', channelName: 'Reminders' };

function tapScheduledReminder(): void {
  for (const identifier of mockRequests.keys()) {
    mockTapListeners.forEach(listener => listener({ notification: { request: { identifier } } }));
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRequests.clear();
  mockChannelIds.clear();
  mockTapListeners.clear();
});

it('creates the channel before asking for permission', async () => {
  expect(await createReminders().requestPermission('Reminders')).toBe(true);
});

it('reports a denied request', async () => {
  (Notifications.requestPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });
  expect(await createReminders().requestPermission('Reminders')).toBe(false);
});

it('reports a revoked permission without asking', async () => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });
  expect(await createReminders().hasPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('leaves 1 reminder, at the last time, after 3 time changes', async () => {
  const reminders = createReminders();
  await Promise.all(['19:00', '20:30', '08:05'].map(time => reminders.schedule(time, TEXT)));
  expect([...mockRequests.values()]).toMatchObject([
    { trigger: { type: 'daily', hour: 8, minute: 5 } },
  ]);
});

it('cancels a reminder that is still being scheduled', async () => {
  const reminders = createReminders();
  await Promise.all([reminders.schedule('19:00', TEXT), reminders.cancel()]);
  expect(mockRequests.size).toBe(0);
});

it('schedules after a failed attempt', async () => {
  const reminders = createReminders();
  jest.mocked(Notifications.setNotificationChannelAsync).mockRejectedValueOnce(new Error('Busy'));
  await expect(reminders.schedule('19:00', TEXT)).rejects.toThrow('Busy');
  await reminders.schedule('19:00', TEXT);
  expect(mockRequests.size).toBe(1);
});

it('reports taps until the listener unsubscribes', async () => {
  const reminders = createReminders();
  const listener = jest.fn();
  await reminders.schedule('19:00', TEXT);
  const unsubscribe = reminders.subscribeToTaps(listener);
  tapScheduledReminder();
  unsubscribe();
  tapScheduledReminder();
  expect(listener).toHaveBeenCalledTimes(1);
});
