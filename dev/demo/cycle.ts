/** The list's items in turn, round and round: variety that is the same on every run. */
export function cycle<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}
