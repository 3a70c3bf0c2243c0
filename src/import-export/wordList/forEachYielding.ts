import { splitIntoBatches } from '@/domain/splitIntoBatches';
import { createYielder } from '../createYielder';

// On Hermes an await costs more than visiting one row.
const BATCH_ITEM_COUNT = 50;

/** Like `forEach`, but lets the UI run meanwhile. Throws once `signal` is aborted. */
export async function forEachYielding<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  const yieldIfDue = createYielder(signal);
  for (const batch of splitIntoBatches(items, BATCH_ITEM_COUNT)) {
    batch.forEach(visitItem);
    await yieldIfDue();
  }
}
