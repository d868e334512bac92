import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorScreen } from "@/components/app-shell/ErrorScreen";
import { LanguageSynchronizer } from "@/components/app-shell/LanguageSynchronizer";
import { AppDataProvider } from "@/hooks/AppDataProvider";
import { ServicesContext, type Services } from "@/hooks/useServices";
import { RootNavigator } from "@/navigation/RootNavigator";
import { fontAssets } from "@/theme/fonts";

// The navigator or the error screen hides the splash screen once it has rendered.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <AppDataProvider renderLoadError={(retry) => <ErrorScreen cause="load" onRetry={retry} />}>
          <LanguageSynchronizer />
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <ErrorScreen cause="render" onRetry={resetErrorBoundary} />
            )}
          >
            {(areFontsLoaded || fontError !== null) && <RootNavigator />}
          </ErrorBoundary>
        </AppDataProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
