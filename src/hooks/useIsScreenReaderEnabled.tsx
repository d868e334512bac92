import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "./useServices";

const ScreenReaderContext = createContext(false);

/** Reads the setting at launch, so that a screen knows it on its first render. */
export function ScreenReaderProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void services.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsEnabled);
    return () => subscription?.remove();
  }, [services]);
  return <ScreenReaderContext value={isEnabled}>{children}</ScreenReaderContext>;
}

export function useIsScreenReaderEnabled(): boolean {
  return useContext(ScreenReaderContext);
}
