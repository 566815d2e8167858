import type { PackLookup } from '../pack/lookup';
import { shuffleItems, type RandomSource } from '../random';
import type { DialogueReply, Tile, Utterance } from './types';

/** Copies only the fields that a question needs, which keeps the session state small. */
export function toUtterance(source: Utterance): Utterance {
  const { script, romanization, english, audioFile, tokenIds } = source;
  return { script, romanization, english, audioFile, tokenIds };
}

export function toTile(tokenId: string, lookup: PackLookup): Tile {
  const { script, romanization, english, wordId, inflection } = lookup.getToken(tokenId);
  const meaning = english ?? (wordId === undefined ? '' : lookup.getWord(wordId).english);
  return { script, romanization, english: meaning, inflection };
}

export function shuffleOptions<Source, Option>(
  sources: Source[],
  answer: Source | undefined,
  toOption: (source: Source) => Option,
  getRandom: RandomSource,
) {
  const shuffledSources = shuffleItems(sources, getRandom);
  return {
    options: shuffledSources.map(toOption),
    answerIndex: shuffledSources.findIndex(source => source === answer),
  };
}

/** Returns the words that tell the options of `reply` apart, whose meaning would give it away. */
export function listDistinguishingWordIds(reply: DialogueReply, lookup: PackLookup): string[] {
  const wordIdLists = reply.options.map(({ tokenIds = [] }) =>
    tokenIds.flatMap(tokenId => lookup.getToken(tokenId).wordId ?? []),
  );
  const differingWordIds = wordIdLists
    .flat()
    .filter(wordId => !wordIdLists.every(wordIds => wordIds.includes(wordId)));
  return [...reply.wordIds, ...differingWordIds];
}
