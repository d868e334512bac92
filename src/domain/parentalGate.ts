import type { GradeSystem } from "./settings";

export interface GateQuestion {
  multiplicand: number;
  multiplier: number;
}

/** Beyond the times tables, which children learn up to 12, but within an adult's mental arithmetic. */
const MULTIPLICANDS = [13, 14, 15, 16, 17, 18, 19];
const MULTIPLIERS = [6, 7, 8, 9];

const QUESTIONS: GateQuestion[] = MULTIPLICANDS.flatMap((multiplicand) =>
  MULTIPLIERS.map((multiplier) => ({ multiplicand, multiplier })),
);

export const MAX_ANSWER_DIGIT_COUNT = 3;

export function isGateRequired(gradeSystem: GradeSystem): boolean {
  return gradeSystem !== "adult";
}

function getProduct({ multiplicand, multiplier }: GateQuestion): number {
  return multiplicand * multiplier;
}

/** `randomFraction` is in [0, 1). The answer always differs from that of `previousQuestion`. */
export function selectGateQuestion(
  randomFraction: number,
  previousQuestion?: GateQuestion,
): GateQuestion {
  const candidates = QUESTIONS.filter(
    (question) => !previousQuestion || getProduct(question) !== getProduct(previousQuestion),
  );
  return candidates[Math.floor(randomFraction * candidates.length)];
}

export function isGateAnswerCorrect(question: GateQuestion, answerDigits: string): boolean {
  return Number(answerDigits) === getProduct(question);
}
