import type { BengaliString } from '../../../src/domain/pack';

export const BENGALI_SCRIPT = /[\u0980-\u09FF]/;

const SCHEME_TOKEN = /^(?:[aôoeêiuãỗõẽễĩũywkgjṭḍtdnfbmrṛlsh-]|c(?=c?h)|p(?!h))+$/;
const SCRIPT_TOKEN = /^[\u0980-\u09FF\u200C\u200D-]+$/;
const NASAL_VOWEL = /[ãỗõẽễĩũ]/;
/** ঁ, and the conjuncts with ঞ or ম that nasalize a vowel. */
const NASAL_SPELLING = /ঁ|ঞ|্ম|[০-৯]/;
const FLAP_SPELLING = /[ডঢ]\u09BC/;

function splitWords(text: string): string[] {
  return text.split(' ').map(token => token.replace(/[।.?!,]+$/, ''));
}

/** Pairs each script token with its romanization, without punctuation. */
export function alignTokens({ script, romanization }: BengaliString): BengaliString[] {
  const romanizations = splitWords(romanization);
  return splitWords(script).map((token, index) => ({
    script: token,
    romanization: romanizations[index] ?? '',
  }));
}

export function findSchemeErrors(romanizedTokens: string[]): string[] {
  return romanizedTokens
    .filter(token => !SCHEME_TOKEN.test(token))
    .map(token => `"${token}" is outside the romanization scheme (lowercase; no ph, q, v, x or z)`);
}

function findTokenErrors({ script, romanization }: BengaliString): string[] {
  const errors = findSchemeErrors([romanization]);
  if (!SCRIPT_TOKEN.test(script)) errors.push(`"${script}" is not Bengali script`);
  const hasNasalMismatch = NASAL_VOWEL.test(romanization)
    ? !NASAL_SPELLING.test(script)
    : script.includes('ঁ');
  if (hasNasalMismatch) errors.push(`"${script}" and "${romanization}" differ in nasalization`);
  if (!/[০-৯]/.test(script) && FLAP_SPELLING.test(script) !== romanization.includes('ṛ')) {
    errors.push(`"${script}" and "${romanization}" must both have ড় (ṛ), or neither`);
  }
  return errors;
}

export function findTextErrors(text: BengaliString): string[] {
  if (text.script.split(' ').length !== text.romanization.split(' ').length) {
    return [`"${text.script}" and "${text.romanization}" differ in token count`];
  }
  return alignTokens(text).flatMap(findTokenErrors);
}

/** Checks English prose in which `*asterisks*` mark romanized Bengali. */
export function findNoteErrors(note: string): string[] {
  const errors = BENGALI_SCRIPT.test(note) ? ['contains Bengali script'] : [];
  const segments = note.split('*');
  if (segments.length % 2 === 0) return [...errors, 'has an unpaired asterisk'];
  const romanizedTokens = segments
    .filter((_segment, index) => index % 2 === 1)
    .flatMap(segment => segment.split(/[\s.,?!…/+:;()]+/))
    .filter(Boolean);
  return [...errors, ...findSchemeErrors(romanizedTokens)];
}
