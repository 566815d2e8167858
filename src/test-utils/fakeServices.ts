import { buildRecords, SCENARIOS, writeRecords, type History } from '../../dev/scenarios';
import { createInMemoryServices } from '../../dev/services.fake';
import { bundledPack } from '../content/generated/bundledPack';
import type { Pack } from '../domain/pack';
import { parseRecord, type RecordName } from '../domain/recordFormat';
import type { Records, Settings } from '../domain/records';
import { PRODUCT_IDS } from '../services/billing';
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

/** Returns fakes whose storage and store account hold the state that `options` describes. */
export async function createFakeServices(options: AppOptions = {}) {
  const { history = {}, records, settings, pack = bundledPack } = options;
  const services = { ...createInMemoryServices(pack), setNativeTheme: jest.fn() };
  if (history === null) return services;

  const baseRecords = buildRecords(
    { ...SCENARIOS.onboarding_completed, ...history },
    pack,
    services.getNow(),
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
