import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Appearance,
  AppState,
  BackHandler,
  Dimensions,
  Keyboard,
} from 'react-native';

import { SCENARIOS } from '../../../dev/scenarios';
import {
  finishLesson,
  finishQuestion,
  guessQuestions,
  openTab,
  openUnit,
  pressButton,
  getLessonButton,
} from '../../test-utils/actions';
import {
  findExercise,
  firstLesson,
  listQuestions,
  replaceExercises,
} from '../../test-utils/courseFixtures';
import { advanceTime } from '../../test-utils/device';
import { createFakeServices } from '../../test-utils/fakeServices';
import { launchApp, renderApp } from '../../test-utils/renderApp';

const listHostElements = () => screen.root.findAll(element => typeof element.type === 'string');

/** Mounts all three tabs. */
async function visitTabs() {
  await openTab('Words');
  await openTab('Review');
  await openTab('Learn');
}

/** Returns the type of each of `elements` that renders during `interact`, which replaces its props. */
async function listRenderedTypes(
  elements: ReturnType<typeof listHostElements>,
  interact: () => Promise<void>,
) {
  const previousProps = elements.map(element => element.props);
  await interact();
  return elements
    .filter((element, index) => element.props !== previousProps[index])
    .map(element => element.type);
}

describe('no screen behind the player renders', () => {
  beforeEach(async () => {
    await renderApp({ history: SCENARIOS.course_in_progress });
    await visitTabs();
  });

  test('on the answers of a lesson', async () => {
    await openUnit(1);
    const elements = listHostElements();
    await fireEventAsync.press(getLessonButton(1));
    await pressButton('Start');
    const renderedTypes = await listRenderedTypes(elements, async () => {
      for (const [index, question] of listQuestions(firstLesson).slice(0, 4).entries()) {
        await finishQuestion(question, index % 2 === 0);
      }
    });
    expect(renderedTypes).toEqual([]);
  });

  test('on the answers of a review', async () => {
    await openTab('Review');
    const elements = listHostElements();
    await pressButton('Start review');
    expect(await listRenderedTypes(elements, () => guessQuestions(3))).toEqual([]);
  });
});

/** Returns a function that counts the subscriptions that were added and not removed. */
function trackSubscriptions() {
  const addSpies = [
    jest.spyOn(AccessibilityInfo, 'addEventListener'),
    jest.spyOn(Appearance, 'addChangeListener'),
    jest.spyOn(AppState, 'addEventListener'),
    jest.spyOn(BackHandler, 'addEventListener'),
    jest.spyOn(Dimensions, 'addEventListener'),
    jest.spyOn(Keyboard, 'addListener'),
  ];
  let subscriptionCount = 0;
  for (const spy of addSpies) {
    spy.mockImplementation((() => {
      subscriptionCount += 1;
      return { remove: () => void (subscriptionCount -= 1) };
    }) as never);
  }
  return () => subscriptionCount;
}

test('listeners, timers and mounted views after 50 lessons equal those after 5', async () => {
  const countSubscriptions = trackSubscriptions();
  const { lesson, pack } = replaceExercises([findExercise('flashcard')]);
  const services = await createFakeServices({ pack });
  const subscribeToStore = jest.spyOn(services.billing, 'subscribe');
  const subscribeToTaps = jest.spyOn(services.reminders, 'subscribeToTaps');
  await launchApp(services);
  await openUnit(1);

  async function measureAfterLessons(lessonCount: number) {
    for (let index = 0; index < lessonCount; index += 1) {
      await fireEventAsync.press(getLessonButton(1));
      await finishLesson(lesson);
      await pressButton('Continue');
    }
    // Lets running animations end.
    await advanceTime(2000);
    return {
      deviceListenerCount: countSubscriptions(),
      serviceListenerCount: subscribeToStore.mock.calls.length + subscribeToTaps.mock.calls.length,
      timerCount: jest.getTimerCount(),
      viewCount: listHostElements().length,
    };
  }

  const expectedCounts = await measureAfterLessons(5);
  expect(await measureAfterLessons(45)).toEqual(expectedCounts);
}, 120_000);
