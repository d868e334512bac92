import { z } from "zod";

import type { Pattern } from "@/domain/content";
import { type Attempt, attemptSchema } from "@/domain/progress";

import { getAttemptsKey } from "./keys";
import type { KeyValueStore } from "./keyValueStore";
import { parseRecord } from "./parseRecord";
import type { WriteQueue } from "./writeQueue";

/** Compiled, the schema validates several times faster on Hermes. */
const compiledAttemptSchema = z.compile(attemptSchema);

/**
 * The attempts, as JSON Lines under one key per local date. Saving only appends, so a corrupt
 * line costs one attempt and stays in place.
 */
export class AttemptLog {
  private readonly unsavedLinesByKey = new Map<string, string[]>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly writeQueue: WriteQueue,
  ) {}

  appendAttempt(attempt: Attempt): void {
    const key = getAttemptsKey(attempt.localDate);
    this.unsavedLinesByKey.set(key, [...this.getUnsavedLines(key), JSON.stringify(attempt)]);
    this.writeQueue.scheduleWrite(key, () => this.writeUnsavedLines(key));
  }

  /**
   * Reads the saved and unsaved attempts of `localDates`, in that order, optionally only those of
   * `patterns`. Rejects if the read fails.
   */
  async readAttempts(localDates: string[], patterns?: readonly Pattern[]): Promise<Attempt[]> {
    const keys = localDates.map(getAttemptsKey);
    const days = await this.writeQueue.runExclusive(() => this.readDays(keys));
    return days.flatMap((jsonLines) => parseAttempts(jsonLines, patterns));
  }

  discardUnsavedAttempts(): void {
    this.unsavedLinesByKey.clear();
  }

  private getUnsavedLines(key: string): string[] {
    return this.unsavedLinesByKey.get(key) ?? [];
  }

  private async readDays(keys: string[]): Promise<string[]> {
    const storedValues = new Map(await this.keyValueStore.multiGet(keys));
    return keys.map((key) => appendLines(storedValues.get(key) ?? "", this.getUnsavedLines(key)));
  }

  private async writeUnsavedLines(key: string): Promise<void> {
    const lineCount = this.getUnsavedLines(key).length;
    const [jsonLines] = await this.readDays([key]);
    await this.keyValueStore.multiSet([[key, jsonLines]]);
    this.unsavedLinesByKey.set(key, this.getUnsavedLines(key).slice(lineCount));
  }
}

/** Skips the lines that `jsonLines` already has, since a write can take effect and still reject. */
function appendLines(jsonLines: string, lines: string[]): string {
  const newLines = lines.filter((line) => !jsonLines.includes(line));
  return (jsonLines === "" ? newLines : [jsonLines, ...newLines]).join("\n");
}

function parseAttempts(jsonLines: string, patterns?: readonly Pattern[]): Attempt[] {
  // Parsing dominates the cost of a read, so `patterns` is applied to the text.
  const patternFields = patterns?.map((pattern) => `"pattern":"${pattern}"`);
  const hasPattern = (text: string): boolean =>
    patternFields === undefined || patternFields.some((field) => text.includes(field));
  if (!hasPattern(jsonLines)) return [];
  return jsonLines
    .split("\n")
    .filter(hasPattern)
    .map((line) => parseRecord(line, compiledAttemptSchema))
    .filter((attempt) => attempt !== null);
}
