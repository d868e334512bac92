import type { Language } from "@/domain/settings";

import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import ja from "./locales/ja.json";
import ko from "./locales/ko.json";
import zhHans from "./locales/zhHans.json";
import zhHant from "./locales/zhHant.json";

export const TRANSLATIONS = { en, zhHant, zhHans, ja, ko, es, fr } satisfies Record<
  Language,
  object
>;
