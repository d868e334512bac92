/** `count` of `total` cases have the property that a measure names. */
export interface Tally {
  count: number;
  total: number;
}

export type Target = { minPercent: number } | { maxPercent: number } | { maxCount: number };

export interface Measure<Subject> {
  name: string;
  target: Target;
  /** Returns null if the measure does not apply to `subject`; a boolean is a single case. */
  tallySubject(subject: Subject): Tally | boolean | null;
}

interface Identified {
  id: string;
}

export function sumTallies<Subject>(measure: Measure<Subject>, subjects: Subject[]): Tally {
  const sum = { count: 0, total: 0 };
  for (const subject of subjects) {
    const outcome = measure.tallySubject(subject);
    if (outcome === null) continue;
    const tally = typeof outcome === "boolean" ? { count: Number(outcome), total: 1 } : outcome;
    sum.count += tally.count;
    sum.total += tally.total;
  }
  return sum;
}

/** A tally without cases is no evidence, and meets no target. */
export function meetsTarget({ count, total }: Tally, target: Target): boolean {
  if (total === 0) return false;
  if ("minPercent" in target) return count * 100 >= target.minPercent * total;
  if ("maxPercent" in target) return count * 100 <= target.maxPercent * total;
  return count <= target.maxCount;
}

export function formatTally({ count, total }: Tally): string {
  return total === 0 ? "–" : `${count}/${total} (${((100 * count) / total).toFixed(1)}%)`;
}

function formatTarget(target: Target): string {
  if ("minPercent" in target) return `≥ ${target.minPercent}%`;
  if ("maxPercent" in target) return `≤ ${target.maxPercent}%`;
  return `≤ ${target.maxCount}`;
}

/** Prints the ids of the subjects that would miss each measure's target on their own. */
export function printFailures<Subject extends Identified>(
  measures: Measure<Subject>[],
  subjects: Subject[],
): void {
  for (const measure of measures) {
    const target = "maxCount" in measure.target ? { maxCount: 0 } : measure.target;
    const failedIds = subjects
      .filter((subject) => {
        const tally = sumTallies(measure, [subject]);
        return tally.total > 0 && !meetsTarget(tally, target);
      })
      .map((subject) => subject.id);
    if (failedIds.length > 0) console.log(`${measure.name}: ${failedIds.join(", ")}\n`);
  }
}

/** Prints each measure beside its target, and returns whether all targets are met. */
export function reportTargets<Subject>(measures: Measure<Subject>[], subjects: Subject[]): boolean {
  const rows = measures.map((measure) => {
    const tally = sumTallies(measure, subjects);
    const row = {
      result: formatTally(tally),
      target: formatTarget(measure.target),
      met: meetsTarget(tally, measure.target),
    };
    return [measure.name, row] as const;
  });
  console.table(Object.fromEntries(rows));
  return rows.every(([, row]) => row.met);
}
