import type { BengaliString } from '../../../src/domain/pack';
import { appendSuffix } from './affix';
import {
  FINITE_CATEGORIES,
  type FiniteCategory,
  NON_FINITE_CATEGORIES,
  type NonFiniteCategory,
  type Paradigm,
  type PersonSlot,
} from './paradigm';
import type { InflectedForm } from './types';

interface Description {
  grammarId: string;
  label: string;
  pronoun?: string;
}

const CATEGORY_DESCRIPTIONS: Record<FiniteCategory | NonFiniteCategory, Description> = {
  present: { grammarId: 'present', label: 'present' },
  request: { grammarId: 'familiar_request', label: 'request' },
  presentContinuous: { grammarId: 'present_continuous', label: 'present continuous' },
  presentPerfect: { grammarId: 'present_perfect', label: 'present perfect' },
  perfectNegative: { grammarId: 'perfect_negative', label: '“did not” or “has not”' },
  simplePast: { grammarId: 'simple_past', label: 'simple past' },
  pastPerfect: { grammarId: 'past_perfect', label: 'past perfect' },
  pastContinuous: { grammarId: 'past_continuous', label: 'past continuous' },
  habitualPast: { grammarId: 'habitual_past', label: '“used to” past' },
  future: { grammarId: 'future', label: 'future' },
  futureRequest: { grammarId: 'future_request', label: 'request for later' },
  infinitive: { grammarId: 'infinitive', label: '“to” form' },
  participle: { grammarId: 'participle', label: '“having done” form' },
  conditional: { grammarId: 'conditional', label: '“if” form' },
};

/** A label lists pronouns in this order, so the likelier subject of a shared form comes first. */
const PRONOUNS: { pronoun: string; slot: PersonSlot; grammarIds: string[] }[] = [
  { pronoun: 'ami', slot: 'ami', grammarIds: [] },
  { pronoun: 'apni', slot: 'apni', grammarIds: [] },
  { pronoun: 'he/she', slot: 'she', grammarIds: ['third_person'] },
  { pronoun: 'tumi', slot: 'tumi', grammarIds: ['tumi'] },
  { pronoun: 'tini', slot: 'apni', grammarIds: ['third_person'] },
  { pronoun: 'tui', slot: 'tui', grammarIds: ['tui'] },
];

function describeCell(category: FiniteCategory, pronoun: string): Description | undefined {
  const { grammarId, label } = CATEGORY_DESCRIPTIONS[category];
  const isRequest = category === 'request' || category === 'futureRequest';
  if (isRequest && pronoun === 'tini') return undefined;
  if (isRequest && pronoun === 'he/she') {
    return { grammarId: 'third_person_wishes', label: '“let them” form' };
  }
  if (isRequest && pronoun === 'apni') {
    // Its request for later is spelled like the future, so the label needs no "for later".
    const politeGrammarId = category === 'request' ? 'polite_request' : grammarId;
    return { grammarId: politeGrammarId, label: CATEGORY_DESCRIPTIONS.request.label, pronoun };
  }
  return { grammarId, label, pronoun };
}

/** Returns one entry for each reading of each form. */
export function listParadigmForms({ finite, nonFinite }: Paradigm): InflectedForm[] {
  const finiteForms = FINITE_CATEGORIES.flatMap(category =>
    PRONOUNS.flatMap(({ pronoun, slot, grammarIds }) => {
      const description = describeCell(category, pronoun);
      if (!description) return [];
      return (finite[category]?.[slot] ?? []).map(form => ({
        ...form,
        grammarIds: [description.grammarId, ...grammarIds],
        inflection: description.label,
        pronoun: description.pronoun,
      }));
    }),
  );
  const nonFiniteForms = NON_FINITE_CATEGORIES.flatMap(category => {
    const { grammarId, label } = CATEGORY_DESCRIPTIONS[category];
    return (nonFinite[category] ?? []).map(form => ({
      ...form,
      grammarIds: [grammarId],
      inflection: label,
    }));
  });
  return [...finiteForms, ...nonFiniteForms];
}

export function listVerbalNounForms(lemma: BengaliString): InflectedForm[] {
  return [
    { ...appendSuffix(lemma, ['র', 'r']), inflection: '“of doing” form' },
    { ...appendSuffix(lemma, ['টা', 'ṭa']), inflection: '“the doing” form' },
    { ...appendSuffix(lemma, ['য়', 'y']), inflection: '“on doing” form' },
  ].map(form => ({ ...form, grammarIds: ['verbal_noun'] }));
}
