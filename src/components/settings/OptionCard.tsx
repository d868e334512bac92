import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { Language } from "@/domain/settings";
import { colors, primaryColors } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";

const BORDER_WIDTH = 2;

interface OptionCardProps {
  title: string;
  titleLanguage?: Language;
  subtitle?: string;
  subtitleLanguage?: Language;
  /** Replaces `title` for screen readers. */
  label?: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Centres the title and omits the radio icon, to fit half of the screen's width. */
  isCompact?: boolean;
  /** A second control, placed beside the radio button and not inside it. */
  accessory?: ReactNode;
}

/** One radio button of a setting's option list. */
export function OptionCard({
  title,
  titleLanguage,
  subtitle,
  subtitleLanguage,
  label = title,
  isSelected,
  onSelect,
  isCompact = false,
  accessory,
}: OptionCardProps): ReactElement {
  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={label}
        language={titleLanguage}
        style={[styles.radio, isCompact && styles.compactRadio]}
        onPress={onSelect}
      >
        {!isCompact && (
          <Icon
            name={isSelected ? "check-circle" : "circle-outline"}
            color={isSelected ? primaryColors.base : colors.outline}
          />
        )}
        <View style={styles.text}>
          <AppText
            weight={800}
            language={titleLanguage}
            align={isCompact ? "center" : undefined}
            color={isSelected ? primaryColors.strong : colors.text}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="secondary"
              language={subtitleLanguage}
              color={isSelected ? primaryColors.strong : colors.secondaryText}
            >
              {subtitle}
            </AppText>
          )}
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

export const optionStyles = StyleSheet.create({
  list: { gap: spacing.sm },
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    borderRadius: radii.medium,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: primaryColors.base, backgroundColor: primaryColors.soft },
  radio: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  compactRadio: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
