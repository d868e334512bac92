import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { ja } from "date-fns/locale/ja";
import { ko } from "date-fns/locale/ko";
import { zhCN } from "date-fns/locale/zh-CN";
import { zhTW } from "date-fns/locale/zh-TW";

import type { Language } from "@/domain/settings";

export type DateStyle = "long" | "dayAndMonth" | "weekday" | "weekdayInitial";

const DATE_FORMATS: Record<Language, { locale: Locale; dayAndMonth: string }> = {
  en: { locale: enGB, dayAndMonth: "d MMM" },
  zhHant: { locale: zhTW, dayAndMonth: "M月d日" },
  zhHans: { locale: zhCN, dayAndMonth: "M月d日" },
  ja: { locale: ja, dayAndMonth: "M月d日" },
  ko: { locale: ko, dayAndMonth: "M월 d일" },
  es: { locale: es, dayAndMonth: "d MMM" },
  fr: { locale: fr, dayAndMonth: "d MMM" },
};

export function formatDate(date: Date, style: DateStyle, language: Language): string {
  const { locale, dayAndMonth } = DATE_FORMATS[language];
  const patterns = { long: "PPP", dayAndMonth, weekday: "EEEE", weekdayInitial: "EEEEE" };
  return format(date, patterns[style], { locale });
}
