import { EXERCISE_TYPES } from '../../src/domain/pack';
import type { Question } from '../../src/domain/questions/types';
import { listAnswerSteps, listContinueSteps } from '../../src/test-utils/answerSteps';
import { course, listQuestions } from '../support/Learner';
import { defineTour, openHistory, relaunchWithItems, scrollToEnd } from './capture';

defineTour('onboarding and course map', async (learner, captureScreen) => {
  await learner.openApp('fresh_install');
  await captureScreen('onboarding-welcome');
  await learner.pressButton('Get started');
  await captureScreen('onboarding-preferences');
  await learner.pressButton('Start learning');
  await captureScreen('learn-fresh');
  await learner.openApp('course_in_progress');
  await captureScreen('learn-in-progress');
  await learner.pressButton(/^Unit 2,/);
  await captureScreen('unit-in-progress');
  await learner.pressButton(/^Lesson 3,/);
  await captureScreen('lesson-introduction');
  await learner.pressButton('Close');
  await captureScreen('lesson-exit');
  await learner.openApp('premium_active');
  await captureScreen('learn-later-unit');
  await openHistory(learner, { completedLessonCount: 15, activeDayCount: 12, isPremium: false });
  await captureScreen('learn-free-units-done');
  await learner.openApp('course_completed');
  await captureScreen('learn-course-complete');
});

defineTour('lesson summaries', async (learner, captureScreen) => {
  const lesson = course.lessons[4]!;
  await openHistory(learner, { completedLessonCount: 3, activeDayCount: 4, isPremium: false });
  await learner.pressButton('Continue');
  await learner.finishLesson(course.lessons[3]!, 1);
  await captureScreen('summary-passed');
  await learner.pressButton('Continue');
  await learner.pressButton(/^Lesson 5,/);
  await learner.finishLesson(lesson, 6);
  await captureScreen('summary-failed');
  await learner.pressButton('Try again');
  await learner.finishLesson(lesson);
  await captureScreen('summary-unit-complete');
  await learner.pressButton('Continue');
  await captureScreen('unit-complete');

  const history = {
    completedLessonCount: course.lessons.length - 1,
    activeDayCount: 120,
    isPremium: true,
  };
  await openHistory(learner, history, ({ dailyActivity }) => {
    Object.values(dailyActivity).at(-1)!.secondsPracticed = 299;
  });
  await learner.pressButton('Continue');
  await learner.finishLesson(course.lessons.at(-1)!);
  await captureScreen('summary-course-complete-and-goal');
});

const measureQuestion = (question: Question) => JSON.stringify(question).length;

for (const type of EXERCISE_TYPES) {
  defineTour(`${type} exercise`, async (learner, captureScreen) => {
    const candidates = course.lessons
      .flatMap(lesson =>
        listQuestions(lesson).map((question, index) => ({ lesson, question, index })),
      )
      .filter(({ question }) => question.type === type);
    const typical = candidates.find(({ lesson }) => lesson.unitId === 2)!;
    const [longest] = candidates.sort(
      (first, second) => measureQuestion(second.question) - measureQuestion(first.question),
    );

    for (const [name, { lesson, question, index }] of Object.entries({
      typical,
      longest: longest!,
    })) {
      await learner.openApp('course_completed');
      await learner.openLesson(lesson);
      await learner.pressButton('Start');
      for (const earlierQuestion of listQuestions(lesson).slice(0, index)) {
        await learner.finishQuestion(earlierQuestion, true);
      }
      const steps = listAnswerSteps(question, name === 'typical');
      const firstStepCount = type === 'matching' ? 3 : steps.length - 1;
      if (name === 'typical') await captureScreen(`${type}-unanswered`);
      await learner.performSteps(steps.slice(0, firstStepCount));
      await captureScreen(`${type}-${name}-selected`);
      await learner.performSteps(steps.slice(firstStepCount));
      await captureScreen(`${type}-${name}-feedback`);
      if (listContinueSteps(question).length > 1) {
        await learner.pressButton('Continue');
        await scrollToEnd(learner.page);
        await captureScreen(`${type}-${name}-closing`);
      }
    }
  });
}

defineTour('faults', async (learner, captureScreen) => {
  await relaunchWithItems(learner, 'course_in_progress', { 'ektu.settings': '{"version":99}' });
  await captureScreen('fault-newer-format');
  await relaunchWithItems(learner, 'course_in_progress', { 'ektu.wordStats': '{"a":' });
  await captureScreen('fault-recovered');
  await learner.page.getByRole('dialog').getByRole('button', { name: 'Continue' }).click();
  await learner.page.evaluate(() => ektuEnvironment.storage.setFault('write'));
  await learner.pressButton('Settings');
  await learner.selectRadio('10 min');
  await captureScreen('fault-write-failed');

  await learner.page.goto('/?controls');
  await learner.pressButton('Developer controls');
  for (const name of ['read', 'relaunch', 'Close']) await learner.pressButton(name);
  await learner.page.addStyleTag({
    content: '[aria-label="Developer controls"] { display: none }',
  });
  await captureScreen('fault-read-error');

  await learner.openApp('onboarding_completed');
  await learner.page.evaluate(() => {
    ektuEnvironment.services.audio.hasClip = () => {
      throw new Error('Simulated render error');
    };
  });
  await learner.openTab('Words');
  await captureScreen('fault-crash');

  await learner.openApp('onboarding_completed');
  await learner.page.route('**/*.mp3', route => route.abort());
  await learner.pressButton('Start');
  await learner.pressButton('Start');
  for (const question of listQuestions(course.lessons[0]!)) {
    if (question.type === 'listening') break;
    await learner.finishQuestion(question, true);
  }
  await learner.getText('Skipped').waitFor();
  await captureScreen('listening-audio-failed');
});
