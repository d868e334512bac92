import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { colors } from "@/theme/colors";
import { sizes, spacing } from "@/theme/layout";

/** A star and "8/12". The row or card around it carries the accessibility label. */
export function StarCount({ stars, maximum }: { stars: number; maximum: number }): ReactElement {
  return (
    <View style={styles.count}>
      <Icon name="star" color={colors.star} size={sizes.iconSmall} />
      <AppText variant="secondary" weight={800} language="en">{`${stars}/${maximum}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
});
