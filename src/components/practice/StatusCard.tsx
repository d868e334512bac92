import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { useIsCompactLayout } from "./useIsCompactLayout";

interface StatusCardProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
  /** A line under the message. */
  detail?: ReactNode;
  /** Announced after the title and the message. */
  extraAnnouncement?: string;
}

/** The frame of a result or a problem, which a screen reader announces when it appears. */
export function StatusCard({
  illustration,
  title,
  message,
  detail,
  extraAnnouncement = "",
  children,
}: StatusCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  useAnnouncement([title, message, extraAnnouncement].join("\n").trim());
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View accessible style={styles.summary}>
        {illustration}
        <View style={styles.text}>
          <AppText variant={isCompact ? "button" : "heading"} weight={900}>
            {title}
          </AppText>
          <AppText variant="secondary" weight={700} color={colors.secondaryText}>
            {message}
          </AppText>
          {detail}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  compactCard: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, gap: spacing.xs },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
