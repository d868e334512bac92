import { clamp } from "@/analysis/statistics";

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function computeMean(values: number[]): number {
  return sumValues(values) / values.length;
}

/** Returns the running totals of `values`, starting with 0. */
export function accumulateValues(values: number[]): number[] {
  const totals = [0];
  for (const value of values) totals.push(totals[totals.length - 1] + value);
  return totals;
}

/** Fills each null linearly from its neighbours, or from the nearest value at either end. */
export function interpolateGaps(values: (number | null)[]): number[] {
  const points = values.flatMap((value, index) => (value === null ? [] : [{ index, value }]));
  return values.map((value, index) => {
    if (value !== null) return value;
    const previous = points.findLast((point) => point.index < index) ?? points[0];
    const next = points.find((point) => point.index > index) ?? previous;
    if (previous === next) return previous.value;
    const fraction = (index - previous.index) / (next.index - previous.index);
    return previous.value + fraction * (next.value - previous.value);
  });
}

/** Applies a Hann window that spans `radius` entries on each side, repeating the end values. */
export function smoothValues(values: number[], radius: number): number[] {
  const weights = Array.from(
    { length: 2 * radius + 1 },
    (_, index) => 1 + Math.cos((Math.PI * (index - radius)) / (radius + 1)),
  );
  const weightTotal = sumValues(weights);
  const getValue = (index: number): number => values[clamp(index, 0, values.length - 1)];
  return values.map(
    (_, center) =>
      weights.reduce(
        (total, weight, offset) => total + weight * getValue(center + offset - radius),
        0,
      ) / weightTotal,
  );
}
