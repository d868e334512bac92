import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Language } from "@/domain/settings";
import { useLanguageTag } from "@/i18n/useLanguage";
import { colors } from "@/theme/colors";
import { sizes, spacing } from "@/theme/layout";

import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Omit<TouchableProps, "children"> {
  title: string;
  titleLanguage?: Language;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row that is a button when it has `onPress`, and otherwise one element for screen readers. */
export function ListRow({
  title,
  titleLanguage,
  subtitle,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const languageTag = useLanguageTag(titleLanguage);
  const content = (
    <>
      {leading}
      <View style={listRowStyles.text}>
        <AppText weight={800} language={titleLanguage}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color={colors.secondaryText}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) {
    return (
      <View
        accessible
        accessibilityLanguage={languageTag}
        aria-label={touchableProps["aria-label"]}
        style={[listRowStyles.row, style]}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable language={titleLanguage} style={[listRowStyles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { flex: 1 },
});
