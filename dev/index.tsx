import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { App } from "@/App";
import { createPhoneMicrophone } from "@/services/phone/phoneMicrophone";
import { createPhonePlayback } from "@/services/phone/phonePlayback";

import { createBrowserMicrophone } from "./browserMicrophone";
import { createBrowserPlayback } from "./browserPlayback";
import { ChartGallery } from "./ChartGallery";
import { parseScenario } from "./scenario";
import { createScenarioServices } from "./scenarioServices";
import { seedScenario } from "./seedScenario";

const isBrowser = Platform.OS === "web";
const scenario = parseScenario(
  isBrowser ? window.location.search : (process.env.EXPO_PUBLIC_SCENARIO ?? ""),
);
const services = createScenarioServices(scenario, {
  microphone: isBrowser ? createBrowserMicrophone() : createPhoneMicrophone(),
  playback: isBrowser ? createBrowserPlayback() : createPhonePlayback(),
  keyValueStore: AsyncStorage,
  // A browser cannot detect a screen reader.
  isScreenReaderEnabled: isBrowser ? async () => false : AccessibilityInfo.isScreenReaderEnabled,
});
const seeding = seedScenario(scenario, AsyncStorage);

function DevApp(): ReactNode {
  const [isSeeded, setIsSeeded] = useState(false);
  useEffect(() => {
    seeding.then(() => setIsSeeded(true));
  }, []);
  if (scenario.chartGallery) return <ChartGallery level={scenario.chartGallery} />;
  return isSeeded && <App services={services} />;
}

registerRootComponent(DevApp);
