interface Categorised {
  category: string;
}

/** Returns the distinct categories of `items`, in order of first appearance. */
export function listCategories(items: Categorised[]): string[] {
  return [...new Set(items.map((item) => item.category))];
}

export function groupByCategory<T extends Categorised>(
  items: T[],
): { category: string; items: T[] }[] {
  return listCategories(items).map((category) => ({
    category,
    items: items.filter((item) => item.category === category),
  }));
}
