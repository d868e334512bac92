import { Platform } from "react-native";

import { pressControl } from "./renderApp";

/** React Navigation gives a tab the role "button" on iOS. */
export async function openTab(name: string): Promise<void> {
  await pressControl(name, Platform.OS === "ios" ? "button" : "tab");
}
