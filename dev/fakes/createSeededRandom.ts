import type { RandomSource } from '../../src/domain/random/shuffle';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` always gives the same sequence. */
export function createSeededRandom(seed: number): RandomSource {
  let state = (seed * MULTIPLIER) % MODULUS || 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
