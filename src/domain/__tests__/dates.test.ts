import { getDayStartAfter, listWeekDates, shiftDateKey, toDateKey } from '../dates';

test('toDateKey uses the local date, not the UTC date', () => {
  expect(toDateKey(new Date('2027-01-14T03:00:00Z'))).toBe('2027-01-13');
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-14', 1, '2027-03-15'],
  ['2027-11-08', -1, '2027-11-07'],
])('shiftDateKey moves %s by %i to %s', (dateKey, dayCount, expectedKey) => {
  expect(shiftDateKey(dateKey, dayCount)).toBe(expectedKey);
});

test.each(['2027-01-11', '2027-01-17'])('the week of %s runs from Monday to Sunday', dateKey => {
  expect(listWeekDates(dateKey)).toEqual([
    '2027-01-11',
    '2027-01-12',
    '2027-01-13',
    '2027-01-14',
    '2027-01-15',
    '2027-01-16',
    '2027-01-17',
  ]);
});

test.each([
  ['23-hour', '2027-03-14T00:30:00-05:00', '2027-03-15T04:00:00.000Z'],
  ['25-hour', '2027-11-07T00:30:00-04:00', '2027-11-08T05:00:00.000Z'],
])('getDayStartAfter finds the end of a %s day', (_, time, expectedTime) => {
  expect(getDayStartAfter(new Date(time), 1).toISOString()).toBe(expectedTime);
});
