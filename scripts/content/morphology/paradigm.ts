import type { BengaliString } from '../../../src/domain/pack';
import { type Affix, appendSuffix } from './affix';
import type { VerbStems } from './stemClasses';

/** tini always takes the apni form, so it has no slot of its own. */
export const PERSON_SLOTS = ['ami', 'tumi', 'apni', 'she', 'tui'] as const;
export type PersonSlot = (typeof PERSON_SLOTS)[number];

export const FINITE_CATEGORIES = [
  'present',
  'request',
  'presentContinuous',
  'presentPerfect',
  'perfectNegative',
  'simplePast',
  'pastPerfect',
  'pastContinuous',
  'habitualPast',
  'future',
  'futureRequest',
] as const;
export type FiniteCategory = (typeof FINITE_CATEGORIES)[number];

export const NON_FINITE_CATEGORIES = ['infinitive', 'participle', 'conditional'] as const;
export type NonFiniteCategory = (typeof NON_FINITE_CATEGORIES)[number];

export const STEM_NAMES = [
  'continuous',
  'simplePast',
  'habitualPast',
  'future',
  'perfect',
] as const;
type StemName = (typeof STEM_NAMES)[number];

/** Each cell lists its variants. The first is the one that tables show. */
export type PersonCells = Partial<Record<PersonSlot, BengaliString[]>>;

export interface Paradigm {
  finite: Partial<Record<FiniteCategory, PersonCells>>;
  nonFinite: Partial<Record<NonFiniteCategory, BengaliString[]>>;
}

/** Departures from the rules. Forms derived from an overridden stem or cell follow it. */
export interface Irregularities {
  stems?: Partial<Record<StemName, BengaliString[]>>;
  participle?: BengaliString[];
  forms?: Paradigm['finite'];
}

type Endings = Partial<Record<PersonSlot, Affix>>;

const ASPECT_ENDINGS: Endings = {
  ami: ['ি', 'i'],
  tumi: ['', 'o'],
  apni: ['েন', 'en'],
  she: ['ে', 'e'],
  tui: ['িস', 'ish'],
};
const PAST_ENDINGS: Endings = {
  ami: ['াম', 'am'],
  tumi: ['ে', 'e'],
  apni: ['েন', 'en'],
  she: ['', 'o'],
};
const FUTURE_ENDINGS: Endings = {
  ami: ['ব', 'bo'],
  tumi: ['বে', 'be'],
  apni: ['বেন', 'ben'],
  she: ['বে', 'be'],
};

function appendToEach(stems: BengaliString[], suffix: Affix): BengaliString[] {
  return stems.map(stem => appendSuffix(stem, suffix));
}

function appendEndings(stems: BengaliString[], endings: Endings): PersonCells {
  const cells: PersonCells = {};
  for (const person of PERSON_SLOTS) {
    const ending = endings[person];
    if (ending) cells[person] = appendToEach(stems, ending);
  }
  return cells;
}

function buildPresent({ endsInVowel, low, high }: VerbStems): PersonCells {
  return endsInVowel
    ? {
        ...appendEndings([high], { ami: ['ই', 'i'], tui: ['স', 'sh'] }),
        ...appendEndings([low], { tumi: ['ও', 'o'], apni: ['ন', 'n'], she: ['য়', 'y'] }),
      }
    : {
        ...appendEndings([high], { ami: ['ি', 'i'], tui: ['িস', 'ish'] }),
        ...appendEndings([low], { tumi: ['ো', 'o'], apni: ['েন', 'en'], she: ['ে', 'e'] }),
      };
}

function buildRequest({ endsInVowel, high }: VerbStems, present: PersonCells): PersonCells {
  const endings: Endings = endsInVowel
    ? { apni: ['ন', 'n'], she: ['ক', 'k'] }
    : { apni: ['ুন', 'un'], she: ['ুক', 'uk'] };
  return { tumi: present.tumi, ...appendEndings([high], endings) };
}

function buildPerfectNegative(present: PersonCells): PersonCells {
  return Object.fromEntries(
    PERSON_SLOTS.map(person => [person, appendToEach(present[person] ?? [], ['নি', 'ni'])]),
  );
}

export function buildParadigm(stems: VerbStems, irregularities: Irregularities = {}): Paradigm {
  const { stems: irregularStems = {}, forms = {} } = irregularities;
  const participle = irregularities.participle ?? stems.participles;
  const continuous = irregularStems.continuous ?? [
    appendSuffix(stems.high, stems.endsInVowel ? ['চ্ছ', 'cchh'] : ['ছ', 'chh']),
  ];
  const regularPerfect = appendToEach(participle, ['ছ', 'chh']);
  const contractedPerfect = appendToEach(irregularStems.perfect ?? [], ['ছ', 'chh']);
  const simplePast = appendToEach(irregularStems.simplePast ?? [stems.past], ['ল', 'l']);
  const habitualPast = appendToEach(irregularStems.habitualPast ?? [stems.past], ['ত', 't']);
  const present = { ...buildPresent(stems), ...forms.present };
  const future = {
    ...appendEndings(irregularStems.future ?? [stems.future], FUTURE_ENDINGS),
    ...appendEndings(irregularStems.future ?? [stems.high], { tui: ['বি', 'bi'] }),
    ...forms.future,
  };

  const finite: Record<FiniteCategory, PersonCells> = {
    present,
    request: buildRequest(stems, present),
    presentContinuous: appendEndings(continuous, ASPECT_ENDINGS),
    // The contracted stem is usual in the present perfect only: গেছি, but গিয়েছিলাম.
    presentPerfect: appendEndings([...contractedPerfect, ...regularPerfect], ASPECT_ENDINGS),
    perfectNegative: buildPerfectNegative(present),
    simplePast: appendEndings(simplePast, PAST_ENDINGS),
    pastPerfect: appendEndings(
      appendToEach([...regularPerfect, ...contractedPerfect], ['িল', 'il']),
      PAST_ENDINGS,
    ),
    pastContinuous: appendEndings(appendToEach(continuous, ['িল', 'il']), PAST_ENDINGS),
    habitualPast: appendEndings(habitualPast, PAST_ENDINGS),
    future,
    futureRequest: { tumi: stems.futureRequests, apni: future.apni, tui: present.tui },
  };
  for (const category of FINITE_CATEGORIES) {
    finite[category] = { ...finite[category], ...forms[category] };
  }

  return {
    finite,
    nonFinite: {
      infinitive: appendToEach(habitualPast, ['ে', 'e']),
      participle,
      conditional: appendToEach(simplePast, ['ে', 'e']),
    },
  };
}
