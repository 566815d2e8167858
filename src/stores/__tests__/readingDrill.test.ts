import { createDueStats } from '../../test-utils/courseFixtures';
import {
  advanceSeconds,
  finishSession,
  getRecords,
  installFakeClock,
  openTestStore,
} from '../../test-utils/testStore';
import { startReadingDrill } from '../sessionStart';

beforeEach(installFakeClock);

async function playDrill() {
  const { store } = await openTestStore({ records: { wordStats: createDueStats(3) } });
  const previousRecords = getRecords(store);
  store.dispatch(startReadingDrill('consonant'));
  await advanceSeconds(45);
  finishSession(store, [0, 9]);
  return { previousRecords, records: getRecords(store) };
}

test('the drill counts as practice time, but not as a lesson', async () => {
  const { records } = await playDrill();
  expect(records.dailyActivity).toEqual({
    '2027-01-13': { date: '2027-01-13', secondsPracticed: 45, lessonsCompleted: 0 },
  });
});

test.each(['lessonProgress', 'wordStats', 'reviewQuota'] as const)(
  'the drill leaves %s unchanged',
  async name => {
    const { previousRecords, records } = await playDrill();
    expect(records[name]).toEqual(previousRecords[name]);
  },
);

test('the drill starts when the review cap is reached', async () => {
  const reviewQuota = { date: '2027-01-13', itemCount: 15 };
  const { store } = await openTestStore({ records: { reviewQuota } });
  expect(store.dispatch(startReadingDrill('vowel'))).toBe('started');
});
