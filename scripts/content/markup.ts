export type PitchAccent = "nuclear" | "prenuclear";

/** A word as the engine sees it: a hyphenated word has one token per part. */
export interface Token {
  /** Lower case, without punctuation other than the apostrophe. */
  spelling: string;
  pitchAccent: PitchAccent | null;
  phraseIndex: number;
  /** Index in `ParsedMarkup.words`. */
  wordIndex: number;
}

export interface ParsedMarkup {
  /** The display text split at spaces. */
  words: string[];
  tokens: Token[];
  /** The text for the engine, with a comma at each pause and nowhere else. */
  engineText: string;
}

const TOKEN_PATTERN = /^(?<mark>[\^*]?)(?<spelling>[a-z]+(?:'[a-z]*)?)[,.?!]?$/;
const PITCH_ACCENT_BY_MARK: Record<string, PitchAccent> = { "*": "nuclear", "^": "prenuclear" };

function parseToken(text: string, phraseIndex: number, wordIndex: number): Token {
  const groups = TOKEN_PATTERN.exec(text.toLowerCase())?.groups;
  if (!groups) throw new Error(`Token "${text}" does not match ${TOKEN_PATTERN}`);
  const pitchAccent = PITCH_ACCENT_BY_MARK[groups.mark] ?? null;
  return { spelling: groups.spelling, pitchAccent, phraseIndex, wordIndex };
}

function validatePhrase(tokens: Token[], phraseIndex: number): void {
  const accents = tokens.flatMap((token) => token.pitchAccent ?? []);
  if (accents.length === 0 || accents.indexOf("nuclear") !== accents.length - 1) {
    throw new Error(`Phrase ${phraseIndex + 1} must have exactly one "*", after every "^"`);
  }
}

/** Parses a sentence in which `^` marks a pitch accent, `*` the nuclear accent and `|` a pause. */
export function parseMarkup(markup: string): ParsedMarkup {
  const words: string[] = [];
  const phrases = markup.split(" | ").map((phrase, phraseIndex) =>
    phrase.split(" ").flatMap((word) => {
      const wordIndex = words.length;
      words.push(word.replace(/[\^*]/g, "").replaceAll("'", "’"));
      return word.split("-").map((part) => parseToken(part, phraseIndex, wordIndex));
    }),
  );
  phrases.forEach(validatePhrase);

  const phraseTexts = phrases.map((tokens) => tokens.map((token) => token.spelling).join(" "));
  const finalPunctuation = markup.endsWith("?") ? "?" : ".";
  return { words, tokens: phrases.flat(), engineText: phraseTexts.join(", ") + finalPunctuation };
}
