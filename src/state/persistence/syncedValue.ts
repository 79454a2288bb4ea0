/** One unit of saving. `save` rejects on failure, and the task then stays pending. */
export interface SaveTask {
  isPending(): boolean;
  save(): Promise<void>;
}

interface SyncedValue extends SaveTask {
  /** Reads the stored value and merges it into the state. Rejects on failure. */
  load(): Promise<void>;
  /** Lets the next save overwrite the stored value without reading it. */
  allowOverwrite(): void;
}

interface SyncedValueOptions<Value> {
  select(): Value;
  read(): Promise<Value>;
  write(value: Value): Promise<void>;
  merge(storedValue: Value): void;
}

/** Tracks whether an immutable value in the state differs from the stored one, by reference. */
export function createSyncedValue<Value>(options: SyncedValueOptions<Value>): SyncedValue {
  let storedValue: Value | undefined = options.select();
  let isWritable = false;

  async function load(): Promise<void> {
    const value = await options.read();
    // `allowOverwrite` was called during the read, so the stored value is obsolete.
    if (isWritable) return;
    isWritable = true;
    storedValue = value;
    options.merge(value);
  }

  async function write(): Promise<void> {
    const value = options.select();
    // A rejected write may or may not have reached the disk.
    storedValue = undefined;
    await options.write(value);
    storedValue = value;
  }

  return {
    load,
    isPending: () => options.select() !== storedValue,
    // After a load the task is still pending, but the merge may have made an earlier task pending.
    save: () => (isWritable ? write() : load()),
    allowOverwrite() {
      isWritable = true;
    },
  };
}
