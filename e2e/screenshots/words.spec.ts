import { toDateKey } from '../../src/domain/dates';
import { course } from '../support/Learner';
import { defineTour, openHistory, scrollToEnd } from './capture';

const HISTORY = { completedLessonCount: 7, activeDayCount: 4, isPremium: false };

function findLongest<Item>(items: Item[], getText: (item: Item) => string): Item {
  return items.reduce((first, second) =>
    getText(second).length > getText(first).length ? second : first,
  );
}

defineTour('dictionary', async (learner, captureScreen) => {
  const { page } = learner;
  const openWord = async (script: string) => {
    await learner.searchFor(script);
    await learner.pressButton(new RegExp(`^${script} `));
  };
  await learner.openApp('course_in_progress');
  await learner.openTab('Words');
  await captureScreen('words-list');
  await learner.searchFor('water');
  await captureScreen('words-search');
  await learner.searchFor('zzz');
  await captureScreen('words-no-match');
  await openWord('পানি');
  await captureScreen('word-detail');
  await learner.pressButton('Back');

  await openWord('খাওয়া');
  await page.locator('[aria-expanded]').nth(1).click();
  await captureScreen('word-tapped-token');
  await scrollToEnd(page);
  await captureScreen('word-verb-table');
  await learner.pressButton('Back');

  await openWord(findLongest(course.listWords(), word => word.script + word.english).script);
  await captureScreen('word-longest');
  await learner.pressButton('Back');
  await openWord('আবহাওয়া');
  await scrollToEnd(page);
  await captureScreen('word-premium');
});

defineTour('phrases and alphabet', async (learner, captureScreen) => {
  await learner.openApp('course_in_progress');
  await learner.openTab('Words');
  await learner.selectRadio('Phrases');
  await captureScreen('phrases-categories');
  await learner.pressButton(/^Health/);
  await captureScreen('phrases-category');
  await learner.pressButton(/allergic/);
  await captureScreen('phrase-detail');
  await learner.pressButton('Close');
  await learner.pressButton('Back');
  await learner.pressButton(/^Family terms/);
  await learner.selectRadio('Father’s side');
  await captureScreen('family-terms');
  await learner.pressButton(/elder brother/);
  await captureScreen('family-term');
  await learner.pressButton('Done');
  await learner.pressButton('Back');
  await learner.searchFor('doctor');
  await captureScreen('phrases-search');
  await learner.searchFor('zzz');
  await captureScreen('phrases-no-match');
  const phrases = course.listPhraseCategories().flatMap(({ id }) => course.listCategoryPhrases(id));
  await learner.searchFor(findLongest(phrases, phrase => phrase.script).english);
  await learner.pressButton(/^\p{Script=Bengali}/u);
  await captureScreen('phrase-longest');
  await learner.pressButton('Close');

  await learner.selectRadio('Alphabet');
  await captureScreen('alphabet-vowels');
  await learner.selectRadio('Conjuncts');
  await captureScreen('alphabet-conjuncts');
  await learner.selectRadio('Consonants');
  await learner.pressButton(/^খ /);
  await captureScreen('alphabet-letter');
  await learner.pressButton('Done');
  await learner.pressButton(/^Romanization guide/);
  await captureScreen('romanization-guide');
  await learner.pressButton('Back');
  await learner.pressButton('Practice reading');
  await captureScreen('drill');
  await learner.guessQuestions(10);
  await captureScreen('summary-drill');
});

defineTour('review', async (learner, captureScreen) => {
  await learner.openApp('onboarding_completed');
  await learner.openTab('Review');
  await captureScreen('review-empty');
  await learner.openApp('course_in_progress');
  await learner.openTab('Review');
  await captureScreen('review-due');
  await learner.pressButton('Start review');
  await learner.guessQuestions(
    Number(await learner.page.getByRole('progressbar').getAttribute('aria-valuemax')),
  );
  await captureScreen('summary-review');

  const exhaustedQuota = { date: toDateKey(new Date()), itemCount: 15 };
  await openHistory(learner, HISTORY, records => (records.reviewQuota = exhaustedQuota));
  await learner.openTab('Review');
  await captureScreen('review-cap-with-due-words');

  for (const [name, itemCount] of [
    ['review-caught-up', 0],
    ['review-cap', 15],
  ] as const) {
    await openHistory(learner, HISTORY, records => {
      const correctStats = Object.entries(records.wordStats).filter(([, stat]) => stat.wrong === 0);
      records.wordStats = Object.fromEntries(correctStats);
      records.reviewQuota = { ...exhaustedQuota, itemCount };
    });
    await learner.openTab('Review');
    await captureScreen(name);
  }

  await openHistory(learner, HISTORY, ({ settings }) => {
    settings.romanizationMode = 'onTap';
    settings.region = 'westBengal';
  });
  await learner.pressButton('Continue');
  await captureScreen('romanization-on-tap');
});
