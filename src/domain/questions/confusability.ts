import type { Word } from '../pack';

/** Removes aspiration, nasalization and retroflexion, which a beginner cannot yet hear. */
export function toListeningKey(romanization: string): string {
  return romanization
    .normalize('NFD')
    .replace(/[\u0303\u0323]/g, '')
    .replace(/([kgcjtdb])h+/g, '$1');
}

/** "to see, to look (at)" has the senses "to see" and "to look". */
function listSenses(english: string): string[] {
  return english
    .toLowerCase()
    .replace(/\([^)]*\)/g, '')
    .split(/[,;]/)
    .map(sense => sense.trim())
    .filter(sense => sense !== '');
}

function listComparisonKeys(word: Word): string[] {
  const forms = word.regionalVariant ? [word, word.regionalVariant] : [word];
  return [
    ...forms.flatMap(form => [form.script, `sound:${toListeningKey(form.romanization)}`]),
    ...listSenses(word.english).map(sense => `sense:${sense}`),
  ];
}

/** True for synonyms, homographs, near homophones and regional variants, in either region. */
export function areWordsConfusable(first: Word, second: Word): boolean {
  const firstKeys = listComparisonKeys(first);
  return (
    first.english === second.english ||
    first.synonymIds.includes(second.id) ||
    listComparisonKeys(second).some(key => firstKeys.includes(key))
  );
}
