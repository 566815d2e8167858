import { advanceTimer, startTimer } from '../practiceTime';

const NOON = new Date(2027, 0, 13, 12).getTime();

test('intervals between interactions add up', () => {
  const timer = advanceTimer(advanceTimer(startTimer(NOON), NOON + 40_000), NOON + 90_000);
  expect(timer.elapsedMs).toBe(90_000);
});

test('an interval counts for at most 60 s', () => {
  expect(advanceTimer(startTimer(NOON), NOON + 300_000).elapsedMs).toBe(60_000);
});

test('an interval is split at local midnight', () => {
  const start = new Date(2027, 0, 13, 23, 59, 50).getTime();
  expect(advanceTimer(startTimer(start), start + 30_000).unsavedMsByDate).toEqual({
    '2027-01-13': 10_000,
    '2027-01-14': 20_000,
  });
});

test('idle time that spans midnight counts on the day of the last interaction', () => {
  expect(advanceTimer(startTimer(NOON), NOON + 86_400_000).unsavedMsByDate).toEqual({
    '2027-01-13': 60_000,
  });
});

test('a clock that is set back adds no time', () => {
  expect(advanceTimer(startTimer(NOON), NOON - 30_000).elapsedMs).toBe(0);
});

test('a paused timer resumes without counting the pause', () => {
  const pausedTimer = { lastInteractionAt: null, elapsedMs: 5000, unsavedMsByDate: {} };
  expect(advanceTimer(pausedTimer, NOON)).toEqual({ ...pausedTimer, lastInteractionAt: NOON });
});
