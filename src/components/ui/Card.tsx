import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

interface CardProps extends ViewProps {
  backgroundColor?: string;
}

export function Card({
  backgroundColor = colors.surface,
  style,
  ...viewProps
}: CardProps): ReactElement {
  return <View style={[styles.card, { backgroundColor }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg },
});
