import { markDue } from '../domain/scheduling';
import { refreshClock } from './clock';
import { mergeWordStats } from './recordsSlice';
import { selectWordStats } from './selectors';
import type { AppThunk } from './store';

export function addWordToReview(wordId: string): AppThunk {
  return (dispatch, getState) => {
    const now = dispatch(refreshClock());
    const stat = selectWordStats(getState())[wordId];
    dispatch(mergeWordStats({ [wordId]: markDue(stat, wordId, now) }));
  };
}
