import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import type { BengaliString, Person, Tense } from '../../../../src/domain/pack';
import { createMorphology } from '..';

const VERBS_PATH = path.join(__dirname, '../../../../content/verbs.yaml');
const { conjugateVerb, buildVerbTable } = createMorphology(parse(readFileSync(VERBS_PATH, 'utf8')));

function parseLemma(lemma: string): BengaliString {
  const [script = '', romanization = ''] = lemma.split(' ');
  return { script, romanization };
}

function formatText({ script, romanization }: BengaliString): string {
  return `${script} ${romanization}`;
}

function listForms(lemma: string, ...grammarIds: string[]): string[] {
  return conjugateVerb(parseLemma(lemma))
    .filter(form => form.grammarIds.join() === grammarIds.join())
    .map(formatText);
}

function listReadings(lemma: string, script: string) {
  return conjugateVerb(parseLemma(lemma)).filter(form => form.script === script);
}

function listRows(lemma: string, tense: Tense) {
  return buildVerbTable(parseLemma(lemma)).tenses.find(entry => entry.tense === tense)?.rows ?? [];
}

function getRow(lemma: string, tense: Tense, person: Person): string | undefined {
  const row = listRows(lemma, tense).find(entry => entry.person === person);
  return row && `${formatText(row.affirmative)} / ${formatText(row.negative)}`;
}

describe('conjugateVerb', () => {
  test.each([
    ['করা kôra', 'করি kori', 'করেন kôren'],
    ['লেখা lekha', 'লিখি likhi', 'লেখেন lekhen'],
    ['দেখা dêkha', 'দেখি dekhi', 'দেখেন dêkhen'],
    ['ওঠা oṭha', 'উঠি uṭhi', 'ওঠেন oṭhen'],
    ['খোঁজা khõja', 'খুঁজি khũji', 'খোঁজেন khõjen'],
    ['কাটা kaṭa', 'কাটি kaṭi', 'কাটেন kaṭen'],
    ['ধোয়া dhowa', 'ধুই dhui', 'ধোন dhon'],
    ['হওয়া hôwa', 'হই hoi', 'হন hôn'],
  ])('applies vowel harmony to the present of %s', (lemma, amiForm, apniForm) => {
    expect(listForms(lemma, 'present')).toEqual([amiForm, apniForm]);
  });

  test.each([
    ['করা kôra', 'করে kore'],
    ['আঁকা ãka', 'এঁকে ẽke'],
    ['খাওয়া khawa', 'খেয়ে kheye'],
    ['যাওয়া jawa', 'গিয়ে giye'],
    ['শেখানো shekhano', 'শিখিয়ে shikhiye'],
    ['দাঁড়ানো dãṛano', 'দাঁড়িয়ে dãṛiye'],
    ['খাওয়ানো khawano', 'খাইয়ে khaiye'],
    ['বেরোনো berono', 'বেরিয়ে beriye'],
    ['বেড়ানো beṛano', 'বেড়িয়ে beṛiye'],
    ['পৌঁছানো põuchhano', 'পৌঁছে põuchhe'],
    ['বদলানো bôdlano', 'বদলে bodle'],
    ['ভালোবাসা bhalobasha', 'ভালোবেসে bhalobeshe'],
  ])('builds the participle of %s', (lemma, expectedForm) => {
    expect(listForms(lemma, 'participle')[0]).toBe(expectedForm);
  });

  test.each([
    ['করা kôra', 'করব korbo'],
    ['হওয়া hôwa', 'হব hôbo'],
    ['নেওয়া newa', 'নেব nebo'],
    ['চাওয়া chawa', 'চাইব chaibo'],
    ['ঘুমানো ghumano', 'ঘুমাব ghumabo'],
  ])('builds the future of %s', (lemma, expectedForm) => {
    expect(listForms(lemma, 'future')[0]).toBe(expectedForm);
  });

  test('romanizes ch before chh as a long consonant', () => {
    expect(listForms('নাচা nacha', 'present_continuous')[0]).toBe('নাচছি nacchhi');
  });

  test('returns a spelling once for each reading', () => {
    expect(
      listReadings('করা kôra', 'করে').map(form => [form.romanization, form.grammarIds]),
    ).toEqual([
      ['kôre', ['present', 'third_person']],
      ['kore', ['participle']],
    ]);
  });

  test('labels a form with its tense and pronoun', () => {
    expect(listReadings('করা kôra', 'করব')).toMatchObject([
      { inflection: 'future', pronoun: 'ami' },
    ]);
  });

  test('returns every variant of an irregular cell', () => {
    expect(listForms('আসা asha', 'conditional')).toEqual(['এলে ele', 'আসলে ashle']);
  });

  test('returns the third-person request', () => {
    expect(listForms('করা kôra', 'third_person_wishes', 'third_person')).toEqual(['করুক koruk']);
  });

  test('marks tui forms', () => {
    expect(listForms('করা kôra', 'future', 'tui')).toEqual(['করবি korbi']);
  });

  test('inflects the verbal noun', () => {
    expect(listForms('করা kôra', 'verbal_noun')).toEqual([
      'করার kôrar',
      'করাটা kôraṭa',
      'করায় kôray',
    ]);
  });

  test('omits a rare form that spells an everyday word', () => {
    expect(listReadings('বাজা baja', 'বাজার')).toEqual([]);
  });

  test('requires no grammar for the ami and apni present of আছে', () => {
    expect(listForms('আছে achhe')).toEqual(['আছি achhi', 'আছেন achhen']);
  });

  test.each(['বই boi', 'লিখা likha', 'বসা bosha'])('rejects the lemma %s', lemma => {
    expect(() => conjugateVerb(parseLemma(lemma))).toThrow('fits no stem class');
  });

  test('rejects a romanization that differs from verbs.yaml', () => {
    expect(() => conjugateVerb(parseLemma('খেলা khela'))).toThrow('has "khêla"');
  });
});

