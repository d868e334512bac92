import { dictionary } from "cmu-pronouncing-dictionary";

import type { Accent } from "@/domain/content";

import { findStressIndex, SYLLABLE_BOUNDARY } from "./phones";

/** The dictionary's vowels that each stressed Pico vowel may stand for, in either accent. */
const DICTIONARY_VOWELS: Record<string, string> = {
  "3": "ER",
  "3_r": "ER",
  "@": "AH",
  A: "AA AO",
  "A:": "AA AO AE",
  I: "IH",
  "I_@": "IH IY",
  "O:": "AO AA",
  O_I: "OY",
  U: "UH",
  "U_@": "UH",
  V: "AH",
  a_I: "AY",
  a_U: "AW",
  e: "EH",
  "e_@": "EH",
  e_I: "EY",
  "i:": "IY",
  o_U: "OW",
  q: "AE",
  "u:": "UW",
};

/** "r" and "j" are left out because British and American English differ in where they occur. */
const DICTIONARY_CONSONANTS: Record<string, string> = {
  "=l": "L",
  "=n": "N",
  D: "DH",
  N: "NG",
  S: "SH",
  T: "TH",
  Z: "ZH",
  d_Z: "JH",
  h: "HH",
  t_S: "CH",
  ...Object.fromEntries([..."bdfgklmnpstvwz"].map((symbol) => [symbol, symbol.toUpperCase()])),
};

/** Returns the word's ARPAbet pronunciations, in which a vowel ends with its stress digit. */
function findDictionaryVariants(spelling: string): string[] {
  const keys = [spelling, ...[1, 2, 3, 4].map((index) => `${spelling}(${index})`)];
  return keys.flatMap((key) =>
    Object.hasOwn(dictionary, key) ? dictionary[key].split(" #")[0] : [],
  );
}

function matchesVariant(symbols: string[], variant: string): boolean {
  const phonemes = variant.split(" ");
  const vowels = phonemes.filter((phoneme) => /\d$/.test(phoneme));
  const syllables = symbols.join(" ").split(` ${SYLLABLE_BOUNDARY} `);
  if (syllables.length !== vowels.length) return false;

  const consonants = symbols.flatMap((symbol) => DICTIONARY_CONSONANTS[symbol] ?? []);
  const expectedConsonants = phonemes.filter((phoneme) => !/\d$|^[RY]$/.test(phoneme));
  if (consonants.join() !== expectedConsonants.join()) return false;

  // Pico leaves only the weak forms of monosyllables without a stress mark.
  const stressIndex = findStressIndex(symbols);
  if (stressIndex === null) return syllables.length === 1;
  const stressedVowels = syllables[stressIndex]
    .split(" ")
    .flatMap((symbol) => DICTIONARY_VOWELS[symbol]?.split(" ") ?? []);
  const stressDigits = syllables.length === 1 ? ["0", "1", "2"] : ["1"];
  return stressedVowels.some((vowel) =>
    stressDigits.some((digit) => vowels[stressIndex] === vowel + digit),
  );
}

/**
 * Compares the engine's `symbols` with the CMU Pronouncing Dictionary in syllable count, stress
 * position, stressed vowel and consonants. Returns a description of a mismatch, or null.
 */
export function checkPronunciation(
  spelling: string,
  accent: Accent,
  symbols: string[],
): string | null {
  const variants = findDictionaryVariants(spelling);
  if (variants.some((variant) => matchesVariant(symbols, variant))) return null;
  const expected = variants.join(" or ") || "no entry";
  return `${accent} pronounces "${spelling}" as [${symbols.join(" ")}]; the dictionary has ${expected}`;
}
