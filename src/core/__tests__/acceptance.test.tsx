import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '../../services/billing';
import {
  finishLesson,
  finishOnboarding,
  getButton,
  getHeading,
  getLessonButton,
  getRadio,
  isSwitchOn,
  listPremiumUnits,
  openLesson,
  openTab,
  openUnit,
  pressButton,
  searchFor,
  toggleSwitch,
} from '../../test-utils/actions';
import {
  course,
  firstLesson,
  listQuestions,
  replaceExercises,
} from '../../test-utils/courseFixtures';
import { disconnectNetwork } from '../../test-utils/device';
import { createFakeServices } from '../../test-utils/fakeServices';
import { launchApp, relaunchApp, renderApp } from '../../test-utils/renderApp';

const water = course.getWord('pani');

async function launchOffline() {
  disconnectNetwork();
  const services = await createFakeServices();
  services.billing.setMode('fail');
  await launchApp(services);
  return services;
}

test('check 1: after onboarding, Learn shows 22 units with only lesson 1.1 available', async () => {
  await renderApp({ history: null });
  await finishOnboarding();
  expect(screen.getAllByRole('button', { name: /^Unit \d+,/ })).toHaveLength(22);

  const listAvailableLessons = () =>
    screen.queryAllByRole('button', { name: /^Lesson \d/, disabled: false });
  await openUnit(1);
  expect(listAvailableLessons()).toEqual([getLessonButton(1)]);
  for (const order of [2, 3]) {
    await pressButton('Back');
    await openUnit(order);
    expect(listAvailableLessons()).toHaveLength(0);
  }
});

test('check 2: a perfect lesson 1.1 shows 100% and unlocks lesson 1.2', async () => {
  await renderApp();
  await openLesson(firstLesson);
  await finishLesson(firstLesson);
  expect(screen.getByLabelText('score: 100%')).toBeOnTheScreen();

  await pressButton('Continue');
  expect(getLessonButton(2)).toBeEnabled();
});

test('check 3: a score of 50% offers a retry and keeps the next lesson locked', async () => {
  const { lesson, pack } = replaceExercises(
    firstLesson.exerciseIds.slice(0, 6).map(id => ({ id })),
  );
  await renderApp({ pack });
  await openLesson(lesson);
  await finishLesson(lesson, [0, 1, 2]);
  expect(screen.getByLabelText('score: 50%')).toBeOnTheScreen();
  expect(getButton('Try again')).toBeEnabled();

  await pressButton('Back to unit');
  expect(getLessonButton(2)).toBeDisabled();
});

test('check 4: a missed word is due in Review and has wrong = 1 in Word Detail', async () => {
  const wordIdLists = listQuestions(firstLesson).map(question =>
    'wordIds' in question ? question.wordIds : [],
  );
  const wrongIndex = wordIdLists.findIndex(wordIds => wordIds.length === 1);
  await renderApp();
  await openLesson(firstLesson);
  await finishLesson(firstLesson, [wrongIndex]);
  await pressButton('Continue');
  await pressButton('Back');

  await openTab('Review');
  expect(screen.getByLabelText('1 word due')).toBeOnTheScreen();
  await pressButton(course.getWord(wordIdLists[wrongIndex]![0]!).script);
  expect(screen.getByLabelText('wrong: 1')).toBeOnTheScreen();
});

test('check 5: on a fresh install, Review says to finish a lesson first', async () => {
  await renderApp({ history: null });
  await finishOnboarding();
  await openTab('Review');
  expect(screen.getByText('No words to review yet — finish a lesson first.')).toBeOnTheScreen();
});

test('check 6: a free learner who taps unit 4 gets the Paywall with store prices', async () => {
  await renderApp();
  await openUnit(4);
  expect(getRadio('Monthly')).toHaveTextContent(/\$4\.99/);
  expect(getRadio('Yearly')).toHaveTextContent(/\$29\.99/);
});

test('check 7: after a purchase, units 4 to 22 show no lock', async () => {
  await renderApp();
  expect(listPremiumUnits()).toHaveLength(19);
  await openUnit(4);
  await pressButton('Subscribe');
  expect(getHeading('Learn')).toBeOnTheScreen();
  expect(listPremiumUnits()).toHaveLength(0);
});

test('check 8: after a reinstall, Restore brings premium back and unlocks the units', async () => {
  const services = await createFakeServices({ history: null });
  services.billing.grantSubscription(PRODUCT_IDS.yearly);
  // The launch check fails, so only the tap on Restore can restore.
  services.billing.setMode('fail');
  await launchApp(services);
  await finishOnboarding();
  services.billing.setMode('succeed');
  expect(listPremiumUnits()).toHaveLength(19);

  await pressButton('Settings');
  await pressButton('Restore purchases');
  expect(screen.getByText('Premium restored')).toBeOnTheScreen();
  await pressButton('Back');
  expect(listPremiumUnits()).toHaveLength(0);
});

test('check 9: offline, a word plays and a finished lesson is saved', async () => {
  const services = await launchOffline();
  await openTab('Words');
  await searchFor('water');
  await pressButton(`Play ${water.romanization}`);
  expect(services.audio.playedClips).toEqual([{ audioFile: water.audioFile, rate: 1 }]);

  await openTab('Learn');
  await openLesson(firstLesson);
  await finishLesson(firstLesson);
  await relaunchApp(services);
  await openUnit(1);
  expect(getLessonButton(1)).toHaveAccessibleName(/Completed · best 100%/);
});

test('check 10: offline, Upgrade says that the store is unavailable', async () => {
  await launchOffline();
  await pressButton('Settings');
  await pressButton('Upgrade');
  expect(screen.getByText('Store unavailable, try again later')).toBeOnTheScreen();
});

test('check 11: a search finds "water" and says that no words match "zzz"', async () => {
  await renderApp();
  await openTab('Words');
  await searchFor('water');
  expect(getButton(water.script)).toBeOnTheScreen();
  await searchFor('zzz');
  expect(getHeading('No words match')).toBeOnTheScreen();
});

test('check 12: with notifications denied, the reminder reverts and offers settings', async () => {
  const { reminders } = await renderApp();
  reminders.setPermission('denied');
  await pressButton('Settings');
  await toggleSwitch('Daily reminder');
  expect(getButton('Open settings')).toBeOnTheScreen();
  expect(isSwitchOn('Daily reminder')).toBe(false);
});
