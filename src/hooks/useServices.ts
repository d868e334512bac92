import { createContext, useContext } from "react";

import type { MoreAppLink } from "@/domain/moreAppLink";
import type { Billing } from "@/services/billing";
import type { Microphone } from "@/services/microphone";
import type { PlaybackService } from "@/services/playback";
import type { KeyValueStore } from "@/storage/keyValueStore";

/** Everything that an entry point hands to `<App>`. */
export interface Services {
  microphone: Microphone;
  playback: PlaybackService;
  billing: Billing;
  keyValueStore: KeyValueStore;
  moreAppLinks: MoreAppLink[];
  /** `AccessibilityInfo`'s method on a phone. It is a service because react-native-web always reports true. */
  isScreenReaderEnabled(): Promise<boolean>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
