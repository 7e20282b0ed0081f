import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e'];

/**
 * Returns the `sources` of a source map that are development or test code. Metro writes each one
 * either as an absolute path or relative to `projectRoot`, with or without a leading slash.
 */
export function findDevelopmentSources(sources: string[], projectRoot: string): string[] {
  return sources.filter((source) => {
    const isAbsolute = source.startsWith(projectRoot + path.sep);
    const relativePath = isAbsolute ? path.relative(projectRoot, source) : source;
    const topDirectory = relativePath.split(/[\\/]/).find((segment) => segment !== '');
    return topDirectory !== undefined && DEVELOPMENT_DIRECTORIES.includes(topDirectory);
  });
}
