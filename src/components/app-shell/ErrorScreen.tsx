import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { screenStyles } from "@/components/ui/Screen";
import { StateMessage } from "@/components/ui/StateMessage";
import { colors } from "@/theme/colors";

interface ErrorScreenProps {
  /** "load": stored data could not be read. "render": a component threw. */
  cause: "load" | "render";
  onRetry: () => void;
}

/** Replaces the navigator, so it uses no navigation hook. */
export function ErrorScreen({ cause, onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={[screenStyles.column, styles.content]}>
        <StateMessage title={t(`appErrors.${cause}Title`)} message={t(`appErrors.${cause}Message`)}>
          <Button
            label={cause === "load" ? t("common.tryAgain") : t("appErrors.renderAction")}
            onPress={() => onRetry()}
          />
        </StateMessage>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
