import { createYielder } from './createYielder';

const BATCH_SIZE = 50;

/** `items.map`, with pauses in which the screen can draw. */
export async function mapWithoutBlocking<Item, Value>(
  items: readonly Item[],
  mapItem: (item: Item) => Value,
): Promise<Value[]> {
  const yieldIfDue = createYielder();
  const values: Value[] = [];
  for (const item of items) {
    if (values.length % BATCH_SIZE === 0) await yieldIfDue();
    values.push(mapItem(item));
  }
  return values;
}
