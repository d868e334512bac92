/** Returns the interpolated quantile of non-empty `values`, for `fraction` from 0 to 1. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  const position = fraction * (sortedValues.length - 1);
  const lowerValue = sortedValues[Math.floor(position)];
  const upperValue = sortedValues[Math.ceil(position)];
  return lowerValue + (upperValue - lowerValue) * (position % 1);
}

export function computeMedian(values: readonly number[]): number {
  return computeQuantile(values, 0.5);
}

/** Returns the population standard deviation, or 0 for empty `values`. */
export function computeStandardDeviation(values: readonly number[]): number {
  if (values.length === 0) return 0;
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
