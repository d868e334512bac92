import { parseMarkup } from "../markup";
import { findListedSymbols } from "../sources";

const pronunciations = {
  words: { water: { uk: "w ' O: - t @ r" } },
  weakForms: { can: { us: "k @ n" } },
};

it("applies a listed pronunciation to its accent only", () => {
  const markup = parseMarkup("*Water.");

  expect(findListedSymbols(pronunciations, markup, "uk")[0]).toContain("O:");
  expect(findListedSymbols(pronunciations, markup, "us")[0]).toBeNull();
});

it("uses the weak form of an unaccented word", () => {
  const [, symbols] = findListedSymbols(pronunciations, parseMarkup("I can *swim."), "us");

  expect(symbols).toEqual(["k", "@", "n"]);
});

it.each([
  ["accented", "I ^can *swim."],
  ["last in its phrase", "*I can."],
])("keeps the strong form of a word that is %s", (_description, markup) => {
  expect(findListedSymbols(pronunciations, parseMarkup(markup), "us")[1]).toBeNull();
});
