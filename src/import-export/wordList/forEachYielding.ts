import { createYielder } from '../createYielder';

// On Hermes an await costs more than visiting one row.
const CHUNK_ITEM_COUNT = 50;

/** Like `forEach`, but lets the UI run meanwhile. Throws once `signal` is aborted. */
export async function forEachYielding<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  const yieldIfDue = createYielder(signal);
  for (let offset = 0; offset < items.length; offset += CHUNK_ITEM_COUNT) {
    items.slice(offset, offset + CHUNK_ITEM_COUNT).forEach(visitItem);
    await yieldIfDue();
  }
}
