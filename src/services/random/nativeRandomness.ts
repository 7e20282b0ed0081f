import { randomUUID } from 'expo-crypto';
import type { Randomness } from './Randomness';

export const nativeRandomness: Randomness = { getFraction: Math.random, createUuid: randomUUID };
