import type { KeyValueStorage } from '../../src/shared/application/ports/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();

  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}
