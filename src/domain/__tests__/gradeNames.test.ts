import { getGradeRange, getRegionalLevelName } from "../gradeNames";

it.each([
  ["hk", "S1–S2", "en"],
  ["cn", "初一–初二", "zhHans"],
  ["tw", "國一–國二", "zhHant"],
  ["sg", "Sec 1–2", "en"],
  ["jp", "中1–中2", "ja"],
  ["kr", "중1–중2", "ko"],
] as const)("names level 4 of grade system %s %s", (gradeSystem, text, language) => {
  expect(getRegionalLevelName(gradeSystem, 4)).toEqual({ text, language });
});

it.each([
  [1, 1, 2],
  [6, 11, 12],
] as const)("maps level %i to grades %i and %i", (level, first, last) => {
  expect(getGradeRange(level)).toEqual({ first, last });
});
