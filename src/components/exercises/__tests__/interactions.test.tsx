import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Exercise } from '../../../domain/pack';
import type { DialogueQuestion } from '../../../domain/questions/types';
import {
  answerQuestion,
  doublePressButton,
  finishQuestion,
  getButton,
  getHeading,
  getRadio,
  performSteps,
  pressButton,
  queryButton,
  selectRadio,
} from '../../../test-utils/actions';
import { listAnswerSteps } from '../../../test-utils/answerSteps';
import { course, findExercise } from '../../../test-utils/courseFixtures';
import { listAnnouncements } from '../../../test-utils/device';
import { readStoredRecord } from '../../../test-utils/fakeServices';
import { renderExercises } from '../../../test-utils/renderExercises';
import { describeMeaning } from '../describeMeaning';
import { SWIPE_GESTURE_ID } from '../SwipeableCard';

describe('flashcard', () => {
  const flashcard = findExercise('flashcard');
  const { subject } = flashcard.question;

  async function swipeCard(translationX: number) {
    await act(async () =>
      fireGestureHandler(getByGestureTestId(SWIPE_GESTURE_ID), [{ translationX }]),
    );
  }

  test('hides the meaning until it is flipped', async () => {
    await renderExercises([flashcard]);
    expect(screen.queryByText(subject.english)).toBeNull();
  });

  test('shows the meaning after a tap on the card', async () => {
    await renderExercises([flashcard]);
    await pressButton(subject.script);
    expect(screen.getByText(subject.english)).toBeOnTheScreen();
  });

  test('flips back on a second tap', async () => {
    await renderExercises([flashcard]);
    await pressButton('Flip card');
    await pressButton(subject.english);
    expect(screen.getByText(subject.script)).toBeOnTheScreen();
  });

  test.each([
    [120, 'Nicely done'],
    [-120, 'One to review'],
  ])('grades a swipe of %d points as "%s"', async (translationX, title) => {
    await renderExercises([flashcard]);
    await pressButton('Flip card');
    await swipeCard(translationX);
    expect(getHeading(title)).toBeOnTheScreen();
  });

  test('ignores a short swipe', async () => {
    await renderExercises([flashcard]);
    await pressButton('Flip card');
    await swipeCard(40);
    expect(queryButton('Continue')).toBeNull();
  });

  test('ignores a swipe before the flip', async () => {
    await renderExercises([flashcard]);
    await swipeCard(120);
    expect(queryButton('Continue')).toBeNull();
  });
});

