import { createContext, useContext } from "react";

export const FontScaleContext = createContext(1);

/** The system's text size. Unlike `useWindowDimensions`, it adds no subscription for each text. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}
