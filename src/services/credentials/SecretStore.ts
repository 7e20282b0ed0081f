import type { KeyValueStore } from '../storage/KeyValueStore';

/** Encrypted values, which `Repository.deleteAll` does not touch. */
export type SecretStore = Omit<KeyValueStore, 'getAllKeys'>;