describe('sentence building', () => {
  const countDistinct = (tiles: { script: string }[]) =>
    new Set(tiles.map(tile => tile.script)).size;
  const sentence = findExercise(
    'sentenceBuilding',
    ({ answerTiles, bankTiles, placedTiles }) =>
      answerTiles.length > 1 &&
      placedTiles.length === 0 &&
      countDistinct(bankTiles) === bankTiles.length,
  );
  const { answerTiles } = sentence.question;
  const firstScript = answerTiles[0]!.script;
  const listTiles = (groupName: string, name?: string) =>
    within(screen.getByLabelText(groupName)).queryAllByRole('button', { name });

  test('places a tile once on a double tap', async () => {
    await renderExercises([sentence]);
    await doublePressButton(firstScript);
    expect(listTiles('Your sentence')).toHaveLength(1);
  });

  test('returns a placed tile to the bank on a tap', async () => {
    await renderExercises([sentence]);
    await pressButton(firstScript);
    await fireEventAsync.press(listTiles('Your sentence')[0]!);
    expect(listTiles('Word bank', firstScript)).toHaveLength(1);
  });

  test('says what the first misplaced tile means', async () => {
    const expectedText = describeMeaning(answerTiles[1]!).replaceAll('*', '');
    await renderExercises([sentence]);
    await answerQuestion(sentence.question, false);
    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  test.each([
    ['first', 0],
    ['last', -1],
  ])('accepts duplicate tiles when the %s one is placed first', async (_, tileIndex) => {
    const source = course.getExercise(sentence.id) as Extract<
      Exercise,
      { type: 'sentenceBuilding' }
    >;
    const tokenIds = [source.answer[0]!, ...source.answer];
    const exercise = { ...source, answer: tokenIds, options: tokenIds, regionalVariant: undefined };
    await renderExercises([exercise], { packOverrides: { exercises: [exercise] } });
    for (const { script } of tokenIds.map(course.getToken)) {
      await fireEventAsync.press(listTiles('Word bank', script).at(tileIndex)!);
    }
    await pressButton('Check');
    expect(getHeading('Correct')).toBeOnTheScreen();
  });
});

describe('matching', () => {
  const matching = findExercise('matching');
  const firstItem = matching.question.bengaliItems[0]!;
  const secondItem = matching.question.bengaliItems[1]!;

  async function selectMismatch() {
    await selectRadio(firstItem.script);
    await selectRadio(secondItem.english);
  }

  test('matches a pair that starts from the English side', async () => {
    await renderExercises([matching]);
    await selectRadio(firstItem.english);
    await selectRadio(firstItem.script);
    expect(getRadio(firstItem.script)).toBeDisabled();
  });

  test('disables Check while a pair is unmatched', async () => {
    await renderExercises([matching]);
    await performSteps(listAnswerSteps(matching.question, true).slice(0, -2));
    expect(getButton('Check')).toBeDisabled();
  });

  test('announces a mismatch', async () => {
    await renderExercises([matching]);
    await selectMismatch();
    expect(listAnnouncements().at(-1)).toBe('Not a pair');
  });

  test('marks only the mismatched Bengali word as wrong, once', async () => {
    const services = await renderExercises([matching]);
    await selectMismatch();
    await finishQuestion(matching.question, false);
    const stats = Object.values(await readStoredRecord(services, 'wordStats'));
    expect(stats.filter(stat => stat.wrong > 0)).toMatchObject([
      { wordId: firstItem.wordId, wrong: 1 },
    ]);
  });
});

describe('dialogue', () => {
  const dialogue = findExercise(
    'dialogue',
    ({ replies }) => replies.length > 1 && replies[0]!.lineIndex === 1,
  );
  const { lines, replies } = dialogue.question;
  const firstReply = replies[0]!;

  /** Returns a word of the opening line that the first reply tests. */
  function findTestedToken({ lines: [line], replies: [reply] }: DialogueQuestion) {
    if (reply!.lineIndex !== 1) return undefined;
    return line!.script
      .split(' ')
      .find((_, index) =>
        reply!.wordIds.includes(course.getToken(line!.tokenIds![index]!).wordId ?? ''),
      );
  }

  test('plays the opening line', async () => {
    const { audio } = await renderExercises([dialogue]);
    expect(audio.playedClips).toEqual([{ audioFile: lines[0]!.audioFile, rate: 1 }]);
  });

  test('says what a wrong reply means', async () => {
    const wrongOption = firstReply.options.find((_, index) => index !== firstReply.answerIndex)!;
    await renderExercises([dialogue]);
    await performSteps(listAnswerSteps(dialogue.question, false).slice(0, 2));
    expect(screen.getByText(describeMeaning(wrongOption).replaceAll('*', ''))).toBeOnTheScreen();
  });

  test('gives one haptic for each reply', async () => {
    const { haptics } = await renderExercises([dialogue]);
    await finishQuestion(dialogue.question, false);
    expect(haptics.answers).toEqual(replies.map((_, index) => index > 0));
  });

  test('counts as wrong when one reply is', async () => {
    await renderExercises([dialogue]);
    await finishQuestion(dialogue.question, false);
    expect(screen.getByLabelText('score: 0%')).toBeOnTheScreen();
  });

  test('shows its closing line before it ends', async () => {
    const exercise = findExercise('dialogue', question => !question.lines.at(-1)!.isLearner);
    await renderExercises([exercise]);
    await answerQuestion(exercise.question, true);
    await pressButton('Continue');
    expect(screen.getAllByText(exercise.question.lines.at(-1)!.english)).not.toHaveLength(0);
  });

  test('withholds the meaning of the word under test before Check', async () => {
    const exercise = findExercise('dialogue', question => findTestedToken(question) !== undefined);
    await renderExercises([exercise]);
    expect(queryButton(findTestedToken(exercise.question)!)).toBeNull();
  });
});
