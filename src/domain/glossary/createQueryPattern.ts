/** Builds a pattern that captures each word of `query` as a literal substring, in any case. */
export function createQueryPattern(query: string): RegExp {
  const words = query
    .split(/[\s-]+/)
    .filter((word) => word.length > 1)
    .map((word) => word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return new RegExp(`(${words.length > 0 ? words.join('|') : '(?!)'})`, 'gi');
}
