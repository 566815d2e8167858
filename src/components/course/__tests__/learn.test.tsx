import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { SCENARIOS } from '../../../../dev/scenarios';
import {
  finishOnboarding,
  getHeading,
  getLessonButton,
  getRadio,
  getUnitButton,
  openUnit,
  pressButton,
  selectRadio,
} from '../../../test-utils/actions';
import { course } from '../../../test-utils/courseFixtures';
import { readStoredRecord } from '../../../test-utils/fakeServices';
import { relaunchApp, renderApp } from '../../../test-utils/renderApp';

describe('onboarding', () => {
  test('preselects 5 minutes and Bangladesh', async () => {
    await renderApp({ history: null });
    await pressButton('Get started');
    expect(screen.getAllByRole('radio', { checked: true })).toEqual([
      getRadio('5 min'),
      getRadio('Bangladesh'),
    ]);
  });

  test('saves the chosen goal and region', async () => {
    const services = await renderApp({ history: null });
    await pressButton('Get started');
    await selectRadio('15 min');
    await selectRadio('West Bengal');
    await pressButton('Start learning');
    expect(await readStoredRecord(services, 'settings')).toMatchObject({
      dailyGoalMinutes: 15,
      region: 'westBengal',
    });
  });

  test('does not return on the next launch', async () => {
    const services = await renderApp({ history: null });
    await finishOnboarding();
    await relaunchApp(services);
    expect(getHeading('Learn')).toBeOnTheScreen();
  });
});

describe('Learn', () => {
  test('shows the streak', async () => {
    await renderApp({ history: SCENARIOS.course_in_progress });
    expect(screen.getByText('4 day streak')).toBeOnTheScreen();
  });

  test('marks the practiced days of the week', async () => {
    await renderApp({ history: { activeDayCount: 2 } });
    const labels = screen.getAllByLabelText(/, practiced$/).map(day => day.props['aria-label']);
    expect(labels).toEqual(['Tuesday, practiced', 'Wednesday, practiced']);
  });

  test('shows the completed lessons of a unit', async () => {
    await renderApp({ history: { completedLessonCount: 7 } });
    expect(getUnitButton(2)).toHaveAccessibleName(/2 of 5 lessons$/);
  });

  test('opens the next lesson with one tap', async () => {
    await renderApp({ history: { completedLessonCount: 7 } });
    await pressButton('Continue');
    expect(getHeading(course.lessons[7]!.title)).toBeOnTheScreen();
  });

  test('puts the next lesson directly above the current unit', async () => {
    await renderApp({ history: SCENARIOS.premium_active });
    const buttons = screen.getAllByRole('button');
    expect(buttons[buttons.indexOf(getUnitButton(9)) - 1]).toHaveAccessibleName('Continue');
  });

  test('opens scrolled to the current unit', async () => {
    await renderApp({ history: SCENARIOS.premium_active });
    await fireEventAsync(screen.getByText('Up next · Lesson 9.3'), 'layout', {
      nativeEvent: { layout: { x: 0, y: 880, width: 390, height: 160 } },
    });
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 880, animated: false });
  });

  test('leads to Review once the course is complete', async () => {
    await renderApp({ history: SCENARIOS.course_completed });
    await pressButton('Go to review');
    expect(getHeading('Review')).toBeOnTheScreen();
  });
});

describe('locks', () => {
  test('a lesson that is locked by sequence names the lesson to finish', async () => {
    await renderApp();
    await openUnit(1);
    expect(getLessonButton(3)).toHaveAccessibleName(/Locked · finish lesson 1\.2 first$/);
  });

  test('premium does not unlock lesson 4.1 before lesson 3.5 is finished', async () => {
    await renderApp({ history: { isPremium: true } });
    await openUnit(4);
    expect(getLessonButton(1)).toHaveAccessibleName(/Locked · finish lesson 3\.5 first$/);
  });

  test('the next lesson opens the Paywall once the free units are finished', async () => {
    await renderApp({ history: { completedLessonCount: 15 } });
    await pressButton('Unlock');
    expect(screen.getByText('Ektu Premium')).toBeOnTheScreen();
  });

  test('"On to unit 4" opens the Paywall for a free learner', async () => {
    await renderApp({ history: { completedLessonCount: 15 } });
    await openUnit(3);
    await pressButton('On to unit 4');
    expect(screen.getByText('Ektu Premium')).toBeOnTheScreen();
  });
});
