/** Returns the item with `id`. The content build has checked every id that content refers to. */
export function getById<T extends { id: string }>(items: T[], id: string): T {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`Unknown content id "${id}"`);
  return item;
}
