/** Persistent strings by key. Each write replaces one key atomically. */
export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** One pair for each key. The value is null when the key does not exist. */
  getEntries(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
}
