import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { LabelledGroup } from "@/components/ui/LabelledGroup";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import catalogue from "@/data/licences.json";
import type { Licence } from "@/domain/licence";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

const ASSET_KINDS = ["voices", "font", "icons"] as const;

export function LicenceList(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LabelledGroup label={t("legal.licences.assets")}>
        <ListGroup>
          {ASSET_KINDS.map((kind) => {
            const licence = catalogue.assets[kind];
            const subtitle = t(`legal.licences.${kind}`, { licence: licence.licenceId });
            return <LicenceRow key={kind} licence={licence} subtitle={subtitle} />;
          })}
        </ListGroup>
      </LabelledGroup>
      <LabelledGroup label={t("legal.licences.libraries")}>
        <ListGroup>
          {catalogue.libraries.map((licence) => (
            <LicenceRow key={licence.name} licence={licence} subtitle={licence.licenceId} />
          ))}
        </ListGroup>
      </LabelledGroup>
    </>
  );
}

function LicenceRow({ licence, subtitle }: { licence: Licence; subtitle: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={licence.name}
        titleLanguage="en"
        subtitle={subtitle}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color={colors.outline} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.notice}>
          {licence.notice.split("\n").map((paragraph, index) => (
            <AppText key={index} variant="secondary" language="en">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.sm },
});
