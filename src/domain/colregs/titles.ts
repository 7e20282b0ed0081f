import type { ColregsPart, ColregsSection } from './types';

export const PART_TITLES: Record<ColregsPart, string> = {
  A: 'Part A · General',
  B: 'Part B · Steering and sailing',
  C: 'Part C · Lights and shapes',
  D: 'Part D · Sound and light signals',
  E: 'Part E · Exemptions',
  F: 'Part F · Verification of compliance',
  Annexes: 'Annexes',
};

export const SECTION_TITLES: Record<ColregsSection, string> = {
  I: 'Section I · In any visibility',
  II: 'Section II · In sight of one another',
  III: 'Section III · In restricted visibility',
};
