import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';

export const CONTENT_DIRECTORY = 'content';

/** A fault in a source file. The message names the file and, where there is one, the item id. */
export class ContentError extends Error {
  constructor(filePath: string, detail: string) {
    super(`${filePath}: ${detail}`);
  }
}

export function describeFault(item: { filePath: string; id: string }, detail: string): string {
  return `${item.filePath}: ${item.id}: ${detail}`;
}

export function listFiles(directory: string, extension: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

export function getFileId(filePath: string): string {
  return path.parse(filePath).name;
}

function describeIssue(issue: z.core.$ZodIssue, document: unknown): string {
  const [index] = issue.path;
  const item: unknown = Array.isArray(document) && typeof index === 'number' && document[index];
  const itemId = z.object({ id: z.string() }).safeParse(item).data?.id;
  return `${itemId ? `${itemId}: ` : ''}${issue.path.join('.')}: ${issue.message}`;
}

/** Parses YAML with the failsafe schema, so `0.50` and `true` stay strings until `schema` runs. */
export function parseYaml<T>(source: string, schema: z.ZodType<T>, filePath: string): T {
  let document: unknown;
  try {
    document = parse(source, { schema: 'failsafe' });
  } catch (error) {
    throw new ContentError(filePath, String(error));
  }
  const result = schema.safeParse(document);
  if (result.success) return result.data;
  const details = result.error.issues.map((issue) => describeIssue(issue, document));
  throw new ContentError(filePath, details.join('\n  '));
}

export function readYaml<T>(filePath: string, schema: z.ZodType<T>): T {
  return parseYaml(readFileSync(filePath, 'utf8'), schema, filePath);
}
