import { meetsTarget, printFailures, sumTallies, type Measure, type Tally } from "../measure";

it("sums single cases and tallies, and skips subjects that do not apply", () => {
  const measure: Measure<Tally | boolean | null> = {
    name: "Identity",
    target: { maxCount: 0 },
    tallySubject: (outcome) => outcome,
  };

  expect(sumTallies(measure, [true, false, null, { count: 2, total: 5 }])).toEqual({
    count: 3,
    total: 7,
  });
});

it.each([
  [98, { minPercent: 98 }, true],
  [97, { minPercent: 98 }, false],
  [1, { maxPercent: 1 }, true],
  [2, { maxPercent: 1 }, false],
  [0, { maxCount: 0 }, true],
  [1, { maxCount: 0 }, false],
])("compares %d of 100 with %j and returns %s", (count, target, expectedOutcome) => {
  expect(meetsTarget({ count, total: 100 }, target)).toBe(expectedOutcome);
});

it.each([{ minPercent: 98 }, { maxPercent: 1 }, { maxCount: 0 }])(
  "does not meet %j without cases",
  (target) => {
    expect(meetsTarget({ count: 0, total: 0 }, target)).toBe(false);
  },
);

it("does not list a subject as a failure of a measure that does not apply to it", () => {
  const logSpy = jest.spyOn(console, "log").mockImplementation();

  printFailures(
    [{ name: "Skipped", target: { maxCount: 0 }, tallySubject: () => null }],
    [{ id: "clip" }],
  );

  expect(logSpy).not.toHaveBeenCalled();
  logSpy.mockRestore();
});
