import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/layout";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface ScreenHeaderProps {
  title?: string;
  /** "close" suits a screen that is presented over the learner's task. */
  dismissAction?: "back" | "close";
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissAction = "back",
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissAction === "back" ? "arrow-left" : "close"}
        label={t(`common.${dismissAction}`)}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: -spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
