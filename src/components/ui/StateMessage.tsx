import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { AppText } from "./AppText";
import { Mascot } from "./Mascot";

const MASCOT_SIZE = 112;

interface StateMessageProps extends PropsWithChildren {
  /** Replaces the mascot. */
  illustration?: ReactNode;
  title: string;
  message: string;
}

/** An empty, error or success state: a picture, a heading, a sentence and `children` as actions. */
export function StateMessage({
  illustration = <Mascot size={MASCOT_SIZE} />,
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color={colors.secondaryText} align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  actions: { alignSelf: "stretch", marginTop: spacing.lg, gap: spacing.sm },
});
