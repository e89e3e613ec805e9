export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** `undefined` when `items` is empty. */
export function averageBy<T>(items: readonly T[], getValue: (item: T) => number): number | undefined {
  return items.length === 0 ? undefined : sumBy(items, getValue) / items.length;
}

/** The item with the highest value, the first one on a tie. */
export function findMaxBy<T>(items: readonly T[], getValue: (item: T) => number): T | undefined {
  return items.reduce<T | undefined>(
    (best, item) => (best === undefined || getValue(item) > getValue(best) ? item : best),
    undefined,
  );
}

/** The item with the lowest value, the first one on a tie. */
export function findMinBy<T>(items: readonly T[], getValue: (item: T) => number): T | undefined {
  return findMaxBy(items, (item) => -getValue(item));
}

export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
