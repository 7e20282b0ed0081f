import type { RandomSource } from '../../domain/random/shuffle';

export interface Randomness {
  /** For shuffling only: it is not cryptographically secure. */
  getFraction: RandomSource;
  /** Returns a cryptographically secure version 4 UUID. */
  createUuid(): string;
}
