import type { RandomSource } from '../src/domain/random';

const MODULUS = 2 ** 32;

/** A linear congruential generator, for repeatable scenarios, tests and benchmarks. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / MODULUS;
  };
}
