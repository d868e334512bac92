import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, DISABLED_OPACITY, primaryColors } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface KeypadProps {
  digits: string;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

/** Replaces the system keyboard, which would cover the sheet. */
export function Keypad({ digits, onChange, onSubmit }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = digits === "";

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        style={[styles.key, styles.digitKey]}
        onPress={() => onChange(digits + digit)}
      >
        <AppText variant="subtitle" weight={800}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((rowDigits) => (
        <View key={rowDigits[0]} style={styles.row}>
          {rowDigits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          aria-label={t("parentalGate.deleteDigit")}
          disabled={isEmpty}
          style={[styles.key, isEmpty && styles.disabledKey]}
          onPress={() => onChange(digits.slice(0, -1))}
        >
          <Icon name="backspace-outline" />
        </Touchable>
        {renderDigitKey("0")}
        <Touchable
          aria-label={t("parentalGate.submit")}
          disabled={isEmpty}
          style={[styles.key, styles.submitKey, isEmpty && styles.disabledKey]}
          onPress={onSubmit}
        >
          <Icon name="check-bold" color={colors.inverseText} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  key: {
    flex: 1,
    minHeight: sizes.buttonHeight,
    borderRadius: radii.medium,
    alignItems: "center",
    justifyContent: "center",
  },
  digitKey: { backgroundColor: colors.surface },
  submitKey: { backgroundColor: primaryColors.base },
  disabledKey: { opacity: DISABLED_OPACITY },
});
