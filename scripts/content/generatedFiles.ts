/** JSON values keyed by their path relative to `src/content/generated`. */
export type GeneratedFiles = Record<string, unknown>;
