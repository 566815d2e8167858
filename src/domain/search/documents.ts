import type { BengaliString, FamilyTerm, Phrase, VerbTable, Word } from '../pack';
import type { SearchDocument } from './fields';

const QUALIFIER = /\s*\([^)]*\)/g;

/** Returns `gloss` followed by each of its senses, without qualifiers in parentheses. */
function splitSenses(gloss: string): string[] {
  return [gloss, ...gloss.replace(QUALIFIER, '').split(/[,;/]/)];
}

/** Returns the distinct cells of `verbTable`. */
function getVerbCells(verbTable: VerbTable): BengaliString[] {
  const cellsByScript = new Map<string, BengaliString>();
  for (const { rows } of verbTable.tenses) {
    for (const { affirmative, alternative, negative } of rows) {
      cellsByScript.set(affirmative.script, affirmative).set(negative.script, negative);
      if (alternative) cellsByScript.set(alternative.script, alternative);
    }
  }
  return [...cellsByScript.values()];
}

function removeLastToken(text: string): string {
  return text.slice(0, text.lastIndexOf(' ') + 1);
}

/** In a compound verb, the leading tokens of `headword` precede every cell. */
function conjugateVerb(headword: BengaliString, verbTable: VerbTable): BengaliString[] {
  const cells = getVerbCells(verbTable);
  const scriptPrefix = removeLastToken(headword.script);
  if (scriptPrefix === '') return cells;
  const romanizationPrefix = removeLastToken(headword.romanization);
  return cells.map(cell => ({
    script: scriptPrefix + cell.script,
    romanization: romanizationPrefix + cell.romanization,
  }));
}

export function createWordDocument(
  word: Word,
  verbTablesById: Map<string, VerbTable>,
): SearchDocument {
  const headwords = word.regionalVariant ? [word, word.regionalVariant] : [word];
  return {
    english: [...splitSenses(word.english), ...word.searchTerms],
    headwords,
    inflectedForms: headwords.flatMap(headword => {
      const verbTable = headword.verbTableId && verbTablesById.get(headword.verbTableId);
      return verbTable ? headword.forms.concat(conjugateVerb(headword, verbTable)) : headword.forms;
    }),
  };
}

export function createPhraseDocument(phrase: Phrase): SearchDocument {
  const headwords = phrase.regionalVariant ? [phrase, phrase.regionalVariant] : [phrase];
  return {
    english: headwords.flatMap(({ english }) => [english, english.replace(QUALIFIER, '')]),
    headwords,
    inflectedForms: [],
  };
}

export function createFamilyTermDocument(term: FamilyTerm): SearchDocument {
  return {
    english: splitSenses(term.relation),
    headwords: [term.hindu, term.muslim],
    inflectedForms: [],
  };
}
