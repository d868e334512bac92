import type { PitchTarget, Tune } from "../pitchTargets";
import { buildPitchTargets } from "../pitchTargets";
import { createRandomSequence } from "../seededRandom";

const phrase = {
  startMs: 100,
  prenuclearAccents: [{ onsetMs: 300, vowelStartMs: 360, vowelEndMs: 480 }],
  nucleus: { onsetMs: 700, vowelStartMs: 780, vowelEndMs: 940 },
  endMs: 1500,
};
const SEEDS = Array.from({ length: 50 }, (_, index) => String(index));

function buildTargets(tune: Tune, seed: string): PitchTarget[] {
  return buildPitchTargets(phrase, tune, 0, createRandomSequence(seed));
}

function measureNuclearMovement(tune: Tune, seed: string): number {
  const tail = buildTargets(tune, seed).filter(
    ({ timeMs }) => timeMs >= phrase.nucleus.vowelStartMs,
  );
  return tail[tail.length - 1].semitones - tail[0].semitones;
}

it.each(["statement", "wh", "instruction"] as const)("falls from the nucleus in a %s", (tune) => {
  expect(Math.max(...SEEDS.map((seed) => measureNuclearMovement(tune, seed)))).toBeLessThan(-8);
});

it("rises clearly further in every surprised question than in any yes/no question", () => {
  const surprised = Math.min(...SEEDS.map((seed) => measureNuclearMovement("surprised", seed)));
  const yesNo = Math.max(...SEEDS.map((seed) => measureNuclearMovement("yesno", seed)));

  expect(surprised - yesNo).toBeGreaterThan(4);
});

it("varies the targets with the seed", () => {
  expect(buildTargets("statement", "first")).not.toEqual(buildTargets("statement", "second"));
});

it("repeats the targets for the same seed", () => {
  expect(buildTargets("statement", "first")).toEqual(buildTargets("statement", "first"));
});
