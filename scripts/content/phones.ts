import type { Accent } from "@/domain/content";

const PRIMARY_STRESS = "'";
export const SYLLABLE_BOUNDARY = "-";

export type PhoneClass = "vowel" | "sonorant" | "fricative" | "release" | "closure" | "pause";

/**
 * Pico's symbols by id, as runs of consecutive ids. The source is en-US_phones.utf and
 * en-GB_phones.utf in Debian's source package svox.
 */
const SYMBOL_RUNS: Record<Accent, Record<number, string>> = {
  us: {
    33: "' , - 3 =l =n @ A A: D I I_@ N O: O_I S T U U_@ V Z a_I a_U b d d_Z e e_@ e_I f g h i:",
    66: "j k l m n o_U p q r s t t_S u: v w z p_h t_h k_h x ? pau u_c v_c 3_r @_r E_I o O 4 ?_t",
    97: "i E % d_x W",
  },
  uk: {
    33: "' , - 3 =l @ A A: D I I_@ N O: O_I S T U U_@ V Z a_I a_U b d d_Z e e_@ e_I f g h i:",
    65: "j k l m n o_U p q r s t t_S u: v w z",
    87: "p_h t_h k_h x ? pau @_r u_c v_c",
  },
};

const SYMBOLS_BY_CLASS: Record<PhoneClass, string> = {
  vowel: "3 3_r =l =n @ @_r A A: E E_I I I_@ O O: O_I U U_@ V a_I a_U e e_@ e_I i i: o o_U q u:",
  sonorant: "N j l m n r w W",
  fricative: "D S T Z f h s v x z",
  release: "4 b d d_Z d_x g k k_h p p_h t t_S t_h",
  closure: "? ?_t u_c v_c",
  pause: "pau",
};

function indexSymbols(accent: Accent): Map<number, string> {
  return new Map(
    Object.entries(SYMBOL_RUNS[accent]).flatMap(([firstId, symbols]) =>
      symbols.split(" ").map((symbol, offset) => [Number(firstId) + offset, symbol] as const),
    ),
  );
}

const SYMBOLS_BY_ID = { us: indexSymbols("us"), uk: indexSymbols("uk") };

const CLASS_BY_SYMBOL = new Map(
  Object.entries(SYMBOLS_BY_CLASS).flatMap(([phoneClass, symbols]) =>
    symbols.split(" ").map((symbol) => [symbol, phoneClass as PhoneClass] as const),
  ),
);

export function getSymbol(accent: Accent, id: number): string {
  const symbol = SYMBOLS_BY_ID[accent].get(id);
  if (!symbol) throw new Error(`The ${accent} voice has no symbol with id ${id}`);
  return symbol;
}

export function getSymbolId(accent: Accent, symbol: string): number {
  const entry = [...SYMBOLS_BY_ID[accent]].find(([, candidate]) => candidate === symbol);
  if (!entry) throw new Error(`The ${accent} voice has no symbol "${symbol}"`);
  return entry[0];
}

export function getPhoneClass(symbol: string): PhoneClass {
  const phoneClass = CLASS_BY_SYMBOL.get(symbol);
  if (!phoneClass) throw new Error(`Symbol "${symbol}" is not a phone`);
  return phoneClass;
}

/** Returns the index of the syllable with primary stress, or null when `symbols` marks none. */
export function findStressIndex(symbols: string[]): number | null {
  const markIndex = symbols.indexOf(PRIMARY_STRESS);
  if (markIndex < 0) return null;
  return symbols.slice(0, markIndex).filter((symbol) => symbol === SYLLABLE_BOUNDARY).length;
}

/** Stresses the first vowel of a word that has no primary stress. */
export function addMissingStress(symbols: string[]): string[] {
  if (symbols.includes(PRIMARY_STRESS)) return symbols;
  const vowelIndex = symbols.findIndex((symbol) => CLASS_BY_SYMBOL.get(symbol) === "vowel");
  return symbols.toSpliced(vowelIndex, 0, PRIMARY_STRESS);
}
