import type { Pack, Region } from './index';

type Id = string | number;

/** The records that can be referenced, by id. */
export type PackIndex = ReturnType<typeof createPackIndex>;

function indexById<Item extends { id: Id }>(items: Item[]): Map<Item['id'], Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function createPackIndex(pack: Pack) {
  return {
    units: indexById(pack.units),
    lessons: indexById(pack.lessons),
    words: indexById(pack.words),
    examples: indexById(pack.examples),
    tokens: indexById(pack.tokens),
    exercises: indexById(pack.exercises),
    verbTables: indexById(pack.verbTables),
    phraseCategories: indexById(pack.phraseCategories),
  };
}

/** Returns the object that holds the regional fields of `record` for `region`. */
export function getRegionalFields<Base, Variant extends { region: Region }>(
  record: Base & { regionalVariant?: Variant },
  region: Region,
): Base | Variant {
  return record.regionalVariant?.region === region ? record.regionalVariant : record;
}

export function checkCondition(isValid: boolean, error: string): string[] {
  return isValid ? [] : [error];
}

export function checkUniqueIds(fieldName: string, ids: Id[]): string[] {
  const seenIds = new Set<Id>();
  const errors: string[] = [];
  for (const id of ids) {
    if (seenIds.has(id)) errors.push(`duplicate id "${id}" in ${fieldName}`);
    seenIds.add(id);
  }
  return errors;
}

/** An undefined id is an absent optional reference. */
export function checkReferences(
  fieldName: string,
  ids: (Id | undefined)[],
  targets: ReadonlyMap<Id, unknown>,
): string[] {
  return ids
    .filter(id => id !== undefined && !targets.has(id))
    .map(id => `unknown id "${id}" in ${fieldName}`);
}

export function checkSentence(
  sentence: Pack['examples'][number],
  index: PackIndex,
  region: Region,
): string[] {
  const { script, romanization, tokenIds } = getRegionalFields(sentence, region);
  return [
    ...checkReferences('tokenIds', tokenIds, index.tokens),
    ...[script, romanization].flatMap(text =>
      checkCondition(
        text.split(' ').length === tokenIds.length,
        `${tokenIds.length} tokenIds do not align with "${text}"`,
      ),
    ),
  ];
}
