import { hex as getContrastRatio } from "wcag-contrast";

import { colors, primaryColors, topicColors } from "../colors";

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS = [
  colors.text,
  colors.secondaryText,
  colors.success,
  colors.warning,
  colors.danger,
  primaryColors.base,
];

const TEXT_AND_BACKGROUND_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => [
    [color, colors.surface],
    [color, colors.background],
  ]),
  ...Object.values(topicColors).flatMap(({ base, soft, strong }) => [
    [colors.inverseText, base],
    [strong, soft],
  ]),
  [colors.starStrong, colors.starSoft],
  [colors.danger, colors.dangerSoft],
];

it.each(TEXT_AND_BACKGROUND_PAIRS)(
  "keeps text in %s readable on %s",
  (textColor, backgroundColor) => {
    expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
