import { selectSources } from "../commandLine";
import { readAllSourceSentences } from "../sources";

const sources = readAllSourceSentences();

it("selects every sentence without options", () => {
  expect(selectSources(sources, [])).toEqual(sources);
});

it("selects one level", () => {
  const levels = selectSources(sources, ["--level", "3"]).map((source) => source.level);

  expect(new Set(levels)).toEqual(new Set([3]));
});

it("rejects a selection that matches no sentence", () => {
  expect(() => selectSources(sources, ["--sentence", "l9-001"])).toThrow("l9-001");
});
