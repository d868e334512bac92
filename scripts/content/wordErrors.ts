/** Returns the fewest substitutions, insertions and deletions that turn `expected` into `actual`. */
export function countWordErrors(expected: string[], actual: string[]): number {
  let previousRow = Array.from({ length: actual.length + 1 }, (_, index) => index);
  for (const expectedWord of expected) {
    const row = [previousRow[0] + 1];
    actual.forEach((actualWord, index) => {
      const substitution = previousRow[index] + (expectedWord === actualWord ? 0 : 1);
      row.push(Math.min(substitution, previousRow[index + 1] + 1, row[index] + 1));
    });
    previousRow = row;
  }
  return previousRow[actual.length];
}
