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

/** Splits `words` into phrases, each of which starts at 0 or at one of `startIndexes`. */
export function splitWordsAt<Word>(words: Word[], startIndexes: number[]): Word[][] {
  return [0, ...startIndexes]
    .map((startIndex, index) => words.slice(startIndex, startIndexes[index]))
    .filter((phrase) => phrase.length > 0);
}

/** Returns the words between the sentence's pauses. An Intonation sentence is one phrase. */
export function getPhrases({ words, pauses }: Sentence): Sentence["words"][] {
  return splitWordsAt(
    words,
    pauses.map((pause) => pause.afterWordIndex + 1),
  );
}
