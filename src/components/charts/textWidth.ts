/** Advance widths of Nunito ExtraBold in em, rounded up to 0.05, by character. */
const WIDTH_BY_CHARACTERS: [characters: string, widthEm: number][] = [
  ["ijI ,.’", 0.3],
  ["l", 0.35],
  ["fJ", 0.4],
  ["rt", 0.45],
  ["csz?", 0.5],
  ["evy", 0.55],
  ["ahknouxFL", 0.6],
  ["bdgpqESTYZ", 0.65],
  ["BCKPRX", 0.7],
  ["GUV", 0.75],
  ["mwM", 0.9],
  ["W", 1.15],
];
const DEFAULT_WIDTH_EM = 0.8;

/** Returns an upper bound on the width of English `text`, so that labels need no layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widthsEm = [...text].map(
    (character) =>
      WIDTH_BY_CHARACTERS.find(([characters]) => characters.includes(character))?.[1] ??
      DEFAULT_WIDTH_EM,
  );
  return fontSize * widthsEm.reduce((total, widthEm) => total + widthEm, 0);
}
