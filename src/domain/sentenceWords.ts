import type { Sentence } from "./content";

export function splitTrailingPunctuation(text: string): { word: string; punctuation: string } {
  const word = text.replace(/[,.?!;:]+$/, "");
  return { word, punctuation: text.slice(word.length) };
}

/** Returns the word at `wordIndex` without its punctuation. */
export function getWord(sentence: Sentence, wordIndex: number): string {
  return splitTrailingPunctuation(sentence.words[wordIndex].text).word;
}

/** Returns the index of the word that is being said, or was last said, at `modelMs`. */
export function findWordIndexAt(sentence: Sentence, modelMs: number): number {
  return Math.max(0, sentence.words.filter((word) => word.startMs < modelMs).length - 1);
}
