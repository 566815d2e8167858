import { calculateSavingPercent, createEntitlement, hasPremiumAccess } from '../entitlement';

const NOW = new Date('2027-01-01T12:00:00Z');

function createPremium(expiresAt: string | null) {
  return createEntitlement({ isPremium: true, productId: 'monthly', expiresAt }, NOW);
}

test('an entitlement stores its times in UTC', () => {
  expect(createPremium('2027-01-10T18:00:00+06:00')).toEqual({
    isPremium: true,
    productId: 'monthly',
    expiresAt: '2027-01-10T12:00:00.000Z',
    lastCheckedAt: '2027-01-01T12:00:00.000Z',
  });
});

test('a reported expiry in the past locks at once', () => {
  expect(hasPremiumAccess(createPremium('2027-01-01T11:59:00Z'), NOW)).toBe(false);
});

test.each([
  ['2027-01-13T12:00:00Z', true],
  ['2027-01-13T12:00:01Z', false],
])('cached premium lasts 3 days after expiresAt: at %s it is %s', (time, expectedAccess) => {
  const entitlement = createPremium('2027-01-10T12:00:00Z');
  expect(hasPremiumAccess(entitlement, new Date(time))).toBe(expectedAccess);
});

test.each([
  ['2027-02-05T12:00:00Z', true],
  ['2027-02-05T12:00:01Z', false],
])('without expiresAt it lasts 35 days after the check: at %s it is %s', (time, expectedAccess) => {
  expect(hasPremiumAccess(createPremium(null), new Date(time))).toBe(expectedAccess);
});

test('a premium record without any date grants nothing', () => {
  expect(hasPremiumAccess({ ...createPremium(null), lastCheckedAt: null }, NOW)).toBe(false);
});

test.each([
  [4.99, 29.99, 49],
  [5, 48, 20],
  [1, 15, 0],
  [0, 10, 0],
])('%d a month against %d a year saves %i percent', (monthlyPrice, yearlyPrice, expectedSaving) => {
  expect(calculateSavingPercent(monthlyPrice, yearlyPrice)).toBe(expectedSaving);
});
