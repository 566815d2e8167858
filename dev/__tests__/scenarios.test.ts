import {
  selectDueWordCount,
  selectIsPremium,
  selectNextLesson,
  selectStreak,
} from '../../src/stores/selectors';
import { installFakeClock, openTestStore } from '../../src/test-utils/testStore';
import { SCENARIO_NAMES, SCENARIOS, type ScenarioName } from '../scenarios';

beforeEach(installFakeClock);

async function openScenario(name: ScenarioName) {
  return (await openTestStore({ history: SCENARIOS[name] })).store.getState();
}

test.each(SCENARIO_NAMES)('%s stores only valid records', async name => {
  expect((await openScenario(name)).runtime.hasRecoveryNotice).toBe(false);
});

test.each([
  ['fresh_install', { onboarded: false, nextLesson: '1.1', streak: 0, isPremium: false }],
  ['onboarding_completed', { onboarded: true, nextLesson: '1.1', streak: 0, isPremium: false }],
  ['course_in_progress', { onboarded: true, nextLesson: '2.3', streak: 4, isPremium: false }],
  ['premium_active', { onboarded: true, nextLesson: '9.3', streak: 38, isPremium: true }],
  ['course_completed', { onboarded: true, nextLesson: undefined, streak: 365, isPremium: true }],
] as const)('%s opens as %j', async (name, expectedSummary) => {
  const state = await openScenario(name);
  const lesson = selectNextLesson(state);
  expect({
    onboarded: state.records.settings.onboarded,
    nextLesson: lesson && `${lesson.unitId}.${lesson.order}`,
    streak: selectStreak(state),
    isPremium: selectIsPremium(state),
  }).toEqual(expectedSummary);
});

test.each(['course_in_progress', 'premium_active', 'course_completed'] as const)(
  '%s has words to review',
  async name => {
    expect(selectDueWordCount(await openScenario(name))).toBeGreaterThan(0);
  },
);
