import type { Store } from '@services/types';

interface MemoryStore extends Store {
  values: Map<string, string>;
  /** The key of each successful `set` and `remove`, in order. */
  writtenKeys: string[];
  writeDelayMs: number;
  shouldFailRead(key: string): boolean;
  shouldFailWrite(key: string): boolean;
  /** Returns the parsed value of `key`, or null if it is absent. */
  getJson(key: string): any;
}

/** A string in `initialValues` is stored as it is, and any other value as JSON. */
export function createMemoryStore(initialValues: Record<string, unknown> = {}): MemoryStore {
  const values = new Map(
    Object.entries(initialValues).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ])
  );

  async function writeValue(key: string, value: string | null): Promise<void> {
    if (store.writeDelayMs > 0)
      await new Promise(resolve => setTimeout(resolve, store.writeDelayMs));
    if (store.shouldFailWrite(key)) throw new Error(`write of key ${key} failed`);
    if (value === null) values.delete(key);
    else values.set(key, value);
    store.writtenKeys.push(key);
  }

  const store: MemoryStore = {
    values,
    writtenKeys: [],
    writeDelayMs: 0,
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    getJson: key => JSON.parse(values.get(key) ?? 'null'),
    async get(key) {
      if (store.shouldFailRead(key)) throw new Error(`read of key ${key} failed`);
      return values.get(key) ?? null;
    },
    set: writeValue,
    remove: key => writeValue(key, null),
  };
  return store;
}
