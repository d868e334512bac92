import type { Services } from "@/hooks/useServices";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";

import { App } from "@/App";

import { createFakeBilling } from "./billing.fake";
import { createBrowserMicrophone } from "./browserMicrophone";
import { createBrowserPlayback } from "./browserPlayback";
import { SAMPLE_MORE_APP_LINKS } from "./sampleMoreAppLinks";

const services: Services = {
  microphone: createBrowserMicrophone(),
  playback: createBrowserPlayback(),
  billing: createFakeBilling({ keyValueStore: AsyncStorage }),
  keyValueStore: AsyncStorage,
  moreAppLinks: SAMPLE_MORE_APP_LINKS,
};

registerRootComponent(() => <App services={services} />);
