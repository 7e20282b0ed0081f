export interface CategoryGroup<T> {
  category: string;
  items: T[];
}

/** Groups `items`, keeping the order in which each category first appears. */
export function groupByCategory<T extends { category: string }>(items: T[]): CategoryGroup<T>[] {
  return [...new Set(items.map((item) => item.category))].map((category) => ({
    category,
    items: items.filter((item) => item.category === category),
  }));
}
