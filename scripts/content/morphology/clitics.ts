import type { BengaliString } from '../../../src/domain/pack';
import { appendSuffix } from './affix';
import type { InflectedForm } from './types';

/** Results that spell another word, or a word that the course spells or pronounces otherwise. */
const EXCLUDED_SCRIPTS = new Set([
  ...['চাই', 'চাও', 'পাই', 'পাও', 'গাই', 'গাও', 'যাই', 'যাও', 'নাই', 'নাও', 'একই'],
  ...['এখনও', 'কখনও', 'কোনও'],
]);

/** Returns `form` with -ই and with -ও. The results do not include the grammar of `form`. */
export function attachClitics(form: BengaliString): InflectedForm[] {
  return [
    { ...appendSuffix(form, ['ই', 'i']), grammarIds: ['emphatic'], inflection: 'emphatic' },
    { ...appendSuffix(form, ['ও', 'o']), grammarIds: ['inclusive'], inflection: 'with “too”' },
  ].filter(({ script }) => !EXCLUDED_SCRIPTS.has(script));
}
