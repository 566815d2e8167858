import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { fetch } from 'expo/fetch';

import { storeBillingModule } from '../../modules/store-billing';
import { bundledPack } from '../content/generated/bundledPack';
import { clipMap } from '../content/generated/clipMap';
import { createAudioService } from './audio';
import { createStoreBilling } from './billing/storeBilling';
import { createHaptics } from './haptics';
import { setNativeTheme } from './nativeTheme';
import { createPackFiles } from './packFiles';
import { createPackUpdates } from './packUpdates';
import { createReminders } from './reminders';
import { createSystemVoice } from './systemVoice';
import type { Services } from './types';

/** The real services of a phone. Creating them touches no platform API. */
export function createDeviceServices(): Services {
  return {
    audio: createAudioService(clipMap),
    billing: createStoreBilling(storeBillingModule),
    bundledPack,
    haptics: createHaptics(),
    packUpdates: createPackUpdates({
      url: Constants.expoConfig?.extra?.contentPackUrl ?? null,
      files: createPackFiles(),
      fetch,
    }),
    reminders: createReminders(),
    storage: AsyncStorage,
    systemVoice: createSystemVoice(),
    getNow: () => new Date(),
    getRandom: Math.random,
    setNativeTheme,
  };
}
