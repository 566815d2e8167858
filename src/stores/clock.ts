import { updateRuntime } from './runtimeSlice';
import type { AppThunk } from './store';

/** Brings everything that depends on the time up to date, and returns that time. */
export function refreshClock(): AppThunk<Date> {
  return (dispatch, _, { getNow }) => {
    const now = getNow();
    dispatch(updateRuntime({ now: now.getTime() }));
    return now;
  };
}
