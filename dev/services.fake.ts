import type { Pack } from '../src/domain/pack';
import { createPackUpdates } from '../src/services/packUpdates';
import type { Services } from '../src/services/types';
import { createFakeAudio } from './audio.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeHaptics } from './haptics.fake';
import { createFakePackFiles } from './packFiles.fake';
import { createSeededRandom } from './random.fake';
import { createFakeReminders } from './reminders.fake';
import { createMemoryStorage, withStorageFaults } from './storage.fake';
import { createFakeSystemVoice } from './systemVoice.fake';

/** A fake for every service, for tests and benchmarks. `storageItems` is copied. */
export function createInMemoryServices(bundledPack: Pack, storageItems?: Map<string, string>) {
  const getNow = () => new Date();
  return {
    audio: createFakeAudio(),
    billing: createFakeBilling(getNow),
    bundledPack,
    haptics: createFakeHaptics(),
    packUpdates: createPackUpdates({
      url: null,
      files: createFakePackFiles(),
      fetch: (...args) => fetch(...args),
    }),
    reminders: createFakeReminders(),
    storage: withStorageFaults(createMemoryStorage(new Map(storageItems))),
    systemVoice: createFakeSystemVoice(),
    getNow,
    getRandom: createSeededRandom(1),
    setNativeTheme: () => {},
  } satisfies Services;
}
