import { act, fireEventAsync, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Platform,
  type AppStateStatus,
} from 'react-native';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function setAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index]!.value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener(status)));
}

/** The clock advances and no timer fires, as in a suspended app. */
export async function suspendApp(durationMs = 0) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

/** Android's Back button, or on iOS a back swipe that the top screen prevents. */
export async function triggerSystemBack() {
  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const topScreen = screen.root.findAll(node => node.props.onNativeDismissCancelled).at(-1)!;
  await fireEventAsync(topScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

export function listAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(call => call[0]);
}

/** Makes every request fail, as in airplane mode, and returns the mock that records them. */
export function disconnectNetwork() {
  const sendRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, {
    fetch: async () => sendRequest(),
    XMLHttpRequest: sendRequest,
    WebSocket: sendRequest,
  });
  return sendRequest;
}
