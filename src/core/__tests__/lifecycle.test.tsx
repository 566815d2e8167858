import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { SCENARIOS } from '../../../dev/scenarios';
import { FORMAT_VERSION } from '../../domain/recordFormat';
import { getStorageKey } from '../../services/storage';
import { WRITE_RETRY_DELAY_MS } from '../../services/writeQueue';
import {
  finishLesson,
  finishOnboarding,
  finishQuestion,
  getButton,
  getHeading,
  getTab,
  getUnitButton,
  guessQuestions,
  openLesson,
  openTab,
  openWord,
  pressButton,
  queryButton,
  startReview,
} from '../../test-utils/actions';
import {
  course,
  createWordStat,
  findExercise,
  firstLesson,
  toWordStats,
} from '../../test-utils/courseFixtures';
import { advanceTime, disconnectNetwork, HOUR_MS, suspendApp } from '../../test-utils/device';
import { createFakeServices, type FakeServices } from '../../test-utils/fakeServices';
import { launchApp, relaunchApp, renderApp } from '../../test-utils/renderApp';
import { renderExercises } from '../../test-utils/renderExercises';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const history = SCENARIOS.course_in_progress;
const SAVED_PROGRESS = /2 of 5 lessons$/;

let services: FakeServices;

describe('while storage is being read', () => {
  let finishReading: () => void;

  beforeEach(async () => {
    services = await createFakeServices({ history });
    const { getItem } = services.storage;
    const reading = new Promise<void>(resolve => (finishReading = resolve));
    services.storage.getItem = key => reading.then(() => getItem(key));
    await launchApp(services);
  });

  test('the splash screen stays and nothing renders', () => {
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    expect(screen.toJSON()).toBeNull();
  });

  test('the first screen that follows has the stored streak', async () => {
    await act(async () => finishReading());
    expect(screen.getByText('4 day streak')).toBeOnTheScreen();
  });

  test('the splash screen hides once the read ends', async () => {
    await act(async () => finishReading());
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

describe('a read error', () => {
  beforeEach(async () => {
    services = await createFakeServices({ history });
    services.storage.setFault('read');
    jest.spyOn(services.storage, 'setItem');
    await launchApp(services);
  });

  test('is explained', () => {
    expect(getHeading('Your progress didn’t load')).toBeOnTheScreen();
  });

  test('writes nothing, also after a failed retry', async () => {
    await pressButton('Try again');
    expect(services.storage.setItem).not.toHaveBeenCalled();
  });

  test('ends with the progress intact after a successful retry', async () => {
    services.storage.setFault('none');
    await pressButton('Try again');
    expect(getUnitButton(2)).toHaveAccessibleName(SAVED_PROGRESS);
  });
});

describe('a record of a newer format', () => {
  const storedText = JSON.stringify({ version: FORMAT_VERSION + 1, data: [] });

  beforeEach(async () => {
    services = await createFakeServices({ history });
    await services.storage.setItem(getStorageKey('wordStats'), storedText);
    await launchApp(services);
  });

  test('asks for an update instead of a retry', () => {
    expect(getHeading('Update Ektu to continue')).toBeOnTheScreen();
    expect(queryButton('Try again')).toBeNull();
  });

  test('stays unchanged', async () => {
    expect(await services.storage.getItem(getStorageKey('wordStats'))).toBe(storedText);
  });
});

describe('a corrupt record', () => {
  const NOTICE_TITLE = 'Some saved data was damaged';

  beforeEach(async () => {
    services = await createFakeServices({ history });
    await services.storage.setItem(getStorageKey('wordStats'), '{"a":');
    await launchApp(services);
  });

  test('is reported', () => {
    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  test('is not reported again on the next launch', async () => {
    await relaunchApp(services);
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('leaves the other records intact', () => {
    expect(getUnitButton(2)).toHaveAccessibleName(SAVED_PROGRESS);
  });
});

describe('a write error', () => {
  const BANNER_TITLE = 'Progress isn’t saved yet';
  const flashcard = findExercise('flashcard');

  beforeEach(async () => {
    services = await renderExercises([flashcard]);
    services.storage.setFault('write');
    await finishQuestion(flashcard.question, true);
  });

  async function freeStorage() {
    services.storage.setFault('none');
    await advanceTime(WRITE_RETRY_DELAY_MS);
  }

  test('shows a banner above the current screen', () => {
    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
    expect(getHeading('Lesson complete')).toBeOnTheScreen();
  });

  test('removes the banner once a retry succeeds', async () => {
    await freeStorage();
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('loses no progress once a retry succeeds', async () => {
    await freeStorage();
    await relaunchApp(services);
    expect(getUnitButton(1)).toHaveAccessibleName(/1 of 5 lessons$/);
  });
});

describe.each([
  ['at midnight in the foreground', () => advanceTime(12 * HOUR_MS)],
  ['on a return to the foreground after midnight', () => suspendApp(20 * HOUR_MS)],
])('%s', (_, passMidnight) => {
  test('today’s minutes return to 0', async () => {
    await renderApp({ history });
    await passMidnight();
    expect(screen.getByText('0 of 5 min today')).toBeOnTheScreen();
  });

  test('the new day’s words become due', async () => {
    const wordStats = toWordStats([createWordStat('pani', { dueInDays: 1 })]);
    await renderApp({ records: { wordStats } });
    await passMidnight();
    expect(getTab('Review, 1 due')).toBeOnTheScreen();
  });
});

describe('a render error in a lesson', () => {
  beforeEach(async () => {
    services = await renderApp({ history });
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    services.audio.setMissing(() => {
      throw new Error('Simulated render error');
    });
    await pressButton('Continue');
    services.audio.setMissing(() => false);
  });

  test('shows the fault screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('recovers with the progress intact', async () => {
    await pressButton('Try again');
    expect(getUnitButton(2)).toHaveAccessibleName(SAVED_PROGRESS);
  });

  test('does not prevent the next attempt', async () => {
    await pressButton('Try again');
    await pressButton('Continue');
    expect(getButton('Start')).toBeOnTheScreen();
  });
});

test('a full visit makes no network request when no pack URL is set', async () => {
  const sendRequest = disconnectNetwork();
  await renderApp({ history: null });
  await finishOnboarding();
  await openLesson(firstLesson);
  await finishLesson(firstLesson, [0]);
  await pressButton('Continue');
  await pressButton('Back');
  await openWord(course.getWord('pani'));
  await pressButton('Back');
  await startReview();
  await guessQuestions(screen.getByRole('progressbar').props['aria-valuemax']);
  await pressButton('Continue');
  await openTab('Learn');
  await pressButton('Settings');
  await suspendApp(48 * HOUR_MS);
  expect(sendRequest).not.toHaveBeenCalled();
});
