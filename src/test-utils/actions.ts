import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';

import type { Lesson, Word } from '../domain/pack';
import type { Question } from '../domain/questions/types';
import { listAnswerSteps, listContinueSteps, type Step } from './answerSteps';
import { listQuestions } from './courseFixtures';

type Name = string | RegExp;

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const queryButton = (name: Name) => screen.queryByRole('button', { name });
export const getRadio = (name: Name) => screen.getByRole('radio', { name });
export const getHeading = (name: Name) => screen.getByRole('heading', { name });
export const queryHeading = (name: Name) => screen.queryByRole('heading', { name });
export const getUnitButton = (order: number) => getButton(new RegExp(`^Unit ${order},`));
export const getLessonButton = (order: number) => getButton(new RegExp(`^Lesson ${order},`));
export const listPremiumUnits = () => screen.queryAllByRole('button', { name: /^Unit.*Premium$/ });

/** Does not await the handler's promise, which a request to the store can leave pending. */
export async function pressButton(name: Name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Delivers both taps before React renders the result of the first. */
export async function doublePressButton(name: Name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function selectRadio(name: Name) {
  await fireEventAsync.press(getRadio(name));
}

/** Testing Library's role query and `toBeChecked` do not recognize Android's native switch. */
export function isSwitchOn(name: Name): boolean {
  const { props } = screen.getByLabelText(name);
  return props.on ?? props.value;
}

export async function toggleSwitch(name: Name) {
  await fireEventAsync(screen.getByLabelText(name), 'valueChange', !isSwitchOn(name));
}

export async function searchFor(query: string) {
  await fireEventAsync.changeText(screen.getByRole('searchbox'), query);
}

/** React Navigation gives a tab the role `button` on iOS. */
export const getTab = (name: Name) => screen.getByRole(/^(tab|button)$/, { name });

export async function openTab(name: 'Learn' | 'Words' | 'Review') {
  await fireEventAsync.press(getTab(new RegExp(`^${name}(, \\d+ due)?$`)));
}

export async function openWordsSection(name: 'Phrases' | 'Alphabet') {
  await openTab('Words');
  await selectRadio(name);
}

export async function openWord(word: Word) {
  await openTab('Words');
  await searchFor(word.script);
  await pressButton(word.script);
}

export async function openUnit(order: number) {
  await fireEventAsync.press(getUnitButton(order));
}

/** Opens the introduction of `lesson` from the Learn tab. */
export async function openLesson(lesson: Lesson) {
  await openUnit(lesson.unitId);
  await fireEventAsync.press(getLessonButton(lesson.order));
}

export async function startReview() {
  await openTab('Review');
  await pressButton('Start review');
}

export async function finishOnboarding() {
  await pressButton('Get started');
  await pressButton('Start learning');
}

export async function performSteps(steps: Step[]) {
  for (const { role, name, groupName } of steps) {
    const scope = groupName ? within(screen.getByLabelText(groupName)) : screen;
    await fireEventAsync.press(scope.getAllByRole(role, { name })[0]!);
  }
}

/** Stops at the question's last feedback. */
export async function answerQuestion(question: Question, isCorrect: boolean) {
  await performSteps(listAnswerSteps(question, isCorrect));
}

export async function finishQuestion(question: Question, isCorrect: boolean) {
  await answerQuestion(question, isCorrect);
  await performSteps(listContinueSteps(question));
}

/** Goes from the lesson's introduction to its summary, missing the questions at `wrongIndexes`. */
export async function finishLesson(lesson: Lesson, wrongIndexes: number[] = []) {
  await pressButton('Start');
  for (const [index, question] of listQuestions(lesson).entries()) {
    await finishQuestion(question, !wrongIndexes.includes(index));
  }
}

/** Answers `itemCount` review or drill questions, whose answers the test does not know. */
export async function guessQuestions(itemCount: number) {
  for (let index = 0; index < itemCount; index += 1) {
    if (queryButton('Flip card')) {
      await pressButton('Flip card');
      await pressButton('Knew it');
    } else {
      await fireEventAsync.press(screen.getAllByRole('radio')[0]!);
      await pressButton('Check');
    }
    await pressButton('Continue');
  }
}

export async function exitSession() {
  await pressButton('Close');
  await pressButton('Leave');
}
