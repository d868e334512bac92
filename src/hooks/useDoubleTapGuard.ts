import { useEffect, useState } from "react";

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns true for `DOUBLE_TAP_INTERVAL_MS` after mount and after `mode` changes. A control that
 * has just appeared under the finger is disabled, so a double tap's second tap does not activate it.
 */
export function useDoubleTapGuard(mode: string): boolean {
  const [settledMode, setSettledMode] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledMode(mode), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [mode]);
  return settledMode !== mode;
}
