import type { Tile } from '../../domain/questions/types';
import { t } from '../../i18n';

/** Says what a word, form or sentence means, for feedback. */
export function describeMeaning({ romanization, english, inflection }: Tile): string {
  if (inflection !== undefined) {
    return t('feedback.inflectedMeaning', { romanization, english, inflection });
  }
  // A quoted sentence brings its own closing punctuation.
  return t(/[.?!]/.test(english) ? 'feedback.punctuatedMeaning' : 'feedback.meaning', {
    romanization: romanization.replace(/\.$/, ''),
    english,
  });
}
