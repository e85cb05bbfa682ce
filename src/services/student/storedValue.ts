import type * as z from 'zod';
import type { KeyValueStore } from '../../platform/types/base';

/** A JSON value under `key`. One that does not match `schema` loads as null. */
export function defineStoredValue<Value>(key: string, schema: z.ZodType<Value>) {
  return {
    async load(storage: KeyValueStore): Promise<Value | null> {
      const json = await storage.getItem(key);
      return json === null ? null : (schema.safeParse(JSON.parse(json)).data ?? null);
    },
    save: (storage: KeyValueStore, value: Value) => storage.setItem(key, JSON.stringify(value)),
  };
}
