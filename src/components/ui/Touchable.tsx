import type { ReactElement, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import type { Language } from "@/domain/settings";
import { useLanguageTag } from "@/i18n/useLanguage";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** The label's language, where it differs from the interface's. It selects VoiceOver's voice. */
  language?: Language;
  ref?: Ref<View>;
}

/** The base of every control: a button role and a visible pressed state. */
export function Touchable({ style, language, ...pressableProps }: TouchableProps): ReactElement {
  const languageTag = useLanguageTag(language);
  return (
    <Pressable
      role="button"
      accessibilityLanguage={languageTag}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
