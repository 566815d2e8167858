import type { BengaliString, Word } from '../../../src/domain/pack';
import { type Affix, appendSuffix, createText } from './affix';
import {
  buildLocatives,
  buildObliqueStem,
  buildPossessive,
  endsInDiphthong,
  isOpenMonosyllable,
} from './caseEndings';
import type { InflectedForm } from './types';
import { countSyllables } from './vowels';

const TA: Affix = ['টা', 'ṭa'];
const TI: Affix = ['টি', 'ṭi'];
const JON: Affix = ['জন', 'jôn'];
const KE: Affix = ['কে', 'ke'];
const RA: Affix = ['রা', 'ra'];

/** Contracted or harmonized counting forms. One replaces the regular form of the same script. */
const IRREGULAR_COUNTING_FORMS = new Map<string, Affix[]>([
  ['এক', [['একটি', 'ekṭi']]],
  [
    'দুই',
    [
      ['দুটো', 'duṭo'],
      ['দুটি', 'duṭi'],
      ['দুজন', 'dujôn'],
    ],
  ],
  ['তিন', [['তিনটে', 'tinṭe']]],
  ['চার', [['চারটে', 'charṭe']]],
  ['ছয়', [['ছটা', 'chhôṭa']]],
  ['নয়', [['নটা', 'nôṭa']]],
]);

/** Adverbs that end in a noun of time or direction decline like that noun. */
const NOUN_FINAL_ADVERB = /(?:.(?:বেলা|দিন|বার|কাল|দিক)|পরশু)$/;

function describeForm(text: BengaliString, grammarIds: string[], label: string): InflectedForm {
  return { ...createText(text.script, text.romanization), grammarIds, inflection: label };
}

function listCaseForms(base: BengaliString): InflectedForm[] {
  return [
    describeForm(buildPossessive(base), ['possessive'], '“of” form'),
    ...buildLocatives(base).map(form => describeForm(form, ['locative'], '“in” or “at” form')),
    describeForm(appendSuffix(base, KE), ['objective'], 'object form'),
  ];
}

/** Returns `stem` and its case forms, which also require the grammar of `stem`. */
function listStemWithCases(stem: InflectedForm): InflectedForm[] {
  const caseForms = listCaseForms(stem);
  if (stem.script.endsWith(TA[0])) {
    caseForms.push(
      describeForm(appendSuffix(stem, ['তে', 'te']), ['locative'], '“in” or “at” form'),
    );
  }
  return [
    stem,
    ...caseForms.map(form => ({
      ...form,
      grammarIds: [...stem.grammarIds, ...form.grammarIds],
      inflection: `${stem.inflection}, ${form.inflection}`,
    })),
  ];
}

function buildAnimatePlurals(base: BengaliString): BengaliString[] {
  const obliqueStem = buildObliqueStem(base);
  const directPlural = appendSuffix(base, RA);
  if (!obliqueStem) return [directPlural];
  // -রা directly on a short stem spells other words: মা → মারা, আম → আমরা.
  const allowsDirectPlural = countSyllables(base) > 1 || endsInDiphthong(base);
  return [appendSuffix(obliqueStem, RA), ...(allowsDirectPlural ? [directPlural] : [])];
}

function inflectNoun(base: BengaliString): InflectedForm[] {
  // -টি on an open monosyllable spells other words: মা → মাটি.
  const classifiers = isOpenMonosyllable(base) ? [TA] : [TA, TI];
  const obliquePlural = appendSuffix(base, ['দের', 'der']);
  return [
    ...listCaseForms(base),
    ...classifiers.flatMap(classifier =>
      listStemWithCases(describeForm(appendSuffix(base, classifier), ['classifier'], 'with “the”')),
    ),
    ...buildAnimatePlurals(base).map(form => describeForm(form, ['plural'], 'plural')),
    describeForm(obliquePlural, ['plural'], 'plural, “of” or object form'),
    describeForm(appendSuffix(obliquePlural, KE), ['plural', 'objective'], 'plural, object form'),
    ...listStemWithCases(describeForm(appendSuffix(base, ['গুলো', 'gulo']), ['plural'], 'plural')),
  ];
}

function inflectNumber(base: BengaliString): InflectedForm[] {
  const irregularForms = (IRREGULAR_COUNTING_FORMS.get(base.script) ?? []).map(form =>
    createText(...form),
  );
  const regularForms = [TA, TI, JON]
    .map(classifier => appendSuffix(base, classifier))
    .filter(form => irregularForms.every(({ script }) => script !== form.script));
  return [...regularForms, ...irregularForms].flatMap(form => {
    const label = form.script.endsWith(JON[0]) ? 'counting people' : 'counting things or hours';
    return listStemWithCases(describeForm(form, ['classifier'], label));
  });
}

function inflectAdverb(base: BengaliString): InflectedForm[] {
  const caseForms = listCaseForms(base);
  const selectForms = (...grammarIds: string[]) =>
    caseForms.filter(form => form.grammarIds.some(id => grammarIds.includes(id)));
  if (NOUN_FINAL_ADVERB.test(base.script)) return selectForms('possessive', 'locative');
  // An adverb in -ে is already a locative: আগে → আগের.
  return base.script.endsWith('ে') ? selectForms('possessive') : [];
}

/** Returns the regular inflected forms of the single token `base`. */
export function inflectNominal(
  base: BengaliString,
  partOfSpeech: Word['partOfSpeech'],
): InflectedForm[] {
  switch (partOfSpeech) {
    case 'noun':
      return inflectNoun(base);
    case 'number':
      return inflectNumber(base);
    case 'adjective':
      return [describeForm(appendSuffix(base, TA), ['classifier'], '“the … one”')];
    case 'adverb':
      return inflectAdverb(base);
    default:
      return [];
  }
}
