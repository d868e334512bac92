import type { ReactElement } from "react";

import type { RootStackParamList } from "@/navigation/routes";

import { AccentOptions } from "./AccentOptions";
import { GradeSystemOptions } from "./GradeSystemOptions";
import { LanguageOptions } from "./LanguageOptions";
import { LevelOptions } from "./LevelOptions";

/** The option list of `setting`. Selecting an option saves it at once. */
export function SettingOptions({ setting }: RootStackParamList["SettingPicker"]): ReactElement {
  switch (setting) {
    case "gradeSystem":
      return <GradeSystemOptions />;
    case "level":
      return <LevelOptions />;
    case "accent":
      return <AccentOptions />;
    case "explLang":
      return <LanguageOptions />;
  }
}
