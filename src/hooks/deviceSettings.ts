import { getLocales } from "expo-localization";

import { createDefaultSettings, type Settings } from "@/domain/settings";

/** The settings that the device's locale suggests, which apply until stored ones are read. */
export function getDeviceSettings(): Settings {
  return createDefaultSettings(getLocales()[0]);
}
