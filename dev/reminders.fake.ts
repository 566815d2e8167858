import type { Reminders } from '../src/services/reminders';

export type FakePermission = 'undetermined' | 'granted' | 'denied';

export interface FakeReminders extends Reminders {
  readonly requestCount: number;
  readonly openSettingsCount: number;
  /** The default, 'undetermined', becomes 'granted' on request. */
  setPermission(permission: FakePermission): void;
  getPermission(): FakePermission;
  getScheduledTime(): string | null;
  emitTap(): void;
}

export function createFakeReminders(): FakeReminders {
  const tapListeners = new Set<() => void>();
  let currentPermission: FakePermission = 'undetermined';
  let scheduledTime: string | null = null;
  let requestCount = 0;
  let openSettingsCount = 0;

  return {
    get requestCount() {
      return requestCount;
    },
    get openSettingsCount() {
      return openSettingsCount;
    },
    hasPermission: async () => currentPermission === 'granted',
    async requestPermission() {
      requestCount += 1;
      if (currentPermission === 'undetermined') currentPermission = 'granted';
      return currentPermission === 'granted';
    },
    async schedule(time) {
      scheduledTime = time;
    },
    async cancel() {
      scheduledTime = null;
    },
    async openSystemSettings() {
      openSettingsCount += 1;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
    setPermission(permission) {
      currentPermission = permission;
    },
    getPermission: () => currentPermission,
    getScheduledTime: () => scheduledTime,
    emitTap() {
      tapListeners.forEach(listener => listener());
    },
  };
}
