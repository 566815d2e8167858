import { createCourse } from '../../content/course';
import { createTestPack } from '../../test-utils/createTestPack';
import type { VerbTable } from '../pack';
import { conjugateWord, findWordIndexes, replaceToken, splitTokens } from '../sentences';

const course = createCourse(createTestPack(), 'bangladesh');

test('splitTokens separates punctuation from each token', () => {
  expect(splitTokens('“মা, আসুন।”')).toEqual([
    { prefix: '“', text: 'মা', suffix: ',' },
    { prefix: '', text: 'আসুন', suffix: '।”' },
  ]);
});

test('blanking মা in আমার মা leaves আমার', () => {
  expect(replaceToken('আমার মা।', 1, '___')).toBe('আমার ___।');
});

test('replaceToken replaces only one of two equal tokens', () => {
  expect(replaceToken('আস্তে আস্তে বলুন', 1, '___')).toBe('আস্তে ___ বলুন');
});

test('findWordIndexes finds every token of the word', () => {
  expect(findWordIndexes(['token_cha', 'token_din', 'token_cha'], 'cha', course)).toEqual([0, 2]);
});

describe('conjugateWord', () => {
  const table: VerbTable = {
    id: 'kora',
    tenses: [
      {
        tense: 'present',
        rows: [
          {
            person: 'ami',
            affirmative: { script: 'করি', romanization: 'kori' },
            negative: { script: 'করি না', romanization: 'kori na' },
          },
        ],
      },
    ],
  };

  test('returns the table of a one-word verb unchanged', () => {
    const word = { ...course.getWord('cha'), script: 'করা', romanization: 'kôra' };
    expect(conjugateWord(word, table)).toEqual(table.tenses);
  });

  test('puts the noun of a compound verb before every form', () => {
    const word = { ...course.getWord('cha'), script: 'কাজ করা', romanization: 'kaj kôra' };
    expect(conjugateWord(word, table)[0]!.rows).toEqual([
      {
        person: 'ami',
        affirmative: { script: 'কাজ করি', romanization: 'kaj kori' },
        negative: { script: 'কাজ করি না', romanization: 'kaj kori na' },
      },
    ]);
  });
});
