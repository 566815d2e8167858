import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** State that lasts for one run of the app and is not stored. */
export interface RuntimeState {
  /** Epoch milliseconds at the last launch, foreground, midnight or saved answer. */
  now: number;
  hasWriteFailed: boolean;
  hasRecoveryNotice: boolean;
  /** Store reports are numbered, so that a late reply cannot replace a newer one. */
  issuedReportNumber: number;
  appliedReportNumber: number;
}

export const INITIAL_RUNTIME_STATE: RuntimeState = {
  now: 0,
  hasWriteFailed: false,
  hasRecoveryNotice: false,
  issuedReportNumber: 0,
  appliedReportNumber: 0,
};

const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: INITIAL_RUNTIME_STATE,
  reducers: {
    updateRuntime(runtime, { payload }: PayloadAction<Partial<RuntimeState>>) {
      Object.assign(runtime, payload);
    },
  },
});

export const runtimeReducer = runtimeSlice.reducer;
export const { updateRuntime } = runtimeSlice.actions;
