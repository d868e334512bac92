import type { z } from "zod";

/** Returns null if `json` is not valid JSON or does not match `schema`. */
export function parseRecord<T>(json: string, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
