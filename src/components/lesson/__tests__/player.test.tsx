import { screen } from '@testing-library/react-native';

import {
  answerQuestion,
  doublePressButton,
  exitSession,
  finishLesson,
  finishQuestion,
  getButton,
  getHeading,
  getLessonButton,
  openLesson,
  performSteps,
  pressButton,
  queryButton,
} from '../../../test-utils/actions';
import { listAnswerSteps } from '../../../test-utils/answerSteps';
import {
  course,
  findExercise,
  firstLesson,
  replaceExercises,
} from '../../../test-utils/courseFixtures';
import { advanceTime, MINUTE_MS, suspendApp, triggerSystemBack } from '../../../test-utils/device';
import { readStoredRecord } from '../../../test-utils/fakeServices';
import { renderApp } from '../../../test-utils/renderApp';
import { renderExercises } from '../../../test-utils/renderExercises';

const choice = findExercise('multipleChoice', question => question.wordIds.length === 1);
const fillBlank = findExercise('fillBlank');
const flashcard = findExercise('flashcard');

describe('introduction', () => {
  test('offers the audio of each new word', async () => {
    await renderApp();
    await pressButton('Start');
    const labels = screen
      .getAllByRole('button', { name: /^Play / })
      .map(button => button.props.accessibilityLabel);
    expect(labels).toEqual(
      firstLesson.newWordIds.map(id => `Play ${course.getWord(id).romanization}`),
    );
  });

  test('shows the tip', async () => {
    await renderApp();
    await pressButton('Start');
    expect(screen.getByText(firstLesson.tip.text.replaceAll('*', ''))).toBeOnTheScreen();
  });
});

describe('exit', () => {
  test.each([
    ['Close', () => pressButton('Close')],
    ['Android Back or the iOS back swipe', triggerSystemBack],
  ])('%s asks for confirmation', async (_, requestExit) => {
    await renderExercises([choice]);
    await requestExit();
    expect(getHeading('Leave this lesson?')).toBeOnTheScreen();
  });

  test('"Leave" after the system’s back action returns to the previous screen', async () => {
    await renderExercises([choice]);
    await triggerSystemBack();
    await pressButton('Leave');
    expect(getHeading('Learn')).toBeOnTheScreen();
  });

  test('"Keep going" resumes at the same feedback', async () => {
    await renderExercises([choice]);
    await answerQuestion(choice.question, true);
    await pressButton('Close');
    await pressButton('Keep going');
    expect(getHeading('Correct')).toBeOnTheScreen();
  });

  test('discards the attempt and its missed words', async () => {
    const services = await renderExercises([choice, fillBlank]);
    await finishQuestion(choice.question, false);
    await exitSession();
    expect(await readStoredRecord(services, 'lessonProgress')).toEqual({});
    expect(await readStoredRecord(services, 'wordStats')).toEqual({});
  });

  test('keeps the practice time', async () => {
    await renderExercises([choice, fillBlank]);
    await advanceTime(35_000);
    await finishQuestion(choice.question, false);
    await advanceTime(35_000);
    await exitSession();
    expect(screen.getByText('1 of 5 min today')).toBeOnTheScreen();
  });
});

describe('double taps', () => {
  test('Check answers one exercise', async () => {
    await renderExercises([choice, fillBlank]);
    await performSteps(listAnswerSteps(choice.question, true).slice(0, -1));
    await doublePressButton('Check');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1, max: 2 });
  });

  test('Continue advances by one exercise', async () => {
    await renderExercises([choice, fillBlank, flashcard]);
    await answerQuestion(choice.question, true);
    await doublePressButton('Continue');
    expect(getHeading('Fill in the blank')).toBeOnTheScreen();
  });

  test('the last Continue records one attempt', async () => {
    const services = await renderExercises([choice]);
    await answerQuestion(choice.question, true);
    await doublePressButton('Continue');
    const progress = await readStoredRecord(services, 'lessonProgress');
    expect(progress[firstLesson.id]?.attempts).toBe(1);
  });

  test('the summary’s Continue opens one Unit Detail', async () => {
    await renderExercises([choice]);
    await finishQuestion(choice.question, true);
    await doublePressButton('Continue');
    await pressButton('Back');
    expect(getHeading('Learn')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  async function passLessonAt(lessonIndex: number, completedLessonCount = lessonIndex) {
    const { lesson, pack } = replaceExercises([choice], course.lessons[lessonIndex]);
    await renderApp({ pack, history: { completedLessonCount, isPremium: true } });
    await openLesson(lesson);
    await finishLesson(lesson);
  }

  test('shows the foreground time, with an idle period counted as 60 s', async () => {
    await renderExercises([choice]);
    await advanceTime(20_000);
    await suspendApp(10 * MINUTE_MS);
    await advanceTime(5 * MINUTE_MS);
    await finishQuestion(choice.question, true);
    expect(screen.getByLabelText('time: 1:20')).toBeOnTheScreen();
  });

  test('lists the missed word', async () => {
    await renderExercises([choice]);
    await finishQuestion(choice.question, false);
    expect(screen.getByText(course.getWord(choice.question.wordIds[0]!).script)).toBeOnTheScreen();
  });

  test('offers no retry after a pass', async () => {
    await passLessonAt(0);
    expect(queryButton('Try again')).toBeNull();
  });

  test('"Try again" starts a new attempt with its own score', async () => {
    await renderExercises([choice]);
    await finishQuestion(choice.question, false);
    await pressButton('Try again');
    await finishLesson(replaceExercises([choice]).lesson);
    expect(screen.getByLabelText('score: 100%')).toBeOnTheScreen();
  });

  test('a failed replay leaves the lesson completed with its best score', async () => {
    const { lesson, pack } = replaceExercises([choice]);
    await renderApp({ pack, history: { completedLessonCount: 1 } });
    await openLesson(lesson);
    await finishLesson(lesson, [0]);
    await pressButton('Back to unit');
    expect(getLessonButton(1)).toHaveAccessibleName(/Completed · best 100%/);
  });

  test.each([
    ['Lesson complete', 0],
    ['Unit complete', 4],
    ['Course complete', course.lessons.length - 1],
  ])('says "%s" after the lesson at index %d', async (headline, lessonIndex) => {
    await passLessonAt(lessonIndex);
    expect(getHeading(headline)).toBeOnTheScreen();
  });

  test('does not celebrate a unit again on a replay', async () => {
    await passLessonAt(4, 5);
    expect(getHeading('Lesson complete')).toBeOnTheScreen();
  });

  test('leads to the next unit after a unit’s last lesson', async () => {
    await passLessonAt(4);
    await pressButton('Continue');
    expect(getButton('On to unit 2')).toBeOnTheScreen();
  });

  test.each([
    [290, 1],
    [300, 0],
  ])(
    'after %d s earlier today, shows the daily goal %d times',
    async (secondsPracticed, noticeCount) => {
      const date = '2027-01-13';
      const dailyActivity = { [date]: { date, secondsPracticed, lessonsCompleted: 0 } };
      await renderExercises([choice], { records: { dailyActivity } });
      await advanceTime(15_000);
      await finishQuestion(choice.question, true);
      expect(screen.queryAllByText('Daily goal reached')).toHaveLength(noticeCount);
    },
  );
});
