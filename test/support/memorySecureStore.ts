import type { SecureStore } from '../../src/lib/device';

export function createMemorySecureStore(valuesByKey = new Map<string, string>()): SecureStore {
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    deleteItem: async (key) => void valuesByKey.delete(key),
  };
}
