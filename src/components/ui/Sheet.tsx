import type { PropsWithChildren, ReactElement } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";

interface SheetProps extends PropsWithChildren {
  /** Called on a tap outside the sheet, on Android Back and on VoiceOver's escape gesture. */
  onClose: () => void;
}

/** A modal bottom sheet, shown while it is mounted. Its content supplies a closing button. */
export function Sheet({ onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.overlay, { paddingTop: insets.top + spacing.lg }]}>
        <Pressable
          aria-hidden
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <ScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maximumContentWidth,
    alignSelf: "center",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: { paddingTop: spacing.xl, paddingHorizontal: sizes.screenMargin, gap: spacing.md },
});
