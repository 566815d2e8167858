import { screen } from '@testing-library/react-native';

import type { Word } from '../../../domain/pack';
import {
  exitSession,
  getButton,
  getHeading,
  getTab,
  guessQuestions,
  openTab,
  pressButton,
  queryButton,
  queryHeading,
  selectRadio,
  startReview,
} from '../../../test-utils/actions';
import {
  createDueStats,
  createWordStat,
  freeWords,
  premiumWord,
  toWordStats,
} from '../../../test-utils/courseFixtures';
import { HOUR_MS, suspendApp } from '../../../test-utils/device';
import { readStoredRecord, type AppOptions } from '../../../test-utils/fakeServices';
import { renderApp } from '../../../test-utils/renderApp';

const firstWord = freeWords[0]!;
const secondWord = freeWords[1]!;
const createQuota = (itemCount: number) => ({ date: '2027-01-13', itemCount });
const createLaterStats = () => toWordStats([createWordStat(firstWord.id, { dueInDays: 3 })]);
const getQuestionCount = () => screen.getByRole('progressbar').props['aria-valuemax'];

async function renderReview(records: AppOptions['records']) {
  await renderApp({ records });
  await openTab('Review');
}

async function answerCorrectly({ script, english }: Word) {
  if (queryButton('Flip card')) return guessQuestions(1);
  await selectRadio(queryHeading('How do you say this?') ? script : english);
  await pressButton('Check');
  await pressButton('Continue');
}

describe('with no word learned', () => {
  test('leads to the lessons', async () => {
    await renderReview({});
    await pressButton('Go to lessons');
    expect(getHeading('Learn')).toBeOnTheScreen();
  });

  test('the tab has no badge', async () => {
    await renderApp();
    expect(getTab('Review')).toHaveAccessibleName('Review');
  });
});

describe('with words due', () => {
  test('the tab shows the due count', async () => {
    await renderApp({ records: { wordStats: createDueStats(3) } });
    expect(getTab('Review, 3 due')).toHaveTextContent(/3/);
  });

  test('the badge stops at 99+', async () => {
    await renderApp({ records: { wordStats: createDueStats(100) } });
    expect(getTab('Review, 100 due')).toHaveTextContent(/99\+/);
  });

  test('lists the hardest word first', async () => {
    const stats = [
      createWordStat(firstWord.id, { seen: 5, wrong: 1, dueInDays: -2 }),
      createWordStat(secondWord.id, { seen: 5, wrong: 4 }),
    ];
    await renderReview({ wordStats: toWordStats(stats) });
    expect(screen.getAllByText(/^missed/)).toEqual([
      screen.getByText('missed 4 of 5'),
      screen.getByText('missed 1 of 5'),
    ]);
  });

  test('leaves out the words of locked units and removed words', async () => {
    const stats = [firstWord.id, premiumWord.id, 'removed_word'].map(id => createWordStat(id));
    await renderReview({ wordStats: toWordStats(stats) });
    expect(screen.getByLabelText('1 word due')).toBeOnTheScreen();
  });
});

describe('with nothing due', () => {
  test('says when the next word is due', async () => {
    await renderReview({ wordStats: createLaterStats() });
    expect(screen.getByText('Your next word is due in 3 days.')).toBeOnTheScreen();
  });

  test('"Practice hardest words anyway" runs a session', async () => {
    await renderReview({ wordStats: createLaterStats() });
    await pressButton('Practice hardest words anyway');
    await guessQuestions(1);
    expect(getHeading('Review complete')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  test('has at most 15 items', async () => {
    await renderApp({ records: { wordStats: createDueStats(20) }, history: { isPremium: true } });
    await startReview();
    expect(getQuestionCount()).toBe(15);
  });

  test('mixes flashcards, multiple choice and listening in both directions', async () => {
    const titles = [
      'Do you know this word?',
      'Can you say it in Bengali?',
      'What does this mean?',
      'How do you say this?',
      'What do you hear?',
    ];
    await renderApp({ records: { wordStats: createDueStats(titles.length) } });
    await startReview();
    const shownTitles = new Set<string>();
    for (let index = 0; index < titles.length; index += 1) {
      shownTitles.add(screen.getByRole('heading').props.children);
      await guessQuestions(1);
    }
    expect(shownTitles).toEqual(new Set(titles));
  });

  test('keeps the answers given before an exit', async () => {
    const services = await renderApp({ records: { wordStats: createDueStats(10) } });
    await startReview();
    await guessQuestions(3);
    await exitSession();
    const stats = Object.values(await readStoredRecord(services, 'wordStats'));
    expect(stats.filter(stat => stat.seen === 2)).toHaveLength(3);
  });

  test('ends at "All caught up" once every due word is answered correctly', async () => {
    await renderApp({ records: { wordStats: createDueStats(1) } });
    await startReview();
    await answerCorrectly(firstWord);
    await pressButton('Continue');
    expect(getHeading('All caught up')).toBeOnTheScreen();
  });
});

describe('the free daily cap', () => {
  test('counts down with each answer', async () => {
    await renderApp({ records: { wordStats: createDueStats(10) } });
    await startReview();
    await guessQuestions(2);
    await exitSession();
    expect(screen.getByText('13 of 15 free reviews left today')).toBeOnTheScreen();
  });

  test('shortens the next session', async () => {
    await renderApp({ records: { wordStats: createDueStats(20), reviewQuota: createQuota(10) } });
    await startReview();
    expect(getQuestionCount()).toBe(5);
  });

  test('replaces "All caught up" with the limit message', async () => {
    await renderReview({ wordStats: createLaterStats(), reviewQuota: createQuota(15) });
    expect(getHeading('That’s today’s free review')).toBeOnTheScreen();
    expect(queryHeading('All caught up')).toBeNull();
  });

  test('is lifted by Upgrade', async () => {
    await renderReview({ wordStats: createDueStats(3), reviewQuota: createQuota(15) });
    await pressButton('Upgrade');
    await pressButton('Subscribe');
    expect(screen.getByText('Unlimited with Premium')).toBeOnTheScreen();
  });

  test('is lifted on the next day', async () => {
    await renderReview({ wordStats: createDueStats(3), reviewQuota: createQuota(15) });
    await suspendApp(24 * HOUR_MS);
    expect(getButton('Start review')).toBeOnTheScreen();
  });
});
