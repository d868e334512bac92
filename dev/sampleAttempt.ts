import { v4 as createUuid } from "uuid";

import type { Attempt } from "@/domain/progress";

/** A correct, lively yes/no attempt with a new id, unless `overrides` says otherwise. */
export function createSampleAttempt(overrides: Partial<Attempt> = {}): Attempt {
  const { localDate = "2027-01-11", id = createUuid() } = overrides;
  return {
    detectedEnding: "rising",
    endingCorrect: true,
    liveliness: 2.5,
    lively: true,
    syllablesPerSec: null,
    speedStar: null,
    pauseStar: null,
    stars: 2,
    id,
    sentenceId: "l1-001",
    lessonId: "l1-intonation-1",
    pattern: "yesno",
    createdAt: `${localDate}T09:00:00.000Z`,
    localDate,
    ...overrides,
  };
}
