import type { BengaliString } from '../../../src/domain/pack';
import { type Affix, appendSuffix, createText, removeSuffix } from './affix';
import {
  countSyllables,
  getFirstVowel,
  raiseParticipleVowel,
  raiseVowel,
  removeNasalization,
  spellInherentVowel,
} from './vowels';

/** The stems from which every regular form is built. Examples are from লেখা and খাওয়া. */
export interface VerbStems {
  endsInVowel: boolean;
  /** Before a low ending: লেখ(ে), খা(য়). */
  low: BengaliString;
  /** Before a high ending: লিখ(ি), খা(ই). */
  high: BengaliString;
  /** Before -ল and -ত: লিখ(লাম), খে(লাম). */
  past: BengaliString;
  /** Before -ব: লিখ(ব), খা(ব). */
  future: BengaliString;
  /** লিখে, খেয়ে. The first is the one that tables show. */
  participles: BengaliString[];
  /** লিখো, খেয়ো. The first is the one that tables show. */
  futureRequests: BengaliString[];
}

const CONSONANT_STEM = /^[^aeiouôê]*[aeoôê][^aeiouôêwy]+$/;
const FINAL_CONSONANT = /(?:chh|[kgcjṭḍtdbs]h|ng|[^aeiouôê])$/;
/** The vowel that the script must show for a romanized stem vowel; ô is unwritten. */
const SCRIPT_BY_STEM_VOWEL: Record<string, RegExp> = {
  a: /^আ|া/,
  e: /^এ|ে/,
  ê: /^এ|ে/,
  o: /^ও|ো/,
  ô: /^[ক-হ়্ঁ]+$/,
};

function appendGlideEndings(
  stem: BengaliString,
): Pick<VerbStems, 'participles' | 'futureRequests'> {
  return {
    participles: [appendSuffix(stem, ['য়ে', 'ye'])],
    futureRequests: [appendSuffix(stem, ['য়ো', 'yo']), appendSuffix(stem, ['ও', 'o'])],
  };
}

/** করা, লেখা, দেখা, শোনা, কাটা. */
function deriveConsonantStems(lemma: BengaliString): VerbStems | undefined {
  const low = removeSuffix(lemma, ['া', 'a']);
  if (!low || !CONSONANT_STEM.test(removeNasalization(low.romanization))) return undefined;
  const vowel = getFirstVowel(low) ?? '';
  if (!SCRIPT_BY_STEM_VOWEL[vowel]?.test(low.script)) return undefined;

  const high = raiseVowel(low);
  const participleStem = raiseParticipleVowel(low);
  const requestStem = vowel === 'ô' ? spellInherentVowel(high) : participleStem;
  return {
    endsInVowel: false,
    low,
    high,
    past: high,
    future: high,
    participles: [appendSuffix(participleStem, ['ে', 'e'])],
    futureRequests: [appendSuffix(requestStem, ['ো', 'o'])],
  };
}

/** খাওয়া, হওয়া, দেওয়া, ধোয়া. */
function deriveVowelStems(lemma: BengaliString): VerbStems | undefined {
  const low = removeSuffix(lemma, ['ওয়া', 'wa']) ?? removeSuffix(lemma, ['য়া', 'wa']);
  if (!low || !/^[^aeiouôê]+[aeoô]$/.test(removeNasalization(low.romanization))) return undefined;

  const past = raiseParticipleVowel(low);
  return {
    endsInVowel: true,
    low,
    high: raiseVowel(low),
    past,
    future: low,
    ...appendGlideEndings(past),
  };
}

/** Returns the stem of an -আনো verb's participle, without its final vowel: শেখ → শিখি. */
function appendParticipleVowel(root: BengaliString, raise: typeof raiseVowel): BengaliString {
  const vowelRoot = removeSuffix(root, ['ওয়', 'w']) ?? removeSuffix(root, ['য়', 'w']);
  return vowelRoot
    ? appendSuffix(raise(vowelRoot), ['ই', 'i'])
    : appendSuffix(raise(root), ['ি', 'i']);
}

/** A root with a diphthong or a final cluster prefers the participle in -ে: পৌঁছে, বদলে. */
function hasShortParticiple(root: BengaliString): boolean {
  const remainder = removeNasalization(root.romanization).replace(FINAL_CONSONANT, '');
  return /(?:ou|[^aeiouôê])$/.test(remainder);
}

/** ঘুমানো, পাঠানো, খাওয়ানো, পৌঁছানো, বেরোনো. */
function deriveExtendedStems(lemma: BengaliString): VerbStems | undefined {
  const stem = removeSuffix(lemma, ['নো', 'no']);
  if (!stem || countSyllables(stem) !== 2) return undefined;
  const rootBeforeA = removeSuffix(stem, ['া', 'a']);
  const root = rootBeforeA ?? removeSuffix(stem, ['ো', 'o']);
  if (!root) return undefined;

  // The root of an -ওনো verb is already raised: বেরোনো → বেরিয়ে.
  const raise = rootBeforeA ? raiseVowel : (text: BengaliString) => text;
  const { participles, futureRequests } = appendGlideEndings(appendParticipleVowel(root, raise));
  const shortSuffix: Affix = ['ে', 'e'];
  return {
    endsInVowel: true,
    low: stem,
    high: stem,
    past: stem,
    future: stem,
    participles: hasShortParticiple(root)
      ? [appendSuffix(raise(root), shortSuffix), ...participles]
      : participles,
    futureRequests,
  };
}

/** Infers the stem class from the script and the romanization of a verbal noun. */
export function deriveStems({ script, romanization }: BengaliString): VerbStems {
  const lemma = createText(script, romanization);
  const stems = /\s/.test(script)
    ? undefined
    : (deriveExtendedStems(lemma) ?? deriveVowelStems(lemma) ?? deriveConsonantStems(lemma));
  if (!stems) {
    throw new Error(
      `Verb lemma "${script}" (${romanization}) fits no stem class. Expected a single-token ` +
        'verbal noun such as করা (kôra), লেখা (lekha), খাওয়া (khawa) or ঘুমানো (ghumano), ' +
        'or a defective verb listed in content/verbs.yaml',
    );
  }
  return stems;
}

/** For a compound written as one word, derives the stems of its last part: ভালো + বাসা. */
export function derivePrefixedStems(lemma: BengaliString, prefix: BengaliString): VerbStems {
  const stems = deriveStems({
    script: lemma.script.slice(prefix.script.length),
    romanization: lemma.romanization.slice(prefix.romanization.length),
  });
  const prepend = (stem: BengaliString) => appendSuffix(prefix, [stem.script, stem.romanization]);
  return {
    endsInVowel: stems.endsInVowel,
    low: prepend(stems.low),
    high: prepend(stems.high),
    past: prepend(stems.past),
    future: prepend(stems.future),
    participles: stems.participles.map(prepend),
    futureRequests: stems.futureRequests.map(prepend),
  };
}
