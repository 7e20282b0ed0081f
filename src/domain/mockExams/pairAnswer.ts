/** Returns `given` with `rightValue` moved to `leftIndex`. An empty `rightValue` unpairs it. */
export function setPair(
  given: string[],
  pairCount: number,
  leftIndex: number,
  rightValue: string,
): string[] {
  return Array.from({ length: pairCount }, (_, index) => {
    if (index === leftIndex) return rightValue;
    const currentValue = given[index] ?? '';
    return currentValue === rightValue ? '' : currentValue;
  });
}
