import { createWordStat } from '../../test-utils/courseFixtures';
import {
  calculateDifficulty,
  countRemainingFreeItems,
  findNextDueDay,
  incrementQuota,
  sortByDifficulty,
} from '../review';

const NOW = new Date(2027, 0, 13, 12);

function createStat(wordId: string, dueDay: number, wrong = 1, seen = 5) {
  return createWordStat(wordId, { wrong, seen, dueAt: new Date(2027, 0, dueDay).toISOString() });
}

describe('calculateDifficulty', () => {
  test.each([
    ['4 of 5 wrong and due today', createStat('cha', 13, 4), 0.8],
    ['1 of 5 wrong and two days overdue', createStat('cha', 11), 0.6],
    ['1 of 5 wrong and not yet due', createStat('cha', 20), 0.2],
    ['never seen', createStat('cha', 11, 0, 0), 0],
  ])('%s', (_, stat, expectedDifficulty) => {
    expect(calculateDifficulty(stat, NOW)).toBe(expectedDifficulty);
  });
});

describe('sortByDifficulty', () => {
  test.each([
    ['the hardest word first', [createStat('bhat', 11), createStat('cha', 13, 4)]],
    ['the earlier due date first on a tie', [createStat('bhat', 13, 0), createStat('cha', 12, 0)]],
    ['the lower id first on a tie of dates', [createStat('dudh', 13), createStat('cha', 13)]],
  ])('puts %s', (_, stats) => {
    expect(sortByDifficulty(stats, NOW)[0]!.wordId).toBe('cha');
  });
});

describe('findNextDueDay', () => {
  test('counts the words of the nearest future day', () => {
    const stats = [12, 15, 15, 20].map(dueDay => createStat('cha', dueDay));
    expect(findNextDueDay(stats, NOW)).toEqual({ dayCount: 2, wordCount: 2 });
  });

  test('returns null when every word is due', () => {
    expect(findNextDueDay([createStat('cha', 13)], NOW)).toBeNull();
  });
});

describe('the free quota', () => {
  test.each([
    [{ date: '2027-01-13', itemCount: 10 }, 5],
    [{ date: '2027-01-13', itemCount: 40 }, 0],
    [{ date: '2027-01-12', itemCount: 15 }, 15],
  ])('%j leaves %i items on 13 January', (quota, expectedCount) => {
    expect(countRemainingFreeItems(quota, '2027-01-13')).toBe(expectedCount);
  });

  test('restarts at 1 on a new date', () => {
    expect(incrementQuota({ date: '2027-01-12', itemCount: 15 }, '2027-01-13')).toEqual({
      date: '2027-01-13',
      itemCount: 1,
    });
  });
});
