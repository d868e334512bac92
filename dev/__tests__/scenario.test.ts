import { parseScenario } from "../scenario";

it("parses an empty query as no scenario", () => {
  expect(parseScenario("")).toEqual({});
});

it("converts numbers, lists and flags", () => {
  expect(parseScenario("?microphone=phrased&phrasesMs=600,900&level=3&premium=1")).toEqual({
    microphone: "phrased",
    phrasesMs: [600, 900],
    level: 3,
    premium: true,
  });
});

it.each([
  ["microphone=loud", "microphone"],
  ["level=7", "level"],
  ["phrasesMs=600,,800", "phrasesMs"],
  ["billingDelayMs=-1", "billingDelayMs"],
  ["levle=1", "Unrecognized key"],
])("rejects %s", (query, expectedText) => {
  expect(() => parseScenario(query)).toThrow(new RegExp(`\\n[^]*${expectedText}`));
});
