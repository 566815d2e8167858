import { calculateStreak } from '../streak';

function createActivity(secondsByDate: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(secondsByDate).map(([date, secondsPracticed]) => [
      date,
      { date, secondsPracticed, lessonsCompleted: 0 },
    ]),
  );
}

const EARLIER_DAYS = { '2027-01-10': 60, '2027-01-11': 300, '2027-01-12': 90 };

test('the streak is 0 without activity', () => {
  expect(calculateStreak({}, '2027-01-13')).toBe(0);
});

test.each([
  [59, 3],
  [60, 4],
])('3 earlier days and %i s today make a streak of %i', (secondsToday, expectedStreak) => {
  const activity = createActivity({ ...EARLIER_DAYS, '2027-01-13': secondsToday });
  expect(calculateStreak(activity, '2027-01-13')).toBe(expectedStreak);
});

test('a day without practice ends the streak', () => {
  expect(calculateStreak(createActivity(EARLIER_DAYS), '2027-01-14')).toBe(0);
});

test('an earlier day under 60 s ends the streak', () => {
  const activity = createActivity({ ...EARLIER_DAYS, '2027-01-11': 59 });
  expect(calculateStreak(activity, '2027-01-13')).toBe(1);
});

test('the streak spans the start of daylight saving time', () => {
  const activity = createActivity({ '2027-03-13': 60, '2027-03-14': 60, '2027-03-15': 60 });
  expect(calculateStreak(activity, '2027-03-15')).toBe(3);
});

test('a date after today does not count', () => {
  expect(calculateStreak(createActivity(EARLIER_DAYS), '2027-01-11')).toBe(2);
});
