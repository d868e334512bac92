import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/layout";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface NoteCardProps {
  icon: IconName;
  heading: string;
  body: string;
  /** The colour of the icon and the heading. */
  color: string;
  backgroundColor?: string;
}

/** A paragraph under an icon and a heading. */
export function NoteCard({
  icon,
  heading,
  body,
  color,
  backgroundColor,
}: NoteCardProps): ReactElement {
  return (
    <Card backgroundColor={backgroundColor} style={styles.card}>
      <View style={styles.headingRow}>
        <Icon name={icon} color={color} />
        <AppText role="heading" weight={800} color={color} style={styles.heading}>
          {heading}
        </AppText>
      </View>
      <AppText>{body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  headingRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  heading: { flex: 1 },
});
