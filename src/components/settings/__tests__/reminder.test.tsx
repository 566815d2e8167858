import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import {
  getButton,
  getHeading,
  isSwitchOn,
  openTab,
  pressButton,
  queryButton,
  toggleSwitch,
} from '../../../test-utils/actions';
import { findExercise } from '../../../test-utils/courseFixtures';
import { suspendApp } from '../../../test-utils/device';
import { readStoredRecord, type FakeServices } from '../../../test-utils/fakeServices';
import { renderApp } from '../../../test-utils/renderApp';
import { renderExercises } from '../../../test-utils/renderExercises';

/** Chooses the time in Android's dialog or on the iOS spinner. */
async function chooseTime(hour: number, minute: number) {
  const nativeEvent = { timestamp: new Date(2001, 0, 15, hour, minute).getTime(), utcOffset: 0 };
  if (Platform.OS === 'android') {
    NativeModules.RNCTimePicker.open.mockResolvedValueOnce({
      action: 'timeSetAction',
      ...nativeEvent,
    });
    await pressButton('Time');
  } else {
    await pressButton('Time');
    await fireEventAsync(screen.getByTestId('reminder-time-picker'), 'change', { nativeEvent });
  }
}

describe('in Settings', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp();
    await pressButton('Settings');
  });

  test('no permission is requested before the toggle is used', () => {
    expect(services.reminders.requestCount).toBe(0);
  });

  test('the toggle schedules the reminder', async () => {
    await toggleSwitch('Daily reminder');
    expect(services.reminders.getScheduledTime()).toBe('19:00');
  });

  test('a second toggle cancels it', async () => {
    await toggleSwitch('Daily reminder');
    await toggleSwitch('Daily reminder');
    expect(services.reminders.getScheduledTime()).toBeNull();
  });

  test('the time picker reschedules it', async () => {
    await toggleSwitch('Daily reminder');
    await chooseTime(7, 5);
    expect(services.reminders.getScheduledTime()).toBe('07:05');
  });

  test('a time chosen while the reminder is off schedules nothing', async () => {
    await chooseTime(7, 5);
    expect(services.reminders.getScheduledTime()).toBeNull();
  });

  test('the row shows the chosen time', async () => {
    await chooseTime(7, 5);
    expect(getButton('Time')).toHaveTextContent(/7:05/);
  });

  test('the picker gets a date in the current year, for which Hermes has the UTC offset', async () => {
    await pressButton('Time');
    const timestamp =
      Platform.OS === 'android'
        ? NativeModules.RNCTimePicker.open.mock.lastCall[0].value
        : screen.getByTestId('reminder-time-picker').props.date;
    expect(new Date(timestamp).getFullYear()).toBe(new Date().getFullYear());
  });

  test('a scheduling error is shown', async () => {
    jest.spyOn(services.reminders, 'schedule').mockRejectedValue(new Error('Scheduling failed'));
    await toggleSwitch('Daily reminder');
    expect(screen.getByText(/^The reminder couldn’t be changed/)).toBeOnTheScreen();
  });

  describe('with permission denied', () => {
    beforeEach(async () => {
      services.reminders.setPermission('denied');
      await toggleSwitch('Daily reminder');
    });

    test('"Open settings" opens the system settings', async () => {
      await pressButton('Open settings');
      expect(services.reminders.openSettingsCount).toBe(1);
    });

    test('"Not now" closes the prompt', async () => {
      await pressButton('Not now');
      expect(queryButton('Open settings')).toBeNull();
    });
  });

  describe('with permission revoked later', () => {
    beforeEach(async () => {
      await toggleSwitch('Daily reminder');
      await chooseTime(7, 5);
      services.reminders.setPermission('denied');
      await suspendApp();
    });

    test('the toggle turns off', () => {
      expect(isSwitchOn('Daily reminder')).toBe(false);
    });

    test('the time is kept', async () => {
      expect((await readStoredRecord(services, 'settings')).reminderTime).toBe('07:05');
    });
  });
});

describe('a tap on the reminder', () => {
  test('opens Learn from a screen above another tab', async () => {
    const { reminders } = await renderApp();
    await openTab('Review');
    await pressButton('Settings');
    await act(async () => reminders.emitTap());
    expect(getHeading('Learn')).toBeOnTheScreen();
  });

  test('asks before it leaves a running lesson', async () => {
    const { reminders } = await renderExercises([findExercise('flashcard')]);
    await act(async () => reminders.emitTap());
    expect(getHeading('Leave this lesson?')).toBeOnTheScreen();
  });
});
