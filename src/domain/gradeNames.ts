import type { Level } from "./content";
import type { GradeSystem, Language } from "./settings";

/** The grade systems whose level names are the same in every interface language. */
export type RegionalGradeSystem = Exclude<GradeSystem, "general" | "adult">;

export interface LevelName {
  text: string;
  /** The language of `text`, which selects its font and the screen reader's voice. */
  language: Language;
}

const GRADE_NAMES: Record<RegionalGradeSystem, { language: Language; names: string[] }> = {
  hk: { language: "en", names: ["P1–P2", "P3–P4", "P5–P6", "S1–S2", "S3–S4", "S5–S6"] },
  cn: {
    language: "zhHans",
    names: ["一、二年级", "三、四年级", "五、六年级", "初一–初二", "初三–高一", "高二–高三"],
  },
  tw: {
    language: "zhHant",
    names: ["小一–小二", "小三–小四", "小五–小六", "國一–國二", "國三–高一", "高二–高三"],
  },
  sg: { language: "en", names: ["P1–P2", "P3–P4", "P5–P6", "Sec 1–2", "Sec 3–4", "JC 1–2"] },
  jp: { language: "ja", names: ["小1–小2", "小3–小4", "小5–小6", "中1–中2", "中3–高1", "高2–高3"] },
  kr: { language: "ko", names: ["초1–초2", "초3–초4", "초5–초6", "중1–중2", "중3–고1", "고2–고3"] },
};

export function getRegionalLevelName(gradeSystem: RegionalGradeSystem, level: Level): LevelName {
  const { language, names } = GRADE_NAMES[gradeSystem];
  return { text: names[level - 1], language };
}

/** The two grades from 1 to 12 that `level` covers. */
export function getGradeRange(level: Level): { first: number; last: number } {
  return { first: level * 2 - 1, last: level * 2 };
}
