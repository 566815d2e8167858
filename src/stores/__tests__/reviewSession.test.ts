import * as fc from 'fast-check';

import { toDateKey } from '../../domain/dates';
import { SKIPPED_RESULT } from '../../domain/scoring';
import { PRODUCT_IDS } from '../../services/billing';
import {
  createDueStats,
  createWordStat,
  freeWords,
  premiumWord,
  toWordStats,
} from '../../test-utils/courseFixtures';
import {
  answerQuestion,
  finishSession,
  getRecords,
  getSession,
  installFakeClock,
  openTestStore,
  reopenStore,
} from '../../test-utils/testStore';
import { resetProgress } from '../recordsSlice';
import {
  selectDueWordCount,
  selectIsSessionRunning,
  selectRemainingReviewItems,
} from '../selectors';
import { discardSession, submitResult } from '../sessionProgress';
import { startReview } from '../sessionStart';
import { checkEntitlement, requestSubscription } from '../subscription';
import { addWordToReview } from '../words';

beforeEach(installFakeClock);

const [firstWordId, secondWordId] = freeWords.map(word => word.id) as [string, string];

function openReviewStore(dueWordCount: number, isPremium = false) {
  return openTestStore({
    history: { isPremium },
    records: { wordStats: createDueStats(dueWordCount) },
  });
}

describe('selecting words', () => {
  test('a review does not start without words', async () => {
    const { store } = await openReviewStore(0);
    expect(store.dispatch(startReview('due'))).toBe('unavailable');
  });

  test('a session asks the hardest due word first', async () => {
    const wordStats = toWordStats([
      createWordStat(firstWordId, { wrong: 1, seen: 5, dueInDays: -2 }),
      createWordStat(secondWordId, { wrong: 4, seen: 5 }),
    ]);
    const { store } = await openTestStore({ records: { wordStats } });
    store.dispatch(startReview('due'));
    expect(getSession(store).questions).toMatchObject([
      { wordIds: [secondWordId] },
      { wordIds: [firstWordId] },
    ]);
  });

  test('a premium session has at most 15 items', async () => {
    const { store } = await openReviewStore(40, true);
    store.dispatch(startReview('due'));
    expect(getSession(store).questions).toHaveLength(15);
  });

  test.each([
    ['due', 'unavailable'],
    ['hardest', 'started'],
  ] as const)('with nothing due, the scope "%s" gives "%s"', async (scope, expectedResult) => {
    const wordStats = toWordStats([createWordStat(firstWordId, { dueInDays: 3 })]);
    const { store } = await openTestStore({ records: { wordStats } });
    expect(store.dispatch(startReview(scope))).toBe(expectedResult);
  });

  test('"Add to review" makes a word due', async () => {
    const { store } = await openReviewStore(0);
    jest.advanceTimersByTime(5000);
    store.dispatch(addWordToReview(firstWordId));
    expect(selectDueWordCount(store.getState())).toBe(1);
  });

  test('a word that a pack removed is hidden and stays stored', async () => {
    const wordStats = toWordStats([createWordStat(firstWordId), createWordStat('removed')]);
    const { store, services } = await openTestStore({ records: { wordStats } });
    store.dispatch(startReview('due'));
    finishSession(store);
    expect(getSession(store).questions).toHaveLength(1);
    expect(getRecords(await reopenStore(services)).wordStats.removed).toEqual(wordStats.removed);
  });
});

describe('after premium lapses', () => {
  async function openLapsedStore() {
    const { store, services } = await openTestStore({
      history: { isPremium: true },
      records: { wordStats: toWordStats([createWordStat(premiumWord.id)]) },
    });
    services.billing.clearSubscription();
    await store.dispatch(checkEntitlement());
    return store;
  }

  test('the words of locked units leave review', async () => {
    expect(selectDueWordCount((await openLapsedStore()).getState())).toBe(0);
  });

  test('a new subscription brings them back', async () => {
    const store = await openLapsedStore();
    await store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    expect(selectDueWordCount(store.getState())).toBe(1);
  });
});

