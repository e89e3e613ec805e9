/** The item at `index` modulo the length of `items`. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
