import type { PitchCandidate } from "./frame";

/**
 * Costs are in units of aperiodicity. A frame at the peak level stays voiced up to this value,
 * and a quieter one, which is more likely to be noise or reverberation, up to a lower value.
 */
const UNVOICED_COST = 0.65;
const UNVOICED_COST_PER_DB = 0.0125;
const VOICING_CHANGE_COST = 0.2;

/** A step of up to half a semitone between frames is ordinary movement, and is free. */
const FREE_STEP_OCTAVES = 0.04;
const JUMP_COST_PER_OCTAVE = 1;

/** A periodic signal also repeats at multiples of its period; this prefers the shortest. */
const SUBHARMONIC_COST_PER_OCTAVE = 0.06;

/** Outside this range around the speaker's median, a candidate is probably a tracking error. */
const USUAL_RANGE_BELOW_OCTAVES = 0.5;
const USUAL_RANGE_ABOVE_OCTAVES = 1.2;
const OUT_OF_RANGE_COST_PER_OCTAVE = 0.8;

export interface PathFrame {
  /** In order of decreasing frequency. */
  candidates: PitchCandidate[];
  belowPeakDb: number;
}

/** A null candidate is the unvoiced state. */
interface PathNode {
  candidate: PitchCandidate | null;
  cost: number;
  previous: PathNode | null;
}

function computeCandidateCost(
  candidate: PitchCandidate,
  highestHz: number,
  medianHz: number,
): number {
  const octaves = Math.log2(candidate.f0Hz / medianHz);
  const outOfRangeOctaves = Math.max(
    0,
    -octaves - USUAL_RANGE_BELOW_OCTAVES,
    octaves - USUAL_RANGE_ABOVE_OCTAVES,
  );
  return (
    candidate.aperiodicity +
    SUBHARMONIC_COST_PER_OCTAVE * Math.log2(highestHz / candidate.f0Hz) +
    OUT_OF_RANGE_COST_PER_OCTAVE * outOfRangeOctaves
  );
}

function computeTransitionCost(from: PitchCandidate | null, to: PitchCandidate | null): number {
  if (!from || !to) return from === to ? 0 : VOICING_CHANGE_COST;
  const stepOctaves = Math.abs(Math.log2(to.f0Hz / from.f0Hz));
  return JUMP_COST_PER_OCTAVE * Math.max(0, stepOctaves - FREE_STEP_OCTAVES);
}

function extendCheapestPath(
  nodes: PathNode[],
  candidate: PitchCandidate | null,
  stateCost: number,
): PathNode {
  let cheapestNode = nodes[0];
  let cheapestCost = Infinity;
  for (const node of nodes) {
    if (node.cost >= cheapestCost) continue;
    const cost = node.cost + computeTransitionCost(node.candidate, candidate);
    if (cost < cheapestCost) {
      cheapestNode = node;
      cheapestCost = cost;
    }
  }
  return { candidate, cost: cheapestCost + stateCost, previous: cheapestNode };
}

/**
 * Chooses one candidate or none for each frame by the Viterbi algorithm. The cheapest path is
 * periodic and continuous, which repairs octave errors and carries voicing through weak frames.
 */
export function findPitchPath(frames: PathFrame[], medianHz: number): (PitchCandidate | null)[] {
  let nodes: PathNode[] = [{ candidate: null, cost: 0, previous: null }];
  for (const { candidates, belowPeakDb } of frames) {
    const previousNodes = nodes;
    nodes = candidates.map((candidate) =>
      extendCheapestPath(
        previousNodes,
        candidate,
        computeCandidateCost(candidate, candidates[0].f0Hz, medianHz),
      ),
    );
    nodes.push(
      extendCheapestPath(previousNodes, null, UNVOICED_COST - UNVOICED_COST_PER_DB * belowPeakDb),
    );
  }

  const path: (PitchCandidate | null)[] = [];
  let node = nodes.reduce((cheapest, other) => (other.cost < cheapest.cost ? other : cheapest));
  for (; node.previous; node = node.previous) path.push(node.candidate);
  return path.reverse();
}
