import type { BengaliString } from '../../../src/domain/pack';
import { createText } from './affix';

const COMBINING_TILDE = /\u0303/g;
/** Matches in NFD, where a nasal vowel's tilde follows the match and survives a replacement. */
const DECOMPOSED_VOWEL = /[aeiou]\u0302?/;
const INITIAL_CONSONANT_CLUSTER = /^(?:[ক-হ]্)*[ক-হ]/;

export function removeNasalization(romanization: string): string {
  return romanization.normalize('NFD').replace(COMBINING_TILDE, '').normalize('NFC');
}

/** A diphthong counts as one syllable. */
export function countSyllables({ romanization }: BengaliString): number {
  return removeNasalization(romanization).match(/[aeiouôê]+/g)?.length ?? 0;
}

/** Returns the first vowel or diphthong, without nasalization. */
export function getFirstVowel({ romanization }: BengaliString): string | undefined {
  return removeNasalization(romanization).match(/[aeiouôê]+/)?.[0];
}

function replaceFirstVowel(stem: BengaliString, script: string, vowel: string): BengaliString {
  return createText(script, stem.romanization.normalize('NFD').replace(DECOMPOSED_VOWEL, vowel));
}

/** Vowel harmony: ô → o and ê → e change only the sound; e → i and o → u also the spelling. */
export function raiseVowel(stem: BengaliString): BengaliString {
  switch (getFirstVowel(stem)) {
    case 'ô':
      return replaceFirstVowel(stem, stem.script, 'o');
    case 'ê':
      return replaceFirstVowel(stem, stem.script, 'e');
    case 'e':
      return replaceFirstVowel(stem, stem.script.replace('ে', 'ি').replace(/^এ/, 'ই'), 'i');
    case 'o':
      return replaceFirstVowel(stem, stem.script.replace('ো', 'ু').replace(/^ও/, 'উ'), 'u');
    default:
      return stem;
  }
}

/** Like `raiseVowel`, and also raises a → e, as the participle does: কাট → কেট. */
export function raiseParticipleVowel(stem: BengaliString): BengaliString {
  if (getFirstVowel(stem) !== 'a') return raiseVowel(stem);
  return replaceFirstVowel(stem, stem.script.replace('া', 'ে').replace(/^আ/, 'এ'), 'e');
}

/** Writes a raised inherent vowel with the sign ো: কর → কোর. */
export function spellInherentVowel(stem: BengaliString): BengaliString {
  return createText(stem.script.replace(INITIAL_CONSONANT_CLUSTER, '$&ো'), stem.romanization);
}