describe('buildVerbTable', () => {
  test.each<[string, Tense, Person, string]>([
    ['করা kôra', 'presentContinuous', 'tumi', 'করছ korchho / করছ না korchho na'],
    ['করা kôra', 'presentPerfect', 'ami', 'করেছি korechhi / করিনি korini'],
    ['করা kôra', 'pastPerfect', 'tini', 'করেছিলেন korechhilen / করেননি kôrenni'],
    ['করা kôra', 'request', 'tumi', 'করো kôro / কোরো না koro na'],
    ['করা kôra', 'request', 'apni', 'করুন korun / করবেন না korben na'],
    ['যাওয়া jawa', 'presentPerfect', 'ami', 'গেছি gechhi / যাইনি jaini'],
    ['যাওয়া jawa', 'pastPerfect', 'ami', 'গিয়েছিলাম giyechhilam / যাইনি jaini'],
    ['যাওয়া jawa', 'simplePast', 'she', 'গেল gêlo / গেল না gêlo na'],
    ['হওয়া hôwa', 'habitualPast', 'she', 'হতো hoto / হতো না hoto na'],
    ['দেওয়া dewa', 'request', 'tumi', 'দাও dao / দিয়ো না diyo na'],
    ['আছে achhe', 'present', 'ami', 'আছি achhi / নেই nei'],
    ['নয় nôy', 'present', 'apni', 'নন nôn / নন nôn'],
  ])('gives %s in %s with %s and its negative', (lemma, tense, person, expectedRow) => {
    expect(getRow(lemma, tense, person)).toBe(expectedRow);
  });

  test('gives requests for tumi and apni only', () => {
    expect(listRows('করা kôra', 'request').map(row => row.person)).toEqual(['tumi', 'apni']);
  });

  test('omits the tenses that a defective verb lacks', () => {
    const { tenses } = buildVerbTable(parseLemma('আছে achhe'));
    expect(tenses.map(entry => entry.tense)).toEqual(['present', 'simplePast']);
  });

  test('uses the romanized lemma as the id', () => {
    expect(buildVerbTable(parseLemma('পড়া pôṛa')).id).toBe('pôṛa');
  });
});

describe('createMorphology', () => {
  test('names the entry of a form that has no romanization', () => {
    const source = { irregular: [{ verb: 'করা' }], defective: [], omittedSpellings: [] };
    expect(() => createMorphology(source)).toThrow('irregular.0.verb');
  });
});

describe('table alternatives', () => {
  test('a row carries the second variant of its cell', () => {
    expect(listRows('আসা asha', 'simplePast')[0]?.alternative).toEqual({
      script: 'আসলাম',
      romanization: 'ashlam',
    });
  });

  test('a row with one variant has no alternative', () => {
    expect(listRows('করা kôra', 'simplePast')[0]?.alternative).toBeUndefined();
  });
});
