import { Children, Fragment, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { Card } from "./Card";

/** A card of rows with a separator between each two. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: "hidden" },
  separator: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
});
