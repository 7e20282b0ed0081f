import { readdirSync, readFileSync } from 'node:fs';

const LICENCE_FILE_NAME = /^licen[cs]e/i;
const COPYRIGHT_LINE =
  /^[\s*_]*(Copyright (?:\(c\)|©|&copy;|\d{4}|[A-Z][a-z]+ [A-Z]).*?)[\s*_]*$/gm;

export interface Library {
  name: string;
  licence: string;
  copyrights: string[];
}

function readManifest(directory: string): { license: string; dependencies: object } {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

/** Returns each distinct copyright line of the licence files, without links or addresses. */
function readCopyrights(directory: string): string[] {
  const lines = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .sort()
    .flatMap((fileName) => [
      ...readFileSync(`${directory}/${fileName}`, 'utf8').matchAll(COPYRIGHT_LINE),
    ])
    .map(([, line = '']) => line.replace(/\s*(<.*?>|\(?https?:\S+|\p{Regional_Indicator})/gu, ''));
  return [...new Set(lines)].map((line) => line.replace('&copy;', '©').replace('&ndash;', '–'));
}

/** Returns the licence of each direct dependency of the app, as installed. */
export function listLibraries(): Library[] {
  return Object.keys(readManifest('.').dependencies).map((name) => ({
    name,
    licence: readManifest(`node_modules/${name}`).license,
    copyrights: readCopyrights(`node_modules/${name}`),
  }));
}
