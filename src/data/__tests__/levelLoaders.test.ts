import { getLessons, getSampleText } from "../course";

jest.mock("../generated/level2.json", () => {
  throw new Error("Level 2 was loaded");
});

it("loads a level's data on its first use", () => {
  expect(() => getLessons(2, "intonation")).toThrow("Level 2 was loaded");
});

it("does not load other levels with the one in use", () => {
  expect(getLessons(1, "intonation")).not.toHaveLength(0);
});

it("does not load a level for its sample text", () => {
  expect(getSampleText(2)).not.toBe("");
});
