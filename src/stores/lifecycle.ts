import { loadRecords } from '../services/storage';
import type { Services } from '../services/types';
import { refreshClock } from './clock';
import { startPersistence } from './persistence';
import { recordInteraction } from './practiceTimer';
import { synchronizeReminder } from './reminder';
import { createStore, type AppThunk } from './store';
import { checkEntitlement } from './subscription';

/** Rejects, having written nothing, when stored records cannot be read. */
export async function openStore(services: Services) {
  const { bundledPack, packUpdates, storage } = services;
  const [loadedRecords, downloadedPack] = await Promise.all([
    loadRecords(storage, services.getNow()),
    packUpdates.loadDownloadedPack(bundledPack.version),
  ]);
  const store = createStore(services, downloadedPack ?? bundledPack, loadedRecords);
  return { store, closeStore: startPersistence(store, storage, loadedRecords.repairWrites) };
}

/** Runs after the first screen and on each return to the foreground. Nothing waits for it. */
export function handleForeground(): AppThunk {
  return (dispatch, getState, { packUpdates }) => {
    const now = dispatch(refreshClock());
    dispatch(recordInteraction());
    void dispatch(checkEntitlement());
    void dispatch(synchronizeReminder());
    void packUpdates.checkForUpdate(getState().pack.version, now);
  };
}
