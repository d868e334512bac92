import { meetsTarget, sumTallies, type Measure, type Tally } from "../measure";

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
])("judges %d of 100 against %j as %s", (count, target, expectedOutcome) => {
  expect(meetsTarget({ count, total: 100 }, target)).toBe(expectedOutcome);
});
