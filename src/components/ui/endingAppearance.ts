import type { DetectedEnding } from "@/analysis/types";
import type { SentenceResult } from "@/domain/progress";
import { colors } from "@/theme/colors";

import type { IconName } from "./Icon";

const ICON_BY_ENDING: Record<DetectedEnding, IconName> = {
  rising: "arrow-top-right-thick",
  falling: "arrow-bottom-right-thick",
  level: "arrow-right-thick",
  none: "help",
};

/** The arrow shows the direction to a child who cannot read the verdict. */
export function getEndingAppearance(result: SentenceResult): { icon: IconName; color: string } {
  return {
    icon: ICON_BY_ENDING[result.detectedEnding],
    color: result.endingCorrect ? colors.success : colors.warning,
  };
}
