import type { KeyValueStore } from '@/services/keyValueStore';

export interface InMemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** The key of every successful write and deletion, in order. */
  writtenKeys: string[];
  shouldFailRead(): boolean;
  /** Called once for each write and deletion. */
  shouldFailWrite(key: string): boolean;
}

export function createInMemoryKeyValueStore(): InMemoryKeyValueStore {
  function beginRead(): void {
    if (store.shouldFailRead()) throw new Error('Injected read failure');
  }

  function beginWrite(key: string): void {
    if (store.shouldFailWrite(key)) throw new Error(`Injected write failure for key ${key}`);
    store.writtenKeys.push(key);
  }

  const store: InMemoryKeyValueStore = {
    values: new Map(),
    writtenKeys: [],
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    async listKeys() {
      beginRead();
      return [...store.values.keys()];
    },
    async getEntries(keys) {
      beginRead();
      return keys.map((key) => [key, store.values.get(key) ?? null] as const);
    },
    async setValue(key, value) {
      beginWrite(key);
      store.values.set(key, value);
    },
    async deleteValue(key) {
      beginWrite(key);
      store.values.delete(key);
    },
  };
  return store;
}
