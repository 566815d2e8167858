import * as fc from 'fast-check';

import { createFamilyTermSearch, createPhraseSearch, createWordSearch } from '../../domain/search';
import { bundledPack } from '../generated/bundledPack';

const { words, verbTables, phrases, familyTerms } = bundledPack;
const searchWords = createWordSearch(words, verbTables);

function findScripts(query: string): string[] {
  return searchWords(query).map(word => word.script);
}

function convertToAscii(romanization: string): string {
  return romanization.normalize('NFD').replace(/[^ -~]/g, '');
}

describe('word search in the bundled course', () => {
  test.each([
    [' WATER ', 'পানি'],
    ['waters', 'পানি'],
    ['জল', 'পানি'],
    ['eat', 'খাওয়া'],
    ['to eat', 'খাওয়া'],
    ['khacchhi', 'খাওয়া'],
    ['valo', 'ভালো'],
    ['bhaalo', 'ভালো'],
    ['thanda', 'ঠান্ডা'],
    ['ṭhanḍa', 'ঠান্ডা'],
    ['dhonnobad', 'ধন্যবাদ'],
    ['dhonyobad', 'ধন্যবাদ'],
    ['dhanyabad', 'ধন্যবাদ'],
    ['pach', 'পাঁচ'],
    ['panch', 'পাঁচ'],
    ['5', 'পাঁচ'],
    ['৫', 'পাঁচ'],
    ['colour', 'রং'],
    ['color', 'রং'],
  ])('"%s" finds %s first', (query, expectedScript) => {
    expect(findScripts(query)[0]).toBe(expectedScript.normalize('NFC'));
  });

  test('"water" finds the West Bengal variant জল', () => {
    expect(searchWords('water')[0]?.regionalVariant?.script).toBe('জল');
  });

  test('"eat" ranks "weather" after the first result', () => {
    expect(searchWords('eat').findIndex(word => word.english.includes('weather'))).toBeGreaterThan(
      0,
    );
  });

  test.each([
    ['U+09DC', 'বা\u09dcি'],
    ['U+09A1 U+09BC', 'বা\u09a1\u09bcি'],
    ['ZWJ', 'বা\u200d\u09dcি'],
    ['ZWNJ', 'বা\u200c\u09dcি'],
    ['a final danda', 'বা\u09dcি।'],
  ])('finds বাড়ি typed with %s', (_, query) => {
    const [word] = searchWords(query);
    expect([word?.script, word?.regionalVariant?.script]).toContain('বা\u09a1\u09bcি');
  });

  test('কাল finds কাল first', () => {
    expect(findScripts('কাল')[0]).toBe('কাল');
  });

  test('কুল does not find কাল', () => {
    expect(findScripts('কুল')).not.toContain('কাল');
  });

  test.each(['zzz', '(', '.*'])('"%s" finds nothing', query => {
    expect(searchWords(query)).toEqual([]);
  });

  test('10,000 characters find nothing', () => {
    expect(searchWords('a'.repeat(10_000))).toEqual([]);
  });

  test('every word is found by its English, its script and its ASCII romanization', () => {
    fc.assert(
      fc.property(fc.constantFrom(...words), word => {
        expect(searchWords(word.english)).toContain(word);
        expect(searchWords(word.script)).toContain(word);
        expect(searchWords(convertToAscii(word.romanization))).toContain(word);
      }),
      // The examples run first and cover each word once.
      { seed: 1, examples: words.map(word => [word]), numRuns: words.length + 100 },
    );
  });
});

test('every phrase is found by its English, its script and its ASCII romanization', () => {
  const searchPhrases = createPhraseSearch(phrases);
  for (const phrase of phrases) {
    expect(searchPhrases(phrase.english)).toContain(phrase);
    expect(searchPhrases(phrase.script)).toContain(phrase);
    expect(searchPhrases(convertToAscii(phrase.romanization))).toContain(phrase);
  }
});

test('every family term is found by its relation and both forms of address', () => {
  const searchFamilyTerms = createFamilyTermSearch(familyTerms);
  for (const term of familyTerms) {
    expect(searchFamilyTerms(term.relation)).toContain(term);
    expect(searchFamilyTerms(term.hindu.script)).toContain(term);
    expect(searchFamilyTerms(convertToAscii(term.muslim.romanization))).toContain(term);
  }
});
