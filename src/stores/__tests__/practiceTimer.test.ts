import { SKIPPED_RESULT } from '../../domain/scoring';
import {
  advanceSeconds,
  answerQuestion,
  createLessonPack,
  enterLesson,
  finishSession,
  getRecords,
  getSession,
  installFakeClock,
  openTestStore,
  reopenStore,
} from '../../test-utils/testStore';
import { refreshClock } from '../clock';
import { handleForeground } from '../lifecycle';
import { pausePracticeTimer, recordInteraction } from '../practiceTimer';
import { addActivity } from '../recordsSlice';
import { selectDueWordCount, selectSecondsToday, selectStreak } from '../selectors';
import { discardSession, submitResult } from '../sessionProgress';

beforeEach(installFakeClock);

async function openLesson(secondsToday = 0) {
  const testStore = await openTestStore({ pack: createLessonPack(['listening', 'flashcard']) });
  testStore.store.dispatch(
    addActivity({ date: '2027-01-13', secondsPracticed: secondsToday, lessonsCompleted: 0 }),
  );
  enterLesson(testStore.store, 'first');
  return testStore;
}

test('20 s active, 600 s in the background and 300 s idle count as 80 s', async () => {
  const { store } = await openLesson();
  await advanceSeconds(20);
  store.dispatch(pausePracticeTimer());
  await advanceSeconds(600);
  store.dispatch(handleForeground());
  await advanceSeconds(300);
  finishSession(store);
  expect(selectSecondsToday(store.getState())).toBe(80);
});

test('time is stored when the app enters the background', async () => {
  const { store, services } = await openLesson();
  await advanceSeconds(20);
  store.dispatch(pausePracticeTimer());
  expect(selectSecondsToday((await reopenStore(services)).getState())).toBe(20);
});

test('the inactive state followed by the background state counts the time once', async () => {
  const { store } = await openLesson();
  await advanceSeconds(20);
  store.dispatch(pausePracticeTimer());
  await advanceSeconds(5);
  store.dispatch(pausePracticeTimer());
  expect(selectSecondsToday(store.getState())).toBe(20);
});

test('a clip that fails in the background does not resume the timer', async () => {
  const { store } = await openLesson();
  await advanceSeconds(2);
  store.dispatch(pausePracticeTimer());
  store.dispatch(submitResult(0, SKIPPED_RESULT));
  await advanceSeconds(600);
  store.dispatch(handleForeground());
  store.dispatch(discardSession());
  expect(selectSecondsToday(store.getState())).toBe(2);
});

test('time on the summary does not count', async () => {
  const { store } = await openLesson();
  await advanceSeconds(20);
  finishSession(store);
  store.dispatch(recordInteraction());
  await advanceSeconds(30);
  store.dispatch(pausePracticeTimer());
  expect(selectSecondsToday(store.getState())).toBe(20);
});

test('a lesson that spans midnight counts on both dates', async () => {
  jest.setSystemTime(new Date(2027, 0, 13, 23, 59, 40));
  const { store } = await openLesson();
  await advanceSeconds(50);
  finishSession(store);
  expect(Object.values(getRecords(store).dailyActivity)).toEqual([
    { date: '2027-01-13', secondsPracticed: 20, lessonsCompleted: 0 },
    { date: '2027-01-14', secondsPracticed: 30, lessonsCompleted: 1 },
  ]);
});

test('the streak starts at 60 s of practice', async () => {
  const { store } = await openLesson();
  await advanceSeconds(30);
  answerQuestion(store, true);
  await advanceSeconds(30);
  finishSession(store);
  expect(selectStreak(store.getState())).toBe(1);
});

test.each([
  [279, []],
  [280, ['dailyGoal']],
  [300, []],
])('20 s after %i s of a 5-minute goal reach the milestones %j', async (seconds, milestones) => {
  const { store } = await openLesson(seconds);
  await advanceSeconds(20);
  finishSession(store);
  expect(getSession(store).milestones).toEqual(milestones);
});

describe.each([
  ['at midnight', refreshClock],
  ['on foreground the next day', handleForeground],
])('%s', (_, createAction) => {
  async function getNextDayState() {
    const { store } = await openLesson(200);
    finishSession(store);
    jest.setSystemTime(new Date(2027, 0, 14));
    store.dispatch(createAction());
    return store.getState();
  }

  test('the time practiced today returns to 0', async () => {
    expect(selectSecondsToday(await getNextDayState())).toBe(0);
  });

  test('a word with an interval of 1 day falls due', async () => {
    expect(selectDueWordCount(await getNextDayState())).toBe(1);
  });
});
