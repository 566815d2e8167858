import { advanceTimer } from '../domain/practiceTime';
import { addActivity } from './recordsSlice';
import { selectIsSessionRunning } from './selectors';
import { updateSession } from './sessionSlice';
import type { AppThunk } from './store';

/** Counts the time since the previous interaction, or resumes a paused timer. */
export function recordInteraction(): AppThunk {
  return (dispatch, getState, { getNow }) => {
    const { session } = getState();
    if (!session || !selectIsSessionRunning(getState())) return;
    dispatch(updateSession({ timer: advanceTimer(session.timer, getNow().getTime()) }));
  };
}

/** Stops the timer and moves its time into DailyActivity. */
export function pausePracticeTimer(): AppThunk {
  return (dispatch, getState, { getNow }) => {
    const { session } = getState();
    if (!session || !selectIsSessionRunning(getState())) return;

    const timer = advanceTimer(session.timer, getNow().getTime());
    for (const [date, unsavedMs] of Object.entries(timer.unsavedMsByDate)) {
      const secondsPracticed = Math.round(unsavedMs / 1000);
      dispatch(addActivity({ date, secondsPracticed, lessonsCompleted: 0 }));
    }
    dispatch(updateSession({ timer: { ...timer, lastInteractionAt: null, unsavedMsByDate: {} } }));
  };
}
