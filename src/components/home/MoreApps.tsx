import { useMutation } from "@tanstack/react-query";
import * as Linking from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useParentalGate } from "@/components/parental-gate/useParentalGate";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LabelledGroup } from "@/components/ui/LabelledGroup";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import type { MoreAppLink } from "@/domain/moreAppLink";
import { useServices } from "@/hooks/useServices";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

export function MoreApps(): ReactElement {
  const { t } = useTranslation();
  const { moreAppLinks } = useServices();
  return (
    <LabelledGroup label={t("home.moreApps.title")}>
      {moreAppLinks.length > 0 ? (
        <LinkList links={moreAppLinks} />
      ) : (
        <Card style={styles.empty}>
          <Icon name="apps" color={colors.outline} />
          <AppText variant="secondary" color={colors.secondaryText} style={styles.emptyText}>
            {t("home.moreApps.empty")}
          </AppText>
        </Card>
      )}
    </LabelledGroup>
  );
}

function LinkList({ links }: { links: MoreAppLink[] }): ReactElement {
  const { t } = useTranslation();
  const { runAfterGate, gateSheet } = useParentalGate();
  const { mutate: openUrl, isError } = useMutation({
    mutationFn: (url: string) => Linking.openURL(url),
  });
  return (
    <>
      {isError && (
        <Notice
          tone="warning"
          icon="link-variant-off"
          title={t("home.moreApps.openFailedTitle")}
          message={t("home.moreApps.openFailedMessage")}
        />
      )}
      <ListGroup>
        {links.map(({ name, url }) => (
          <ListRow
            key={url}
            role="link"
            aria-label={name}
            accessibilityHint={t("home.moreApps.linkHint")}
            title={name}
            leading={<Icon name="apps" color={colors.secondaryText} />}
            trailing={<Icon name="open-in-new" color={colors.outline} />}
            onPress={() => runAfterGate(() => openUrl(url))}
          />
        ))}
      </ListGroup>
      {gateSheet}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  emptyText: { flex: 1 },
});
