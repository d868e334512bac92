import { z } from "zod";

import { levelSchema } from "@/domain/content";
import { GRADE_SYSTEMS, LANGUAGES } from "@/domain/settings";

import { HISTORY_NAMES } from "./seedHistory";
import { VOICE_NAMES } from "./voices";

const integerSchema = z.string().regex(/^\d+$/, "Expected digits").transform(Number);

const scenarioSchema = z
  .strictObject({
    microphone: z.enum([...VOICE_NAMES, "silence", "zeros", "refused", "interrupted", "failed"]),
    phrasesMs: z
      .string()
      .transform((list) => list.split(","))
      .pipe(z.array(integerSchema.pipe(z.int().positive().max(20_000)))),
    playback: z.literal("failed"),
    billing: z.enum([
      "success",
      "offline",
      "cancelled",
      "declined",
      "unavailable",
      "timeout",
      "plansFailed",
      "plansLoading",
    ]),
    billingDelayMs: integerSchema,
    premium: z.stringbool(),
    history: z.enum(HISTORY_NAMES),
    storage: z.enum(["writeFailure", "readFailure"]),
    moreApps: z.literal("empty"),
    level: integerSchema.pipe(levelSchema),
    chartGallery: integerSchema.pipe(levelSchema),
    language: z.enum(LANGUAGES),
    gradeSystem: z.enum(GRADE_SYSTEMS),
  })
  .partial();
export type Scenario = z.infer<typeof scenarioSchema>;

/** Parses a URL query such as `microphone=rising&level=2`. Throws on an unknown name or value. */
export function parseScenario(query: string): Scenario {
  const result = scenarioSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (result.success) return result.data;
  throw new Error(`Invalid scenario "${query}"\n${z.prettifyError(result.error)}`);
}
