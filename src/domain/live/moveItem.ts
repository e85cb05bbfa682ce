/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = items.filter((_item, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, items[fromIndex]);
  return reordered;
}
