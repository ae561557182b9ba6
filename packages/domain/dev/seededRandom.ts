import type { RandomSource } from '../src';

/** The options of every property test: a failure reproduces on every machine. */
export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 200 };

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator, which replaces Math.random in tests. */
export function createSeededRandom(seed: number): RandomSource {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
