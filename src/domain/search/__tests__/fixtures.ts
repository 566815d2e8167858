import type { Word } from '../../pack';
import { createWordSearch } from '../index';

export function createWord(fields: Partial<Word>): Word {
  return {
    id: 'word',
    unitId: 1,
    script: 'শব্দ',
    romanization: 'shôbdo',
    english: 'word',
    partOfSpeech: 'noun',
    audioFile: 'clip.mp3',
    usageNote: '',
    culturalNote: '',
    exampleIds: [],
    synonymIds: [],
    searchTerms: [],
    forms: [],
    ...fields,
  };
}

/** Searches a dictionary of one word with `fields`. */
export function matchesWord(query: string, fields: Partial<Word>): boolean {
  return createWordSearch([createWord(fields)], [])(query).length > 0;
}
