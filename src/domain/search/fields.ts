import type { BengaliString } from '../pack';
import { convertToAmerican, convertToBritish } from './englishSpelling';
import { getStemKeys } from './englishStem';
import {
  createKeyList,
  createPatternMatcher,
  createTextMatcher,
  createTokenMatcher,
  type KeyList,
  type Matcher,
  MatchRank,
} from './keyList';
import { normalizeLine, normalizeText, removeLatinDiacritics } from './normalize';
import { createSoundPattern } from './romanization';

/** The texts that find one entry. */
export interface SearchDocument {
  english: string[];
  headwords: BengaliString[];
  inflectedForms: BengaliString[];
}

/** In ranking order: headwords before inflected forms, literal before loose spellings. */
export const FIELD_NAMES = [
  'english',
  'headwordScript',
  'headwordRomanization',
  'headwordAscii',
  'englishWithMarker',
  'englishRespelled',
  'englishStem',
  'headwordSound',
  'formScript',
  'formRomanization',
  'formAscii',
  'formSound',
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

export type IndexedDocument = Record<FieldName, KeyList>;
export interface FieldMatcher {
  fieldName: FieldName;
  matcher: Matcher;
}

const LEADING_MARKER = /^(?:to|an?|the) /;
const BENGALI_LETTER = /[\u0980-\u09ff]/;
const MIN_SUBSTRING_LENGTH = 3;

function indexScripts(texts: BengaliString[]): KeyList {
  return normalizeText(createKeyList(texts.map(text => text.script)));
}

function indexRomanizations(texts: BengaliString[]): KeyList {
  return normalizeText(createKeyList(texts.map(text => text.romanization)));
}

export function indexDocument(document: SearchDocument): IndexedDocument {
  const glosses = [...new Set(document.english)].map(text =>
    removeLatinDiacritics(normalizeLine(text)),
  );
  const english = glosses.map(gloss => gloss.replace(LEADING_MARKER, ''));
  const respelled = english
    .flatMap(gloss => [convertToAmerican(gloss), convertToBritish(gloss)])
    .filter(gloss => !english.includes(gloss));
  const headwordRomanization = indexRomanizations(document.headwords);
  const formRomanization = indexRomanizations(document.inflectedForms);
  return {
    english: createKeyList(english),
    englishWithMarker: createKeyList(glosses.filter(gloss => LEADING_MARKER.test(gloss))),
    englishRespelled: createKeyList(respelled),
    englishStem: createKeyList([...english, ...respelled].flatMap(getStemKeys)),
    headwordScript: indexScripts(document.headwords),
    headwordRomanization,
    headwordAscii: removeLatinDiacritics(headwordRomanization),
    headwordSound: headwordRomanization.normalize('NFD'),
    formScript: indexScripts(document.inflectedForms),
    formRomanization,
    formAscii: removeLatinDiacritics(formRomanization),
    formSound: formRomanization.normalize('NFD'),
  };
}

/**
 * Returns the matchers for normalized `query`. Inflected forms match only from their start, or
 * "na" would find every verb by its negative forms.
 */
export function createFieldMatchers(query: string): FieldMatcher[] {
  const worstRank = query.length < MIN_SUBSTRING_LENGTH ? MatchRank.token : MatchRank.substring;
  const headwordMatcher = createTextMatcher(query, worstRank);
  const formMatcher = createTextMatcher(query, MatchRank.prefix);
  if (BENGALI_LETTER.test(query)) {
    return [
      // A word's searchTerms can hold another Bengali spelling.
      { fieldName: 'english', matcher: headwordMatcher },
      { fieldName: 'headwordScript', matcher: headwordMatcher },
      { fieldName: 'formScript', matcher: formMatcher },
    ];
  }

  const asciiQuery = removeLatinDiacritics(query);
  const asciiMatcher = createTextMatcher(asciiQuery, worstRank);
  const asciiPrefixMatcher = createTextMatcher(asciiQuery, MatchRank.prefix);
  const matchers: FieldMatcher[] = [
    { fieldName: 'english', matcher: asciiMatcher },
    { fieldName: 'headwordRomanization', matcher: headwordMatcher },
    { fieldName: 'headwordAscii', matcher: asciiMatcher },
    { fieldName: 'englishRespelled', matcher: createTextMatcher(asciiQuery, MatchRank.token) },
    { fieldName: 'formRomanization', matcher: formMatcher },
    { fieldName: 'formAscii', matcher: asciiPrefixMatcher },
  ];
  // Unconditional matching would find every verb for "t".
  if (LEADING_MARKER.test(query)) {
    matchers.push({ fieldName: 'englishWithMarker', matcher: asciiPrefixMatcher });
  }
  for (const stemKey of getStemKeys(asciiQuery)) {
    matchers.push({ fieldName: 'englishStem', matcher: createTokenMatcher(stemKey) });
  }
  const soundPattern = createSoundPattern(asciiQuery);
  if (soundPattern !== null) {
    matchers.push(
      { fieldName: 'headwordSound', matcher: createPatternMatcher(soundPattern, MatchRank.token) },
      { fieldName: 'formSound', matcher: createPatternMatcher(soundPattern, MatchRank.prefix) },
    );
  }
  return matchers;
}
