import { Children, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useFontScale } from "@/theme/fontScale";
import { spacing } from "@/theme/layout";
import { MAX_ROW_LAYOUT_FONT_SCALE } from "@/theme/typography";

/** Two columns of tiles, or one column with large text. A tile with `flexGrow` fills its cell. */
export function TileGrid({ style, children, ...viewProps }: ViewProps): ReactElement {
  const fontScale = useFontScale();
  const cellStyle = fontScale > MAX_ROW_LAYOUT_FONT_SCALE ? styles.fullCell : styles.halfCell;
  return (
    <View style={[styles.grid, style]} {...viewProps}>
      {Children.map(children, (tile) => (
        <View style={cellStyle}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // The basis leaves room for the gap and is too wide for a third column.
  halfCell: { flexBasis: "40%", flexGrow: 1 },
  fullCell: { width: "100%" },
});
