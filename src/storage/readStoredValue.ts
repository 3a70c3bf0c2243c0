import type { z } from 'zod';

import { parseJson } from '@/domain/parseJson';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';

/** Returns the JSON value under `key`, or null when it is missing or does not match `schema`. */
export async function readStoredValue<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await keyValueStore.getItem(key);
  return text === null ? null : (schema.safeParse(parseJson(text)).data ?? null);
}
