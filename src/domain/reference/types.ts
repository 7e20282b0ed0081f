export const REFERENCE_SETS = [
  'colregs',
  'lights',
  'buoyage',
  'sound',
  'code',
  'vhf',
  'beaufort',
  'douglas',
  'cloud',
] as const;
export type ReferenceSet = (typeof REFERENCE_SETS)[number];

/** The searchable form of one reference item. `id` starts with its set, as in `vhf-13`. */
export interface RefEntry {
  id: string;
  set: ReferenceSet;
  title: string;
  body: string;
  keywords: string[];
}
