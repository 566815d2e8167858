import { createFakeAudio } from '../../dev/audio.fake';
import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeHaptics } from '../../dev/haptics.fake';
import { createFakePackFiles } from '../../dev/packFiles.fake';
import { createSeededRandom } from '../../dev/random.fake';
import { createFakeReminders } from '../../dev/reminders.fake';
import { buildRecords, SCENARIOS, writeRecords, type History } from '../../dev/scenarios';
import { createMemoryStorage, withStorageFaults } from '../../dev/storage.fake';
import { createFakeSystemVoice } from '../../dev/systemVoice.fake';
import { bundledPack } from '../content/generated/bundledPack';
import type { Pack } from '../domain/pack';
import { parseRecord, type RecordName } from '../domain/recordFormat';
import type { Records, Settings } from '../domain/records';
import { PRODUCT_IDS } from '../services/billing';
import { createPackUpdates } from '../services/packUpdates';
import { getStorageKey } from '../services/storage';
import type { Services } from '../services/types';

export interface AppOptions {
  /** Null is a fresh install. The default is a free learner who has just finished onboarding. */
  history?: Partial<History> | null;
  /** Replaces the records that `history` produces. */
  records?: Partial<Records>;
  settings?: Partial<Settings>;
  pack?: Pack;
}

const getNow = () => new Date();

/** Returns fakes whose storage and store account hold the state that `options` describes. */
export async function createFakeServices(options: AppOptions = {}) {
  const { history = {}, records, settings, pack = bundledPack } = options;
  const services = {
    audio: createFakeAudio(),
    billing: createFakeBilling(getNow),
    bundledPack: pack,
    haptics: createFakeHaptics(),
    packUpdates: createPackUpdates({ url: null, files: createFakePackFiles(), fetch }),
    reminders: createFakeReminders(),
    storage: withStorageFaults(createMemoryStorage()),
    systemVoice: createFakeSystemVoice(),
    getNow,
    getRandom: createSeededRandom(1),
    setNativeTheme: jest.fn(),
  } satisfies Services;
  if (history === null) return services;

  const baseRecords = buildRecords(
    { ...SCENARIOS.onboarding_completed, ...history },
    pack,
    getNow(),
  );
  await writeRecords(services.storage, {
    ...baseRecords,
    ...records,
    settings: { ...baseRecords.settings, ...settings },
  });
  if (history.isPremium) services.billing.grantSubscription(PRODUCT_IDS.yearly);
  return services;
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

export async function readStoredRecord<Name extends RecordName>(services: Services, name: Name) {
  return parseRecord(name, (await services.storage.getItem(getStorageKey(name))) ?? '').data;
}
