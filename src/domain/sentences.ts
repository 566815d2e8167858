import type { BengaliString, VerbTable, Word } from './pack';
import type { PackLookup } from './pack/lookup';

const TOKEN_PARTS = /^([“"(]*)(.*?)([।?!,.…;:”")]*)$/;

/** Splits at spaces, so an index here is an index into `tokenIds`. */
export function splitTokens(text: string) {
  return text.split(' ').map(token => {
    const [, prefix = '', text = token, suffix = ''] = TOKEN_PARTS.exec(token) ?? [];
    return { prefix, text, suffix };
  });
}

/** Replaces the token at `tokenIndex` and keeps its punctuation. */
export function replaceToken(text: string, tokenIndex: number, replacement: string): string {
  return splitTokens(text)
    .map(
      (token, index) =>
        token.prefix + (index === tokenIndex ? replacement : token.text) + token.suffix,
    )
    .join(' ');
}

/** Returns the indexes of the tokens that are forms of `wordId`. */
export function findWordIndexes(tokenIds: string[], wordId: string, lookup: PackLookup): number[] {
  return tokenIds.flatMap((id, index) => (lookup.getToken(id).wordId === wordId ? [index] : []));
}

/** Returns the table's tenses for `word`. In কাজ করা, কাজ precedes every form of করা. */
export function conjugateWord(word: Word, table: VerbTable): VerbTable['tenses'] {
  const replaceLastToken = (text: string, form: string) =>
    replaceToken(text, text.split(' ').length - 1, form);
  const buildForm = (form: BengaliString) => ({
    script: replaceLastToken(word.script, form.script),
    romanization: replaceLastToken(word.romanization, form.romanization),
  });
  return table.tenses.map(({ tense, rows }) => ({
    tense,
    rows: rows.map(row => ({
      person: row.person,
      affirmative: buildForm(row.affirmative),
      alternative: row.alternative && buildForm(row.alternative),
      negative: buildForm(row.negative),
    })),
  }));
}
