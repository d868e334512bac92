import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "./useServices";

/** Returns null until the setting has been read. */
export function useIsScreenReaderEnabled(): boolean | null {
  const services = useServices();
  const [isEnabled, setIsEnabled] = useState<boolean | null>(null);
  useEffect(() => {
    void services.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsEnabled);
    return () => subscription?.remove();
  }, [services]);
  return isEnabled;
}
