import type { Services } from "@/hooks/useServices";
import { BillingError, type Billing } from "@/services/billing";
import { createPlaybackService } from "@/services/createPlaybackService";
import type { PlaybackService } from "@/services/playback";
import { unavailableBilling } from "@/services/unavailableBilling";
import type { KeyValueStore } from "@/storage/keyValueStore";

import { createFakeBilling } from "./billing.fake";
import { SAMPLE_MORE_APP_LINKS } from "./sampleMoreAppLinks";
import type { Scenario } from "./scenario";
import { createScenarioMicrophone } from "./scenarioMicrophone";

/** The real services of the device or browser that runs the dev entry. */
export type PlatformServices = Omit<Services, "billing" | "moreAppLinks">;

function createScenarioBilling(
  { billing: name, billingDelayMs = 0 }: Scenario,
  keyValueStore: KeyValueStore,
): Billing {
  if (name === "unavailable") return unavailableBilling;
  const affectsPlans = name === "plansFailed" || name === "plansLoading";
  const billing = createFakeBilling({
    keyValueStore,
    defaultOutcome: affectsPlans ? "success" : name,
  });
  billing.setDelayMs(billingDelayMs);
  if (name === "plansFailed") billing.getPlans = () => Promise.reject(new BillingError("offline"));
  if (name === "plansLoading") billing.getPlans = () => new Promise(() => {});
  return billing;
}

function createFailingPlayback(): PlaybackService {
  function failToStart(): never {
    throw new Error("No sound can start in the scenario playback=failed");
  }
  return createPlaybackService({ startClip: failToStart, startSamples: failToStart });
}

function createScenarioStore(name: Scenario["storage"], store: KeyValueStore): KeyValueStore {
  const rejectCall = (): Promise<never> =>
    Promise.reject(new Error(`Storage rejects this call in the scenario storage=${name}`));
  if (name === "writeFailure") return { ...store, multiSet: rejectCall, multiRemove: rejectCall };
  if (name === "readFailure") return { ...store, getAllKeys: rejectCall, multiGet: rejectCall };
  return store;
}

/** Replaces each of `platformServices` for which `scenario` names a behaviour. */
export function createScenarioServices(
  scenario: Scenario,
  platformServices: PlatformServices,
): Services {
  return {
    ...platformServices,
    microphone: scenario.microphone
      ? createScenarioMicrophone(scenario.microphone, scenario.phrasesMs)
      : platformServices.microphone,
    playback: scenario.playback === "failed" ? createFailingPlayback() : platformServices.playback,
    billing: createScenarioBilling(scenario, platformServices.keyValueStore),
    keyValueStore: createScenarioStore(scenario.storage, platformServices.keyValueStore),
    moreAppLinks: scenario.moreApps === "empty" ? [] : SAMPLE_MORE_APP_LINKS,
  };
}
