import {
  type BengaliString,
  type Person,
  PERSONS,
  type Tense,
  TENSES,
  type VerbTable,
} from '../../../src/domain/pack';
import { appendSuffix } from './affix';
import type { FiniteCategory, Paradigm } from './paradigm';
import type { DefectiveVerb } from './verbsSource';

type Negation = Partial<Pick<DefectiveVerb, 'isNegative' | 'presentNegative'>>;

const REQUEST_PERSONS: readonly Person[] = ['tumi', 'apni'];

function listVariants(paradigm: Paradigm, category: FiniteCategory, person: Person) {
  return paradigm.finite[category]?.[person === 'tini' ? 'apni' : person] ?? [];
}

function getCell(paradigm: Paradigm, category: FiniteCategory, person: Person) {
  return listVariants(paradigm, category, person)[0];
}

function appendNegativeParticle(form: BengaliString | undefined): BengaliString | undefined {
  return form && appendSuffix(form, [' না', ' na']);
}

function buildNegative(paradigm: Paradigm, tense: Tense, person: Person, negation: Negation) {
  if (negation.isNegative) return getCell(paradigm, tense, person);
  if (tense === 'present' && negation.presentNegative) return negation.presentNegative;
  if (tense === 'presentPerfect' || tense === 'pastPerfect') {
    return getCell(paradigm, 'perfectNegative', person);
  }
  const category = tense === 'request' ? 'futureRequest' : tense;
  return appendNegativeParticle(getCell(paradigm, category, person));
}

/** Omits the tenses that `paradigm` lacks. */
export function buildTableTenses(paradigm: Paradigm, negation: Negation = {}): VerbTable['tenses'] {
  return TENSES.map(tense => ({
    tense,
    rows: (tense === 'request' ? REQUEST_PERSONS : PERSONS).flatMap(person => {
      const [affirmative, alternative] = listVariants(paradigm, tense, person);
      const negative = buildNegative(paradigm, tense, person, negation);
      return affirmative && negative ? [{ person, affirmative, alternative, negative }] : [];
    }),
  })).filter(({ rows }) => rows.length > 0);
}
