import type { Letter } from '../domain/pack';
import { startTimer } from '../domain/practiceTime';
import { buildDrillQuestions } from '../domain/questions/drillQuestions';
import { buildLessonQuestions } from '../domain/questions/lessonQuestions';
import { buildReviewQuestions } from '../domain/questions/reviewQuestions';
import type { Question } from '../domain/questions/types';
import { MAX_SESSION_ITEMS, sortByDifficulty } from '../domain/review';
import { getLessonState, isUnitAccessible } from '../domain/unlocking';
import { refreshClock } from './clock';
import {
  selectCourse,
  selectDueStats,
  selectIsGoalMet,
  selectIsPremium,
  selectLessonProgress,
  selectRemainingReviewItems,
  selectReviewableStats,
} from './selectors';
import { discardSession } from './sessionProgress';
import { setSession, type SessionSource } from './sessionSlice';
import type { AppThunk } from './store';

export type StartResult = 'started' | 'premiumRequired' | 'unavailable';

function startSession(source: SessionSource, questions: Question[]): AppThunk<StartResult> {
  return (dispatch, getState) => {
    if (questions.length === 0) return 'unavailable';
    dispatch(discardSession());
    const now = dispatch(refreshClock());
    dispatch(
      setSession({
        id: (getState().session?.id ?? 0) + 1,
        source,
        phase: source.kind === 'lesson' ? 'introduction' : 'questions',
        questions,
        questionIndex: 0,
        results: [],
        isListeningSkipped: false,
        timer: startTimer(now.getTime()),
        wasGoalMetAtStart: selectIsGoalMet(getState()),
        milestones: [],
      }),
    );
    return 'started';
  };
}

export function startLesson(lessonId: string): AppThunk<StartResult> {
  return (dispatch, getState, { getRandom }) => {
    dispatch(refreshClock());
    const state = getState();
    const course = selectCourse(state);
    const lesson = course.getLesson(lessonId);
    if (!isUnitAccessible(course.getUnit(lesson.unitId), selectIsPremium(state))) {
      return 'premiumRequired';
    }
    if (getLessonState(course.lessons, lessonId, selectLessonProgress(state)) === 'locked') {
      return 'unavailable';
    }
    const questions = buildLessonQuestions(lesson, course, getRandom);
    return dispatch(startSession({ kind: 'lesson', lessonId }, questions));
  };
}

/** `hardest` draws on every reviewable word, due or not. */
export function startReview(scope: 'due' | 'hardest'): AppThunk<StartResult> {
  return (dispatch, getState, { audio, getRandom }) => {
    const now = dispatch(refreshClock());
    const state = getState();
    const itemLimit = Math.min(MAX_SESSION_ITEMS, selectRemainingReviewItems(state));
    if (itemLimit === 0) return 'premiumRequired';

    const course = selectCourse(state);
    const reviewableStats = selectReviewableStats(state);
    const candidateStats = scope === 'due' ? selectDueStats(state) : reviewableStats;
    const questions = buildReviewQuestions(
      {
        reviewWords: sortByDifficulty(candidateStats, now)
          .slice(0, itemLimit)
          .map(stat => course.getWord(stat.wordId)),
        knownWords: reviewableStats.map(stat => course.getWord(stat.wordId)),
        allWords: course.listWords(),
        canPlayAudio: word => audio.hasClip(word.audioFile),
      },
      getRandom,
    );
    return dispatch(startSession({ kind: 'review' }, questions));
  };
}

export function startReadingDrill(group: Letter['group']): AppThunk<StartResult> {
  return (dispatch, getState, { getRandom }) => {
    const course = selectCourse(getState());
    const letters = course.listGroupLetters(group);
    return dispatch(
      startSession({ kind: 'drill' }, buildDrillQuestions(letters, course, getRandom)),
    );
  };
}
