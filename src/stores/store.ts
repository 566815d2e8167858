import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Pack } from '../domain/pack';
import { withStoreTimeout } from '../services/billing';
import type { LoadedRecords } from '../services/storage';
import type { Services } from '../services/types';
import { recordsReducer } from './recordsSlice';
import { INITIAL_RUNTIME_STATE, runtimeReducer } from './runtimeSlice';
import { sessionReducer } from './sessionSlice';

export function createStore(services: Services, pack: Pack, loadedRecords: LoadedRecords) {
  const extraArgument: Services = { ...services, billing: withStoreTimeout(services.billing) };
  return configureStore({
    reducer: {
      pack: () => pack,
      records: recordsReducer,
      runtime: runtimeReducer,
      session: sessionReducer,
    },
    preloadedState: {
      records: loadedRecords.records,
      runtime: {
        ...INITIAL_RUNTIME_STATE,
        now: services.getNow().getTime(),
        hasRecoveryNotice: loadedRecords.repairWrites.length > 0,
      },
    },
    // These development tools walk the whole state, which would load every section of the pack.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
