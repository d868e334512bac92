import type { Section, Topic } from "@/domain/content";

/** White on `base` and `strong` on `soft` have a contrast of at least 5:1. */
export interface ColorSet {
  base: string;
  soft: string;
  strong: string;
}

export const topicColors: Record<Topic, ColorSet> = {
  yesno: { base: "#2F5FD0", soft: "#DDE6FB", strong: "#1F438F" },
  wh: { base: "#0B7A75", soft: "#D3EEEA", strong: "#075652" },
  statement: { base: "#6B4BC4", soft: "#E6DFF8", strong: "#4A3190" },
  instruction: { base: "#B9500F", soft: "#FBE3D1", strong: "#86380A" },
  surprised: { base: "#BC2D6E", soft: "#FADCE9", strong: "#8A1D4F" },
  rhythm: { base: "#2B7A35", soft: "#DAEFD9", strong: "#1C5624" },
  mixed: { base: "#39456B", soft: "#E1E4EF", strong: "#252E4B" },
};

export const primaryColors = topicColors.yesno;

export const colors = {
  text: "#1B2140",
  secondaryText: "#5C6480",
  inverseText: "#FFFFFF",
  background: "#F3F4F9",
  surface: "#FFFFFF",
  border: "#E3E6F0",
  /** Outlines of empty stars and unselected controls; 3:1 on `surface` and `background`. */
  outline: "#828AA6",
  star: "#FFB81F",
  starSoft: "#FFF4D6",
  starStrong: "#7A4A00",
  streak: "#F0612B",
  success: "#17794A",
  warning: "#A85A00",
  danger: "#B3261E",
  dangerSoft: "#FBE4E2",
  recording: "#D9342B",
  /** Darkens a colour set's `base` behind secondary controls. */
  shade: "rgba(0, 0, 0, 0.22)",
  halo: "rgba(255, 255, 255, 0.2)",
  scrim: "rgba(27, 33, 64, 0.55)",
  transparent: "transparent",
} as const;

export const sectionColors: Record<Section, ColorSet> = {
  intonation: topicColors.statement,
  rhythm: topicColors.rhythm,
  mixed: topicColors.mixed,
};

export const DISABLED_OPACITY = 0.45;
