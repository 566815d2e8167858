import type { KeyValueStorage, StorageWrite } from './storage';

export const WRITE_RETRY_DELAY_MS = 5000;

/**
 * Writes one key at a time, in order. A failed write blocks the writes behind it and is retried,
 * so a corrupt record is never overwritten before its backup exists.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailureChange: (hasFailed: boolean) => void,
) {
  const pendingWrites = new Map<string, StorageWrite>();
  let isFlushing = false;
  let hasFailed = false;
  let canRetry = true;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writePending() {
    // Yields first, so that serialization runs after the interaction that caused the write.
    await Promise.resolve();
    while (pendingWrites.size > 0) {
      for (const [key, write] of pendingWrites) {
        await storage.setItem(key, write.getText());
        if (pendingWrites.get(key) === write) pendingWrites.delete(key);
      }
    }
    isFlushing = false;
  }

  function setFailed(isFailed: boolean) {
    if (isFailed === hasFailed) return;
    hasFailed = isFailed;
    onFailureChange(isFailed);
  }

  function flush() {
    if (isFlushing || pendingWrites.size === 0) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    writePending().then(
      () => setFailed(false),
      () => {
        isFlushing = false;
        if (canRetry) retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS);
        setFailed(true);
      },
    );
  }

  return {
    /** Replaces a pending write of the same key. */
    enqueue(write: StorageWrite) {
      pendingWrites.set(write.key, write);
      flush();
    },
    /** A write in progress may finish, but no failed write is attempted again. */
    stopRetries() {
      canRetry = false;
      clearTimeout(retryTimer);
    },
  };
}
