import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorScreen } from "@/components/app-shell/ErrorScreen";
import { TextProvider } from "@/components/app-shell/TextProvider";
import { AppDataProvider } from "@/hooks/AppDataProvider";
import { getDeviceSettings } from "@/hooks/deviceSettings";
import { ScreenReaderProvider } from "@/hooks/useIsScreenReaderEnabled";
import { ServicesContext, type Services } from "@/hooks/useServices";
import { useSettings } from "@/hooks/useSettings";
import { RootNavigator } from "@/navigation/RootNavigator";
import { fontAssets } from "@/theme/fonts";

// The navigator or the error screen hides the splash screen once it has rendered.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <ScreenReaderProvider>
          <AppDataProvider renderLoadError={renderLoadError}>
            {(areFontsLoaded || fontError !== null) && <LoadedApp />}
          </AppDataProvider>
        </ScreenReaderProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

function renderLoadError(retry: () => void): ReactElement {
  return (
    <TextProvider language={getDeviceSettings().explLang}>
      <ErrorScreen cause="load" onRetry={retry} />
    </TextProvider>
  );
}

function LoadedApp(): ReactElement {
  const { explLang } = useSettings();
  return (
    <TextProvider language={explLang}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <ErrorScreen cause="render" onRetry={resetErrorBoundary} />
        )}
      >
        <RootNavigator />
      </ErrorBoundary>
    </TextProvider>
  );
}
