import type { z } from "zod";

import { getCorruptValueKey } from "./keys";
import type { KeyValueStore } from "./keyValueStore";
import { parseRecord } from "./parseRecord";
import type { WriteQueue } from "./writeQueue";

/** Keys that hold one JSON record each. A corrupt value is copied before it is replaced. */
export class RecordStore {
  private readonly corruptValuesByKey = new Map<string, string>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly writeQueue: WriteQueue,
  ) {}

  /** Omits missing and corrupt records. Rejects if the read fails. */
  async readRecords<T>(keys: string[], schema: z.ZodType<T>): Promise<T[]> {
    const records: T[] = [];
    for (const [key, json] of await this.keyValueStore.multiGet(keys)) {
      if (json === null) continue;
      const record = parseRecord(json, schema);
      if (record === null) this.corruptValuesByKey.set(key, json);
      else records.push(record);
    }
    return records;
  }

  async readRecord<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
    const [record] = await this.readRecords([key], schema);
    return record ?? null;
  }

  /** A null `record` removes `key`. */
  saveRecord(key: string, record: object | null): void {
    this.writeQueue.scheduleWrite(key, async () => {
      await this.copyCorruptValue(key);
      if (record === null) await this.keyValueStore.multiRemove([key]);
      else await this.keyValueStore.multiSet([[key, JSON.stringify(record)]]);
    });
  }

  discardCorruptValues(): void {
    this.corruptValuesByKey.clear();
  }

  private async copyCorruptValue(key: string): Promise<void> {
    const corruptValue = this.corruptValuesByKey.get(key);
    if (corruptValue === undefined) return;
    await this.keyValueStore.multiSet([[getCorruptValueKey(key, new Date()), corruptValue]]);
    this.corruptValuesByKey.delete(key);
  }
}
