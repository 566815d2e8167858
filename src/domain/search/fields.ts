import type { BengaliString } from '../pack';
import { respellText } from './englishSpelling';
import { getStemKeys } from './englishStem';
import {
  createKeyList,
  createPatternMatcher,
  createTextMatcher,
  createTokenMatcher,
  getKeys,
  type KeyList,
  type Matcher,
  MatchRank,
  restrictToPrefix,
  transformKeyLists,
} from './keyList';
import { normalizeText, removeLatinDiacritics } from './normalize';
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

/** For each field, one key list for each document. */
export type FieldIndex = Record<FieldName, KeyList[]>;

export interface FieldMatcher {
  fieldName: FieldName;
  matcher: Matcher;
}

const LEADING_MARKER = /^(?:to|an?|the) /;
const BENGALI_LETTER = /[\u0980-\u09ff]/;
const MIN_SUBSTRING_LENGTH = 3;

function indexTexts(textLists: BengaliString[][], property: keyof BengaliString): KeyList[] {
  const keyLists = textLists.map(texts => createKeyList(texts.map(text => text[property])));
  return transformKeyLists(keyLists, normalizeText);
}

function indexEnglish(documents: SearchDocument[]) {
  const glossLists = transformKeyLists(
    documents.map(document => createKeyList(document.english)),
    text => removeLatinDiacritics(normalizeText(text)),
  ).map(keyList => [...new Set(getKeys(keyList))]);
  const senseLists = glossLists.map(glosses =>
    glosses.map(gloss => gloss.replace(LEADING_MARKER, '')),
  );
  const respelledLists = senseLists.map(senses =>
    senses.map(respellText).filter(sense => !senses.includes(sense)),
  );
  return {
    english: senseLists.map(createKeyList),
    englishWithMarker: glossLists.map(glosses =>
      createKeyList(glosses.filter(gloss => LEADING_MARKER.test(gloss))),
    ),
    englishRespelled: respelledLists.map(createKeyList),
    englishStem: senseLists.map((senses, index) =>
      createKeyList(senses.concat(respelledLists[index] ?? []).flatMap(getStemKeys)),
    ),
  };
}

export function indexDocuments(documents: SearchDocument[]): FieldIndex {
  const headwords = documents.map(document => document.headwords);
  const forms = documents.map(document => document.inflectedForms);
  const headwordRomanization = indexTexts(headwords, 'romanization');
  const formRomanization = indexTexts(forms, 'romanization');
  return {
    ...indexEnglish(documents),
    headwordScript: indexTexts(headwords, 'script'),
    headwordRomanization,
    headwordAscii: transformKeyLists(headwordRomanization, removeLatinDiacritics),
    headwordSound: transformKeyLists(headwordRomanization, text => text.normalize('NFD')),
    formScript: indexTexts(forms, 'script'),
    formRomanization,
    formAscii: transformKeyLists(formRomanization, removeLatinDiacritics),
    formSound: transformKeyLists(formRomanization, text => text.normalize('NFD')),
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
    const soundMatcher = createPatternMatcher(soundPattern);
    matchers.push(
      { fieldName: 'headwordSound', matcher: soundMatcher },
      { fieldName: 'formSound', matcher: restrictToPrefix(soundMatcher) },
    );
  }
  return matchers;
}
