import {
  flushPromises,
  getRecords,
  installFakeClock,
  openTestStore,
} from '../../test-utils/testStore';
import { handleForeground } from '../lifecycle';
import { setReminderEnabled, setReminderTime } from '../reminder';

beforeEach(installFakeClock);

async function openWithReminder() {
  const { store, services } = await openTestStore({ settings: { reminderTime: '08:30' } });
  await store.dispatch(setReminderEnabled(true));
  return { store, reminders: services.reminders };
}

test('turning the reminder on schedules it', async () => {
  const { reminders } = await openWithReminder();
  expect(reminders.getScheduledTime()).toBe('08:30');
});

test('turning the reminder off cancels it', async () => {
  const { store, reminders } = await openWithReminder();
  await store.dispatch(setReminderEnabled(false));
  expect(reminders.getScheduledTime()).toBeNull();
});

test('the last of 3 time changes is scheduled', async () => {
  const { store, reminders } = await openWithReminder();
  await Promise.all(['07:00', '12:15', '21:45'].map(time => store.dispatch(setReminderTime(time))));
  expect(reminders.getScheduledTime()).toBe('21:45');
});

test('a denied permission leaves the reminder off', async () => {
  const { store, services } = await openTestStore();
  services.reminders.setPermission('denied');
  expect(await store.dispatch(setReminderEnabled(true))).toBe('denied');
  expect(getRecords(store).settings.reminderOn).toBe(false);
});

test('a revoked permission turns the reminder off and keeps its time', async () => {
  const { store, reminders } = await openWithReminder();
  reminders.setPermission('denied');
  store.dispatch(handleForeground());
  await flushPromises();
  expect(getRecords(store).settings).toMatchObject({ reminderOn: false, reminderTime: '08:30' });
});

test('a foreground never asks for permission', async () => {
  const { store, services } = await openTestStore({ settings: { reminderOn: true } });
  store.dispatch(handleForeground());
  await flushPromises();
  expect(services.reminders.requestCount).toBe(0);
});

test('a scheduling error is reported', async () => {
  const { store, reminders } = await openWithReminder();
  jest.spyOn(reminders, 'schedule').mockRejectedValue(new Error('Scheduling failed'));
  expect(await store.dispatch(setReminderTime('07:00'))).toBe('failed');
});
