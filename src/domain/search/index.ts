import type { FamilyTerm, Phrase, VerbTable, Word } from '../pack';
import { createFamilyTermDocument, createPhraseDocument, createWordDocument } from './documents';
import { createSearch } from './searchIndex';

/** Each call builds an index, so keep the returned function. A blank query returns every entry. */
export function createWordSearch(
  words: Word[],
  verbTables: VerbTable[],
): (query: string) => Word[] {
  const verbTablesById = new Map(verbTables.map(verbTable => [verbTable.id, verbTable]));
  return createSearch(words, word => createWordDocument(word, verbTablesById));
}

export function createPhraseSearch(phrases: Phrase[]): (query: string) => Phrase[] {
  return createSearch(phrases, createPhraseDocument);
}

export function createFamilyTermSearch(terms: FamilyTerm[]): (query: string) => FamilyTerm[] {
  return createSearch(terms, createFamilyTermDocument);
}
