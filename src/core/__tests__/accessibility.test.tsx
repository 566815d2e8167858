import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { SCENARIOS } from '../../../dev/scenarios';
import { EXERCISE_TYPES } from '../../domain/pack';
import {
  answerQuestion,
  finishQuestion,
  openTab,
  openUnit,
  openWord,
  openWordsSection,
  pressButton,
} from '../../test-utils/actions';
import { course, findExercise } from '../../test-utils/courseFixtures';
import { listAnnouncements } from '../../test-utils/device';
import { findAccessibilityViolations } from '../../test-utils/findAccessibilityViolations';
import { renderApp } from '../../test-utils/renderApp';
import { renderExercises } from '../../test-utils/renderExercises';

const category = course.listPhraseCategories()[0]!;
const phrase = course.listCategoryPhrases(category.id)[0]!;
const familyTerm = course.listFamilyTerms().find(term => term.group === 'close')!;
const vowel = course.listGroupLetters('vowel')[0]!;
const flashcard = findExercise('flashcard');

/** Each route starts on Learn: an action, then the buttons to press. */
const ROUTES: [string, () => Promise<void>, string[]][] = [
  ['Learn', () => openTab('Learn'), []],
  ['Unit Detail', () => openUnit(2), []],
  ['a lesson’s introduction', () => pressButton('Continue'), []],
  ['the exit confirmation', () => pressButton('Continue'), ['Close']],
  ['the Paywall', () => openUnit(4), []],
  ['Words', () => openTab('Words'), []],
  ['Word Detail', () => openWord(course.getWord('khawa')), []],
  ['Phrases', () => openWordsSection('Phrases'), []],
  ['a phrase category', () => openWordsSection('Phrases'), [category.title]],
  ['a phrase', () => openWordsSection('Phrases'), [category.title, phrase.script]],
  ['a family term', () => openWordsSection('Phrases'), ['Family terms', familyTerm.relation]],
  ['a letter', () => openWordsSection('Alphabet'), [vowel.glyph]],
  ['the reading drill', () => openWordsSection('Alphabet'), ['Practice reading']],
  ['the romanization guide', () => openWordsSection('Alphabet'), ['Romanization guide']],
  ['Review', () => openTab('Review'), []],
  ['Settings', () => pressButton('Settings'), []],
  ['About', () => pressButton('Settings'), ['About Ektu']],
  ['Licenses', () => pressButton('Settings'), ['About Ektu', 'Licenses']],
];

describe('roles, names, language and contrast', () => {
  test.each(ROUTES)('%s has no violation', async (_, startRoute, buttonNames) => {
    await renderApp({ history: SCENARIOS.course_in_progress });
    await startRoute();
    for (const name of buttonNames) await pressButton(name);
    expect(findAccessibilityViolations()).toEqual([]);
  });

  test('onboarding has no violation on either step', async () => {
    await renderApp({ history: null });
    const welcomeViolations = findAccessibilityViolations();
    await pressButton('Get started');
    expect([...welcomeViolations, ...findAccessibilityViolations()]).toEqual([]);
  });

  test.each(EXERCISE_TYPES)('%s has no violation before or after a wrong answer', async type => {
    const exercise = findExercise(type);
    await renderExercises([exercise]);
    const unansweredViolations = findAccessibilityViolations();
    await answerQuestion(exercise.question, false);
    expect([...unansweredViolations, ...findAccessibilityViolations()]).toEqual([]);
  });

  test('the summary has no violation', async () => {
    await renderExercises([flashcard]);
    await finishQuestion(flashcard.question, false);
    expect(findAccessibilityViolations()).toEqual([]);
  });
});

describe('screen reader', () => {
  test('the audio buttons of a listening exercise do not name the answer', async () => {
    await renderExercises([findExercise('listening')]);
    const labels = screen
      .getAllByRole('button', { name: /^Play/ })
      .map(button => button.props.accessibilityLabel);
    expect(labels).toEqual(['Play audio', 'Play audio slowly']);
  });

  test('a listening exercise announces only its title', async () => {
    await renderExercises([findExercise('listening')]);
    expect(listAnnouncements()).toEqual(['What do you hear?']);
  });

  test('a flipped card announces its meaning', async () => {
    await renderExercises([flashcard]);
    await pressButton('Flip card');
    expect(listAnnouncements().at(-1)).toBe(flashcard.question.subject.english);
  });

  test('the summary announces the result', async () => {
    await renderExercises([flashcard]);
    await finishQuestion(flashcard.question, true);
    expect(listAnnouncements().at(-1)).toBe('Lesson complete. 100%');
  });
});

describe('with reduced motion', () => {
  beforeEach(async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
    await renderExercises([flashcard]);
  });

  test('no animation of a lesson has a duration', async () => {
    const startTiming = jest.spyOn(Animated, 'timing');
    await finishQuestion(flashcard.question, true);
    const durations = startTiming.mock.calls.map(([, config]) => config.duration);
    expect(new Set(durations)).toEqual(new Set([0]));
  });

  test('the score appears without a count-up', async () => {
    await finishQuestion(flashcard.question, true);
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('screens open without a transition', () => {
    const screens = screen.root.findAll(element => element.props.stackAnimation);
    expect(new Set(screens.map(element => element.props.stackAnimation))).toEqual(
      new Set(['none']),
    );
  });
});
