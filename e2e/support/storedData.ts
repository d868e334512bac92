import type { Page } from "@playwright/test";

import { attemptSchema, type Attempt } from "@/domain/progress";
import { ATTEMPTS_KEY_PREFIX } from "@/storage/keys";

/** Twice the size of a completed lesson's records, and under 0.4 s of 16-bit audio at 16 kHz. */
const MAX_STORED_CHARACTER_COUNT = 12_000;

export async function readStoredAttempts(page: Page): Promise<Attempt[]> {
  const entries: [string, string][] = await page.evaluate(() => Object.entries(localStorage));
  return entries
    .filter(([key]) => key.startsWith(ATTEMPTS_KEY_PREFIX))
    .sort()
    .flatMap(([, value]) => value.trim().split("\n"))
    .map((line) => attemptSchema.parse(JSON.parse(line)));
}

/** The app reads `record` at its next launch. */
export async function writeStoredRecord(page: Page, key: string, record: object): Promise<void> {
  await page.evaluate(
    ([name, json]) => localStorage.setItem(name, json),
    [key, JSON.stringify(record)],
  );
}

/** Describes everything that the origin stores besides a lesson's worth of text records. */
export function findPossibleAudioData(page: Page): Promise<string[]> {
  return page.evaluate(async (maximumCharacterCount) => {
    const findings = [
      ...(await indexedDB.databases()).map(({ name }) => `IndexedDB database ${name}`),
      ...(await caches.keys()).map((name) => `Cache ${name}`),
    ];
    for await (const name of (await navigator.storage.getDirectory()).keys()) {
      findings.push(`OPFS entry ${name}`);
    }
    const characterCount = [localStorage, sessionStorage].flatMap(Object.values).join("").length;
    if (characterCount > maximumCharacterCount) {
      findings.push(`${characterCount} characters in Web Storage`);
    }
    return findings;
  }, MAX_STORED_CHARACTER_COUNT);
}
