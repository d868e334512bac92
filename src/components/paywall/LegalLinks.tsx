import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useRootNavigation } from "@/navigation/routes";
import { spacing } from "@/theme/layout";

const PAYWALL_LEGAL_PAGES = ["terms", "privacy"] as const;

export function LegalLinks({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View style={styles.links}>
      {PAYWALL_LEGAL_PAGES.map((page) => (
        <Button
          key={page}
          isCompact
          role="link"
          variant="text"
          label={t(`paywall.${page}`)}
          disabled={isDisabled}
          style={styles.link}
          onPress={() => navigation.navigate("LegalPage", { page })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    marginTop: -spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  link: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
