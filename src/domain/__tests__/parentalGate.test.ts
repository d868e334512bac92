import { isGateAnswerCorrect, isGateRequired, selectGateQuestion } from "../parentalGate";
import { GRADE_SYSTEMS } from "../settings";

const RANDOM_FRACTIONS = Array.from({ length: 100 }, (_, index) => index / 100);

describe("isGateRequired", () => {
  it("exempts only the adult grade system", () => {
    expect(GRADE_SYSTEMS.filter((gradeSystem) => !isGateRequired(gradeSystem))).toEqual(["adult"]);
  });
});

describe("selectGateQuestion", () => {
  it("asks beyond the 12 times table", () => {
    const multiplicands = RANDOM_FRACTIONS.map(
      (fraction) => selectGateQuestion(fraction).multiplicand,
    );

    expect(Math.min(...multiplicands)).toBeGreaterThan(12);
  });

  it("never repeats the previous question's answer", () => {
    // 14 × 9 has the same product.
    const previousQuestion = { multiplicand: 18, multiplier: 7 };

    const products = RANDOM_FRACTIONS.map((fraction) => {
      const { multiplicand, multiplier } = selectGateQuestion(fraction, previousQuestion);
      return multiplicand * multiplier;
    });

    expect(products).not.toContain(126);
  });
});

describe("isGateAnswerCorrect", () => {
  it.each([
    ["78", true],
    ["078", true],
    ["87", false],
    ["", false],
  ])('evaluates "%s" for 13 × 6 as %s', (answerDigits, expected) => {
    expect(isGateAnswerCorrect({ multiplicand: 13, multiplier: 6 }, answerDigits)).toBe(expected);
  });
});
