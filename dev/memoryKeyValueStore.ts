import type { KeyValueStore } from "@/storage/keyValueStore";

/** An in-memory AsyncStorage for tests and benchmarks. */
export function createMemoryKeyValueStore(
  initialValues: Record<string, string> = {},
): KeyValueStore {
  const values = new Map(Object.entries(initialValues));
  return {
    async getAllKeys() {
      return [...values.keys()];
    },
    async multiGet(keys) {
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async multiSet(entries) {
      entries.forEach(([key, value]) => values.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach((key) => values.delete(key));
    },
  };
}
