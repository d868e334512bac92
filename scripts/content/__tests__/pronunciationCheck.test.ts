import { checkPronunciation } from "../pronunciationCheck";

it("accepts a pronunciation that matches the dictionary", () => {
  expect(checkPronunciation("banana", "us", "b @ - n ' q - n @".split(" "))).toBeNull();
});

it("accepts a British pronunciation without the r", () => {
  expect(checkPronunciation("park", "uk", "p ' A: k".split(" "))).toBeNull();
});

it.each([
  ["stress", "pirate", "p a_I - r ' @ t"],
  ["syllable count", "evening", "' i: - v @ - n I N"],
  ["stressed vowel", "pear", "p ' I_@ r"],
  ["consonant", "pizza", "p ' i: - t_S @"],
])("reports a wrong %s", (_description, spelling, symbols) => {
  expect(checkPronunciation(spelling, "uk", symbols.split(" "))).toContain(`"${spelling}"`);
});

it("reports a word that the dictionary lacks", () => {
  expect(checkPronunciation("zzyq", "us", "z ' I k".split(" "))).toContain("no entry");
});
