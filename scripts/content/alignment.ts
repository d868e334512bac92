import type { Token } from "./markup";
import { findStressIndex, getPhoneClass } from "./phones";
import type { EngineTrace } from "./picoEngine";

/** Indexes in `EngineTrace.phones`; `end` is exclusive. */
export interface PhoneRange {
  start: number;
  end: number;
}

export interface AlignedToken extends Token {
  symbols: string[];
  syllableCount: number;
  phoneRange: PhoneRange;
  /** Index of the stressed syllable's first phone. */
  stressedOnsetIndex: number;
  /** Index of the stressed syllable's vowel. */
  stressedVowelIndex: number;
}

/** Returns the phone ranges of each word's syllables. */
function groupSyllables({ syllables, phones }: EngineTrace): PhoneRange[][] {
  const words: PhoneRange[][] = [];
  let start = 0;
  for (const { startsWord, phoneCount } of syllables) {
    while (getPhoneClass(phones[start].symbol) === "pause") start++;
    if (startsWord) words.push([]);
    words[words.length - 1].push({ start, end: start + phoneCount });
    start += phoneCount;
  }
  return words;
}

/** Locates each token in the engine's phones. Throws when the engine split or phrased them differently. */
export function alignTokens(tokens: Token[], trace: EngineTrace): AlignedToken[] {
  const syllablesByWord = groupSyllables(trace);
  if (syllablesByWord.length !== tokens.length) {
    throw new Error(`The engine read ${syllablesByWord.length} words, expected ${tokens.length}`);
  }

  return tokens.map((token, index) => {
    const syllables = syllablesByWord[index];
    const phoneRange = { start: syllables[0].start, end: syllables[syllables.length - 1].end };
    const followsPause = getPhoneClass(trace.phones[phoneRange.start - 1].symbol) === "pause";
    if (followsPause !== (tokens[index - 1]?.phraseIndex !== token.phraseIndex)) {
      throw new Error(`The engine's phrasing differs from the markup at "${token.spelling}"`);
    }

    const symbols = trace.wordSymbols[index];
    const stressed = syllables[findStressIndex(symbols) ?? 0];
    const vowelOffset = trace.phones
      .slice(stressed.start, stressed.end)
      .findIndex((phone) => getPhoneClass(phone.symbol) === "vowel");
    if (vowelOffset < 0) {
      throw new Error(`"${token.spelling}" has no stressed vowel in ${symbols.join(" ")}`);
    }
    return {
      ...token,
      symbols,
      syllableCount: syllables.length,
      phoneRange,
      stressedOnsetIndex: stressed.start,
      stressedVowelIndex: stressed.start + vowelOffset,
    };
  });
}
