import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";

interface ScreenProps extends PropsWithChildren {
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** A colour set's `base` for a full-colour screen, which also selects a light status bar. */
  backgroundColor?: string;
  /** Full-width content on `color` that continues the status bar's area and scrolls away. */
  banner?: { color: string; content: ReactNode };
  /** True inside the tab navigator, whose bar already clears the bottom inset. */
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
}

/** The frame of a screen: safe areas, status bar, scrolling, and a centred column on tablets. */
export function Screen({
  header,
  footer,
  backgroundColor,
  banner,
  hasTabBar = false,
  contentStyle,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomPadding = { paddingBottom: Math.max(hasTabBar ? 0 : insets.bottom, spacing.md) };
  return (
    <View style={[styles.screen, { backgroundColor: backgroundColor ?? colors.background }]}>
      {isFocused && <StatusBar style={backgroundColor || banner ? "light" : "dark"} />}
      <View style={{ height: insets.top, backgroundColor: banner?.color }} />
      {header && <View style={screenStyles.column}>{header}</View>}
      <ScrollView
        ref={scrollViewRef}
        bounces={!banner}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.scrollContent}
      >
        {banner && (
          <View style={[styles.banner, { backgroundColor: banner.color }]}>
            <View style={screenStyles.column}>{banner.content}</View>
          </View>
        )}
        <View style={[screenStyles.column, styles.content, !footer && bottomPadding, contentStyle]}>
          {children}
        </View>
      </ScrollView>
      {footer && <View style={[screenStyles.column, styles.footer, bottomPadding]}>{footer}</View>}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: sizes.maximumContentWidth,
    alignSelf: "center",
    paddingHorizontal: sizes.screenMargin,
  },
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  banner: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { paddingTop: spacing.sm, gap: spacing.sm },
});
