import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { RootScreenProps } from "@/navigation/routes";
import { primaryColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { LEGAL_PAGE_ICONS } from "./legalPages";
import { LicenceList } from "./LicenceList";

const CLAUSE_KEYS = {
  privacy: [
    "privacy.microphone",
    "privacy.storage",
    "privacy.purchases",
    "privacy.children",
    "privacy.erasing",
  ],
  terms: ["terms.free", "terms.premium", "terms.renewal", "terms.offline", "terms.scope"],
} as const;

export function LegalPageScreen({ route }: RootScreenProps<"LegalPage">): ReactElement {
  const { page } = route.params;
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t(`legal.${page}.title`)} />}>
      <Card backgroundColor={primaryColors.soft} style={styles.summary}>
        <Icon name={LEGAL_PAGE_ICONS[page]} color={primaryColors.strong} />
        <AppText weight={700} color={primaryColors.strong} style={styles.summaryText}>
          {t(`legal.${page}.summary`)}
        </AppText>
      </Card>
      {page === "licences" ? <LicenceList /> : <ClauseList page={page} />}
    </Screen>
  );
}

function ClauseList({ page }: { page: keyof typeof CLAUSE_KEYS }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {CLAUSE_KEYS[page].map((key) => (
        <View key={key} style={styles.clause}>
          <AppText role="heading" variant="heading">
            {t(`legal.${key}.heading`)}
          </AppText>
          <AppText>{t(`legal.${key}.body`)}</AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: spacing.md },
  summaryText: { flex: 1 },
  clause: { padding: spacing.lg, gap: spacing.xs },
});
