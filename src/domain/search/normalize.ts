const BENGALI_ZERO_CODE = 0x09e6;
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
// Apostrophes, the soft hyphen, zero-width characters and thousands separators.
const IGNORED_CHARACTERS = /['`‘’ʼ\u00ad\u200b-\u200f\u2060\ufeff]|,(?=\d{2,3}\b)/g;
// Everything except line and form feeds, spaces, digits, Latin letters and the Bengali block.
const PUNCTUATION = /[^\n\f a-z0-9\u00df-\u024f\u1e00-\u1eff\u0980-\u09ff]/g;

/**
 * Returns `text` in lowercase NFC with ASCII digits, no punctuation and single spaces. Keeps
 * line and form feeds, so that one call normalizes many keys.
 */
export function normalizeText(text: string): string {
  return (
    text
      .toLowerCase()
      // Older keyboards encode ৎ as ত, hasanta and ZWJ.
      .replace(/\u09a4\u09cd\u200d/g, 'ৎ')
      .replace(/[০-৯]/g, digit => String(digit.charCodeAt(0) - BENGALI_ZERO_CODE))
      .replace(IGNORED_CHARACTERS, '')
      .normalize('NFC')
      .replace(PUNCTUATION, ' ')
      .replace(/ {2,}/g, ' ')
  );
}

/** Returns `text` as one normalized line without outer spaces. */
export function normalizeLine(text: string): string {
  return normalizeText(text.replace(/\s/g, ' ')).trim();
}

/** Bengali vowel signs are outside the removed range and stay as they are. */
export function removeLatinDiacritics(text: string): string {
  return text.normalize('NFD').replace(LATIN_DIACRITICS, '').normalize('NFC');
}
