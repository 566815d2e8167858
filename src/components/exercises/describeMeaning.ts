import type { Tile } from '../../domain/questions/types';
import { t } from '../../i18n';

/** Says what a word, form or sentence means, for feedback. */
export function describeMeaning({ romanization, english, inflection }: Tile): string {
  // The sentence continues after both, so a closing full stop would be doubled.
  const values = {
    romanization: romanization.replace(/\.$/, ''),
    english: english.replace(/\.$/, ''),
    inflection,
  };
  if (inflection !== undefined) return t('feedback.inflectedMeaning', { ...values, inflection });
  return t(/[?!]$/.test(english) ? 'feedback.punctuatedMeaning' : 'feedback.meaning', values);
}
