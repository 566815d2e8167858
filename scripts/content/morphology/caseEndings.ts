import type { BengaliString } from '../../../src/domain/pack';
import { appendSuffix, createText } from './affix';
import { countSyllables, removeNasalization } from './vowels';

const ENDS_IN_VOWEL_SOUND = /[aeiouôê]$/;
const ENDS_IN_DIPHTHONG = /(?:[aeouô]i|[aeiouô]u|[aô]o)$/;
const ENDS_IN_CONSONANT_LETTER = /[ক-হ]়?$/;
/** A pronounced inherent vowel is dropped after a cluster, হ or য়: গল্পের, সপ্তাহে, but ছোটর. */
const DROPS_INHERENT_VOWEL = /(?:[্ংঃ][ক-হ]|হ|য\u09BC)$/;
/** মায়ের, গাঁয়ের and ঘিয়ের, but স্ত্রীর and মের. */
const GLIDE_TAKING_VOWEL_SIGN = /[াি]ঁ?$/;

function endsInVowel({ romanization }: BengaliString): boolean {
  return ENDS_IN_VOWEL_SOUND.test(removeNasalization(romanization));
}

export function endsInDiphthong({ romanization }: BengaliString): boolean {
  return ENDS_IN_DIPHTHONG.test(removeNasalization(romanization));
}

/** মা, চা, ঘি. */
export function isOpenMonosyllable(base: BengaliString): boolean {
  return endsInVowel(base) && !endsInDiphthong(base) && countSyllables(base) === 1;
}

/** Returns `base` extended by -e (ঘরে, মায়ে), or undefined if it takes -র directly (বাড়ি). */
export function buildObliqueStem(base: BengaliString): BengaliString | undefined {
  const { script, romanization } = base;
  if (script.endsWith('ং')) {
    // Native monosyllables respell the nasal (রঙে); longer words are loans (মিটিংয়ে).
    const stem = countSyllables(base) === 1 ? script.replace(/ং$/, 'ঙ') : `${script}য়`;
    return createText(`${stem}ে`, `${romanization}e`);
  }
  if (!endsInVowel(base)) {
    return createText(`${script.replace(/ৎ$/, 'ত').replace(/্$/, '')}ে`, `${romanization}e`);
  }
  if (ENDS_IN_CONSONANT_LETTER.test(script)) {
    if (!DROPS_INHERENT_VOWEL.test(script)) return undefined;
    return createText(`${script}ে`, romanization.replace(/[oô]$/, 'e'));
  }
  const takesGlide =
    endsInDiphthong(base) || (isOpenMonosyllable(base) && GLIDE_TAKING_VOWEL_SIGN.test(script));
  return takesGlide ? appendSuffix(base, ['য়ে', 'ye']) : undefined;
}

export function buildPossessive(base: BengaliString): BengaliString {
  return appendSuffix(buildObliqueStem(base) ?? base, ['র', 'r']);
}

export function buildLocatives(base: BengaliString): BengaliString[] {
  const obliqueStem = buildObliqueStem(base);
  const withTe = appendSuffix(base, ['তে', 'te']);
  const withY = appendSuffix(base, ['য়', 'y']);
  if (obliqueStem) return base.script.endsWith('ই') ? [obliqueStem, withTe] : [obliqueStem];
  if (base.script.endsWith('া')) return [withY];
  if (base.script.endsWith('ো')) return [withTe, withY];
  return [withTe];
}
