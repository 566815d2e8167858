import { screen, within } from '@testing-library/react-native';

import {
  answerQuestion,
  getHeading,
  performSteps,
  pressButton,
  queryButton,
} from '../../../test-utils/actions';
import { listAnswerSteps } from '../../../test-utils/answerSteps';
import { findExercise } from '../../../test-utils/courseFixtures';
import { listAnnouncements } from '../../../test-utils/device';
import { renderExercises } from '../../../test-utils/renderExercises';
import { FeedbackPanel } from '../FeedbackPanel';

const flashcard = findExercise('flashcard');
const choice = findExercise('multipleChoice');
const listening = findExercise('listening');
const fillBlank = findExercise('fillBlank');
const sentence = findExercise('sentenceBuilding', question => question.answerTiles.length > 1);
const matching = findExercise('matching');
const dialogue = findExercise('dialogue');
const firstReply = dialogue.question.replies[0]!;
/** Its answer steps stop at the first reply's feedback. */
const dialogueStart = { ...dialogue, question: { ...dialogue.question, replies: [firstReply] } };

const getFeedback = () => within(screen.UNSAFE_getByType(FeedbackPanel));
const listTappableWords = () => screen.queryAllByHintText('Shows what this word means');

describe.each([
  ['a flashcard', flashcard, flashcard.question.subject],
  ['multiple choice', choice, choice.question.subject],
  ['listening', listening, listening.question.subject],
  ['fill in the blank', fillBlank, fillBlank.question.subject],
  ['sentence building', sentence, sentence.question.subject],
  ['matching', matching, matching.question.bengaliItems[0]!],
  ['a dialogue', dialogueStart, dialogue.question.lines[firstReply.lineIndex]!],
])('a wrong answer to %s', (_, exercise, answer) => {
  test('shows the right answer in script, romanization and English', async () => {
    await renderExercises([exercise], { settings: { romanizationMode: 'onTap' } });
    await answerQuestion(exercise.question, false);
    const expectedTexts = [...answer.script.split(' '), answer.romanization, answer.english];
    const feedback = getFeedback();
    expect(expectedTexts.filter(text => feedback.queryAllByText(text).length === 0)).toEqual([]);
  });

  test('plays the right answer', async () => {
    const { audio } = await renderExercises([exercise]);
    const steps = listAnswerSteps(exercise.question, false);
    await performSteps(steps.slice(0, -1));
    const clipCount = audio.playedClips.length;
    await performSteps(steps.slice(-1));
    expect(audio.playedClips.slice(clipCount)).toEqual([{ audioFile: answer.audioFile, rate: 1 }]);
  });

  test('gives one haptic', async () => {
    const { haptics } = await renderExercises([exercise]);
    await answerQuestion(exercise.question, false);
    expect(haptics.answers).toEqual([false]);
  });
});

test('a correct answer gives one haptic, also after a replay of its audio', async () => {
  const { haptics } = await renderExercises([fillBlank]);
  await answerQuestion(fillBlank.question, true);
  await pressButton(`Play ${fillBlank.question.subject.romanization}`);
  expect(haptics.answers).toEqual([true]);
});

test('a skipped exercise gives no haptic', async () => {
  const { haptics } = await renderExercises([listening], {
    configureServices: ({ audio }) => audio.setResult('failed'),
  });
  expect(getHeading('Skipped')).toBeOnTheScreen();
  expect(haptics.answers).toEqual([]);
});

test.each([
  ['Correct', true],
  ['Not quite', false],
])('"%s" is announced with the answer', async (title, isCorrect) => {
  const { romanization, english } = fillBlank.question.subject;
  await renderExercises([fillBlank]);
  await answerQuestion(fillBlank.question, isCorrect);
  expect(listAnnouncements().at(-1)).toBe(`${title}. ${romanization}, ${english}`);
});

test('feedback replaces Check with Continue', async () => {
  await renderExercises([choice]);
  await answerQuestion(choice.question, true);
  expect(queryButton('Check')).toBeNull();
});

describe('sound settings', () => {
  test.each([
    ['correct', true],
    ['incorrect', false],
  ])('an answer plays the %s chime', async (chime, isCorrect) => {
    const { audio } = await renderExercises([choice]);
    await answerQuestion(choice.question, isCorrect);
    expect(audio.playedChimes).toEqual([chime]);
  });

  test('with sound effects off, speech plays and no chime does', async () => {
    const { audio } = await renderExercises([fillBlank], { settings: { soundEffects: false } });
    await answerQuestion(fillBlank.question, true);
    await pressButton('Continue');
    expect(audio).toMatchObject({
      playedChimes: [],
      playedClips: [{ audioFile: fillBlank.question.subject.audioFile }],
    });
  });

  test('with autoplay off, no clip plays by itself', async () => {
    const { audio } = await renderExercises([choice], { settings: { autoplayAudio: false } });
    await answerQuestion(choice.question, true);
    expect(audio.playedClips).toEqual([]);
  });
});

describe('tap a word', () => {
  test.each([
    ['fill in the blank', fillBlank],
    ['sentence building', sentence],
  ])('%s offers no meaning before Check', async (_, exercise) => {
    await renderExercises([exercise]);
    await performSteps(listAnswerSteps(exercise.question, true).slice(0, -1));
    expect(listTappableWords()).toHaveLength(0);
  });

  test('feedback offers the meaning of every word', async () => {
    await renderExercises([fillBlank]);
    await answerQuestion(fillBlank.question, true);
    expect(listTappableWords()).toHaveLength(fillBlank.question.subject.tokenIds!.length);
  });
});
