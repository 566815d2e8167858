import { createHash } from 'node:crypto';

const HASH_LENGTH = 8;

/** Returns a short base-36 digest of the JSON form of `value`. */
export function hashValue(value: unknown): string {
  const digest = createHash('sha1').update(JSON.stringify(value)).digest();
  return digest.readUIntBE(0, 6).toString(36).padStart(HASH_LENGTH, '0').slice(-HASH_LENGTH);
}

/** Returns a permutation of `ids` that depends only on the ids and `seed`. */
export function shuffleIds(ids: string[], seed: string): string[] {
  return ids
    .map(id => ({ id, sortKey: hashValue([seed, id]) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ id }) => id);
}
