import { getContentWords } from './englishStem';
import {
  createFieldMatchers,
  FIELD_NAMES,
  type FieldIndex,
  indexDocuments,
  type SearchDocument,
} from './fields';
import { MatchRank } from './keyList';
import { normalizeLine } from './normalize';

/** Longer than any entry. Bounds the work for pasted text. */
const MAX_QUERY_LENGTH = 200;

/** Scores by entry index. A lower score sorts first. */
type Scores = Map<number, number>;

function calculateScore(rank: MatchRank, fieldPriority: number): number {
  return rank * FIELD_NAMES.length + fieldPriority;
}

/** Scores each of `entryIndexes` by its best match for `query`, omitting those without one. */
function scoreEntries(fields: FieldIndex, entryIndexes: number[], query: string): Scores {
  const scores: Scores = new Map();
  for (const { fieldName, matcher } of createFieldMatchers(query)) {
    const keyLists = fields[fieldName];
    const fieldPriority = FIELD_NAMES.indexOf(fieldName);
    for (const entryIndex of entryIndexes) {
      const keyList = keyLists[entryIndex];
      const rank = keyList ? matcher(keyList) : MatchRank.none;
      if (rank === MatchRank.none) continue;
      const score = calculateScore(rank, fieldPriority);
      if (score < (scores.get(entryIndex) ?? Infinity)) scores.set(entryIndex, score);
    }
  }
  return scores;
}

/** Returns those of `entryIndexes` where each of `words` starts a token, in any order. */
function filterByWords(fields: FieldIndex, entryIndexes: number[], words: string[]): number[] {
  const substringScore = calculateScore(MatchRank.substring, 0);
  let matchingIndexes = entryIndexes;
  for (const word of new Set(words)) {
    if (matchingIndexes.length === 0) break;
    const scores = scoreEntries(fields, matchingIndexes, word);
    matchingIndexes = matchingIndexes.filter(
      index => (scores.get(index) ?? Infinity) < substringScore,
    );
  }
  return matchingIndexes;
}

/** Indexes `entries` and returns their search function. Ties keep the order of `entries`. */
export function createSearch<Entry>(
  entries: Entry[],
  createDocument: (entry: Entry) => SearchDocument,
): (query: string) => Entry[] {
  const fields = indexDocuments(entries.map(createDocument));
  const entryIndexes = entries.map((_, index) => index);

  return rawQuery => {
    const trimmedQuery = rawQuery.trim();
    if (trimmedQuery === '') return entries;
    if (trimmedQuery.length > MAX_QUERY_LENGTH) return [];
    const query = normalizeLine(trimmedQuery);
    if (query === '') return [];

    const scores = scoreEntries(fields, entryIndexes, query);
    if (query.includes(' ')) {
      for (const entryIndex of filterByWords(fields, entryIndexes, getContentWords(query))) {
        if (!scores.has(entryIndex)) scores.set(entryIndex, calculateScore(MatchRank.none, 0));
      }
    }
    return [...scores]
      .sort((first, second) => first[1] - second[1] || first[0] - second[0])
      .flatMap(([entryIndex]) => entries[entryIndex] ?? []);
  };
}
