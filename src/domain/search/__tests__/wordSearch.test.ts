import * as fc from 'fast-check';

import type { VerbTable, Word } from '../../pack';
import { createWordSearch } from '../index';
import { createWord, matchesWord } from './fixtures';

const verbTable: VerbTable = {
  id: 'kora',
  tenses: [
    {
      tense: 'presentContinuous',
      rows: [
        {
          person: 'ami',
          affirmative: { script: 'করছি', romanization: 'korchhi' },
          negative: { script: 'করছি না', romanization: 'korchhi na' },
        },
      ],
    },
  ],
};

/** Returns the result as indexes into `wordFields`. */
function findIndexes(query: string, wordFields: Partial<Word>[]): number[] {
  const words = wordFields.map(createWord);
  return createWordSearch(words, [verbTable])(query).map(word => words.indexOf(word));
}

describe('ranking', () => {
  test('exact matches precede prefixes, later tokens and substrings', () => {
    const words = ['weather', 'fit to eat', 'eatery', 'to eat'].map(english => ({ english }));
    expect(findIndexes('eat', words)).toEqual([3, 2, 1, 0]);
  });

  test('a sense is exact without its qualifier', () => {
    const words = [{ english: 'young' }, { english: 'you (polite, formal)' }];
    expect(findIndexes('you', words)).toEqual([1, 0]);
  });

  test('"to" ranks the verb before the noun', () => {
    expect(findIndexes('to work', [{ english: 'work' }, { english: 'to work' }])).toEqual([1, 0]);
  });

  test('a headword precedes an inflected form', () => {
    const words = [{ forms: [{ script: 'কর', romanization: 'kar' }] }, { romanization: 'kar' }];
    expect(findIndexes('kar', words)).toEqual([1, 0]);
  });

  test('an exact inflected form precedes a headword prefix', () => {
    const words = [
      { romanization: 'khabar' },
      { forms: [{ script: 'খাবা', romanization: 'khaba' }] },
    ];
    expect(findIndexes('khaba', words)).toEqual([1, 0]);
  });

  test('a literal spelling precedes a loose one', () => {
    expect(findIndexes('jal', [{ romanization: 'jôl' }, { romanization: 'jal' }])).toEqual([1, 0]);
  });

  test('typed diacritics decide between two spellings', () => {
    expect(findIndexes('baṛi', [{ romanization: 'bari' }, { romanization: 'baṛi' }])).toEqual([
      1, 0,
    ]);
  });

  test('ties keep course order', () => {
    expect(findIndexes('ri', [{ english: 'river' }, { english: 'rice' }])).toEqual([0, 1]);
  });
});

describe('forms', () => {
  const verb = { script: 'করা', romanization: 'kôra', verbTableId: 'kora' };
  const compoundVerb = { script: 'কাজ করা', romanization: 'kaj kôra', verbTableId: 'kora' };

  test.each(['জল', 'jol', 'জলের', 'joler'])('"%s" finds a word by its regional variant', query => {
    const regionalVariant: Word['regionalVariant'] = {
      region: 'westBengal',
      script: 'জল',
      romanization: 'jôl',
      audioFile: 'clip.mp3',
      forms: [{ script: 'জলের', romanization: 'jôler' }],
    };
    expect(matchesWord(query, { regionalVariant })).toBe(true);
  });

  test.each(['করছি', 'korchhi', 'korsi', 'korchina'])('"%s" finds a verb by its table', query => {
    expect(findIndexes(query, [verb, compoundVerb])).toEqual([0]);
  });

  test('a compound verb matches with its leading token', () => {
    expect(findIndexes('kaj korchi', [verb, compoundVerb])).toEqual([1]);
  });

  test('the negative particle does not find verbs', () => {
    expect(findIndexes('na', [verb])).toEqual([]);
  });
});

describe('unusual queries', () => {
  const words = [{ english: 'water (drink)' }, { english: 'tea' }];

  test.each(['', ' \n '])('the blank query %j returns every word in order', query => {
    expect(findIndexes(query, words)).toEqual([0, 1]);
  });

  test.each(['zzz', '(', '.*', '[a-z]+x', '\\', '🙂', 'constructor'])(
    '"%s" finds nothing',
    query => {
      expect(findIndexes(query, words)).toEqual([]);
    },
  );

  test('10,000 characters find nothing', () => {
    expect(findIndexes('tea '.repeat(2500), words)).toEqual([]);
  });

  test('no query throws', () => {
    const searchWords = createWordSearch(words.map(createWord), []);
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
        expect(() => searchWords(query)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
