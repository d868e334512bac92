import { Platform } from "react-native";

import { press } from "./renderApp";

/** React Navigation gives a tab the role "button" on iOS. */
export async function openTab(name: string): Promise<void> {
  await press(name, Platform.OS === "ios" ? "button" : "tab");
}
