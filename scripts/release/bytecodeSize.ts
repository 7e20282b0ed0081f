import { statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'];
export const BYTECODE_BUDGET_MB = 12;
const BYTES_PER_MB = 1_000_000;

export function getBytecodePath(platform: string): string {
  return path.join('build', platform, 'index.hbc');
}

export function getBytecodeSizeMb(platform: string): number {
  return statSync(getBytecodePath(platform)).size / BYTES_PER_MB;
}
