import { z } from "zod";

import { LANGUAGES } from "@/domain/settings";

const viewportSchema = z
  .string()
  .regex(/^\d+x\d+$/, "Expected WIDTHxHEIGHT")
  .transform((size) => {
    const [width, height] = size.split("x").map(Number);
    return { width, height };
  });

export const options = z
  .object({
    SCREENSHOT_VIEWPORT: viewportSchema.prefault("390x844"),
    SCREENSHOT_LANGUAGE: z.enum(LANGUAGES).default("en"),
    SCREENSHOT_TEXT_SCALE: z.coerce.number().positive().default(1),
    SCREENSHOT_DIRECTORY: z.string().default("screenshots"),
  })
  .parse(process.env);
