import {
  parseRecord,
  RECORD_NAMES,
  serializeRecord,
  type RecordName,
} from '../domain/recordFormat';
import { DEFAULT_RECORDS, type Records } from '../domain/records';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface StorageWrite {
  key: string;
  /** Called when the write starts, so that a superseded write is never serialized. */
  getText: () => string;
}

export interface LoadedRecords {
  records: Records;
  /** For each corrupt record: a backup of its raw text, then its valid remainder. */
  repairWrites: StorageWrite[];
}

export function getStorageKey(name: RecordName): string {
  return `ektu.${name}`;
}

export function createRecordWrite(name: RecordName, records: Records): StorageWrite {
  return { key: getStorageKey(name), getText: () => serializeRecord(name, records[name]) };
}

/** Writes nothing. Rejects when a key cannot be read or has a newer format. */
export async function loadRecords(storage: KeyValueStorage, now: Date): Promise<LoadedRecords> {
  const records = { ...DEFAULT_RECORDS };
  const repairWrites: StorageWrite[] = [];

  async function loadRecord<Name extends RecordName>(name: Name) {
    const storedText = await storage.getItem(getStorageKey(name));
    if (storedText === null) return;
    const { data, isCorrupt } = parseRecord(name, storedText);
    records[name] = data;
    if (!isCorrupt) return;
    const backupKey = `${getStorageKey(name)}.backup.${now.getTime()}`;
    repairWrites.push(
      { key: backupKey, getText: () => storedText },
      createRecordWrite(name, records),
    );
  }

  await Promise.all(RECORD_NAMES.map(loadRecord));
  return { records, repairWrites };
}
