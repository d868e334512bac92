import { countWordErrors } from "../wordErrors";

it.each([
  ["i like fish", 0],
  ["i like these", 1],
  ["like fish", 1],
  ["i do like the fish", 2],
])('counts the errors in "%s"', (actual, errorCount) => {
  expect(countWordErrors(["i", "like", "fish"], actual.split(" "))).toBe(errorCount);
});
