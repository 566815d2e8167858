import type { Pack } from '../../../src/domain/pack';
import type { Clip } from '../../audio/clips';

function createLookup<Item>(kind: string, items: Item[], getKey: (item: Item) => string) {
  const itemsByKey = new Map(items.map(item => [getKey(item), item]));
  return (key: string): Item => {
    const item = itemsByKey.get(key);
    if (!item) throw new Error(`Unknown ${kind} "${key}"`);
    return item;
  };
}

const getId = (item: { id: string }) => item.id;

export function createPackIndex(pack: Pack, clips: Clip[]) {
  return {
    getWord: createLookup('wordId', pack.words, getId),
    getExample: createLookup('exampleId', pack.examples, getId),
    getWordOrExample: createLookup('word or example id', [...pack.words, ...pack.examples], getId),
    getToken: createLookup('tokenId', pack.tokens, getId),
    getExercise: createLookup('exerciseId', pack.exercises, getId),
    getClip: createLookup('audioFile', clips, clip => clip.audioFile),
  };
}

export type PackIndex = ReturnType<typeof createPackIndex>;
