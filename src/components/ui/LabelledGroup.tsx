import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/layout";

import { SectionLabel } from "./SectionLabel";

/** A part of a screen under its `SectionLabel`. */
export function LabelledGroup({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.group}>
      <SectionLabel style={styles.label}>{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xs, gap: spacing.sm },
  label: { marginHorizontal: spacing.xs },
});
