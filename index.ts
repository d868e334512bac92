import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { AccessibilityInfo } from "react-native";

import { App } from "@/App";
import moreAppLinks from "@/data/moreAppLinks.json";
import type { Services } from "@/hooks/useServices";
import { createPhoneMicrophone } from "@/services/phone/phoneMicrophone";
import { createPhonePlayback } from "@/services/phone/phonePlayback";
import { unavailableBilling } from "@/services/unavailableBilling";

const services: Services = {
  microphone: createPhoneMicrophone(),
  playback: createPhonePlayback(),
  billing: unavailableBilling,
  keyValueStore: AsyncStorage,
  moreAppLinks,
  isScreenReaderEnabled: AccessibilityInfo.isScreenReaderEnabled,
};

registerRootComponent(() => createElement(App, { services }));
