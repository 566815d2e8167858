import type { Exercise } from './exercise';
import type { Example, Token } from './text';
import type { Word } from './word';

/** Lookup by id in a pack whose region is resolved. Each function throws on an unknown id. */
export interface PackLookup {
  getWord(id: string): Word;
  getExample(id: string): Example;
  getWordOrExample(id: string): Word | Example;
  getToken(id: string): Token;
  getExercise(id: string): Exercise;
}
