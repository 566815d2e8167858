import { toDateKey } from '../domain/dates';
import { incrementQuota } from '../domain/review';
import { applyResults } from '../domain/scheduling';
import {
  applyAttempt,
  calculateScore,
  PASSING_SCORE,
  SKIPPED_RESULT,
  type QuestionResult,
} from '../domain/scoring';
import { findNextLesson } from '../domain/unlocking';
import { refreshClock } from './clock';
import { pausePracticeTimer, recordInteraction } from './practiceTimer';
import { addActivity, mergeWordStats, setLessonProgress, setReviewQuota } from './recordsSlice';
import {
  selectCourse,
  selectIsGoalMet,
  selectIsSessionRunning,
  selectLessonProgress,
  selectWordStats,
} from './selectors';
import { updateSession, type Milestone, type Session } from './sessionSlice';
import type { AppThunk } from './store';

export function finishIntroduction(): AppThunk {
  return (dispatch, getState) => {
    if (getState().session?.phase !== 'introduction') return;
    dispatch(recordInteraction());
    dispatch(updateSession({ phase: 'questions' }));
  };
}

function saveReviewAnswer(result: QuestionResult): AppThunk {
  return (dispatch, getState) => {
    const now = dispatch(refreshClock());
    const { wordStats, reviewQuota } = getState().records;
    dispatch(mergeWordStats(applyResults(wordStats, [result], now)));
    dispatch(setReviewQuota(incrementQuota(reviewQuota, toDateKey(now))));
  };
}

/** Applies once for each question: a repeated or late call for `questionIndex` is ignored. */
export function submitResult(questionIndex: number, result: QuestionResult): AppThunk {
  return (dispatch, getState) => {
    const { session } = getState();
    if (session?.phase !== 'questions' || session.questionIndex !== questionIndex) return;
    if (session.results.length > questionIndex) return;

    dispatch(updateSession({ results: [...session.results, result] }));
    // A clip can fail in the background, where recordInteraction would resume the paused timer.
    if (result.outcome === 'skipped') return;
    dispatch(recordInteraction());
    if (session.source.kind === 'review') dispatch(saveReviewAnswer(result));
  };
}

/** Returns the unit or course milestone that this attempt reaches, if any. */
function saveLessonAttempt(lessonId: string, results: QuestionResult[]): AppThunk<Milestone[]> {
  return (dispatch, getState) => {
    const now = dispatch(refreshClock());
    const score = calculateScore(results);
    const previousProgress = selectLessonProgress(getState())[lessonId];
    dispatch(setLessonProgress(applyAttempt(previousProgress, { lessonId, score, now })));
    dispatch(mergeWordStats(applyResults(selectWordStats(getState()), results, now)));
    if (score < PASSING_SCORE) return [];

    dispatch(addActivity({ date: toDateKey(now), secondsPracticed: 0, lessonsCompleted: 1 }));
    if (previousProgress?.state === 'completed') return [];

    const course = selectCourse(getState());
    const progress = selectLessonProgress(getState());
    if (!findNextLesson(course.lessons, progress)) return ['courseComplete'];
    const unitLessons = course.listUnitLessons(course.getLesson(lessonId).unitId);
    return findNextLesson(unitLessons, progress) ? [] : ['unitComplete'];
  };
}

function completeSession(
  { source, wasGoalMetAtStart }: Session,
  results: QuestionResult[],
): AppThunk {
  return (dispatch, getState) => {
    dispatch(pausePracticeTimer());
    dispatch(refreshClock());
    const milestones =
      source.kind === 'lesson' ? dispatch(saveLessonAttempt(source.lessonId, results)) : [];
    if (!wasGoalMetAtStart && selectIsGoalMet(getState())) milestones.push('dailyGoal');
    dispatch(updateSession({ phase: 'summary', results, milestones }));
  };
}

/** Leaves the answered question at `questionIndex`. A repeated call is ignored. */
export function continueSession(questionIndex: number): AppThunk {
  return (dispatch, getState) => {
    const { session } = getState();
    if (session?.phase !== 'questions' || session.questionIndex !== questionIndex) return;
    if (session.results.length <= questionIndex) return;

    const results = [...session.results];
    while (session.isListeningSkipped && session.questions[results.length]?.type === 'listening') {
      results.push(SKIPPED_RESULT);
    }
    if (results.length === session.questions.length) {
      dispatch(completeSession(session, results));
      return;
    }
    dispatch(recordInteraction());
    dispatch(updateSession({ results, questionIndex: results.length }));
  };
}

/** "Can't listen now": skips this listening question and the later ones of the session. */
export function skipListening(questionIndex: number): AppThunk {
  return dispatch => {
    dispatch(updateSession({ isListeningSkipped: true }));
    dispatch(submitResult(questionIndex, SKIPPED_RESULT));
    dispatch(continueSession(questionIndex));
  };
}

/** Abandons the running session. Practice time and saved review answers stay. */
export function discardSession(): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsSessionRunning(getState())) return;
    dispatch(pausePracticeTimer());
    dispatch(updateSession({ phase: 'discarded' }));
  };
}
