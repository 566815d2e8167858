import type { KeyValueStorage } from '../src/services/storage';

export const STORAGE_FAULTS = ['none', 'read', 'write'] as const;
export type StorageFault = (typeof STORAGE_FAULTS)[number];

export interface ClearableStorage extends KeyValueStorage {
  clear(): Promise<void>;
}

export function createMemoryStorage(items = new Map<string, string>()): ClearableStorage {
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    clear: async () => items.clear(),
  };
}

/** Passes calls to `storage`, or rejects the kind of call that the current fault names. */
export function withStorageFaults(storage: KeyValueStorage) {
  let fault: StorageFault = 'none';
  return {
    async getItem(key: string) {
      if (fault === 'read') throw new Error(`Simulated read error for key "${key}"`);
      return storage.getItem(key);
    },
    async setItem(key: string, value: string) {
      if (fault === 'write') throw new Error(`Simulated write error for key "${key}"`);
      return storage.setItem(key, value);
    },
    getFault: () => fault,
    setFault(nextFault: StorageFault) {
      fault = nextFault;
    },
  };
}
