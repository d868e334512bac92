import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import type { Topic } from "@/domain/content";
import { topicColors } from "@/theme/colors";

/** Each topic's pitch shape, drawn in a 48 by 48 box. */
const GLYPH_PATHS: Record<Topic, string> = {
  yesno: "M10 28C15 27 17 31 22 31C29 31 32 22 36 15M29.5 17L36 15L38 21.5",
  wh: "M10 27C13 20 16 15 20 15C27 15 30 26 36 33M29.5 32.5L36 33L37 26.5",
  statement:
    "M10 23C13 19 16 20 18 21.5C21 23 22 18 26 19C30 20 32 27 36 32M29.5 31.5L36 32L37 25.5",
  instruction: "M10 16H18C26 16 30 26 35 33M28.5 32L35 33L36.5 26.5",
  surprised: "M10 23C14 24 16 34 22 34C29 34 31 21 34 11M28 15L34 11L38 17",
  rhythm: "M11 21V27M17 14V34M23 19V29M32 16V32M38 21V27",
  mixed: "M10 16C24 16 24 32 38 32M10 32C24 32 24 16 38 16",
};

interface TopicBadgeProps {
  topic: Topic;
  size?: number;
}

export function TopicBadge({ topic, size = 48 }: TopicBadgeProps): ReactElement {
  const colorSet = topicColors[topic];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={14} fill={colorSet.soft} />
      <Path
        d={GLYPH_PATHS[topic]}
        fill="none"
        stroke={colorSet.base}
        strokeWidth={3.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
