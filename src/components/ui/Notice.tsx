import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors, topicColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const TONE_COLORS = {
  neutral: { background: topicColors.mixed.soft, foreground: topicColors.mixed.strong },
  success: { background: topicColors.rhythm.soft, foreground: topicColors.rhythm.strong },
  warning: { background: colors.starSoft, foreground: colors.starStrong },
  danger: { background: colors.dangerSoft, foreground: colors.danger },
};

export interface NoticeProps {
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** The outcome of an action, shown beside its control and announced to screen readers. */
export function Notice({ tone, icon, title, message, style }: NoticeProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  useAnnouncement(`${title}\n${message}`);
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="secondary" weight={800} color={foreground}>
          {title}
        </AppText>
        <AppText variant="secondary" color={foreground}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    borderRadius: radii.medium,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { flex: 1 },
});
