import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { TextProvider } from "@/components/app-shell/TextProvider";
import { PitchChart } from "@/components/charts/PitchChart";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { screenStyles } from "@/components/ui/Screen";
import { getLevelSentences } from "@/data/course";
import type { Level } from "@/domain/content";
import type { Playback } from "@/hooks/usePlayback";
import { colors } from "@/theme/colors";
import { fontAssets } from "@/theme/fonts";
import { spacing } from "@/theme/layout";

/** The chart of every sentence of `level`, at the width that it has in Practice. */
export function ChartGallery({ level }: { level: Level }): ReactNode {
  const [areFontsLoaded] = useFonts(fontAssets);
  const idlePlayback: Playback = {
    activeSource: null,
    hasFailed: false,
    positionMs: useSharedValue(0),
    playModel() {},
    playAttempt() {},
    stop() {},
  };
  if (!areFontsLoaded) return null;
  return (
    <TextProvider language="en">
      <ScrollView style={styles.gallery} contentContainerStyle={[screenStyles.column, styles.list]}>
        {getLevelSentences(level).map((sentence) => (
          <Card key={sentence.id} testID="gallery-chart">
            <AppText variant="caption">{`${sentence.id} ${sentence.text}`}</AppText>
            <PitchChart sentence={sentence} playback={idlePlayback} />
          </Card>
        ))}
      </ScrollView>
    </TextProvider>
  );
}

const styles = StyleSheet.create({
  gallery: { backgroundColor: colors.background },
  list: { gap: spacing.sm, paddingVertical: spacing.sm },
});
