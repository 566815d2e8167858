import { RECORD_NAMES } from '../domain/recordFormat';
import { createRecordWrite, type KeyValueStorage, type StorageWrite } from '../services/storage';
import { createWriteQueue } from '../services/writeQueue';
import { updateRuntime } from './runtimeSlice';
import type { AppStore } from './store';

/** Applies `repairWrites`, then stores each record whenever it changes. Returns a stop function. */
export function startPersistence(
  store: AppStore,
  storage: KeyValueStorage,
  repairWrites: StorageWrite[],
): () => void {
  const queue = createWriteQueue(storage, hasWriteFailed =>
    store.dispatch(updateRuntime({ hasWriteFailed })),
  );
  repairWrites.forEach(queue.enqueue);

  let previousRecords = store.getState().records;
  const unsubscribe = store.subscribe(() => {
    const { records } = store.getState();
    for (const name of RECORD_NAMES) {
      if (records[name] !== previousRecords[name]) queue.enqueue(createRecordWrite(name, records));
    }
    previousRecords = records;
  });

  return () => {
    unsubscribe();
    queue.stopRetries();
  };
}
