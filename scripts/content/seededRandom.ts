import { createHash } from "node:crypto";

/** Returns a number in [0, 1) that depends only on `seed`. */
function hashToUnitInterval(seed: string): number {
  return createHash("sha256").update(seed).digest().readUInt32BE() / 2 ** 32;
}

/** Returns a number between `minimum` and `maximum`. */
export type RandomSampler = (minimum: number, maximum: number) => number;

export function createRandomSequence(seed: string): RandomSampler {
  let sampleCount = 0;
  return (minimum, maximum) =>
    minimum + (maximum - minimum) * hashToUnitInterval(`${seed}:${sampleCount++}`);
}

export function shuffleIds(ids: string[], seed: string): string[] {
  const getRank = (id: string): number => hashToUnitInterval(`${seed}:${id}`);
  return [...ids].sort((first, second) => getRank(first) - getRank(second));
}
