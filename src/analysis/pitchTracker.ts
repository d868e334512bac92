import { MAX_PITCH_HZ, MIN_PITCH_HZ, VOICING_THRESHOLD } from "./constants";
import { countFrames, findRuns, SILENCE_DB, type Frame, type PitchCandidate } from "./frame";

const UNVOICED_COST = 0.5;
const VOICING_CHANGE_COST = 0.2;
const JUMP_COST_PER_OCTAVE = 1;
const SUBHARMONIC_COST_PER_OCTAVE = 0.06;
const VOICING_RANGE_DB = 25;
const MIN_RUN_FRAME_COUNT = 3;

interface PathNode {
  candidate: PitchCandidate | null;
  cost: number;
  previous: PathNode | null;
}

export function isClearlyVoiced({ aperiodicity, f0Hz }: PitchCandidate): boolean {
  return aperiodicity < VOICING_THRESHOLD && f0Hz >= MIN_PITCH_HZ && f0Hz <= MAX_PITCH_HZ;
}

function computeTransitionCost(from: PitchCandidate | null, to: PitchCandidate | null): number {
  if (from && to) return JUMP_COST_PER_OCTAVE * Math.abs(Math.log2(to.f0Hz / from.f0Hz));
  return from === to ? 0 : VOICING_CHANGE_COST;
}

function extendCheapestPath(
  nodes: PathNode[],
  candidate: PitchCandidate | null,
  cost: number,
): PathNode {
  const node: PathNode = { candidate, cost: Infinity, previous: null };
  for (const previous of nodes) {
    const pathCost = previous.cost + computeTransitionCost(previous.candidate, candidate) + cost;
    if (pathCost < node.cost) {
      node.cost = pathCost;
      node.previous = previous;
    }
  }
  return node;
}

export function trackPitch(frames: readonly Frame[]): (number | null)[] {
  const peakDb = frames.reduce(
    (peak, frame) =>
      frame.candidates.some(isClearlyVoiced) ? Math.max(peak, frame.voiceBandDb) : peak,
    SILENCE_DB,
  );
  let nodes: PathNode[] = [{ candidate: null, cost: 0, previous: null }];
  for (const frame of frames) {
    const previousNodes = nodes;
    const candidates = frame.voiceBandDb > peakDb - VOICING_RANGE_DB ? frame.candidates : [];
    nodes = candidates.map((candidate) =>
      extendCheapestPath(
        previousNodes,
        candidate,
        candidate.aperiodicity +
          SUBHARMONIC_COST_PER_OCTAVE * Math.log2(candidates[0].f0Hz / candidate.f0Hz),
      ),
    );
    nodes.push(extendCheapestPath(previousNodes, null, UNVOICED_COST));
  }
  const path: (PitchCandidate | null)[] = [];
  for (
    let node = extendCheapestPath(nodes, null, 0).previous;
    node?.previous;
    node = node.previous
  ) {
    path.push(node.candidate);
  }
  path.reverse();
  for (const run of findRuns(path.map(Boolean))) {
    const isAnchored = path
      .slice(run.startIndex, run.endIndex)
      .some((candidate) => candidate && isClearlyVoiced(candidate));
    if (!isAnchored || countFrames(run) < MIN_RUN_FRAME_COUNT)
      path.fill(null, run.startIndex, run.endIndex);
  }
  return path.map((candidate) => candidate?.f0Hz ?? null);
}
