import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Mascot } from "@/components/ui/Mascot";
import { primaryColors } from "@/theme/colors";

/** A rising pitch line in a 280 by 130 box. */
const LINE_PATH = "M10 104C32 90 48 76 70 76C100 76 122 116 172 116C220 116 240 88 268 62";
const LINE_BOX = { width: 280, height: 130 };
const MASCOT_SIZE = 88;
const MASCOT_OVERLAP = 36;

/** The window that the sizes above are drawn for. In a smaller one they shrink in proportion. */
const FULL_SIZE_WINDOW = { width: 390, height: 844 };

/** The mascot at the end of a rising pitch line. */
export function SetupArtwork(): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(1, width / FULL_SIZE_WINDOW.width, height / FULL_SIZE_WINDOW.height);
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg
        width={LINE_BOX.width * scale}
        height={LINE_BOX.height * scale}
        viewBox={`0 0 ${LINE_BOX.width} ${LINE_BOX.height}`}
        fill="none"
      >
        <Path
          d={LINE_PATH}
          stroke={primaryColors.base}
          strokeOpacity={0.18}
          strokeWidth={18}
          strokeLinecap="round"
        />
        <Path d={LINE_PATH} stroke={primaryColors.base} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <View style={{ marginLeft: -MASCOT_OVERLAP * scale }}>
        <Mascot size={MASCOT_SIZE * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexDirection: "row", justifyContent: "center" },
});
