import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { parseRecord } from '../src/domain/recordFormat';
import { createDeviceServices } from '../src/services/deviceServices';
import { createPackUpdates } from '../src/services/packUpdates';
import { getStorageKey } from '../src/services/storage';
import type { Services } from '../src/services/types';
import { createFakeBilling } from './billing.fake';
import { createFakeClock } from './clock.fake';
import { createFakePackFiles } from './packFiles.fake';
import { createFakeReminders } from './reminders.fake';
import { buildRecords, SCENARIOS, writeRecords, type ScenarioName } from './scenarios';
import { withStorageFaults } from './storage.fake';

export const IS_BROWSER = Platform.OS === 'web';

/** The phone's services, with a fake in place of each that cannot run here. */
export function createEnvironment() {
  const clock = createFakeClock();
  const billing = createFakeBilling(clock.getNow);
  const reminders = createFakeReminders();
  const storage = withStorageFaults(AsyncStorage);

  const browserServices: Partial<Services> = {
    reminders,
    packUpdates: createPackUpdates({ url: null, files: createFakePackFiles(), fetch }),
    setNativeTheme: () => {},
  };
  const services: Services = {
    ...createDeviceServices(),
    ...(IS_BROWSER && browserServices),
    billing,
    storage,
    getNow: clock.getNow,
  };

  /** The fake store forgets its purchase on a reload, so it takes the one that the app cached. */
  async function restoreFakePurchase(): Promise<void> {
    const storedText = await AsyncStorage.getItem(getStorageKey('entitlement'));
    const entitlement = storedText === null ? null : parseRecord('entitlement', storedText).data;
    if (entitlement?.isPremium && entitlement.productId)
      billing.grantSubscription(entitlement.productId);
  }

  async function applyScenario(name: ScenarioName): Promise<void> {
    const history = SCENARIOS[name];
    await AsyncStorage.clear();
    billing.clearSubscription();
    if (history)
      await writeRecords(AsyncStorage, buildRecords(history, services.bundledPack, clock.getNow()));
    await restoreFakePurchase();
  }

  return {
    services,
    billing,
    clock,
    reminders,
    storage,
    applyScenario,
    restoreFakePurchase,
    /** As a reinstall does; the fake store keeps its purchase. */
    clearStorage: () => AsyncStorage.clear(),
  };
}

export type Environment = ReturnType<typeof createEnvironment>;
