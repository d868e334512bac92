import { useState, type ReactNode } from "react";

import { isGateRequired } from "@/domain/parentalGate";
import { useSettings } from "@/hooks/useSettings";

import { ParentalGateSheet } from "./ParentalGateSheet";

export interface ParentalGate {
  /** Runs `action` after a correct answer, or at once for an adult learner. */
  runAfterGate(action: () => void): void;
  /** The caller must render this. It is null while no action is waiting. */
  gateSheet: ReactNode;
}

export function useParentalGate(): ParentalGate {
  const { gradeSystem } = useSettings();
  const [request, setRequest] = useState<{ action: () => void } | null>(null);
  return {
    runAfterGate(action) {
      if (isGateRequired(gradeSystem)) setRequest({ action });
      else action();
    },
    gateSheet: request && (
      <ParentalGateSheet
        onClose={() => setRequest(null)}
        onPass={() => {
          setRequest(null);
          request.action();
        }}
      />
    ),
  };
}