describe('saving', () => {
  test('an exit after 3 of 10 answers keeps those 3', async () => {
    const { store, services } = await openReviewStore(10);
    store.dispatch(startReview('due'));
    for (let index = 0; index < 3; index += 1) answerQuestion(store, true);
    store.dispatch(discardSession());
    expect(selectDueWordCount((await reopenStore(services)).getState())).toBe(7);
  });

  test('a missed word stays due', async () => {
    const { store } = await openReviewStore(2);
    store.dispatch(startReview('due'));
    jest.advanceTimersByTime(5000);
    finishSession(store, [1]);
    expect(selectDueWordCount(store.getState())).toBe(1);
  });

  test('a skipped item changes no record', async () => {
    const { store } = await openReviewStore(2);
    const records = getRecords(store);
    store.dispatch(startReview('due'));
    store.dispatch(submitResult(0, SKIPPED_RESULT));
    expect(getRecords(store)).toEqual(records);
  });
});

describe('the free cap', () => {
  async function answerItems(itemCount: number, scope: 'due' | 'hardest' = 'due') {
    const testStore = await openReviewStore(40);
    testStore.store.dispatch(startReview(scope));
    for (let index = 0; index < itemCount; index += 1) answerQuestion(testStore.store, true);
    testStore.store.dispatch(discardSession());
    return testStore;
  }

  test.each(['due', 'hardest'] as const)('10 "%s" answers leave a session of 5', async scope => {
    const { store } = await answerItems(10, scope);
    store.dispatch(startReview('due'));
    expect(getSession(store).questions).toHaveLength(5);
  });

  test('requires premium after 15 answers', async () => {
    const { store } = await answerItems(15);
    expect(store.dispatch(startReview('hardest'))).toBe('premiumRequired');
  });

  test('survives a relaunch', async () => {
    const { services } = await answerItems(10);
    expect(selectRemainingReviewItems((await reopenStore(services)).getState())).toBe(5);
  });

  test('survives a reset', async () => {
    const { store } = await answerItems(10);
    store.dispatch(resetProgress());
    expect(selectRemainingReviewItems(store.getState())).toBe(5);
  });

  test('restarts at local midnight', async () => {
    const { store } = await answerItems(15);
    jest.setSystemTime(new Date(2027, 0, 14));
    expect(store.dispatch(startReview('due'))).toBe('started');
  });

  test('is lifted by a purchase', async () => {
    const { store } = await answerItems(15);
    await store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    expect(store.dispatch(startReview('due'))).toBe('started');
  });

  test('holds for any sequence of sessions, answers, exits, resets and delays', async () => {
    const stepArbitrary = fc.record({
      scope: fc.constantFrom('due', 'hardest'),
      answers: fc.array(fc.record({ isCorrect: fc.boolean(), delayMinutes: fc.nat(60) }), {
        maxLength: 20,
        size: 'max',
      }),
      ending: fc.constantFrom('none', 'exit', 'reset'),
    });
    let highestCount = 0;

    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3 }), async steps => {
      installFakeClock();
      const { store } = await openReviewStore(40);
      const countByDate: Record<string, number> = {};
      for (const { scope, answers, ending } of steps) {
        store.dispatch(startReview(scope));
        for (const { isCorrect, delayMinutes } of answers) {
          jest.advanceTimersByTime(delayMinutes * 60_000);
          if (!selectIsSessionRunning(store.getState())) continue;
          answerQuestion(store, isCorrect);
          const date = toDateKey(new Date());
          countByDate[date] = (countByDate[date] ?? 0) + 1;
        }
        if (ending !== 'none') store.dispatch(discardSession());
        if (ending === 'reset') {
          store.dispatch(resetProgress());
          freeWords.slice(0, 20).forEach(word => store.dispatch(addWordToReview(word.id)));
        }
      }
      highestCount = Math.max(highestCount, ...Object.values(countByDate));
      return Object.values(countByDate).every(count => count <= 15);
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
    expect(highestCount).toBe(15);
  });
});
