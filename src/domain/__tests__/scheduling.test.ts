import * as fc from 'fast-check';
import * as v from 'valibot';

import { createWordStat } from '../../test-utils/courseFixtures';
import { WordStatSchema, type WordStat } from '../records';
import { applyResults, isDue, markDue } from '../scheduling';
import type { QuestionResult } from '../scoring';

const NOW = new Date('2027-01-13T21:00:00-05:00');
const CORRECT: QuestionResult = { outcome: 'correct', correctWordIds: ['cha'], wrongWordIds: [] };
const WRONG: QuestionResult = { outcome: 'wrong', correctWordIds: [], wrongWordIds: ['cha'] };

function createStat(fields: Partial<WordStat>): WordStat {
  return createWordStat('cha', { dueAt: '2027-01-13T05:00:00.000Z', ...fields });
}

function applyToStat(stat: WordStat | undefined, results: QuestionResult[], now = NOW): WordStat {
  return applyResults(stat ? { cha: stat } : {}, results, now).cha!;
}

describe('a correct answer', () => {
  test('at 21:00 makes a new word due at 00:00 the next day', () => {
    expect(applyToStat(undefined, [CORRECT])).toEqual({
      wordId: 'cha',
      seen: 1,
      correct: 1,
      wrong: 0,
      ease: 2.6,
      intervalDays: 1,
      dueAt: '2027-01-14T05:00:00.000Z',
      lastSeenAt: '2027-01-14T02:00:00.000Z',
    });
  });

  test.each([
    { intervalDays: 10, ease: 2.5, expectedInterval: 26 },
    { intervalDays: 25, ease: 2.2, expectedInterval: 58 },
    { intervalDays: 200, ease: 2.5, expectedInterval: 365 },
  ])(
    'turns interval $intervalDays at ease $ease into $expectedInterval',
    ({ expectedInterval, ...fields }) => {
      expect(applyToStat(createStat(fields), [CORRECT]).intervalDays).toBe(expectedInterval);
    },
  );

  test('does not raise ease above 3', () => {
    expect(applyToStat(createStat({ ease: 3 }), [CORRECT]).ease).toBe(3);
  });

  test('sets a due date at local midnight across a change to daylight saving time', () => {
    const now = new Date('2027-03-13T21:00:00-05:00');
    const stat = applyToStat(createStat({ intervalDays: 1, ease: 2.5 }), [CORRECT], now);
    expect(stat.dueAt).toBe('2027-03-16T04:00:00.000Z');
  });

  test('repeated 18 times in a day leaves the interval at 1', () => {
    let stat: WordStat | undefined;
    for (let index = 0; index < 18; index += 1) stat = applyToStat(stat, [CORRECT]);
    expect(stat).toMatchObject({ correct: 18, intervalDays: 1, ease: 3 });
  });

  test('clears a word that was missed in an earlier session of the same day', () => {
    expect(isDue(applyToStat(applyToStat(undefined, [WRONG]), [CORRECT]), NOW)).toBe(false);
  });
});

describe('a wrong answer', () => {
  test('lowers ease by 0.2 and makes the word due now', () => {
    const stat = createStat({ seen: 3, correct: 3, wrong: 0, ease: 2.8, intervalDays: 8 });
    expect(applyToStat(stat, [WRONG])).toMatchObject({
      seen: 4,
      correct: 3,
      wrong: 1,
      ease: 2.6,
      intervalDays: 0,
      dueAt: '2027-01-14T02:00:00.000Z',
    });
  });

  test('does not lower ease below 1.3', () => {
    expect(applyToStat(createStat({ ease: 1.4 }), [WRONG]).ease).toBe(1.3);
  });

  test.each([
    ['before', [WRONG, CORRECT]],
    ['after', [CORRECT, WRONG]],
  ])('%s a correct answer in the same lesson decides the schedule', (_, results) => {
    expect(applyToStat(undefined, results)).toMatchObject({
      wrong: 1,
      ease: 2.4,
      intervalDays: 0,
      dueAt: '2027-01-14T02:00:00.000Z',
    });
  });
});

describe('markDue', () => {
  test('changes only the due date', () => {
    const stat = createStat({ intervalDays: 8, dueAt: '2027-01-20T05:00:00.000Z' });
    expect(markDue(stat, 'cha', NOW)).toEqual({ ...stat, dueAt: '2027-01-14T02:00:00.000Z' });
  });

  test('does not count a new word as seen', () => {
    expect(markDue(undefined, 'cha', NOW)).toMatchObject({ seen: 0, ease: 2.5, lastSeenAt: null });
  });
});

describe('after any sequence of answers', () => {
  const sessionArbitrary = fc.record({
    results: fc.array(fc.constantFrom(CORRECT, CORRECT, CORRECT, WRONG), {
      minLength: 1,
      maxLength: 4,
    }),
    delayHours: fc.oneof(fc.constant(0), fc.nat(48), fc.nat(400 * 24)),
  });
  const correctSessionArbitrary = sessionArbitrary.map(session => ({
    ...session,
    results: [CORRECT],
  }));
  const historyArbitrary = fc.oneof(
    fc.array(sessionArbitrary, { maxLength: 60, size: 'max' }),
    fc.array(correctSessionArbitrary, { maxLength: 60, size: 'max' }),
  );

  function checkEveryStat(isValid: (stat: WordStat, now: Date) => boolean) {
    const property = fc.property(historyArbitrary, sessions => {
      let stat: WordStat | undefined;
      let now = NOW;
      return sessions.every(({ results, delayHours }) => {
        now = new Date(now.getTime() + delayHours * 3_600_000);
        stat = applyToStat(stat, results, now);
        return isValid(stat, now);
      });
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  test('ease stays within 1.3 to 3.0, with one decimal', () => {
    checkEveryStat(({ ease }) => ease >= 1.3 && ease <= 3 && ease === Number(ease.toFixed(1)));
  });

  test('the due date is between now and 365 days ahead', () => {
    checkEveryStat(({ dueAt }, now) => {
      const dayCount = (Date.parse(dueAt) - now.getTime()) / 86_400_000;
      return dayCount >= 0 && Math.floor(dayCount) <= 365;
    });
  });

  test('the record passes the validation on read', () => {
    checkEveryStat(stat => v.is(WordStatSchema, stat));
  });
});
