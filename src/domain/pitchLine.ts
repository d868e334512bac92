import { FRAME_HOP_MS } from "@/analysis/constants";
import type { PitchContour, TimeRange, UtteranceAnalysis } from "@/analysis/types";

import type { Sentence } from "./content";
import type { RhythmAttempt } from "./pauseMarks";
import type { RhythmScore } from "./rhythmScoring";
import { createTimeAlignment, type TimeAlignment } from "./timeAlignment";

/** An unvoiced gap up to this length is a consonant, and the line runs through it. */
const MAX_BRIDGED_GAP_MS = 160;

/** In Intonation, where pauses are not scored, a silence is left open from this length. */
const MIN_OPEN_GAP_MS = 300;

/** Smoothing averages over this distance on each side of a point. */
const SMOOTHING_RADIUS_MS = 60;

export interface PitchPoint {
  /** Time in the source: the model timeline for the model, capture time for the learner. */
  sourceMs: number;
  /** Time on the model timeline, at which the point is drawn. */
  modelMs: number;
  semitones: number;
}

/** A smoothed pitch line, ready to draw. */
export interface PitchLine {
  /** Solid stretches, in time order. None is empty. */
  segments: PitchPoint[][];
  /** Unvoiced gaps between segments that are not pauses, each as its two end points. */
  dottedGaps: [PitchPoint, PitchPoint][];
}

/** A learner's reading, placed on the model timeline. */
export interface AlignedAttempt {
  line: PitchLine;
  alignTime: TimeAlignment;
  /** Null for an Intonation sentence. */
  rhythm: RhythmScore | null;
  /** Length of the reading's voiced span before alignment. */
  durationMs: number;
}

/** The window shrinks symmetrically near the ends, so that the ending keeps its full movement. */
function smoothSegment(segment: PitchPoint[]): PitchPoint[] {
  const startMs = segment[0].sourceMs;
  const endMs = segment[segment.length - 1].sourceMs;
  return segment.map((point, index) => {
    const radiusMs = Math.min(
      SMOOTHING_RADIUS_MS,
      point.sourceMs - startMs,
      endMs - point.sourceMs,
    );
    const radius = Math.floor(radiusMs / FRAME_HOP_MS);
    const neighbors = segment
      .slice(Math.max(0, index - radius), index + radius + 1)
      .filter((neighbor) => Math.abs(neighbor.sourceMs - point.sourceMs) <= radiusMs);
    const total = neighbors.reduce((sum, neighbor) => sum + neighbor.semitones, 0);
    return { ...point, semitones: total / neighbors.length };
  });
}

function createPitchLine(points: PitchPoint[], pauses: TimeRange[]): PitchLine {
  const segments: PitchPoint[][] = [];
  const dottedGaps: PitchLine["dottedGaps"] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous) {
      segments.push([point]);
      return;
    }
    const isPause = pauses.some(
      (pause) => previous.sourceMs < pause.endMs && point.sourceMs > pause.startMs,
    );
    if (!isPause && point.sourceMs - previous.sourceMs <= MAX_BRIDGED_GAP_MS) {
      segments[segments.length - 1].push(point);
      return;
    }
    if (!isPause) dottedGaps.push([previous, point]);
    segments.push([point]);
  });
  return { segments: segments.map(smoothSegment), dottedGaps };
}

function getVoicedPoints(
  contour: PitchContour,
  startMs: number,
  alignTime: TimeAlignment,
): PitchPoint[] {
  return contour.semitones.flatMap((semitones, index) => {
    const sourceMs = startMs + index * contour.hopMs;
    return semitones === null ? [] : [{ sourceMs, modelMs: alignTime(sourceMs), semitones }];
  });
}

export function createModelLine(sentence: Sentence): PitchLine {
  const contour = { hopMs: FRAME_HOP_MS, semitones: sentence.modelContour };
  const points = getVoicedPoints(contour, 0, (modelMs) => modelMs).filter(
    ({ modelMs }) =>
      !sentence.pauses.some((pause) => modelMs > pause.startMs && modelMs < pause.endMs),
  );
  return createPitchLine(points, sentence.pauses);
}

/** Follows the model's time axis, and is compressed to fit once it is longer than the model. */
export function createLiveLine(contour: PitchContour, sentence: Sentence): PitchLine {
  const timeScale = Math.min(
    1,
    sentence.modelDurationMs / (contour.semitones.length * contour.hopMs),
  );
  return createPitchLine(
    getVoicedPoints(contour, 0, (captureMs) => captureMs * timeScale),
    [],
  );
}

export function isRhythmAttempt(
  attempt: AlignedAttempt,
): attempt is AlignedAttempt & RhythmAttempt {
  return attempt.rhythm !== null;
}

/** `analysis` must contain speech. */
export function alignAttempt(
  analysis: UtteranceAnalysis,
  rhythm: RhythmScore | null,
  sentence: Sentence,
): AlignedAttempt {
  const { voicedSpan, contour, pauses } = analysis;
  if (voicedSpan === null)
    throw new Error("analysis.voicedSpan is null: there is no speech to align");
  const alignTime = createTimeAlignment(sentence, voicedSpan, rhythm?.matchedPauses ?? []);
  const openPauses = rhythm
    ? [...rhythm.matchedPauses.filter((pause) => pause !== null), ...rhythm.extraPauses]
    : pauses.filter((pause) => pause.endMs - pause.startMs >= MIN_OPEN_GAP_MS);
  return {
    line: createPitchLine(getVoicedPoints(contour, voicedSpan.startMs, alignTime), openPauses),
    alignTime,
    rhythm,
    durationMs: voicedSpan.endMs - voicedSpan.startMs,
  };
}
