/** Returns up to `count` items, spread evenly from the first. */
export function sampleEvenly<T>(items: T[], count: number): T[] {
  const indexes = new Set(
    Array.from({ length: count }, (_, step) => Math.floor((step * items.length) / count)),
  );
  return items.filter((_item, index) => indexes.has(index));
}
