import { parseMarkup } from "../markup";

it("removes the marks from the display words and converts the apostrophe to its typographic form", () => {
  expect(parseMarkup("^What's your *name?").words).toEqual(["What’s", "your", "name?"]);
});

it("reads each token's pitch accent", () => {
  const { tokens } = parseMarkup("Do you ^like *apples?");

  expect(tokens.map((token) => token.pitchAccent)).toEqual([null, null, "prenuclear", "nuclear"]);
});

it("gives the engine a comma at each pause and nowhere else", () => {
  const { engineText } = parseMarkup("^Yes, after *school | we *play.");

  expect(engineText).toBe("yes after school, we play.");
});

it("splits a hyphenated word into tokens of one word", () => {
  const { tokens } = parseMarkup("I'm twenty-*one.");

  expect(tokens.map((token) => token.wordIndex)).toEqual([0, 1, 1]);
});

it.each([
  ["no nuclear accent", "I ^like apples."],
  ["two nuclear accents", "I *like *apples."],
  ["a pitch accent after the nuclear accent", "I *like ^apples."],
])("rejects a phrase with %s", (_description, markup) => {
  expect(() => parseMarkup(markup)).toThrow("Phrase 1");
});

it("rejects digits, which the engine would expand to unknown words", () => {
  expect(() => parseMarkup("I am *6.")).toThrow('Token "*6."');
});
