import { screen } from '@testing-library/react-native';

import {
  answerQuestion,
  getButton,
  getHeading,
  getRadio,
  performSteps,
  pressButton,
  queryHeading,
  selectRadio,
  finishQuestion,
} from '../../../test-utils/actions';
import { listAnswerSteps } from '../../../test-utils/answerSteps';
import { findExercise } from '../../../test-utils/courseFixtures';
import { readStoredRecord, type FakeServices } from '../../../test-utils/fakeServices';
import { renderExercises } from '../../../test-utils/renderExercises';
import { describeMeaning } from '../describeMeaning';

const choice = findExercise('multipleChoice', question => question.optionLanguage === 'english');
const listening = findExercise('listening');
const laterListening = findExercise(
  'listening',
  ({ subject }) => subject.script !== listening.question.subject.script,
);
const fillBlank = findExercise('fillBlank');

const failPlayback = ({ audio }: FakeServices) => audio.setResult('failed');
const removeClips = ({ audio }: FakeServices) => audio.setMissing(() => true);

describe.each([
  ['multiple choice', choice],
  ['listening', listening],
  ['fill in the blank', fillBlank],
])('%s', (_, exercise) => {
  const { question } = exercise;

  test('disables Check until an option is selected', async () => {
    await renderExercises([exercise]);
    expect(getButton('Check')).toBeDisabled();
  });

  test('says what the wrong choice means', async () => {
    const wrongOption = question.options.find((_, index) => index !== question.answerIndex)!;
    await renderExercises([exercise]);
    await answerQuestion(question, false);
    expect(screen.getByText(describeMeaning(wrongOption).replaceAll('*', ''))).toBeOnTheScreen();
  });
});

describe('multiple choice', () => {
  const { subject } = choice.question;

  test('keeps the option order from the first render through feedback', async () => {
    const listLabels = () =>
      screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel);
    await renderExercises([choice]);
    const expectedLabels = listLabels();
    await answerQuestion(choice.question, false);
    expect(listLabels()).toEqual(expectedLabels);
  });

  test('grades the last selection', async () => {
    await renderExercises([choice]);
    await performSteps(listAnswerSteps(choice.question, false).slice(0, 1));
    await answerQuestion(choice.question, true);
    expect(getHeading('Correct')).toBeOnTheScreen();
  });

  test('accepts no other selection after Check', async () => {
    await renderExercises([choice]);
    await answerQuestion(choice.question, false);
    await selectRadio(subject.english);
    expect(getRadio(subject.english)).not.toBeChecked();
  });

  test('plays the prompt at a slow rate', async () => {
    const { audio } = await renderExercises([choice]);
    await pressButton(`Play ${subject.romanization} slowly`);
    expect(audio.playedClips.at(-1)).toEqual({ audioFile: subject.audioFile, rate: 0.7 });
  });

  test('can be answered when its clip is missing', async () => {
    await renderExercises([choice], { configureServices: removeClips });
    await answerQuestion(choice.question, true);
    expect(getHeading('Correct')).toBeOnTheScreen();
  });
});

describe('listening', () => {
  const clip = { audioFile: listening.question.subject.audioFile, rate: 1 };

  test('plays its clip on arrival and again on request', async () => {
    const { audio } = await renderExercises([listening]);
    await pressButton('Play audio');
    expect(audio.playedClips).toEqual([clip, clip]);
  });

  test('plays its clip at a slow rate', async () => {
    const { audio } = await renderExercises([listening]);
    await pressButton('Play audio slowly');
    expect(audio.playedClips.at(-1)).toEqual({ ...clip, rate: 0.7 });
  });

  test('"Can’t listen now" skips the later listening exercises too', async () => {
    await renderExercises([listening, laterListening, fillBlank]);
    await pressButton('Can’t listen now');
    expect(getHeading('Fill in the blank')).toBeOnTheScreen();
  });

  test('"Can’t listen now" records nothing about the word', async () => {
    const services = await renderExercises([listening]);
    await pressButton('Can’t listen now');
    expect(await readStoredRecord(services, 'wordStats')).toEqual({});
  });

  test.each([
    ['fails', failPlayback],
    ['is missing', removeClips],
  ])('is not scored when its clip %s', async (_, configureServices) => {
    await renderExercises([listening, fillBlank], { configureServices });
    await pressButton('Continue');
    await finishQuestion(fillBlank.question, true);
    expect(screen.getByLabelText('score: 100%')).toBeOnTheScreen();
  });

  test('explains the skip when a replay fails', async () => {
    failPlayback(await renderExercises([listening]));
    await pressButton('Play audio');
    expect(screen.getByText(/^The audio couldn’t play/)).toBeOnTheScreen();
  });

  test('is not skipped when its clip is interrupted', async () => {
    await renderExercises([listening], {
      configureServices: ({ audio }) => audio.setResult('interrupted'),
    });
    expect(queryHeading('Skipped')).toBeNull();
  });
});

describe('fill in the blank', () => {
  const { subject, options, answerIndex } = fillBlank.question;

  test('labels the gap as a blank', async () => {
    await renderExercises([fillBlank]);
    expect(screen.getByLabelText(/blank/)).toBeOnTheScreen();
  });

  test('puts the selected option into the sentence', async () => {
    await renderExercises([fillBlank]);
    await selectRadio(options[answerIndex]!.script);
    expect(screen.getByLabelText(subject.script)).toBeOnTheScreen();
  });
});
